import { groupBy } from "@/domain/collections";
import type { Equipment } from "@/domain/equipment";
import { ACTIVE_STAGES, type PlantSummary } from "@/domain/plant";
import type { Project, ProjectSummary } from "@/domain/project";
import { ALL_TAGS, api } from "@/state/api";
import { defineRead, defineWrite } from "@/state/endpoints";

export interface ProjectOverview extends ProjectSummary {
  activePlants: PlantSummary[];
}

export const projectsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listProjects: build.query(defineRead(["Project"], ({ projects }) => projects.list())),
    listProjectOverviews: build.query(
      defineRead(
        ["Project", "Plant", "Strain", "Entry", "Problem"],
        async ({ projects, plants }, { archived }: { archived: boolean }) => {
          const summaries = await projects.listSummaries(archived);
          const plantsByProject = groupBy(
            await plants.list({ stages: ACTIVE_STAGES, archived }),
            (plant) => plant.projectId
          );
          return {
            overviews: summaries.map((project): ProjectOverview => ({
              ...project,
              activePlants: plantsByProject.get(project.id) ?? []
            })),
            archivedCount: await projects.countArchived()
          };
        }
      )
    ),
    getProject: build.query(
      defineRead(["Project", "Entry", "Problem"], ({ projects }, id: string) =>
        projects.findSummary(id)
      )
    ),
    countProjectContents: build.query(
      defineRead([], ({ projects }, id: string) => projects.countContents(id))
    ),
    saveProject: build.mutation(
      defineWrite(["Project"], ({ projects }, project: Project) => projects.save(project))
    ),
    setProjectArchived: build.mutation(
      defineWrite(
        ["Project"],
        ({ projects }, { id, archived }: Pick<Project, "id" | "archived">) =>
          projects.update(id, { archived })
      )
    ),
    deleteProject: build.mutation(
      defineWrite(ALL_TAGS, async ({ projects, plants }, projectId: string) => {
        // Deleted one by one: a moved plant also owns entries in its earlier projects.
        for (const plant of await plants.list({ projectId }))
          await plants.delete(plant.id);
        await projects.delete(projectId);
      })
    ),
    listEquipment: build.query(
      defineRead(["Equipment"], ({ equipment }, projectId: string) =>
        equipment.listByProject(projectId)
      )
    ),
    saveEquipment: build.mutation(
      defineWrite(["Equipment"], ({ equipment }, item: Equipment) => equipment.save(item))
    ),
    deleteEquipment: build.mutation(
      defineWrite(["Equipment"], ({ equipment }, id: string) => equipment.delete(id))
    )
  })
});

export const {
  useListProjectsQuery,
  useListProjectOverviewsQuery,
  useGetProjectQuery,
  useLazyCountProjectContentsQuery,
  useSaveProjectMutation,
  useSetProjectArchivedMutation,
  useDeleteProjectMutation,
  useListEquipmentQuery,
  useSaveEquipmentMutation,
  useDeleteEquipmentMutation
} = projectsApi;
