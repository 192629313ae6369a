import { memo, type ReactNode } from "react";

import { Card } from "@/components/layout/Card";
import { IconTile } from "@/components/layout/ListRow";
import { Caption, Text } from "@/components/Text";
import { formatTime } from "@/domain/dateText";
import {
  describeEntryValues,
  describePlantNames,
  getEntryTitle
} from "@/domain/entryText";
import { describeMixItems } from "@/domain/lab/mix";
import type { EntrySummary } from "@/domain/logEntry";
import { PhotoPreviews } from "@/features/vault/components/PhotoPreviews";
import { useStackNavigation } from "@/routes";
import { useUnits } from "@/state/hooks";

import { ENTRY_ICONS } from "./entryIcons";

export const EntryCard = memo(function EntryCard({
  entry
}: {
  entry: EntrySummary;
}): ReactNode {
  const navigation = useStackNavigation();
  const units = useUnits();
  const values = describeEntryValues(entry, units);

  return (
    <Card
      leading={<IconTile icon={ENTRY_ICONS[entry.type]} />}
      title={getEntryTitle(entry)}
      subtitle={describePlantNames(entry.plantNames)}
      trailing={<Caption>{formatTime(entry.at)}</Caption>}
      onPress={() => navigation.navigate("Entry", { entryId: entry.id })}
    >
      {values !== "" && <Text variant="label">{values}</Text>}
      {entry.mix && (
        <Caption>
          {units.formatValue("volume", entry.mix.volumeL)} mix:{" "}
          {describeMixItems(entry.mix)}
        </Caption>
      )}
      {entry.note !== "" && <Text numberOfLines={4}>{entry.note}</Text>}
      <PhotoPreviews photoIds={entry.photoIds} />
    </Card>
  );
});
