import { getDayNumber, toLocalDate, type LocalDate } from "../calendar";
import { sumBy } from "../collections";
import { isActive, type Plant, type Stage } from "../plant";
import { listStagePeriods } from "../plantProgress";
import type { Quantity } from "../quantities";
import { compareText, MISSING_VALUE } from "../text";
import { formatDecimal, type Units } from "../units";
import type { Point } from "./series";

/** Returns the latest plant of the same strain that started flowering before `plant`, preferring harvested ones. */
export function findPreviousRun<Item extends Plant>(
  plant: Plant,
  candidates: Item[]
): Item | undefined {
  return candidates
    .filter(
      ({ strainId, flowerStart }) =>
        strainId !== null &&
        strainId === plant.strainId &&
        flowerStart !== null &&
        flowerStart < (plant.flowerStart ?? "")
    )
    .sort(
      (left, right) =>
        Number(isActive(left)) - Number(isActive(right)) ||
        compareText(right.flowerStart ?? "", left.flowerStart ?? "")
    )[0];
}

/** Replaces each point's time by its flower day, which is 0 or less before flowering. */
export function alignByFlowerDay(points: Point[], flowerStart: LocalDate): Point[] {
  return points.map(({ x, y }) => ({ x: getDayNumber(flowerStart, toLocalDate(x)), y }));
}

export function countStageDays(plant: Plant, stage: Stage, today: LocalDate): number {
  return sumBy(listStagePeriods(plant, today), (period) =>
    period.stage === stage ? period.dayCount : 0
  );
}

/** "+1.5" or "−0.2", in the display unit of `quantity`. */
export function formatDifference(
  units: Units,
  quantity: Quantity,
  before: number | null,
  after: number | null
): string {
  if (before === null || after === null) return MISSING_VALUE;
  const difference =
    Number(units.formatNumber(quantity, after)) -
    Number(units.formatNumber(quantity, before));
  if (difference === 0) return "same";
  return (
    (difference > 0 ? "+" : "−") +
    formatDecimal(Math.abs(difference), units.getUnit(quantity).decimals)
  );
}
