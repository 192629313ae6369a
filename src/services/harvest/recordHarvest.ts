import type { Device } from "@/device";
import type { Random } from "@/device/system";
import { toLocalDate, type Instant } from "@/domain/calendar";
import { describePlantNames } from "@/domain/entryText";
import { assertNotInFuture } from "@/domain/errors";
import { createJar } from "@/domain/harvest/jar";
import { ACTIVE_STAGES, type PlantSummary } from "@/domain/plant";
import { changeStage } from "@/domain/stageHistory";
import { appendToName } from "@/domain/text";
import type { Harvest } from "@/domain/validation/harvest";
import type { Repositories } from "@/storage/repositories";

import { saveJar } from "./jars";

async function fillJars(
  repositories: Repositories,
  plants: PlantSummary[],
  { dryWeightG, jarCount, label }: Harvest,
  sealedAt: Instant,
  random: Random
): Promise<void> {
  const strainIds = new Set(plants.map(({ strainId }) => strainId));
  const strain = strainIds.size === 1 ? plants[0]?.strain : null;
  const baseLabel =
    label ||
    (plants.length > 1 && strain?.name) ||
    describePlantNames(plants.map(({ name }) => name));

  for (let number = 1; number <= jarCount; number++) {
    const jar = createJar({
      id: random.createId(),
      strainId: strain?.id ?? null,
      label: appendToName(baseLabel, jarCount > 1 ? `, jar ${number}` : ""),
      dryWeightG: (dryWeightG ?? 0) / jarCount,
      sealedAt
    });
    await saveJar(repositories, jar);
    await repositories.jars.linkPlants(jar.id, plants);
  }
}

/** Cuts the plants that are still active and, if `harvest.isJarred`, jars all of them. */
export async function recordHarvest(
  repositories: Repositories,
  harvest: Harvest,
  { clock, random }: Device
): Promise<void> {
  const { plants } = repositories;
  const now = clock.getNow();
  const today = toLocalDate(now);

  const uncutPlants = await plants.list({ ids: harvest.plantIds, stages: ACTIVE_STAGES });
  const wetWeightG =
    harvest.wetWeightG === null ? null : harvest.wetWeightG / uncutPlants.length;
  for (const plant of uncutPlants)
    await plants.save({
      ...changeStage(plant, { stage: "drying", date: harvest.cutDate }, today),
      wetWeightG
    });
  if (!harvest.isJarred) return;

  const sealedAt = harvest.sealedAt ?? now.toISOString();
  assertNotInFuture(sealedAt, now);
  const cutPlants = await plants.list({ ids: harvest.plantIds });
  for (const plant of cutPlants)
    await plants.save(
      changeStage(plant, { stage: "done", date: toLocalDate(sealedAt) }, today)
    );
  await fillJars(repositories, cutPlants, harvest, sealedAt, random);
}
