import { toPollinationReminder } from "@/domain/genetics/pollination";
import { toJarReminder } from "@/domain/harvest/jar";
import { listBackupReminders } from "@/domain/reminders/backupReminder";
import type { Reminder } from "@/domain/reminders/reminder";
import { listSoilReminders } from "@/domain/soilBatch";
import { toTaskReminder } from "@/domain/task";
import type { Repositories } from "@/storage/repositories";

import { listPollinations } from "../genetics/pollinations";
import { listTaskSummaries } from "../tasks";

type ReminderSource = (repositories: Repositories) => Promise<Reminder[]>;

/** Today and the notifications are both derived from this list. */
const SOURCES: ReminderSource[] = [
  async (repositories) =>
    (await listTaskSummaries(repositories))
      .filter(({ isPaused }) => !isPaused)
      .map(toTaskReminder),
  async (repositories) =>
    (await listPollinations(repositories, { isUncollectedOnly: true })).map(
      toPollinationReminder
    ),
  async ({ jars }) => (await jars.listNextBurps()).map(toJarReminder),
  async ({ settings }) => listBackupReminders(await settings.get()),
  async ({ soilBatches }) => listSoilReminders(await soilBatches.list())
];

export async function listReminders(repositories: Repositories): Promise<Reminder[]> {
  return (
    await Promise.all(SOURCES.map((listFromSource) => listFromSource(repositories)))
  ).flat();
}
