import { millisecondsInDay } from "date-fns/constants";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import {
  countDaysBetween,
  parseLocalDate,
  toLocalDate,
  type Instant,
  type LocalDate
} from "./calendar";
import { capitalizeText } from "./text";

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: "yesterday",
  0: "today",
  1: "tomorrow"
};

/** "17 Feb", with the year appended when it differs from that of `today`. */
export function formatDate(date: LocalDate, today?: LocalDate): string {
  const isCurrentYear = date.slice(0, 4) === today?.slice(0, 4);
  return format(parseLocalDate(date), isCurrentYear ? "d MMM" : "d MMM yyyy");
}

/** "Thursday 7 January" */
export function formatLongDate(date: LocalDate): string {
  return format(parseLocalDate(date), "EEEE d MMMM");
}

export function formatTime(instant: Date | Instant | number): string {
  return format(instant, "HH:mm");
}

/** "today", "yesterday", "tomorrow" or "17 Feb" */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatDate(date, today);
}

/** "yesterday, 19:10" */
export function formatDateTime(instant: Instant, today: LocalDate): string {
  return `${formatRelativeDate(toLocalDate(instant), today)}, ${formatTime(instant)}`;
}

/** "today", "yesterday" or "2 days ago" */
export function formatDaysAgo(instant: Instant, today: LocalDate): string {
  const dayCount = Math.max(0, countDaysBetween(toLocalDate(instant), today));
  return RELATIVE_DAY_NAMES[-dayCount] ?? `${dayCount} days ago`;
}

/** "Today" or "2 d ago", for tiles. */
export function formatDaysAgoShort(instant: Instant, today: LocalDate): string {
  const dayCount = countDaysBetween(toLocalDate(instant), today);
  return dayCount <= 0 ? "Today" : `${dayCount} d ago`;
}

/** "3 months old" */
export function formatAge(since: LocalDate, today: LocalDate): string {
  if (since >= today) return "new today";
  return `${formatDistanceStrict(`${since}T00:00Z`, `${today}T00:00Z`)} old`;
}

/** "Yesterday, 19:10 to today, 08:00" */
export function formatTimeSpan(start: Instant, end: Instant, today: LocalDate): string {
  return `${capitalizeText(formatDateTime(start, today))} to ${formatDateTime(end, today)}`;
}

/** "9 Dec", or "Dec 2026" on an axis that spans most of a year. */
export function formatAxisDate(
  timeMs: number,
  [startMs, endMs]: [number, number]
): string {
  return format(timeMs, endMs - startMs > 300 * millisecondsInDay ? "MMM yyyy" : "d MMM");
}
