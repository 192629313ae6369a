import type { Device } from "@/device";
import { toLocalDate } from "@/domain/calendar";
import { indexById } from "@/domain/collections";
import { createEntryDraft } from "@/domain/logEntry";
import { isActive, isFinished } from "@/domain/plant";
import { advanceTask, type Task, type TaskSummary } from "@/domain/task";
import type { Repositories } from "@/storage/repositories";

export async function listTaskSummaries({
  tasks,
  plants,
  projects
}: Repositories): Promise<TaskSummary[]> {
  const allTasks = await tasks.list();
  if (allTasks.length === 0) return [];

  const taskPlants = await plants.list({
    ids: allTasks.flatMap(({ plantId }) => plantId ?? [])
  });
  const plantsById = indexById(taskPlants);
  const projectsById = indexById(
    await projects.listSummariesById(
      [...allTasks, ...taskPlants].flatMap(({ projectId }) => projectId ?? [])
    )
  );

  return allTasks.flatMap((task) => {
    const plant = plantsById.get(task.plantId);
    const project = projectsById.get(plant?.projectId ?? task.projectId);
    if (!project) return [];

    const { name, lastWateredAt } = plant ?? project;
    const hasStoppedGrowing = plant ? !isActive(plant) : project.hasEnded;
    const isObsolete =
      task.kind === "watering"
        ? hasStoppedGrowing
        : plant !== undefined && isFinished(plant);
    return {
      ...task,
      subject: {
        name,
        lastWateredAt,
        projectId: project.id,
        plantIds: plant && [plant.id]
      },
      isPaused: project.archived || isObsolete
    };
  });
}

/** What `reopenTask` needs to reverse a completion. */
export interface TaskCompletion {
  task: Task;
  entryId: string;
}

/** Writes a journal note, then advances a repeating task or deletes a one-off task. */
export async function completeTask(
  { tasks, plants, entries }: Repositories,
  taskId: string,
  { clock, random }: Device
): Promise<TaskCompletion> {
  const task = await tasks.get(taskId);
  const now = clock.getNow();
  const entryId = random.createId();
  const projectId = task.projectId ?? (await plants.get(task.plantId ?? "")).projectId;
  await entries.save({
    ...createEntryDraft(entryId, projectId),
    at: now.toISOString(),
    plantIds: task.plantId ? [task.plantId] : [],
    note: `Done: ${task.title}`
  });

  const nextTask = advanceTask(task, toLocalDate(now));
  await (nextTask ? tasks.save(nextTask) : tasks.delete(taskId));
  return { task, entryId };
}

export async function reopenTask(
  { tasks, entries }: Repositories,
  { task, entryId }: TaskCompletion
): Promise<void> {
  await entries.delete(entryId);
  await tasks.save(task);
}
