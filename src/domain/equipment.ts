import { joinParts } from "./text";
import type { Units } from "./units";

export const EQUIPMENT_KINDS = {
  light: "Light",
  exhaust: "Exhaust",
  substrate: "Substrate",
  pot: "Pot",
  other: "Other"
};
export type EquipmentKind = keyof typeof EQUIPMENT_KINDS;

export interface Equipment {
  id: string;
  projectId: string;
  kind: EquipmentKind;
  name: string;
  watts: number | null;
  airflowM3h: number | null;
  volumeL: number | null;
  notes: string;
}

export const EQUIPMENT_FIELDS = {
  watts: { label: "Power", quantity: "power" },
  airflowM3h: { label: "Airflow", quantity: "airflow" },
  volumeL: { label: "Volume", quantity: "volume" }
} as const;

export const FIELDS_BY_EQUIPMENT_KIND: Record<
  EquipmentKind,
  (keyof typeof EQUIPMENT_FIELDS)[]
> = {
  light: ["watts"],
  exhaust: ["airflowM3h", "watts"],
  substrate: ["volumeL"],
  pot: ["volumeL"],
  other: ["watts"]
};

const EMPTY_FIELDS = { watts: null, airflowM3h: null, volumeL: null };

export function createEquipment(id: string, projectId: string): Equipment {
  return { id, projectId, kind: "light", name: "", notes: "", ...EMPTY_FIELDS };
}

/** Clears the fields that do not apply to `item.kind`. */
export function normalizeEquipment(item: Equipment): Equipment {
  const normalized: Equipment = { ...item, ...EMPTY_FIELDS };
  for (const field of FIELDS_BY_EQUIPMENT_KIND[item.kind])
    normalized[field] = item[field];
  return normalized;
}

/** "350 m³/h · 40 W" */
export function describeEquipment(item: Equipment, units: Units): string {
  return joinParts(
    ...FIELDS_BY_EQUIPMENT_KIND[item.kind].map(
      (field) =>
        item[field] !== null &&
        units.formatValue(EQUIPMENT_FIELDS[field].quantity, item[field])
    )
  );
}
