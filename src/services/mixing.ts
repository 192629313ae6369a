import type { Mix, MixItem } from "@/domain/lab/mix";
import { deductStock, returnStock } from "@/domain/lab/stock";
import type { Repositories } from "@/storage/repositories";

async function updateStock(
  { nutrients }: Repositories,
  items: MixItem[],
  adjust: typeof deductStock
): Promise<void> {
  for (const id of new Set(items.map(({ nutrientId }) => nutrientId))) {
    const nutrient = await nutrients.find(id);
    if (nutrient) await nutrients.save(adjust(nutrient, items));
  }
}

/** Deducts the stock of `mix` and stores it. Repeating a call with the same `mix.id` does nothing. */
export async function recordMix(repositories: Repositories, mix: Mix): Promise<void> {
  if (await repositories.mixes.find(mix.id)) return;
  await updateStock(repositories, mix.items, deductStock);
  await repositories.mixes.save(mix);
}

export async function undoMix(repositories: Repositories, id: string): Promise<void> {
  const { items } = await repositories.mixes.get(id);
  await updateStock(repositories, items, returnStock);
  await repositories.mixes.delete(id);
}
