import { and, count, desc, eq, inArray, isNotNull, ne, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { TimeRange } from "@/domain/calendar";
import type { PeriodSummary } from "@/domain/periodSummary";

import { entries, entryPlants } from "../schema/journal";
import { Repository } from "./base";
import { isWatering, matchTimeRange } from "./expressions";

/** The most specific of `entryId`, `plantId` and `projectId` applies. */
export interface EntryScope {
  projectId: string;
  plantId?: string | null;
  entryId?: string | null;
  range?: TimeRange;
}

function selectMean(column: SQLiteColumn): {
  value: SQL<number | null>;
  count: SQL<number>;
} {
  return { value: sql`avg(${column})`, count: count(column) };
}

export class EntryStatisticsRepository extends Repository {
  async summarize(scope: EntryScope): Promise<PeriodSummary> {
    const [summary] = await this.orm
      .select({
        tempC: selectMean(entries.tempC),
        humidityPct: selectMean(entries.humidityPct),
        vpdKpa: selectMean(entries.vpdKpa),
        ph: selectMean(entries.ph),
        ecMs: selectMean(entries.ecMs),
        wateringCount: sql<number>`count(*) filter (where ${isWatering})`,
        waterMl: sql<number | null>`sum(${entries.waterMl}) filter (where ${isWatering})`,
        techniques:
          sql`json_group_array(distinct ${entries.technique}) filter (where ${isNotNull(entries.technique)})`.mapWith(
            (json: string): PeriodSummary["techniques"] => JSON.parse(json)
          )
      })
      .from(entries)
      .where(this.matchScope(scope));
    if (!summary) throw new Error("An aggregate query returned no row");
    return summary;
  }

  async findLatestNote(scope: EntryScope): Promise<string> {
    const [row] = await this.orm
      .select({ note: entries.note })
      .from(entries)
      .where(and(this.matchScope(scope), ne(entries.note, "")))
      .orderBy(desc(entries.at))
      .limit(1);
    return row?.note ?? "";
  }

  private matchScope({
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
}
