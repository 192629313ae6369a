import {
  addCalendarDays,
  getDayNumber,
  toLocalDate,
  type Instant,
  type LocalDate
} from "../calendar";
import { sumBy } from "../collections";
import { formatDate } from "../dateText";
import { UserFacingError } from "../errors";
import type { MixItem } from "./mix";
import type { Nutrient } from "./nutrient";

export const USAGE_WINDOW_DAYS = 28;
/** A shorter history is spread over this period, so one mix does not count as daily use. */
const MIN_USAGE_DAYS = 7;
const MAX_FORECAST_DAYS = 365;

/** What the mixes within `USAGE_WINDOW_DAYS` took from one nutrient. */
export interface Usage {
  totalMl: number;
  firstUsedAt: Instant;
}

export interface ShelfItem extends Nutrient {
  usage: Usage | null;
}

/** Stock arithmetic uses integers: in floating point, 2.2 × 25 exceeds 55. */
function toThousandths(amount: number): number {
  return Math.round(amount * 1000);
}

function sumThousandths(nutrient: Nutrient, items: MixItem[]): number {
  return sumBy(
    items.filter(({ nutrientId }) => nutrientId === nutrient.id),
    ({ ml }) => toThousandths(ml)
  );
}

export function deductStock(nutrient: Nutrient, items: MixItem[]): Nutrient {
  const remaining = toThousandths(nutrient.remainingMl) - sumThousandths(nutrient, items);
  if (remaining < 0) throw new UserFacingError(`Not enough ${nutrient.name}`);
  return { ...nutrient, remainingMl: remaining / 1000 };
}

/** Caps the result at the bottle's size, since it may have been refilled after the mix. */
export function returnStock(nutrient: Nutrient, items: MixItem[]): Nutrient {
  const remaining = toThousandths(nutrient.remainingMl) + sumThousandths(nutrient, items);
  return { ...nutrient, remainingMl: Math.min(nutrient.bottleMl, remaining / 1000) };
}

/** "runs out around 12 Feb"; null without recent use. */
export function describeRunOut(
  { remainingMl, usage }: ShelfItem,
  today: LocalDate
): string | null {
  if (!usage?.totalMl || remainingMl === 0) return null;
  const usageDays = Math.max(
    MIN_USAGE_DAYS,
    getDayNumber(toLocalDate(usage.firstUsedAt), today)
  );
  const remainingDays = Math.floor((remainingMl * usageDays) / usage.totalMl);
  return remainingDays > MAX_FORECAST_DAYS
    ? "lasts over a year"
    : `runs out around ${formatDate(addCalendarDays(today, remainingDays), today)}`;
}
