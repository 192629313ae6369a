import { addCalendarDays, getDayStart, type LocalDate } from "@/domain/calendar";
import { assertUnused } from "@/domain/errors";
import type { Mix, MixPlan } from "@/domain/lab/mix";
import type { LabCatalog } from "@/domain/lab/mixer";
import type { Nutrient } from "@/domain/lab/nutrient";
import type { Recipe } from "@/domain/lab/recipe";
import type { Schedule } from "@/domain/lab/schedule";
import type { ScheduleAssignment } from "@/domain/lab/scheduleAssignment";
import { USAGE_WINDOW_DAYS, type ShelfItem } from "@/domain/lab/stock";
import type { WaterProfile } from "@/domain/lab/waterProfile";
import { recordMix, undoMix } from "@/services/mixing";
import { api } from "@/state/api";
import { definePagedRead, defineRead, defineWrite } from "@/state/endpoints";
import type { Cursor } from "@/storage/repositories/paging";

export interface Lab extends LabCatalog {
  nutrients: ShelfItem[];
  lastMix: Mix | null;
}

export interface ScheduleOwner {
  kind: "projects" | "plants";
  id: string;
}

export const {
  useGetLabQuery,
  useGetFeedPlansQuery,
  useListMixesInfiniteQuery,
  useSaveNutrientMutation,
  useSetNutrientLevelMutation,
  useDeleteNutrientMutation,
  useSaveWaterProfileMutation,
  useDeleteWaterProfileMutation,
  useSaveRecipeMutation,
  useDeleteRecipeMutation,
  useSaveScheduleMutation,
  useDeleteScheduleMutation,
  useAssignScheduleMutation,
  useApplyMixMutation,
  useSaveMixReadingsMutation,
  useUndoMixMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    getLab: build.query(
      defineRead(
        ["Lab", "Mix"],
        async (
          { nutrients, waterProfiles, recipes, mixes },
          today: LocalDate
        ): Promise<Lab> => {
          const usageById = await mixes.sumUsageByNutrient(
            getDayStart(addCalendarDays(today, 1 - USAGE_WINDOW_DAYS))
          );
          return {
            nutrients: (await nutrients.list()).map((nutrient) => ({
              ...nutrient,
              usage: usageById.get(nutrient.id) ?? null
            })),
            waterProfiles: await waterProfiles.list(),
            recipes: await recipes.list(),
            lastMix: await mixes.findLatest()
          };
        }
      )
    ),
    getFeedPlans: build.query(
      defineRead(["Lab"], async ({ schedules, recipes }) => ({
        schedules: await schedules.list(),
        recipes: await recipes.list()
      }))
    ),
    listMixes: build.infiniteQuery<Mix[], void, Cursor | null>(
      definePagedRead(["Mix"], ({ mixes }, _argument, cursor) => mixes.listPage(cursor))
    ),

    saveNutrient: build.mutation(
      defineWrite(["Lab"], ({ nutrients }, nutrient: Nutrient) =>
        nutrients.save(nutrient)
      )
    ),
    setNutrientLevel: build.mutation(
      defineWrite(
        ["Lab"],
        ({ nutrients }, { id, remainingMl }: Pick<Nutrient, "id" | "remainingMl">) =>
          nutrients.update(id, { remainingMl })
      )
    ),
    deleteNutrient: build.mutation(
      defineWrite(["Lab"], async ({ nutrients, recipes }, id: string) => {
        const dependents = (await recipes.list()).filter(({ items }) =>
          items.some(({ nutrientId }) => nutrientId === id)
        );
        assertUnused(dependents.map(({ name }) => `the recipe ${name}`));
        await nutrients.delete(id);
      })
    ),

    saveWaterProfile: build.mutation(
      defineWrite(["Lab"], ({ waterProfiles }, profile: WaterProfile) =>
        waterProfiles.save(profile)
      )
    ),
    deleteWaterProfile: build.mutation(
      defineWrite(["Lab"], ({ waterProfiles }, id: string) => waterProfiles.delete(id))
    ),

    saveRecipe: build.mutation(
      defineWrite(["Lab"], ({ recipes }, recipe: Recipe) => recipes.save(recipe))
    ),
    deleteRecipe: build.mutation(
      defineWrite(["Lab"], async ({ recipes, schedules }, id: string) => {
        const dependents = (await schedules.list()).filter(({ steps }) =>
          steps.some(({ recipeId }) => recipeId === id)
        );
        assertUnused(dependents.map(({ name }) => `the schedule ${name}`));
        await recipes.delete(id);
      })
    ),

    saveSchedule: build.mutation(
      defineWrite(["Lab"], ({ schedules }, schedule: Schedule) =>
        schedules.save(schedule)
      )
    ),
    deleteSchedule: build.mutation(
      defineWrite(["Lab", "Project", "Plant"], ({ schedules }, id: string) =>
        schedules.delete(id)
      )
    ),
    assignSchedule: build.mutation(
      defineWrite(
        ["Project", "Plant"],
        (repositories, { kind, id, ...assignment }: ScheduleOwner & ScheduleAssignment) =>
          repositories[kind].update(id, assignment)
      )
    ),

    applyMix: build.mutation(
      defineWrite(
        ["Mix"],
        async (repositories, plan: MixPlan & { id: string }, { clock }) => {
          const mix: Mix = {
            ...plan,
            at: clock.getNow().toISOString(),
            measuredPh: null,
            measuredEc: null
          };
          await recordMix(repositories, mix);
          return mix;
        }
      )
    ),
    saveMixReadings: build.mutation(
      defineWrite(
        ["Mix"],
        (
          { mixes },
          { id, measuredPh, measuredEc }: Pick<Mix, "id" | "measuredPh" | "measuredEc">
        ) => mixes.update(id, { measuredPh, measuredEc })
      )
    ),
    undoMix: build.mutation(defineWrite(["Mix", "Entry"], undoMix))
  })
});
