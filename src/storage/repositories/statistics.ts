import {
  and,
  count,
  desc,
  eq,
  inArray,
  isNotNull,
  ne,
  or,
  sql,
  type SQL,
  type SQLWrapper
} from "drizzle-orm";

import type { Instant, TimeRange } from "@/domain/calendar";
import {
  SERIES_FIELDS,
  type Point,
  type SeriesField,
  type SeriesSet
} from "@/domain/insights/series";
import type { TimedBand } from "@/domain/insights/vpdBands";
import type { PeriodSummary } from "@/domain/periodSummary";
import { listResidences } from "@/domain/plantResidence";

import { plants } from "../schema/grows";
import { entries, entryPlants } from "../schema/journal";
import { sensorHours, sensorImports } from "../schema/sensors";
import { Repository } from "./base";
import { isWatering, matchTimeRange } from "./expressions";

/** The most specific of `entryId`, `plantId` and `projectId` applies. */
export interface EntryScope {
  projectId: string;
  plantId?: string | null;
  entryId?: string | null;
  range?: TimeRange;
}

type SeriesRow<Field extends SeriesField> = { x: number } & Record<Field, number | null>;

const isFeed = sql`${entries.waterKind} is not 'reservoirCheck'`;
const isReservoirReading = inArray(entries.waterKind, [
  "reservoirCheck",
  "reservoirChange"
]);

function selectMean(column: SQLWrapper, condition: SQL = sql`true`): SQL<number | null> {
  return sql`avg(${column}) filter (where ${condition})`;
}

/** The mean of a `climate` column, weighted by the readings that each row stands for. */
function selectWeightedMean(columnName: string): SQL<number | null> {
  const column = sql.identifier(columnName);
  return sql`sum(${column} * weight) / sum(weight) filter (where ${column} is not null)`;
}

const climateMeans = {
  tempC: selectWeightedMean("temp_c"),
  humidityPct: selectWeightedMean("humidity_pct"),
  vpdKpa: selectWeightedMean("vpd_kpa")
};
const meanTimeMs = sql<number>`avg(unixepoch(at)) * 1000`;

function toSeries<Field extends SeriesField>(
  rows: SeriesRow<Field>[],
  fields: readonly Field[]
): Record<Field, Point[]> {
  return Object.fromEntries(
    fields.map((field) => [
      field,
      rows.flatMap((row): Point[] =>
        row[field] === null ? [] : [{ x: row.x, y: row[field] }]
      )
    ])
  ) as Record<Field, Point[]>;
}

/** Aggregates journal entries and sensor readings in SQL, so that results stay small. */
export class StatisticsRepository extends Repository {
  async summarize(scope: EntryScope): Promise<PeriodSummary> {
    const [climate] = await this.orm
      .select({ ...climateMeans, climateCount: count() })
      .from(await this.selectClimate(scope));
    const [care] = await this.orm
      .select({
        ph: selectMean(entries.ph),
        ecMs: selectMean(entries.ecMs),
        wateringCount: sql<number>`count(*) filter (where ${isWatering})`,
        waterMl: this.selectWaterTotal(scope),
        techniques:
          sql`json_group_array(distinct ${entries.technique}) filter (where ${isNotNull(entries.technique)})`.mapWith(
            (json: string): PeriodSummary["techniques"] => JSON.parse(json)
          )
      })
      .from(entries)
      .where(this.matchEntries(scope));
    if (!climate || !care) throw new Error("An aggregate query returned no row");
    return { ...climate, ...care };
  }

  /** Returns one point per bucket that has data. Buckets start at `scope.range.start`. */
  async listSeries(
    scope: EntryScope & { range: TimeRange },
    bucketHours: number
  ): Promise<SeriesSet> {
    const bucket = sql`cast((unixepoch(at) - ${Date.parse(scope.range.start) / 1000}) / ${bucketHours * 3600} as integer)`;
    const climateRows = await this.orm
      .select({ x: meanTimeMs, ...climateMeans })
      .from(await this.selectClimate(scope))
      .groupBy(bucket)
      .orderBy(meanTimeMs);
    const careRows = await this.orm
      .select({
        x: meanTimeMs,
        ph: selectMean(entries.ph, isFeed),
        ecMs: selectMean(entries.ecMs, isFeed),
        reservoirPh: selectMean(entries.ph, isReservoirReading),
        reservoirEcMs: selectMean(entries.ecMs, isReservoirReading),
        runoffPh: selectMean(entries.runoffPh),
        runoffEcMs: selectMean(entries.runoffEcMs),
        heightCm: selectMean(entries.heightCm),
        waterMl: this.selectWaterTotal(scope)
      })
      .from(entries)
      .where(this.matchEntries(scope))
      .groupBy(bucket)
      .orderBy(meanTimeMs);
    return {
      ...toSeries(climateRows, SERIES_FIELDS.climate),
      ...toSeries(careRows, SERIES_FIELDS.care)
    };
  }

