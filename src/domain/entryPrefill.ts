import type { EntryDraft, EntryType, LogEntry } from "./logEntry";

/** The latest entry of each type in one project, by `at`. */
export type LatestEntries = Partial<Record<EntryType, LogEntry | null>>;

/** Fills the fields of every entry type, so that switching type needs no further read. */
export function prefillEntry(
  draft: EntryDraft,
  { climate, water, training }: LatestEntries
): EntryDraft {
  return {
    ...draft,
    tempC: climate?.tempC ?? null,
    humidityPct: climate?.humidityPct ?? null,
    ph: water?.ph ?? null,
    ecMs: water?.ecMs ?? null,
    // `waterMl` is a total, so it carries over only to the same number of plants.
    waterMl: water?.plantIds.length === draft.plantIds.length ? water.waterMl : null,
    waterKind: water?.waterKind ?? null,
    technique: training?.technique ?? null
  };
}
