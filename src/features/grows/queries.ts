import { groupBy } from "@/domain/collections";
import { mergeEdit, type Edit } from "@/domain/edits";
import type { Equipment } from "@/domain/equipment";
import { ACTIVE_STAGES, type PlantSummary } from "@/domain/plant";
import type { Project, ProjectSummary } from "@/domain/project";
import { deleteProject } from "@/services/projects";
import { ALL_TAGS, api } from "@/state/api";
import { defineRead, defineWrite } from "@/state/endpoints";

export interface ProjectOverview extends ProjectSummary {
  activePlants: PlantSummary[];
}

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
} = api.injectEndpoints({
  endpoints: (build) => ({
    listProjects: build.query(defineRead(["Project"], ({ projects }) => projects.list())),
    listProjectOverviews: build.query(
      defineRead(
        ["Project", "Plant", "Strain", "Entry", "Problem"],
        async ({ projects, plants }, { archived }: { archived: boolean }) => {
          // Issued together, so that SQLite runs one while the next is being built.
          const [summaries, activePlants, archivedCount] = await Promise.all([
            projects.listSummaries(archived),
            plants.list({ stages: ACTIVE_STAGES, archived }),
            projects.countArchived()
          ]);
          const plantsByProject = groupBy(activePlants, (plant) => plant.projectId);
          return {
            overviews: summaries.map((project): ProjectOverview => ({
              ...project,
              activePlants: plantsByProject.get(project.id) ?? []
            })),
            archivedCount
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
      defineWrite(["Project"], async ({ projects }, edit: Edit<Project>) =>
        projects.save(mergeEdit(await projects.find(edit.edited.id), edit))
      )
    ),
    setProjectArchived: build.mutation(
      defineWrite(
        ["Project"],
        ({ projects }, { id, archived }: Pick<Project, "id" | "archived">) =>
          projects.update(id, { archived })
      )
    ),
    deleteProject: build.mutation(defineWrite(ALL_TAGS, deleteProject)),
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
