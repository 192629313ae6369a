import type { ReactNode } from "react";

import { useRecordEditor } from "@/components/forms/useRecordEditor";
import { Card } from "@/components/layout/Card";
import { IconTile } from "@/components/layout/ListRow";
import { RecordList } from "@/components/layout/RecordList";
import type { WaterProfile } from "@/domain/lab/waterProfile";
import { joinParts } from "@/domain/text";
import { useUnits } from "@/state/hooks";

import type { Lab } from "../queries";
import { WaterProfileSheet } from "./WaterProfileSheet";

export function WaterSection({ lab }: { lab: Lab }): ReactNode {
  const units = useUnits();
  const editor = useRecordEditor<WaterProfile>();
  return (
    <>
      <RecordList
        items={lab.waterProfiles}
        renderItem={(profile) => (
          <Card
            leading={<IconTile icon="water-outline" />}
            title={profile.name}
            subtitle={joinParts(
              units.formatValue("ec", profile.baseEc),
              profile.ph !== null && `pH ${profile.ph}`
            )}
            onPress={() => editor.openRecord(profile)}
          />
        )}
        empty={{
          icon: "water-outline",
          title: "No water profiles",
          message: "Measure your tap or rain water once, and every mix starts from it."
        }}
        addAction={{ label: "Add a water profile", onPress: editor.openNew }}
      />
      {editor.sheetProps && <WaterProfileSheet {...editor.sheetProps} />}
    </>
  );
}
