import { isNumber } from "../numberInput";
import { calculateAddedEc, type Mix, type MixItem, type MixPlan } from "./mix";
import type { Nutrient } from "./nutrient";
import type { Recipe } from "./recipe";
import { PURE_WATER, type WaterProfile } from "./waterProfile";

export interface LabCatalog {
  nutrients: Nutrient[];
  waterProfiles: WaterProfile[];
  recipes: Recipe[];
}

type TopUpField = "currentVolumeL" | "currentEc" | "finalVolumeL" | "finalEc";

/** The mixer's inputs. A number is null while empty and NaN while invalid. */
export interface MixerValues extends Record<
  TopUpField | "volumeL" | "targetEc",
  number | null
> {
  recipeId: string | null;
  waterProfileId: string | null;
  isTopUp: boolean;
  items: { nutrientId: string; mlPerL: number | null }[];
}

const EMPTY_TOP_UP: Record<TopUpField, null> = {
  currentVolumeL: null,
  currentEc: null,
  finalVolumeL: null,
  finalEc: null
};

export function getRecipeValues({
  id,
  targetEc,
  items
}: Recipe): Pick<MixerValues, "recipeId" | "targetEc" | "items"> {
  return { recipeId: id, targetEc, items };
}

/** The inputs that repeat `mix`. */
export function getMixValues({
  recipeId,
  waterProfileId,
  volumeL,
  targetEc,
  items
}: Mix): Partial<MixerValues> {
  return { recipeId, waterProfileId, volumeL, targetEc, items };
}

/** Starts from the water and volume of `lastMix`, then applies `preset`. */
export function createMixerValues(
  { waterProfiles }: LabCatalog,
  lastMix: Mix | null,
  preset?: Partial<MixerValues>
): MixerValues {
  const water = lastMix
    ? waterProfiles.find(({ id }) => id === lastMix.waterProfileId)
    : waterProfiles[0];
  return {
    ...EMPTY_TOP_UP,
    recipeId: null,
    waterProfileId: water?.id ?? null,
    volumeL: lastMix?.volumeL ?? null,
    targetEc: null,
    isTopUp: false,
    items: [],
    ...preset
  };
}

/** Clears the inputs that the selected mode hides, and reads a blank dose as 0. */
export function normalizeMixerValues(values: MixerValues): MixerValues {
  return {
    ...values,
    items: values.items.map((dose) => ({ ...dose, mlPerL: dose.mlPerL ?? 0 })),
    ...(values.isTopUp ? { volumeL: null, targetEc: null } : EMPTY_TOP_UP)
  };
}

/** Returns the volume and EC to mix. For a top-up, salts are conserved across the blend. */
function resolveBatch(values: MixerValues): Pick<MixPlan, "volumeL" | "targetEc"> {
  const { isTopUp, volumeL, targetEc, currentVolumeL, currentEc, finalVolumeL, finalEc } =
    values;
  if (!isTopUp)
    return {
      volumeL: isNumber(volumeL) ? volumeL : 0,
      targetEc: isNumber(targetEc) ? targetEc : null
    };
  if (
    !isNumber(currentVolumeL) ||
    !isNumber(finalVolumeL) ||
    finalVolumeL <= currentVolumeL
  )
    return { volumeL: 0, targetEc: null };

  const addedVolumeL = finalVolumeL - currentVolumeL;
  if (!isNumber(currentEc) || !isNumber(finalEc))
    return { volumeL: addedVolumeL, targetEc: null };
  return {
    volumeL: addedVolumeL,
    targetEc: (finalVolumeL * finalEc - currentVolumeL * currentEc) / addedVolumeL
  };
}

/** Empty or invalid doses count as 0, and nutrients missing from `catalog` are omitted. */
export function planMix(values: MixerValues, catalog: LabCatalog): MixPlan {
  const { recipeId, waterProfileId, isTopUp } = values;
  const batch = resolveBatch(values);
  const { name: waterName, baseEc } =
    catalog.waterProfiles.find(({ id }) => id === waterProfileId) ?? PURE_WATER;
  const recipeName = catalog.recipes.find(({ id }) => id === recipeId)?.name ?? null;

  const items = values.items.flatMap((dose): MixItem[] => {
    const nutrient = catalog.nutrients.find(({ id }) => id === dose.nutrientId);
    if (!nutrient) return [];
    const { id: nutrientId, name, form, ecPerMlPerL, n, p, k } = nutrient;
    const mlPerL = isNumber(dose.mlPerL) ? dose.mlPerL : 0;
    return [
      { nutrientId, name, form, ecPerMlPerL, n, p, k, mlPerL, ml: mlPerL * batch.volumeL }
    ];
  });

  return {
    ...batch,
    recipeId,
    recipeName,
    waterProfileId,
    waterName,
    baseEc,
    isTopUp,
    items,
    computedEc: baseEc + calculateAddedEc(items)
  };
}

/** The reservoir's EC after adding `plan`; null unless the top-up's inputs are complete. */
export function calculateReservoirEc(
  { isTopUp, currentVolumeL, currentEc }: MixerValues,
  { volumeL, computedEc }: MixPlan
): number | null {
  if (!isTopUp || !isNumber(currentVolumeL) || !isNumber(currentEc) || volumeL === 0)
    return null;
  return (currentVolumeL * currentEc + volumeL * computedEc) / (currentVolumeL + volumeL);
}
