import type { Device } from "@/device";
import {
  getNotificationBody,
  planNotifications,
  type PlannedNotification
} from "@/domain/reminders/notificationPlan";
import type { DiaryStorage } from "@/storage/diaryStorage";
import type { ScheduledNotification } from "@/storage/repositories/notifications";
import { TaskQueue } from "@/storage/taskQueue";

import { listReminders } from "./sources";

export interface ReconcileResult {
  /** Notifications are needed but not permitted. */
  isBlocked: boolean;
}

function getContentKey({ at, targets }: PlannedNotification): string {
  return JSON.stringify([at, targets]);
}

/** Makes the phone's pending notifications match the records. Runs are sequential and idempotent. */
export class NotificationReconciler {
  private readonly queue = new TaskQueue();

  constructor(
    private readonly device: Device,
    private readonly storage: DiaryStorage
  ) {}

  reconcile(): Promise<ReconcileResult> {
    return this.queue.enqueue(async () => {
      const reminders = (await this.storage.read(listReminders)).filter(
        ({ isSilent }) => !isSilent
      );
      const isBlocked = reminders.length > 0 && !(await this.ensurePermission());
      const { quietHours } = await this.storage.read(({ settings }) => settings.get());
      const now = this.device.clock.getNow().toISOString();
      await this.applyPlan(
        isBlocked ? [] : planNotifications(reminders, now, quietHours)
      );
      return { isBlocked };
    });
  }

  /** Asks once per install. Android does not distinguish "never asked" from "denied once". */
  private async ensurePermission(): Promise<boolean> {
    const { notifier, secrets } = this.device;
    if (await notifier.isPermitted()) return true;
    if (await secrets.readSecret("hasRequestedNotifications")) return false;

    const isGranted = await notifier.requestPermission();
    await secrets.writeSecret("hasRequestedNotifications", "true");
    return isGranted;
  }

  private async applyPlan(plan: PlannedNotification[]): Promise<void> {
    const { notifier } = this.device;
    const stored = await this.storage.read(({ notifications }) => notifications.list());
    const pendingIds = await notifier.listPendingIds();

    const plannedKeys = new Set(plan.map(getContentKey));
    const kept = stored.filter(
      (row) => pendingIds.includes(row.id) && plannedKeys.has(getContentKey(row))
    );
    for (const id of pendingIds) {
      if (!kept.some((row) => row.id === id)) await notifier.cancel(id);
    }

    const keptKeys = new Set(kept.map(getContentKey));
    const added: ScheduledNotification[] = [];
    for (const notification of plan) {
      if (!keptKeys.has(getContentKey(notification)))
        added.push(await this.scheduleNotification(notification));
    }

    if (added.length > 0 || kept.length < stored.length) {
      await this.storage.write(({ notifications }) =>
        notifications.replaceAll([...kept, ...added])
      );
    }
  }

  private async scheduleNotification(
    notification: PlannedNotification
  ): Promise<ScheduledNotification> {
    const [firstTarget = null, secondTarget] = notification.targets;
    const id = await this.device.notifier.schedule({
      at: notification.at,
      body: getNotificationBody(notification),
      target: secondTarget ? null : firstTarget
    });
    return { ...notification, id };
  }
}
