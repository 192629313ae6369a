import type { IconName } from "@/components/Icon";
import type { ReminderKind } from "@/domain/reminders/reminder";
import type { StackRoute } from "@/routes";

interface ReminderPresentation {
  icon: IconName;
  /** The screen of the record behind the reminder. */
  getRoute: (id: string) => StackRoute;
}

export const REMINDER_KINDS: Record<ReminderKind, ReminderPresentation> = {
  task: {
    icon: "checkbox-marked-circle-outline",
    getRoute: (taskId) => ({ name: "Task", params: { taskId } })
  },
  watering: {
    icon: "water-outline",
    getRoute: (taskId) => ({ name: "Task", params: { taskId } })
  },
  pollination: {
    icon: "seed-outline",
    getRoute: (pollinationId) => ({ name: "Pollination", params: { pollinationId } })
  },
  jar: {
    icon: "archive-outline",
    getRoute: (jarId) => ({ name: "Jar", params: { jarId } })
  },
  backup: {
    icon: "content-save-outline",
    getRoute: () => ({ name: "Backup", params: undefined })
  },
  soil: {
    icon: "shovel",
    getRoute: (batchId) => ({ name: "SoilBatch", params: { batchId } })
  }
};
