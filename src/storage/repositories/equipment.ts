import { eq, sql } from "drizzle-orm";

import type { Equipment } from "@/domain/equipment";

import { equipment } from "../schema/grows";
import { RecordRepository } from "./base";

export class EquipmentRepository extends RecordRepository<Equipment> {
  protected readonly table = equipment;

  listLights(): Promise<Equipment[]> {
    return this.orm.select().from(equipment).where(eq(equipment.kind, "light"));
  }

  listByProject(projectId: string): Promise<Equipment[]> {
    return this.orm
      .select()
      .from(equipment)
      .where(eq(equipment.projectId, projectId))
      .orderBy(sql`rowid`);
  }
}
