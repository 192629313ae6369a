import type { IconName } from "@/components/Icon";
import type { EntryType } from "@/domain/logEntry";

export const ENTRY_ICONS: Record<EntryType, IconName> = {
  climate: "thermometer",
  water: "water-outline",
  training: "content-cut",
  note: "note-text-outline"
};
