import { addCalendarDays, toLocalDate, type Instant, type LocalDate } from "../calendar";
import { formatDaysAgo } from "../dateText";
import type { Settings } from "../settings";
import { toAllDayDueTime, type Reminder } from "./reminder";

const BACKUP_INTERVAL_DAYS = 30;

export function listBackupReminders({
  lastBackupAt,
  firstUnsavedChangeAt
}: Settings): Reminder[] {
  if (firstUnsavedChangeAt === null) return [];
  const dueDate = addCalendarDays(
    toLocalDate(lastBackupAt ?? firstUnsavedChangeAt),
    BACKUP_INTERVAL_DAYS
  );
  return [
    {
      ...toAllDayDueTime(dueDate),
      kind: "backup",
      id: "backup",
      title: "Back up your diary",
      detail: "",
      isRepeating: true,
      isSilent: true
    }
  ];
}

export function describeLastBackup(
  lastBackupAt: Instant | null,
  today: LocalDate
): string {
  return lastBackupAt
    ? `Last backup ${formatDaysAgo(lastBackupAt, today)}`
    : "No backup yet";
}
