import { startOfISOWeek } from "date-fns/startOfISOWeek";

import {
  addCalendarDays,
  parseLocalDate,
  toLocalDate,
  type DateRange,
  type LocalDate
} from "../calendar";

export const CARD_PERIODS = {
  week: "This week",
  sevenDays: "Last 7 days",
  whole: "Whole grow",
  custom: "Custom",
  entry: "One entry"
};
export type CardPeriod = keyof typeof CARD_PERIODS;

/** Returns undefined for a period that is not limited by date. */
export function getCardRange(
  period: CardPeriod,
  customRange: DateRange,
  today: LocalDate
): DateRange | undefined {
  if (period === "week")
    return { from: toLocalDate(startOfISOWeek(parseLocalDate(today))), to: today };
  if (period === "sevenDays") return { from: addCalendarDays(today, -6), to: today };
  if (period !== "custom") return undefined;
  const { from, to } = customRange;
  return from <= to ? { from, to } : { from: to, to: from };
}
