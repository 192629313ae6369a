import { createMixerValues, getRecipeValues, planMix } from "@/domain/lab/mixer";
import type { Nutrient } from "@/domain/lab/nutrient";
import type { Recipe } from "@/domain/lab/recipe";
import { recordMix } from "@/services/mixing";
import type { Repositories } from "@/storage/repositories";

import type { DemoContext } from "./context";
import type { DemoGrows } from "./grows";

export async function addDemoLab(
  repositories: Repositories,
  { createId, getDate, getInstant }: DemoContext,
  { flowerTent }: DemoGrows
): Promise<void> {
  const { nutrients, waterProfiles, recipes, schedules, projects } = repositories;

  async function addNutrient(
    name: string,
    [n, p, k]: [number, number, number],
    ecPerMlPerL: number,
    details?: Partial<Nutrient>
  ): Promise<string> {
    const id = createId();
    await nutrients.save({
      id,
      name,
      form: "liquid",
      n,
      p,
      k,
      ecPerMlPerL,
      bottleMl: 1000,
      remainingMl: 860,
      ...details
    });
    return id;
  }

  async function addRecipe(
    name: string,
    targetEc: number,
    doses: Record<string, number>
  ): Promise<Recipe> {
    const recipe = {
      id: createId(),
      name,
      targetEc,
      items: Object.entries(doses).map(([nutrientId, mlPerL]) => ({ nutrientId, mlPerL }))
    };
    await recipes.save(recipe);
    return recipe;
  }

  const baseA = await addNutrient("Base A", [5, 0, 1], 0.24);
  const baseB = await addNutrient("Base B", [0, 4, 5], 0.19, { remainingMl: 830 });
  const calMag = await addNutrient("Cal-Mag", [2, 0, 0], 0.145, {
    bottleMl: 500,
    remainingMl: 150
  });
  const phosphate = await addNutrient("Potassium phosphate", [0, 52, 34], 0.7, {
    form: "dry",
    bottleMl: 250,
    remainingMl: 210
  });

  const veg = await addRecipe("Veg", 1.3, { [baseA]: 2, [baseB]: 2, [calMag]: 1 });
  const bloom = await addRecipe("Bloom", 1.6, {
    [baseA]: 2.5,
    [baseB]: 2.5,
    [calMag]: 1
  });
  const ripen = await addRecipe("Ripen", 1.2, {
    [baseA]: 1.2,
    [baseB]: 2,
    [phosphate]: 0.3
  });

  const waterProfileId = createId();
  await waterProfiles.save({
    id: waterProfileId,
    name: "Tap water",
    baseEc: 0.3,
    ph: 7.4
  });
  await waterProfiles.save({ id: createId(), name: "Rain water", baseEc: 0.02, ph: 6.1 });

  const scheduleId = createId();
  await schedules.save({
    id: scheduleId,
    name: "Coco, full cycle",
    steps: [
      { label: "", weeks: 4, recipeId: veg.id, stage: null },
      { label: "", weeks: 8, recipeId: bloom.id, stage: "flower" },
      { label: "", weeks: 2, recipeId: ripen.id, stage: null }
    ]
  });
  await projects.update(flowerTent.id, { scheduleId, scheduleStart: getDate(-64) });

  const catalog = {
    nutrients: await nutrients.list(),
    waterProfiles: await waterProfiles.list(),
    recipes: [bloom]
  };
  const plan = planMix(
    createMixerValues(catalog, null, {
      ...getRecipeValues(bloom),
      waterProfileId,
      volumeL: 10
    }),
    catalog
  );
  for (let offset = -18; offset < 0; offset += 2) {
    await recordMix(repositories, {
      ...plan,
      id: createId(),
      at: getInstant(offset, 18),
      measuredPh: 5.9,
      measuredEc: null
    });
  }
}
