import type { Device } from "@/device";
import type { LocalDate } from "@/domain/calendar";
import { deductSeeds } from "@/domain/genetics/stash";
import { createPlant, type Plant, type Stage } from "@/domain/plant";
import { replaceStageHistory } from "@/domain/stageHistory";
import type { Repositories } from "@/storage/repositories";

export interface Propagation {
  /** The seed lot or the plant that the new plants come from. */
  sourceId: string;
  name: string;
  count: number;
  projectId: string;
  date: LocalDate;
}

function createTemplate(
  { name, projectId, date }: Propagation,
  stage: Stage,
  details: Partial<Plant>
): Plant {
  return replaceStageHistory({ ...createPlant("", projectId), name, ...details }, [
    { stage, date }
  ]);
}

export async function sowSeeds(
  { stash, plants }: Repositories,
  propagation: Propagation,
  { random }: Device
): Promise<void> {
  const lot = await stash.get(propagation.sourceId);
  await stash.save(deductSeeds(lot, propagation.count));
  const template = createTemplate(propagation, "seedling", {
    strainId: lot.strainId,
    germDate: propagation.date
  });
  await plants.saveNumberedCopies(template, propagation.count, random.createId);
}

export async function takeClones(
  { plants }: Repositories,
  propagation: Propagation,
  { random }: Device
): Promise<void> {
  const { id: sourcePlantId, strainId, sex } = await plants.get(propagation.sourceId);
  await plants.saveNumberedCopies(
    createTemplate(propagation, "veg", { sourcePlantId, strainId, sex }),
    propagation.count,
    random.createId
  );
}
