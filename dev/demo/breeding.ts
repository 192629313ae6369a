import { savePollination } from "@/services/genetics/pollinations";
import type { Repositories } from "@/storage/repositories";

import type { DemoContext } from "./context";
import type { DemoGrows } from "./grows";
import type { DemoStrains } from "./strains";

export async function addDemoBreeding(
  repositories: Repositories,
  { createId, getDate }: DemoContext,
  { lemonDrift, nightPine, pocketSun }: DemoStrains,
  { lemon1, lemon2, pine4, lastLemon }: DemoGrows
): Promise<void> {
  const { stash, plants } = repositories;
  const pollenLotId = createId();
  await stash.save({
    id: createId(),
    kind: "seed",
    strainId: lemonDrift.id,
    quantity: 14,
    acquired: getDate(-210),
    storage: "Fridge"
  });
  await stash.save({
    id: createId(),
    kind: "seed",
    strainId: pocketSun.id,
    quantity: 2,
    acquired: getDate(-420),
    storage: "Blue tin"
  });
  await stash.save({
    id: pollenLotId,
    kind: "pollen",
    strainId: nightPine.id,
    quantity: 0.25,
    acquired: getDate(-45),
    storage: "Freezer"
  });
  await savePollination(repositories, {
    id: createId(),
    motherPlantId: lemon1.id,
    pollenLotId,
    date: getDate(-5)
  });

  await plants.update(lemon2.id, { sourcePlantId: lemon1.id });
  await plants.update(pine4.id, { sex: "female", isKeeper: true, score: 9 });
  await plants.update(lastLemon.id, { score: 7.5 });
}
