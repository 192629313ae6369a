import { findNextTime, type Instant, type TimeOfDay } from "../calendar";

/** Equal times mean no quiet period. */
export interface QuietHours {
  start: TimeOfDay;
  end: TimeOfDay;
}

/** Moves an instant inside the quiet period to the period's end. */
export function deferPastQuietHours(at: Instant, { start, end }: QuietHours): Instant {
  const nextEnd = findNextTime(at, end);
  const isQuiet = nextEnd < findNextTime(at, start);
  return isQuiet ? nextEnd : at;
}