  /** Of the sensor hours and climate entries during `bands`, the fraction whose VPD is inside. */
  async calculateVpdShare(scope: EntryScope, bands: TimedBand[]): Promise<number | null> {
    if (bands.length === 0) return null;
    const cases = bands.map(
      ({ start, end, min, max }) =>
        sql`when at >= ${start} and at < ${end} then vpd_kpa between ${min} and ${max}`
    );
    const [row] = await this.orm
      .select({ share: selectMean(sql`case ${sql.join(cases, sql` `)} end`) })
      .from(await this.selectClimate(scope));
    return row?.share ?? null;
  }

  /** The times of the first and last entries; empty when there are none. */
  async listBoundaryTimes(scope: EntryScope): Promise<Instant[]> {
    const [row] = await this.orm
      .select({ first: sql<Instant | null>`min(at)`, last: sql<Instant>`max(at)` })
      .from(entries)
      .where(this.matchEntries(scope));
    return row?.first ? [row.first, row.last] : [];
  }

  async findLatestNote(scope: EntryScope): Promise<string> {
    const [row] = await this.orm
      .select({ note: entries.note })
      .from(entries)
      .where(and(this.matchEntries(scope), ne(entries.note, "")))
      .orderBy(desc(entries.at))
      .limit(1);
    return row?.note ?? "";
  }

  /** A plant's total is its equal share of each watering. */
  private selectWaterTotal({ plantId }: EntryScope): SQL<number | null> {
    const divisor = plantId
      ? this.orm.$count(entryPlants, eq(entryPlants.entryId, entries.id))
      : sql`1`;
    return sql`sum(${entries.waterMl} / ${divisor}) filter (where ${isWatering})`;
  }

  /**
   * A subquery of climate entries and sensor hours. Where imports overlap, SQLite takes the
   * other columns from the row that `max` selects: the one with most readings, then the newest.
   */
  private async selectClimate(scope: EntryScope): Promise<SQL> {
    return sql`(
      select at, 1 as weight, temp_c, humidity_pct, vpd_kpa from ${entries}
      where ${and(this.matchEntries(scope), eq(entries.type, "climate"))}
      union all
      select at, count, temp_c, humidity_pct, vpd_kpa from (
        select at, count, temp_c, humidity_pct, vpd_kpa, max(count * 1e9 + rowid)
        from ${sensorHours} where ${await this.matchSensorHours(scope)} group by at
      )) climate`;
  }

  private matchEntries({
    projectId,
    plantId,
    entryId,
    range
  }: EntryScope): SQL | undefined {
    if (entryId) return eq(entries.id, entryId);
    if (!plantId)
      return and(eq(entries.projectId, projectId), matchTimeRange(entries.at, range));
    return inArray(
      entries.id,
      this.orm
        .select({ id: entryPlants.entryId })
        .from(entryPlants)
        .where(
          and(eq(entryPlants.plantId, plantId), matchTimeRange(entryPlants.at, range))
        )
    );
  }

  /** A plant shares the readings of each project for as long as it grew there. */
  private async matchSensorHours({
    projectId,
    plantId,
    entryId,
    range
  }: EntryScope): Promise<SQL | undefined> {
    if (entryId) return sql`false`;
    const [plant] = plantId
      ? await this.orm.select().from(plants).where(eq(plants.id, plantId))
      : [];
    const conditions = (plant ? listResidences(plant) : [{ projectId, range }]).map(
      (residence) => {
        const importIds = this.orm
          .select({ id: sensorImports.id })
          .from(sensorImports)
          .where(eq(sensorImports.projectId, residence.projectId));
        return and(
          inArray(sensorHours.importId, importIds),
          matchTimeRange(sensorHours.at, residence.range)
        );
      }
    );
    return and(or(...conditions), matchTimeRange(sensorHours.at, range));
  }
}
