import type { Device } from "@/device";
import {
  addCalendarDays,
  combineDateAndTime,
  toLocalDate,
  type Instant,
  type LocalDate
} from "@/domain/calendar";

export interface DemoContext {
  createId(): string;
  /** `dayOffset` is relative to today; negative is in the past. */
  getDate(dayOffset: number): LocalDate;
  getInstant(dayOffset: number, hours: number, minutes?: number): Instant;
}

export function createDemoContext({ clock, random }: Device): DemoContext {
  const getDate = (dayOffset: number): LocalDate =>
    addCalendarDays(toLocalDate(clock.getNow()), dayOffset);
  return {
    createId: random.createId,
    getDate,
    getInstant: (dayOffset, hours, minutes = 0) =>
      combineDateAndTime(getDate(dayOffset), { hours, minutes }).toISOString()
  };
}
