import type { PlannedNotification } from "@/domain/reminders/notificationPlan";

import { notifications } from "../schema/care";
import { Repository } from "./base";

export interface ScheduledNotification extends PlannedNotification {
  id: string;
}

export class NotificationRepository extends Repository {
  list(): Promise<ScheduledNotification[]> {
    return this.orm.select().from(notifications);
  }

  async replaceAll(rows: ScheduledNotification[]): Promise<void> {
    await this.orm.delete(notifications);
    await this.insertRows(notifications, rows);
  }
}
