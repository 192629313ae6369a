import { and, desc, eq, getTableColumns, sql } from "drizzle-orm";

import { calculateVpd } from "@/domain/climate";
import type { EntrySummary, EntryType, LogEntry } from "@/domain/logEntry";
import { normalizeText } from "@/domain/text";

import { plants } from "../schema/grows";
import { entries, entryPlants } from "../schema/journal";
import { mixes } from "../schema/lab";
import { photos } from "../schema/photos";
import { RecordRepository } from "./base";
import { matchIfSet, selectArray } from "./expressions";
import { matchOlderThan, PAGE_SIZE, type Cursor } from "./paging";

/** With `plantId`, matches that plant's entries in every project it has been in. */
export interface EntryFilter {
  projectId: string;
  plantId?: string | null;
  type?: EntryType | null;
}

const linkedPlants = sql`${entryPlants} link join ${plants} on ${plants.id} = link.plant_id where link.entry_id = ${entries.id}`;

const summaryColumns = {
  ...getTableColumns(entries),
  mix: mixes,
  plantIds: selectArray<string>(plants.id, linkedPlants),
  plantNames: selectArray<string>(plants.name, linkedPlants),
  photoIds: selectArray<string>(
    photos.id,
    sql`${photos} where ${photos.entryId} = ${entries.id}`
  )
};

export class EntryRepository extends RecordRepository<
  Omit<typeof entries.$inferSelect, "vpdKpa" | "searchText">
> {
  protected readonly table = entries;

  async findSummary(id: string): Promise<EntrySummary | null> {
    const [entry] = await this.orm
      .select(summaryColumns)
      .from(entries)
      .leftJoin(mixes, eq(mixes.id, entries.mixId))
      .where(eq(entries.id, id));
    return entry ?? null;
  }

  async findLatest(filter: EntryFilter): Promise<EntrySummary | null> {
    const [entry] = await this.listPage(filter, null, 1);
    return entry ?? null;
  }

  /** Returns up to `limit` entries older than `cursor`, newest first. */
  listPage(
    { projectId, plantId, type }: EntryFilter,
    cursor: Cursor | null,
    limit = PAGE_SIZE
  ): Promise<EntrySummary[]> {
    if (plantId) {
      return this.orm
        .select(summaryColumns)
        .from(entryPlants)
        .innerJoin(entries, eq(entries.id, entryPlants.entryId))
        .leftJoin(mixes, eq(mixes.id, entries.mixId))
        .where(
          and(
            eq(entryPlants.plantId, plantId),
            matchIfSet(entryPlants.type, type),
            matchOlderThan(cursor, entryPlants.at, entryPlants.entryId)
          )
        )
        .orderBy(desc(entryPlants.at), desc(entryPlants.entryId))
        .limit(limit);
    }
    return this.orm
      .select(summaryColumns)
      .from(entries)
      .leftJoin(mixes, eq(mixes.id, entries.mixId))
      .where(
        and(
          eq(entries.projectId, projectId),
          matchIfSet(entries.type, type),
          matchOlderThan(cursor, entries.at, entries.id)
        )
      )
      .orderBy(desc(entries.at), desc(entries.id))
      .limit(limit);
  }

  override async save(entry: LogEntry): Promise<void> {
    const { id: entryId, at, type, plantIds } = entry;
    const row = {
      ...entry,
      vpdKpa: calculateVpd(entry),
      searchText: normalizeText(entry.note) || null
    };
    await super.save(row);
    await this.orm.delete(entryPlants).where(eq(entryPlants.entryId, entryId));
    await this.insertRows(
      entryPlants,
      plantIds.map((plantId) => ({ plantId, at, entryId, type }))
    );
  }
}
