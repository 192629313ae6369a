import type { Repositories } from "@/storage/repositories";

/** Entries that the project's plants left in other projects stay there. */
export async function deleteProject(
  { projects, plants }: Repositories,
  projectId: string
): Promise<void> {
  for (const plant of await plants.listRecords(projectId))
    await plants.preserveName(plant);
  await projects.delete(projectId);
}
