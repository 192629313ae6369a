import { addCalendarDays, type LocalDate } from "./calendar";
import { toAllDayDueTime, type Reminder } from "./reminders/reminder";

export interface SoilBatch {
  id: string;
  name: string;
  recipe: string;
  mixedDate: LocalDate;
  cureDays: number;
  usedInProjectId: string | null;
  /** The ready date that the user has acknowledged. Editing the dates re-arms the reminder. */
  acknowledgedDate: LocalDate | null;
}

function getReadyDate({ mixedDate, cureDays }: SoilBatch): LocalDate {
  return addCalendarDays(mixedDate, cureDays);
}

export function acknowledgeBatch(batch: SoilBatch): SoilBatch {
  return { ...batch, acknowledgedDate: getReadyDate(batch) };
}

export function assignBatch(batch: SoilBatch, usedInProjectId: string | null): SoilBatch {
  return {
    ...batch,
    usedInProjectId,
    acknowledgedDate: usedInProjectId && getReadyDate(batch)
  };
}

export function listSoilReminders(batches: SoilBatch[]): Reminder[] {
  return batches
    .filter(
      (batch) =>
        batch.usedInProjectId === null && batch.acknowledgedDate !== getReadyDate(batch)
    )
    .map((batch) => ({
      ...toAllDayDueTime(getReadyDate(batch)),
      kind: "soil",
      id: batch.id,
      title: `Soil ready: ${batch.name}`,
      detail: "",
      isRepeating: false
    }));
}
