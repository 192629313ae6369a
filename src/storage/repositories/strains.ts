import { eq, or, sql } from "drizzle-orm";

import { UserFacingError } from "@/domain/errors";
import { findCycle } from "@/domain/genetics/lineage";
import type { Strain } from "@/domain/strain";
import { sortByName } from "@/domain/text";

import { strains } from "../schema/strains";
import { NamedRecordRepository } from "./base";

export class StrainRepository extends NamedRecordRepository<Strain> {
  protected readonly table = strains;

  /** Follows the parents given in `strain`, which need not be stored yet. UNION visits each ancestor once. */
  listAncestors({ motherId, fatherId }: Strain): Promise<Strain[]> {
    return this.orm.select().from(strains).where(sql`${strains.id} in (
      with recursive ancestors (id) as (
        values (${motherId}), (${fatherId})
        union select mother_id from strains join ancestors using (id)
        union select father_id from strains join ancestors using (id)
      )
      select id from ancestors)`);
  }

  async listOffspring(id: string): Promise<Strain[]> {
    return sortByName(
      await this.orm
        .select()
        .from(strains)
        .where(or(eq(strains.motherId, id), eq(strains.fatherId, id)))
    );
  }

  /** Rejects a strain that would be its own ancestor. */
  override async save(strain: Strain): Promise<void> {
    const cycle = findCycle(strain, await this.listAncestors(strain));
    if (cycle) {
      throw new UserFacingError(
        `A strain can't be its own ancestor. This would make a cycle: ${cycle.map(({ name }) => name).join(" → ")}.`
      );
    }
    await super.save(strain);
  }
}
