import type { NotificationRequest, Notifier } from "@/device/notifications";
import type { ReminderTarget } from "@/domain/reminders/reminder";
import { compareText } from "@/domain/text";
import { Emitter } from "@/services/emitter";

import type { KeyValueStore } from "./keyValueStore";
import type { Toggles } from "./toggles";

const PENDING_KEY = "pendingNotifications";

export interface SimulatedNotification extends NotificationRequest {
  id: string;
}

/** Keeps pending notifications in `store`, and delivers them when told to. */
export class SimulatedNotifier implements Notifier {
  readonly changes = new Emitter();
  private readonly taps = new Emitter<ReminderTarget | null>();
  readonly subscribeToTaps = this.taps.subscribe;
  pending: SimulatedNotification[];
  delivered: SimulatedNotification | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly toggles: Toggles
  ) {
    this.pending = JSON.parse(store.getItem(PENDING_KEY) ?? "[]");
  }

  async isPermitted(): Promise<boolean> {
    return !this.toggles.isOn("notificationsDenied");
  }

  requestPermission(): Promise<boolean> {
    return this.isPermitted();
  }

  async listPendingIds(): Promise<string[]> {
    return this.pending.map(({ id }) => id);
  }

  async schedule(request: NotificationRequest): Promise<string> {
    const id = Math.random().toString(36).slice(2);
    this.setPending(
      [...this.pending, { ...request, id }].sort((left, right) =>
        compareText(left.at, right.at)
      )
    );
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.setPending(this.pending.filter((notification) => notification.id !== id));
  }

  deliver(notification: SimulatedNotification): void {
    this.delivered = notification;
    void this.cancel(notification.id);
  }

  deliverDue(now: Date): void {
    for (const notification of this.pending) {
      if (notification.at <= now.toISOString()) this.deliver(notification);
    }
  }

  closeDelivered({ isTapped }: { isTapped: boolean }): void {
    if (isTapped && this.delivered) this.taps.emit(this.delivered.target);
    this.delivered = null;
    this.changes.emit();
  }

  private setPending(pending: SimulatedNotification[]): void {
    this.pending = pending;
    this.store.setItem(PENDING_KEY, JSON.stringify(pending));
    this.changes.emit();
  }
}
