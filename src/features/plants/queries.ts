import { toLocalDate } from "@/domain/calendar";
import { mergeEdit, type Edit } from "@/domain/edits";
import type { Plant, StageChange } from "@/domain/plant";
import { moveToProject } from "@/domain/plantResidence";
import { changeStage, replaceStageHistory } from "@/domain/stageHistory";
import { ALL_TAGS, api, type Tag } from "@/state/api";
import { defineRead, defineWrite } from "@/state/endpoints";
import type { PlantFilter } from "@/storage/repositories/plants";

const PLANT_SUMMARY_TAGS: Tag[] = [
  "Plant",
  "Project",
  "Strain",
  "Entry",
  "Problem",
  "Jar"
];

export const {
  useListPlantsQuery,
  useListPlantRecordsQuery,
  useGetPlantQuery,
  useSavePlantsMutation,
  useChangeStagesMutation,
  useReplaceStageHistoryMutation,
  useMovePlantMutation,
  useDeletePlantMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    listPlants: build.query(
      defineRead(PLANT_SUMMARY_TAGS, ({ plants }, filter: PlantFilter) =>
        plants.list(filter)
      )
    ),
    listPlantRecords: build.query(
      defineRead(["Plant"], ({ plants }, projectId: string) =>
        plants.listRecords(projectId)
      )
    ),
    getPlant: build.query(
      defineRead(PLANT_SUMMARY_TAGS, ({ plants }, id: string) => plants.findSummary(id))
    ),
    savePlants: build.mutation(
      defineWrite(
        ["Plant"],
        async (
          { plants },
          { count, ...edit }: Edit<Plant> & { count: number },
          { random }
        ) => {
          const merged = mergeEdit(await plants.find(edit.edited.id), edit);
          const plant = replaceStageHistory(merged, merged.stageChanges);
          await (count === 1
            ? plants.save(plant)
            : plants.saveNumberedCopies(plant, count, random.createId));
        }
      )
    ),
    changeStages: build.mutation(
      defineWrite(
        ["Plant"],
        async (
          { plants },
          {
            plantIds,
            moveToProjectId,
            ...change
          }: StageChange & { plantIds: string[]; moveToProjectId?: string | null },
          { clock }
        ) => {
          const today = toLocalDate(clock.getNow());
          for (const plant of await plants.list({ ids: plantIds })) {
            const changed = changeStage(plant, change, today);
            await plants.save(
              moveToProjectId
                ? moveToProject(changed, moveToProjectId, clock.getNow())
                : changed
            );
          }
        }
      )
    ),
    replaceStageHistory: build.mutation(
      defineWrite(
        ["Plant"],
        async ({ plants }, { id, stageChanges }: Pick<Plant, "id" | "stageChanges">) =>
          plants.save(replaceStageHistory(await plants.get(id), stageChanges))
      )
    ),
    movePlant: build.mutation(
      defineWrite(
        ["Plant"],
        (
          { plants },
          { id, projectId, moves }: Pick<Plant, "id" | "projectId" | "moves">
        ) => plants.update(id, { projectId, moves })
      )
    ),
    deletePlant: build.mutation(
      defineWrite(ALL_TAGS, ({ plants }, id: string) => plants.delete(id))
    )
  })
});
