import type { LocalDate } from "../calendar";

/** The feeding schedule that a project or plant follows. */
export interface ScheduleAssignment {
  scheduleId: string | null;
  scheduleStart: LocalDate | null;
}

export const NO_SCHEDULE: ScheduleAssignment = { scheduleId: null, scheduleStart: null };
