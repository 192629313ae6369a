import type { Strain } from "@/domain/strain";

import { strains } from "../schema/strains";
import { NamedRecordRepository } from "./base";

export class StrainRepository extends NamedRecordRepository<Strain> {
  protected readonly table = strains;
}
