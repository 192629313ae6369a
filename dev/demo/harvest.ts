import { createJar, type Jar, type JarDraft } from "@/domain/harvest/jar";
import type { Plant } from "@/domain/plant";
import { saveJar } from "@/services/harvest/jars";
import type { Repositories } from "@/storage/repositories";

import type { DemoContext } from "./context";
import type { DemoGrows } from "./grows";

export async function addDemoHarvest(
  repositories: Repositories,
  { createId, getInstant }: DemoContext,
  { lastLemon, pocketSun }: DemoGrows
): Promise<void> {
  async function addJar(
    plant: Plant,
    label: string,
    dryWeightG: number,
    dayOffset: number,
    details: Partial<Jar>
  ): Promise<JarDraft> {
    const jar = {
      ...createJar({
        id: createId(),
        strainId: plant.strainId,
        label,
        dryWeightG,
        sealedAt: getInstant(dayOffset, 10)
      }),
      ...details
    };
    await saveJar(repositories, jar);
    await repositories.jars.linkPlants(jar.id, [plant]);
    return jar;
  }

  await addJar(pocketSun, "Balcony summer", 41, -148, {
    status: "cured",
    remainingG: 12,
    aroma: {
      citrus: 2,
      fruity: 7,
      sweet: 8,
      floral: 6,
      pine: 2,
      earthy: 5,
      spicy: 3,
      fuel: 1
    },
    effect: { relaxed: 8, sleepy: 6, euphoric: 4, energetic: 2, focused: 3, creative: 3 }
  });

  for (const [index, dryWeightG] of [30, 28, 28].entries()) {
    const jar = await addJar(lastLemon, `Lemon Drift, jar ${index + 1}`, dryWeightG, -9, {
      aroma: {
        citrus: 9 - index,
        fruity: 5,
        sweet: 4,
        floral: 2,
        pine: 7,
        earthy: 3,
        spicy: 2,
        fuel: 6
      },
      effect: {
        relaxed: 4,
        sleepy: 1,
        euphoric: 7,
        energetic: 8,
        focused: 6,
        creative: 7
      }
    });
    for (let offset = -8; offset < 0; offset++) {
      await repositories.burps.save({
        id: createId(),
        jarId: jar.id,
        at: getInstant(offset, index === 2 ? 23 : 7, 30),
        humidityPct: Math.round(61 - offset * 0.8)
      });
    }
    await saveJar(repositories, jar);
  }
}
