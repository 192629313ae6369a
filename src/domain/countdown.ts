import { addCalendarDays, countDaysBetween, type LocalDate } from "./calendar";

export interface Countdown {
  endDate: LocalDate;
  remainingDays: number;
  fraction: number;
}

/** `startDate` is day 0, and the countdown ends on day `dayCount`. */
export function getCountdown(
  startDate: LocalDate,
  dayCount: number,
  today: LocalDate
): Countdown {
  const endDate = addCalendarDays(startDate, dayCount);
  const remainingDays = Math.max(0, countDaysBetween(today, endDate));
  return { endDate, remainingDays, fraction: 1 - remainingDays / dayCount };
}
