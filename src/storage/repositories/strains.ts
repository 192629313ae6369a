import type { Strain } from "@/domain/strain";
import { sortByName } from "@/domain/text";

import { strains } from "../schema/strains";
import { RecordRepository } from "./base";

export class StrainRepository extends RecordRepository<Strain> {
  protected readonly table = strains;

  async list(): Promise<Strain[]> {
    return sortByName(await this.orm.select().from(strains));
  }
}
