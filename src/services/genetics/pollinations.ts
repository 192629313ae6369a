import type { Device } from "@/device";
import { toLocalDate } from "@/domain/calendar";
import { indexById } from "@/domain/collections";
import type { Pollination, PollinationSummary } from "@/domain/genetics/pollination";
import { deductPollen } from "@/domain/genetics/stash";
import { createStrain } from "@/domain/strain";
import type { Repositories } from "@/storage/repositories";

/** While the mother plant exists, its current name and strain override the stored ones. */
export async function listPollinations(
  { pollinations, plants }: Repositories,
  { isUncollectedOnly = false } = {}
): Promise<PollinationSummary[]> {
  const rows = await pollinations.list(isUncollectedOnly);
  if (rows.length === 0) return [];

  const mothersById = indexById(
    await plants.list({ ids: rows.flatMap(({ motherPlantId }) => motherPlantId ?? []) })
  );
  return rows.map((row) => {
    const mother = mothersById.get(row.motherPlantId);
    return mother
      ? { ...row, mother, motherName: mother.name, motherStrainId: mother.strainId }
      : { ...row, mother: null };
  });
}

/** Deducts pollen only when the pollination is new. */
export async function savePollination(
  { pollinations, plants, stash }: Repositories,
  values: Pick<Pollination, "id" | "motherPlantId" | "pollenLotId" | "date">
): Promise<void> {
  if (await pollinations.find(values.id)) return pollinations.update(values.id, values);

  const mother = await plants.get(values.motherPlantId ?? "");
  await stash.save(deductPollen(await stash.get(values.pollenLotId)));
  await pollinations.save({
    ...values,
    motherName: mother.name,
    motherStrainId: mother.strainId,
    seedCount: null
  });
}

export interface SeedCollection {
  pollination: PollinationSummary;
  seedCount: number;
  createsStrain: boolean;
  strainName: string;
  storage: string;
}

export async function collectSeeds(
  { pollinations, strains, stash }: Repositories,
  { pollination, seedCount, createsStrain, strainName, storage }: SeedCollection,
  { clock, random }: Device
): Promise<void> {
  await pollinations.update(pollination.id, { seedCount });
  if (!createsStrain) return;

  // Repeating a cross adds a lot to the strain that it produced before.
  const { motherStrainId: motherId, fatherId } = pollination;
  const existingStrain = (await strains.listOffspring(fatherId)).find(
    (strain) => strain.name === strainName && strain.motherId === motherId
  );
  const strain = existingStrain ?? {
    ...createStrain(random.createId(), strainName),
    motherId,
    fatherId
  };
  await strains.save(strain);
  // The lot shares the pollination's id, so collecting again corrects it instead of adding one.
  await stash.save({
    id: pollination.id,
    kind: "seed",
    strainId: strain.id,
    quantity: seedCount,
    acquired: toLocalDate(clock.getNow()),
    storage
  });
}
