import { assertUnused } from "@/domain/errors";
import { buildFamilyTree, type FamilyNode } from "@/domain/genetics/lineage";
import { getCrossName, type PollinationSummary } from "@/domain/genetics/pollination";
import type { LotSummary } from "@/domain/genetics/stash";
import type { JarSummary } from "@/domain/harvest/jar";
import type { PlantSummary } from "@/domain/plant";
import type { Strain } from "@/domain/strain";
import type { Repositories } from "@/storage/repositories";

import { listPollinations } from "./pollinations";

export interface StrainDetail {
  strain: Strain;
  tree: FamilyNode;
  offspring: Strain[];
  lots: LotSummary[];
  jars: JarSummary[];
  plants: PlantSummary[];
  pollinations: PollinationSummary[];
}

export async function findStrainDetail(
  repositories: Repositories,
  strainId: string
): Promise<StrainDetail | null> {
  const { strains, stash, plants, jars } = repositories;
  const strain = await strains.find(strainId);
  return (
    strain && {
      strain,
      tree: buildFamilyTree(strain, await strains.listAncestors(strain)),
      offspring: await strains.listOffspring(strainId),
      lots: await stash.list(strainId),
      jars: await jars.list({ strainId }),
      plants: await plants.list({ strainId }),
      pollinations: (await listPollinations(repositories)).filter(
        ({ motherStrainId, fatherId }) =>
          motherStrainId === strainId || fatherId === strainId
      )
    }
  );
}

export async function deleteStrain(
  repositories: Repositories,
  strainId: string
): Promise<void> {
  const detail = await findStrainDetail(repositories, strainId);
  if (!detail) return;
  assertUnused([
    ...detail.plants.map(({ name }) => `the plant ${name}`),
    ...detail.offspring.map(({ name }) => `its offspring ${name}`),
    ...detail.jars.map(({ label }) => `the jar ${label}`),
    ...detail.lots.map(({ kind }) => `a ${kind} lot`),
    ...detail.pollinations.map(
      (pollination) => `the pollination ${getCrossName(pollination)}`
    )
  ]);
  await repositories.strains.delete(strainId);
}
