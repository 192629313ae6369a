import { assertUnused } from "@/domain/errors";
import { getCrossName } from "@/domain/genetics/pollination";
import type { StashLot } from "@/domain/genetics/stash";
import type { Strain } from "@/domain/strain";
import {
  collectSeeds,
  listPollinations,
  savePollination
} from "@/services/genetics/pollinations";
import { sowSeeds, takeClones } from "@/services/genetics/propagation";
import { deleteStrain, findStrainDetail } from "@/services/genetics/strains";
import { api } from "@/state/api";
import { defineRead, defineWrite } from "@/state/endpoints";

export const {
  useListStrainsQuery,
  useGetStrainQuery,
  useSaveStrainMutation,
  useDeleteStrainMutation,
  useListLotsQuery,
  useSaveLotMutation,
  useDeleteLotMutation,
  useSowSeedsMutation,
  useTakeClonesMutation,
  useListPollinationsQuery,
  useSavePollinationMutation,
  useCollectSeedsMutation,
  useReopenPollinationMutation,
  useDeletePollinationMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    listStrains: build.query(defineRead(["Strain"], ({ strains }) => strains.list())),
    getStrain: build.query(
      defineRead(
        ["Strain", "Stash", "Pollination", "Plant", "Project", "Jar"],
        findStrainDetail
      )
    ),
    saveStrain: build.mutation(
      defineWrite(["Strain"], ({ strains }, strain: Strain) => strains.save(strain))
    ),
    deleteStrain: build.mutation(defineWrite(["Strain"], deleteStrain)),

    listLots: build.query(defineRead(["Stash", "Strain"], ({ stash }) => stash.list())),
    saveLot: build.mutation(
      defineWrite(["Stash"], ({ stash }, lot: StashLot) => stash.save(lot))
    ),
    deleteLot: build.mutation(
      defineWrite(["Stash"], async (repositories, id: string) => {
        const dependents = (await listPollinations(repositories)).filter(
          ({ pollenLotId }) => pollenLotId === id
        );
        assertUnused(
          dependents.map((pollination) => `the pollination ${getCrossName(pollination)}`)
        );
        await repositories.stash.delete(id);
      })
    ),
    sowSeeds: build.mutation(defineWrite(["Stash", "Plant"], sowSeeds)),
    takeClones: build.mutation(defineWrite(["Plant"], takeClones)),

    listPollinations: build.query(
      defineRead(["Pollination", "Stash", "Strain", "Plant"], (repositories) =>
        listPollinations(repositories)
      )
    ),
    savePollination: build.mutation(
      defineWrite(["Pollination", "Stash"], savePollination)
    ),
    collectSeeds: build.mutation(
      defineWrite(["Pollination", "Stash", "Strain"], collectSeeds)
    ),
    reopenPollination: build.mutation(
      defineWrite(["Pollination"], ({ pollinations }, id: string) =>
        pollinations.update(id, { seedCount: null })
      )
    ),
    deletePollination: build.mutation(
      defineWrite(["Pollination"], ({ pollinations }, id: string) =>
        pollinations.delete(id)
      )
    )
  })
});
