import { listUnknownStrengths, type Mix } from "./lab/mix";
import {
  NON_WATERING_KINDS,
  type EntryDraft,
  type EntryType,
  type LogEntry
} from "./logEntry";
import { QUANTITIES } from "./quantities";

/** The latest entry of each type in one project, by `at`. */
export type LatestEntries = Partial<Record<EntryType, LogEntry | null>>;

/** The fields that `linkMix` can overwrite, besides `mixId`. */
export const MIX_PREFILL_FIELDS = ["ph", "ecMs", "waterMl", "waterKind"] as const;

/** Fills the fields of every entry type, so that switching type needs no further read. */
export function prefillEntry(
  draft: EntryDraft,
  { climate, water, training }: LatestEntries
): EntryDraft {
  // Repeating a foliar spray's kind would keep the next watering from counting as one.
  const watering =
    water?.waterKind && NON_WATERING_KINDS.includes(water.waterKind) ? null : water;
  return {
    ...draft,
    tempC: climate?.tempC ?? null,
    humidityPct: climate?.humidityPct ?? null,
    ph: water?.ph ?? null,
    ecMs: water?.ecMs ?? null,
    // `waterMl` is a total, so it carries over only to the same number of plants.
    waterMl:
      watering?.plantIds.length === draft.plantIds.length ? watering.waterMl : null,
    waterKind: watering?.waterKind ?? null,
    technique: training?.technique ?? null
  };
}

/** Links `mix` to `draft`. Measured values take precedence, then the computed EC, then the draft's. */
export function linkMix(draft: EntryDraft, mix: Mix): EntryDraft {
  const isComputedEcValid =
    mix.computedEc <= QUANTITIES.ec.max && listUnknownStrengths(mix).length === 0;
  const waterMl = mix.volumeL * 1000;
  return {
    ...draft,
    mixId: mix.id,
    ph: mix.measuredPh ?? draft.ph,
    ecMs: mix.measuredEc ?? (isComputedEcValid ? mix.computedEc : draft.ecMs),
    waterMl: waterMl <= QUANTITIES.waterAmount.max ? waterMl : null,
    waterKind: mix.isTopUp ? "topUp" : "feed"
  };
}
