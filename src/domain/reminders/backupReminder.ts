import { addCalendarDays, toLocalDate } from "../calendar";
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
