import { calculateVpd } from "./climate";
import {
  ENTRY_MEASUREMENTS,
  ENTRY_TYPES,
  MEASUREMENTS_BY_TYPE,
  TECHNIQUES,
  WATER_KINDS,
  type EntryMeasurement,
  type LogEntry
} from "./logEntry";
import { joinNames, joinParts } from "./text";
import type { Units } from "./units";

export interface EntryValue {
  key: EntryMeasurement | "vpd";
  label: string;
  value: string;
}

/** Values whose unit identifies them without a label. */
const UNLABELLED_KEYS: EntryValue["key"][] = ["tempC", "humidityPct", "waterMl"];
const MAX_LISTED_PLANTS = 3;

export function getEntryTitle({
  type,
  waterKind,
  technique
}: Pick<LogEntry, "type" | "waterKind" | "technique">): string {
  if (waterKind) return WATER_KINDS[waterKind];
  return technique && technique !== "other" ? TECHNIQUES[technique] : ENTRY_TYPES[type];
}

export function listEntryValues(entry: LogEntry, units: Units): EntryValue[] {
  const values: EntryValue[] = MEASUREMENTS_BY_TYPE[entry.type]
    .filter((key) => entry[key] !== null)
    .map((key) => {
      const { label, quantity } = ENTRY_MEASUREMENTS[key];
      return { key, label, value: units.formatValue(quantity, entry[key]) };
    });
  const vpd = calculateVpd(entry);
  if (vpd !== null)
    values.push({ key: "vpd", label: "VPD", value: units.formatValue("vpd", vpd) });
  return values;
}

/** "24 °C · 55 % · VPD 1.34 kPa" */
export function describeEntryValues(entry: LogEntry, units: Units): string {
  return joinParts(
    ...listEntryValues(entry, units).map(({ key, label, value }) =>
      UNLABELLED_KEYS.includes(key) ? value : `${label} ${value}`
    )
  );
}

export function describePlantNames(names: string[]): string {
  if (names.length === 0) return "Whole grow";
  return names.length > MAX_LISTED_PLANTS ? `${names.length} plants` : joinNames(names);
}
