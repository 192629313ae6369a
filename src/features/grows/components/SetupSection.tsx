import type { ReactNode } from "react";

import type { IconName } from "@/components/Icon";
import { Card } from "@/components/layout/Card";
import { IconTile } from "@/components/layout/ListRow";
import { RecordList } from "@/components/layout/RecordList";
import { Text } from "@/components/Text";
import {
  describeEquipment,
  EQUIPMENT_KINDS,
  type EquipmentKind
} from "@/domain/equipment";
import { joinParts } from "@/domain/text";
import { useStackNavigation } from "@/routes";
import { useUnits } from "@/state/hooks";

import { useListEquipmentQuery } from "../queries";

const KIND_ICONS: Record<EquipmentKind, IconName> = {
  light: "lightbulb-on-outline",
  exhaust: "fan",
  substrate: "grain",
  pot: "cup-outline",
  other: "tools"
};

export function SetupSection({ projectId }: { projectId: string }): ReactNode {
  const navigation = useStackNavigation();
  const units = useUnits();
  return (
    <RecordList
      items={useListEquipmentQuery(projectId)}
      empty={{
        icon: "lightbulb-on-outline",
        title: "No setup recorded",
        message:
          "Note your lights, exhaust, substrate and pots, so you know what each run was grown with."
      }}
      addAction={{
        label: "Add equipment",
        onPress: () => navigation.navigate("EquipmentForm", { projectId })
      }}
      renderItem={(item) => (
        <Card
          leading={<IconTile icon={KIND_ICONS[item.kind]} />}
          title={item.name}
          subtitle={joinParts(EQUIPMENT_KINDS[item.kind], describeEquipment(item, units))}
          onPress={() => navigation.navigate("EquipmentForm", { projectId, item })}
        >
          {item.notes !== "" && <Text numberOfLines={3}>{item.notes}</Text>}
        </Card>
      )}
    />
  );
}
