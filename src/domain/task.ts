import {
  addCalendarDays,
  toLocalDate,
  type DateRange,
  type Instant,
  type LocalDate
} from "./calendar";
import type { LogTarget } from "./logEntry";
import { toAllDayDueTime, type Reminder } from "./reminders/reminder";

export const TASK_KINDS = { task: "To do", watering: "Watering" };

/** Belongs to either a project or a plant, so a plant's tasks move with it. */
export interface Task {
  id: string;
  projectId: string | null;
  plantId: string | null;
  kind: keyof typeof TASK_KINDS;
  title: string;
  /** For a watering task, this applies only until a watering has been logged. */
  dueDate: LocalDate;
  repeatDays: number | null;
  /** Applies only while the task is still scheduled for `from`, so a watering or a new date ends it. */
  snooze: DateRange | null;
}

export interface TaskSummary extends Task {
  /** The project or plant that the task is about. */
  subject: LogTarget & { name: string; lastWateredAt: Instant | null };
  /** The project is archived, or the plant no longer needs the task. */
  isPaused: boolean;
}

function getScheduledDate({
  kind,
  dueDate,
  repeatDays,
  subject
}: TaskSummary): LocalDate {
  return kind === "watering" && subject.lastWateredAt && repeatDays
    ? addCalendarDays(toLocalDate(subject.lastWateredAt), repeatDays)
    : dueDate;
}

export function getTaskDueDate(task: TaskSummary): LocalDate {
  const scheduledDate = getScheduledDate(task);
  return task.snooze?.from === scheduledDate ? task.snooze.to : scheduledDate;
}

/** Returns the next occurrence of a completed task, or null when it does not repeat. */
export function advanceTask(task: Task, today: LocalDate): Task | null {
  if (task.repeatDays === null) return null;
  return {
    ...task,
    dueDate: addCalendarDays(today, task.repeatDays),
    snooze: null
  };
}

export function snoozeTask(task: TaskSummary, dayCount: number, today: LocalDate): Task {
  const dueDate = getTaskDueDate(task);
  return {
    ...task,
    snooze: {
      from: getScheduledDate(task),
      to: addCalendarDays(dueDate > today ? dueDate : today, dayCount)
    }
  };
}

export function toTaskReminder(task: TaskSummary): Reminder {
  const { id, kind, subject, repeatDays } = task;
  const isWatering = kind === "watering";
  return {
    ...toAllDayDueTime(getTaskDueDate(task)),
    id,
    kind,
    title: isWatering ? `Water ${subject.name}` : task.title,
    detail: isWatering ? "" : subject.name,
    isRepeating: repeatDays !== null
  };
}
