import { QUANTITIES, type Quantity, type Unit } from "../quantities";
import { formatDecimal, type Units } from "../units";

export const NUTRIENT_FORMS = { liquid: "Liquid", dry: "Dry" };
export type NutrientForm = keyof typeof NUTRIENT_FORMS;

/** For a dry nutrient, every `Ml` field of the lab's records holds grams. */
export interface Nutrient {
  id: string;
  name: string;
  form: NutrientForm;
  /** Label percentages: N, P₂O₅ and K₂O. */
  n: number;
  p: number;
  k: number;
  ecPerMlPerL: number | null;
  bottleMl: number;
  remainingMl: number;
}

export const QUANTITIES_BY_FORM = {
  liquid: { stock: "liquidStock", dose: "liquidDose" },
  dry: { stock: "dryStock", dose: "dryDose" }
} satisfies Record<NutrientForm, Record<string, Quantity>>;

/** "12.5 ml" or "3 g" */
export function formatAmount(amount: number, form: NutrientForm): string {
  return `${formatDecimal(amount, amount < 100 ? 2 : 1)} ${QUANTITIES[QUANTITIES_BY_FORM[form].stock].label}`;
}

export function formatNpk({ n, p, k }: Nutrient): string {
  return `NPK ${n}-${p}-${k}`;
}

/** The display unit of `ecPerMlPerL`, such as "ppm (700) per ml/gal". */
export function getStrengthUnit(units: Units, form: NutrientForm): Unit {
  const ecUnit = units.getUnit("ec");
  const doseUnit = units.getUnit(QUANTITIES_BY_FORM[form].dose);
  return {
    label: `${ecUnit.label} per ${doseUnit.label}`,
    decimals: ecUnit.decimals + 1,
    scale: (ecUnit.scale ?? 1) / (doseUnit.scale ?? 1)
  };
}

export interface StrengthMeasurement {
  mlPerL: number;
  ecBefore: number;
  ecAfter: number;
}

export function calculateStrength({
  mlPerL,
  ecBefore,
  ecAfter
}: StrengthMeasurement): number {
  return (ecAfter - ecBefore) / mlPerL;
}
