import { and, desc, eq, gte, notExists, sql, type SQL } from "drizzle-orm";

import type { Instant } from "@/domain/calendar";
import type { Mix } from "@/domain/lab/mix";
import type { Usage } from "@/domain/lab/stock";

import { entries } from "../schema/journal";
import { mixes } from "../schema/lab";
import { RecordRepository } from "./base";
import { matchOlderThan, PAGE_SIZE, type Cursor } from "./paging";

export class MixRepository extends RecordRepository<Mix> {
  protected readonly table = mixes;

  listPage(cursor: Cursor | null): Promise<Mix[]> {
    return this.selectNewest(matchOlderThan(cursor, mixes.at, mixes.id), PAGE_SIZE);
  }

  async findLatest(): Promise<Mix | null> {
    const [mix] = await this.selectNewest(undefined, 1);
    return mix ?? null;
  }

  /** Returns the newest mix from `since` onwards that no entry references. */
  async findLatestUnlogged(since: Instant): Promise<Mix | null> {
    const linkedEntries = this.orm
      .select({ id: entries.id })
      .from(entries)
      .where(eq(entries.mixId, mixes.id));
    const [mix] = await this.selectNewest(
      and(gte(mixes.at, since), notExists(linkedEntries)),
      1
    );
    return mix ?? null;
  }

  async sumUsageByNutrient(since: Instant): Promise<Map<string, Usage>> {
    const rows = await this.orm.values<[string, number, Instant]>(sql`
      select item.value ->> 'nutrientId', sum(item.value ->> 'ml'), min(${mixes.at})
      from ${mixes}, json_each(${mixes.items}) item
      where ${mixes.at} >= ${since}
      group by 1`);
    return new Map(
      rows.map(([id, totalMl, firstUsedAt]) => [id, { totalMl, firstUsedAt }])
    );
  }

  private selectNewest(condition: SQL | undefined, limit: number): Promise<Mix[]> {
    return this.orm
      .select()
      .from(mixes)
      .where(condition)
      .orderBy(desc(mixes.at), desc(mixes.id))
      .limit(limit);
  }
}
