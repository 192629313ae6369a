import { eq, sql } from "drizzle-orm";

import type { SensorData, SensorImport } from "@/domain/sensors/sensorData";

import { sensorHours, sensorImports } from "../schema/sensors";
import { RecordRepository } from "./base";

export class SensorRepository extends RecordRepository<SensorImport> {
  protected readonly table = sensorImports;

  listByProject(projectId: string): Promise<SensorImport[]> {
    return this.orm
      .select()
      .from(sensorImports)
      .where(eq(sensorImports.projectId, projectId))
      .orderBy(sensorImports.firstAt);
  }

  async addImport(
    record: Pick<SensorImport, "id" | "projectId" | "name">,
    { hours, total, firstAt, lastAt }: SensorData
  ): Promise<void> {
    await this.save({ ...record, firstAt, lastAt, readingCount: total.count });

    // In column order. One JSON parameter is far cheaper than binding 12 values an hour.
    const rows = hours.map(({ at, count, tempC, humidityPct, vpdKpa }) => [
      at,
      count,
      ...[tempC, humidityPct, vpdKpa].flatMap(({ sum, min, max }) => [
        sum / count,
        min,
        max
      ])
    ]);
    const fields = rows[0]?.map((_value, index) => `value ->> ${index}`).join() ?? "";
    await this.orm.run(
      sql`insert into ${sensorHours} select ${record.id}, ${sql.raw(fields)} from json_each(${JSON.stringify(rows)})`
    );
  }
}
