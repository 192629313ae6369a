import type { Instant } from "../calendar";
import { sumBy } from "../collections";
import { formatAmount, type Nutrient } from "./nutrient";
import type { Dose } from "./recipe";

/** Copies the nutrient's details, so that later edits to the shelf leave history unchanged. */
export interface MixItem
  extends Dose, Pick<Nutrient, "name" | "form" | "ecPerMlPerL" | "n" | "p" | "k"> {
  ml: number;
}

export interface MixPlan {
  recipeId: string | null;
  recipeName: string | null;
  waterProfileId: string | null;
  waterName: string;
  baseEc: number;
  volumeL: number;
  targetEc: number | null;
  isTopUp: boolean;
  items: MixItem[];
  /** Excludes items of unknown strength; see `listUnknownStrengths`. */
  computedEc: number;
}

export interface Mix extends MixPlan {
  id: string;
  at: Instant;
  measuredPh: number | null;
  measuredEc: number | null;
}

const PHOSPHORUS_PER_OXIDE = 0.4365;
const POTASSIUM_PER_OXIDE = 0.8301;
/** 1 % of a 1 g/L dose. */
const MG_PER_PERCENT = 10;

export function calculateAddedEc(
  items: Pick<MixItem, "mlPerL" | "ecPerMlPerL">[]
): number {
  return sumBy(items, ({ mlPerL, ecPerMlPerL }) => mlPerL * (ecPerMlPerL ?? 0));
}

export function listUnknownStrengths({ items }: MixPlan): string[] {
  return items
    .filter((item) => item.ecPerMlPerL === null && item.mlPerL > 0)
    .map(({ name }) => name);
}

/** Elemental concentrations in mg/L, assuming that liquids weigh 1 g/ml. */
export function estimateElements({ items }: MixPlan): Record<"n" | "p" | "k", number> {
  const sumElement = (element: "n" | "p" | "k"): number =>
    sumBy(items, (item) => item.mlPerL * item[element] * MG_PER_PERCENT);
  return {
    n: sumElement("n"),
    p: sumElement("p") * PHOSPHORUS_PER_OXIDE,
    k: sumElement("k") * POTASSIUM_PER_OXIDE
  };
}

/** Returns the factor that scales the doses of known strength to reach `targetEc`, or why there is none. */
export function findTargetFactor(plan: MixPlan): { factor: number } | { reason: string } {
  const { targetEc, baseEc, waterName, items } = plan;
  const addedEc = calculateAddedEc(items);

  if (targetEc === null) return { reason: "Enter a target first." };
  if (baseEc >= targetEc) {
    return {
      reason: `${waterName} alone is already at or over the target. Use purer water, or raise the target.`
    };
  }
  if (addedEc === 0)
    return { reason: "Enter a dose of at least one product with a known strength." };
  return { factor: (targetEc - baseEc) / addedEc };
}

export function getMixTitle({ recipeName, isTopUp }: MixPlan): string {
  return recipeName ?? (isTopUp ? "Top-up" : "Own mix");
}

/** "Base A 25 ml, Epsom salt 3 g" */
export function describeMixItems({ items }: MixPlan): string {
  return items
    .map(({ name, ml, form }) => `${name} ${formatAmount(ml, form)}`)
    .join(", ");
}
