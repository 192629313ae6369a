import { desc, isNotNull } from "drizzle-orm";

import type { SoilBatch } from "@/domain/soilBatch";
import type { Task } from "@/domain/task";

import { soilBatches, tasks } from "../schema/care";
import { RecordRepository } from "./base";

export class TaskRepository extends RecordRepository<Task> {
  protected readonly table = tasks;

  list(): Promise<Task[]> {
    return this.orm.select().from(tasks);
  }
}

export class SoilBatchRepository extends RecordRepository<SoilBatch> {
  protected readonly table = soilBatches;

  /** Unused batches first, then newest first. */
  list(): Promise<SoilBatch[]> {
    return this.orm
      .select()
      .from(soilBatches)
      .orderBy(isNotNull(soilBatches.usedInProjectId), desc(soilBatches.mixedDate));
  }
}
