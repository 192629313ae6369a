import type { Instant } from "@/domain/calendar";
import type { ReminderTarget } from "@/domain/reminders/reminder";

export interface NotificationRequest {
  at: Instant;
  body: string;
  /** Null when the notification covers several reminders. */
  target: ReminderTarget | null;
}

export interface Notifier {
  isPermitted(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  listPendingIds(): Promise<string[]>;
  /** Returns the id that `cancel` takes. */
  schedule(request: NotificationRequest): Promise<string>;
  cancel(id: string): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes `listener`. */
  subscribeToTaps(listener: (target: ReminderTarget | null) => void): () => void;
}
