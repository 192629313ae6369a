import type { ReactNode } from "react";

import { toOptions } from "@/components/controls/options";
import { Notice } from "@/components/feedback/Notice";
import { Tile, Tiles } from "@/components/layout/Tiles";
import { Text } from "@/components/Text";
import { formatDateTime } from "@/domain/dateText";
import { formatCount } from "@/domain/text";
import type { Backup } from "@/services/backup/createBackup";
import { useToday } from "@/state/hooks";

const TABLE_LABELS: Record<string, string>[] = [
  { projects: "Grows", plants: "Plants", entries: "Entries" },
  { photos: "Photos", strains: "Strains", jars: "Jars" }
];

export function BackupContents({
  manifest,
  missingPhotoCount
}: Pick<Backup, "manifest" | "missingPhotoCount">): ReactNode {
  const today = useToday();
  return (
    <>
      <Text tone="muted">Made {formatDateTime(manifest.createdAt, today)}</Text>
      {TABLE_LABELS.map((labels, index) => (
        <Tiles key={index}>
          {toOptions(labels).map(({ value, label }) => (
            <Tile key={value} label={label} value={String(manifest.counts[value] ?? 0)} />
          ))}
        </Tiles>
      ))}
      {missingPhotoCount > 0 && (
        <Notice
          tone="caution"
          message={`${formatCount(missingPhotoCount, "photo was", "photos were")} missing from the phone when it was made. Everything else is in it.`}
        />
      )}
    </>
  );
}
