import type { Task } from "@/domain/task";
import type { Repositories } from "@/storage/repositories";

import type { DemoContext } from "./context";
import type { DemoGrows } from "./grows";

export async function addDemoCare(
  { tasks, soilBatches }: Repositories,
  { createId, getDate }: DemoContext,
  { flowerTent, vegShelf, balcony, pine4 }: DemoGrows
): Promise<void> {
  const demoTasks: Partial<Task>[] = [
    { projectId: flowerTent.id, kind: "watering", repeatDays: 2 },
    { plantId: pine4.id, title: "Check the trichomes", dueDate: getDate(2) },
    {
      projectId: vegShelf.id,
      title: "Look under the leaves",
      dueDate: getDate(3),
      repeatDays: 7
    }
  ];
  for (const task of demoTasks) {
    await tasks.save({
      id: createId(),
      projectId: null,
      plantId: null,
      kind: "task",
      title: "",
      dueDate: getDate(0),
      repeatDays: null,
      snooze: null,
      ...task
    });
  }

  const batch = {
    recipe: "Equal parts peat, compost and pumice, with kelp meal and gypsum.",
    cureDays: 30,
    acknowledgedDate: null
  };
  await soilBatches.save({
    ...batch,
    id: createId(),
    name: "Spring mix",
    mixedDate: getDate(-18),
    usedInProjectId: null
  });
  await soilBatches.save({
    ...batch,
    id: createId(),
    name: "Balcony mix",
    mixedDate: getDate(-275),
    usedInProjectId: balcony.id
  });
}
