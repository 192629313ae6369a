import type { Instant } from "./calendar";
import type { Mix } from "./lab/mix";

export const ENTRY_TYPES = {
  climate: "Climate",
  water: "Water/Feed",
  training: "Training",
  note: "Note"
};
export type EntryType = keyof typeof ENTRY_TYPES;

export const WATER_KINDS = {
  feed: "Feed",
  plain: "Plain water",
  flush: "Flush",
  foliar: "Foliar",
  topDress: "Top-dress",
  reservoirCheck: "Reservoir check",
  topUp: "Top-up",
  reservoirChange: "Reservoir change"
};
export type WaterKind = keyof typeof WATER_KINDS;

/** Kinds that add no water to the roots and so do not count as "last watered". */
export const NON_WATERING_KINDS: WaterKind[] = ["foliar", "topDress", "reservoirCheck"];

export const TECHNIQUES = {
  LST: "LST",
  topping: "Topping",
  FIM: "FIM",
  defoliation: "Defoliation",
  supercrop: "Supercrop",
  scrog: "ScrOG",
  lollipop: "Lollipop",
  transplant: "Transplant",
  other: "Other"
};

export const ENTRY_MEASUREMENTS = {
  tempC: { label: "Temperature", quantity: "temperature" },
  humidityPct: { label: "Humidity", quantity: "percent" },
  waterMl: { label: "Amount", quantity: "waterAmount" },
  ph: { label: "pH", quantity: "ph" },
  ecMs: { label: "EC", quantity: "ec" },
  waterTempC: { label: "Water temperature", quantity: "temperature" },
  runoffMl: { label: "Runoff amount", quantity: "waterAmount" },
  runoffPh: { label: "Runoff pH", quantity: "ph" },
  runoffEcMs: { label: "Runoff EC", quantity: "ec" },
  heightCm: { label: "Plant height", quantity: "height" }
} as const;
export type EntryMeasurement = keyof typeof ENTRY_MEASUREMENTS;

export const MEASUREMENTS_BY_TYPE: Record<EntryType, EntryMeasurement[]> = {
  climate: ["tempC", "humidityPct", "heightCm"],
  water: [
    "waterMl",
    "ph",
    "ecMs",
    "waterTempC",
    "runoffMl",
    "runoffPh",
    "runoffEcMs",
    "heightCm"
  ],
  training: ["heightCm"],
  note: ["heightCm"]
};

export interface LogEntry extends Record<EntryMeasurement, number | null> {
  id: string;
  projectId: string;
  /** Empty when the entry belongs to the whole project. */
  plantIds: string[];
  type: EntryType;
  at: Instant;
  waterKind: WaterKind | null;
  mixId: string | null;
  technique: keyof typeof TECHNIQUES | null;
  note: string;
  photoIds: string[];
}

export interface EntrySummary extends LogEntry {
  plantNames: string[];
  mix: Mix | null;
}

/** An entry being edited. A null `at` resolves to the time of saving. */
export interface EntryDraft extends Omit<LogEntry, "at"> {
  at: Instant | null;
  /** With "each", `waterMl` is per plant until `normalizeEntry` converts it to the total. */
  amountMode?: "total" | "each";
}

/** What a new entry is about. */
export interface LogTarget {
  projectId: string;
  /** Defaults to every active plant of the project. */
  plantIds?: string[];
}

const EMPTY_MEASUREMENTS: Record<EntryMeasurement, null> = {
  tempC: null,
  humidityPct: null,
  waterMl: null,
  ph: null,
  ecMs: null,
  waterTempC: null,
  runoffMl: null,
  runoffPh: null,
  runoffEcMs: null,
  heightCm: null
};

export function createEntryDraft(id: string, projectId: string): EntryDraft {
  return {
    ...EMPTY_MEASUREMENTS,
    id,
    projectId,
    plantIds: [],
    type: "note",
    at: null,
    waterKind: null,
    mixId: null,
    technique: null,
    note: "",
    photoIds: []
  };
}

/** Clears the fields that do not apply to the draft's `type`, and totals `waterMl`. */
export function normalizeEntry({ amountMode, ...draft }: EntryDraft): EntryDraft {
  const normalized: EntryDraft = {
    ...draft,
    ...EMPTY_MEASUREMENTS,
    waterKind: draft.type === "water" ? draft.waterKind : null,
    mixId: draft.type === "water" ? draft.mixId : null,
    technique: draft.type === "training" ? draft.technique : null
  };
  for (const field of MEASUREMENTS_BY_TYPE[draft.type]) normalized[field] = draft[field];
  if (amountMode === "each" && normalized.waterMl !== null) {
    normalized.waterMl *= Math.max(1, draft.plantIds.length);
  }
  return normalized;
}

export function hasContent(draft: EntryDraft): boolean {
  return (
    MEASUREMENTS_BY_TYPE[draft.type].some((field) => draft[field] !== null) ||
    draft.waterKind !== null ||
    draft.mixId !== null ||
    draft.technique !== null ||
    draft.note !== "" ||
    draft.photoIds.length > 0
  );
}
