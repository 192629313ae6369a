import type { ComponentType, ReactNode } from "react";

import {
  getDueStatus,
  type Reminder,
  type ReminderKind
} from "@/domain/reminders/reminder";
import { BackupAction } from "@/features/backup/components/BackupAction";
import { CollectSeedsAction } from "@/features/genetics/components/CollectSeedsAction";
import { BurpAction } from "@/features/harvest/components/BurpButton";
import { SoilReadyAction } from "@/features/soil/components/SoilReadyAction";
import { TaskAction } from "@/features/tasks/components/TaskAction";
import { useNow } from "@/state/hooks";

import { ReminderRow } from "./ReminderRow";

const ACTIONS: Record<ReminderKind, ComponentType<{ reminder: Reminder }>> = {
  task: TaskAction,
  watering: TaskAction,
  pollination: CollectSeedsAction,
  jar: BurpAction,
  soil: SoilReadyAction,
  backup: BackupAction
};

export function ReminderRows({ reminders }: { reminders: Reminder[] }): ReactNode {
  const now = useNow();
  return reminders.map((reminder) => {
    const ReminderAction = ACTIONS[reminder.kind];
    const isDue = getDueStatus(reminder, now) !== "upcoming";
    return (
      <ReminderRow
        key={reminder.id}
        reminder={reminder}
        action={isDue ? <ReminderAction reminder={reminder} /> : undefined}
      />
    );
  });
}
