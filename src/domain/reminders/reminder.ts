import { millisecondsInHour } from "date-fns/constants";

import {
  combineDateAndTime,
  countDaysBetween,
  toLocalDate,
  type Instant,
  type LocalDate,
  type TimeOfDay
} from "../calendar";
import { groupBy, listKeys } from "../collections";
import { formatDateTime, formatRelativeDate } from "../dateText";
import { compareText, formatCount } from "../text";

export type ReminderKind =
  "task" | "watering" | "soil" | "pollination" | "jar" | "backup";

export interface ReminderTarget {
  kind: ReminderKind;
  id: string;
}

/** Something that is or will be due. It is derived from the record with the same `id`. */
export interface Reminder extends ReminderTarget {
  title: string;
  detail: string;
  dueAt: Instant;
  /** Due for the whole local date of `dueAt`, which is that date's `REMINDER_TIME`. */
  isAllDay: boolean;
  isRepeating: boolean;
  /** Shown in Today, but never as a notification. */
  isSilent?: boolean;
  /** Set when one row in Today stands for several records. */
  mergedIds?: string[];
}

export const DUE_STATUSES = { overdue: "Overdue", today: "Today", upcoming: "Upcoming" };
export type DueStatus = keyof typeof DUE_STATUSES;

type DueTime = Pick<Reminder, "dueAt" | "isAllDay">;

export const REMINDER_TIME: TimeOfDay = { hours: 9, minutes: 0 };

export function toAllDayDueTime(date: LocalDate): DueTime {
  return { dueAt: combineDateAndTime(date, REMINDER_TIME).toISOString(), isAllDay: true };
}

export function getDueStatus({ dueAt, isAllDay }: DueTime, now: Instant): DueStatus {
  if (!isAllDay) return dueAt <= now ? "overdue" : "upcoming";
  const dueDate = toLocalDate(dueAt);
  const today = toLocalDate(now);
  if (dueDate === today) return "today";
  return dueDate < today ? "overdue" : "upcoming";
}

/** "Overdue by 2 days", "Due today" or "Due tomorrow, 20:30" */
export function describeDueTime(dueTime: DueTime, now: Instant): string {
  const { dueAt, isAllDay } = dueTime;
  const dueDate = toLocalDate(dueAt);
  const today = toLocalDate(now);
  if (getDueStatus(dueTime, now) !== "overdue") {
    return `Due ${isAllDay ? formatRelativeDate(dueDate, today) : formatDateTime(dueAt, today)}`;
  }

  const hourCount = Math.floor(
    (Date.parse(now) - Date.parse(dueAt)) / millisecondsInHour
  );
  if (isAllDay || hourCount >= 48)
    return `Overdue by ${formatCount(countDaysBetween(dueDate, today), "day")}`;
  return hourCount === 0 ? "Overdue" : `Overdue by ${hourCount} h`;
}

/** Overdue first, then today's, then upcoming; by time within each. */
export function sortReminders(reminders: Reminder[], now: Instant): Reminder[] {
  const byStatus = groupBy(
    [...reminders].sort((left, right) => compareText(left.dueAt, right.dueAt)),
    (reminder) => getDueStatus(reminder, now)
  );
  return listKeys(DUE_STATUSES).flatMap((status) => byStatus.get(status) ?? []);
}
