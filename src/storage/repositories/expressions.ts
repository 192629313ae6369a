import {
  and,
  eq,
  gte,
  isNull,
  lt,
  notInArray,
  or,
  sql,
  type SQL,
  type SQLWrapper
} from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { TimeRange } from "@/domain/calendar";
import { NON_WATERING_KINDS } from "@/domain/logEntry";

import { entries } from "../schema/journal";

/** Matches the Water/Feed entries that count as a watering. */
export const isWatering = and(
  eq(entries.type, "water"),
  or(isNull(entries.waterKind), notInArray(entries.waterKind, NON_WATERING_KINDS))
);

/** Embeds a single-column `query` as a scalar subquery. */
export function selectScalar<Value>(query: SQLWrapper): SQL<Value> {
  return sql<Value>`${query}`;
}

/** Aggregates `column` over the rows of `source` (a FROM clause) into an array. */
export function selectArray<Value>(column: SQLWrapper, source: SQL): SQL<Value[]> {
  // Nesting keeps table qualifiers, which drizzle strips from top-level selected columns.
  const subquery = sql`select json_group_array(${column}) from ${source}`;
  return sql`(${subquery})`.mapWith((json: string): Value[] => JSON.parse(json));
}

/** An equality condition that is omitted when `value` is null or undefined. */
export function matchIfSet(
  column: SQLiteColumn,
  value: string | boolean | null | undefined
): SQL | undefined {
  return value === null || value === undefined ? undefined : eq(column, value);
}

export function matchTimeRange(
  column: SQLiteColumn,
  range: TimeRange | undefined
): SQL | undefined {
  return range && and(gte(column, range.start), lt(column, range.end));
}
