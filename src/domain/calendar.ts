import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { set } from "date-fns/set";

/** A calendar date in the local time zone, formatted as YYYY-MM-DD. */
export type LocalDate = string;

/** A UTC timestamp in the format of `Date.toISOString`. */
export type Instant = string;

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

export function toLocalDate(instant: Date | Instant | number): LocalDate {
  return formatISO(instant, { representation: "date" });
}

/** Returns local midnight at the start of `date`. */
export function parseLocalDate(date: LocalDate): Date {
  // A date-time without an offset is local. This is many times faster than `parseISO`.
  return new Date(`${date}T00:00:00`);
}

export function combineDateAndTime(date: LocalDate, time: TimeOfDay): Date {
  return set(parseLocalDate(date), time);
}

/** Counts calendar days; the result is negative when `end` precedes `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(end), parseLocalDate(start));
}

/** Returns the 1-based day number of `date` in a period that begins on `start`. */
export function getDayNumber(start: LocalDate, date: LocalDate): number {
  return countDaysBetween(start, date) + 1;
}

export function getWeekNumber(dayNumber: number): number {
  return Math.ceil(dayNumber / 7);
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function getDayStart(date: LocalDate): Instant {
  return parseLocalDate(date).toISOString();
}

/** Returns the first instant after `after` at which the local time is `time`. */
export function findNextTime(after: Instant, time: TimeOfDay): Instant {
  const date = toLocalDate(after);
  const sameDay = combineDateAndTime(date, time).toISOString();
  return sameDay > after
    ? sameDay
    : combineDateAndTime(addCalendarDays(date, 1), time).toISOString();
}

/** Includes both dates. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Includes `start` and excludes `end`. */
export interface TimeRange {
  start: Instant;
  end: Instant;
}

export function toTimeRange({ from, to }: DateRange): TimeRange {
  return { start: getDayStart(from), end: getDayStart(addCalendarDays(to, 1)) };
}
