import { desc, eq, getTableColumns, isNotNull, isNull } from "drizzle-orm";

import type { Pollination, PollinationSummary } from "@/domain/genetics/pollination";
import type { LotSummary, StashLot } from "@/domain/genetics/stash";

import { pollinations, stashLots } from "../schema/breeding";
import { strains } from "../schema/strains";
import { RecordRepository } from "./base";
import { matchIfSet } from "./expressions";

export class StashRepository extends RecordRepository<StashLot> {
  protected readonly table = stashLots;

  /** Seeds before pollen, then by strain name. */
  list(strainId?: string): Promise<LotSummary[]> {
    return this.orm
      .select({ ...getTableColumns(stashLots), strainName: strains.name })
      .from(stashLots)
      .innerJoin(strains, eq(strains.id, stashLots.strainId))
      .where(matchIfSet(stashLots.strainId, strainId))
      .orderBy(desc(stashLots.kind), strains.name);
  }
}

export class PollinationRepository extends RecordRepository<Pollination> {
  protected readonly table = pollinations;

  /** Uncollected first, then by date. */
  list(isUncollectedOnly: boolean): Promise<Omit<PollinationSummary, "mother">[]> {
    return this.orm
      .select({
        ...getTableColumns(pollinations),
        fatherId: strains.id,
        fatherName: strains.name
      })
      .from(pollinations)
      .innerJoin(stashLots, eq(stashLots.id, pollinations.pollenLotId))
      .innerJoin(strains, eq(strains.id, stashLots.strainId))
      .where(isNull(pollinations.seedCount).if(isUncollectedOnly))
      .orderBy(isNotNull(pollinations.seedCount), pollinations.date);
  }
}
