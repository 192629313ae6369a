import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Instant } from "@/domain/calendar";

export const PAGE_SIZE = 30;

/** The sort key of the last row of the previous page, in a newest-first list. */
export interface Cursor {
  at: Instant;
  id: string;
}

export function matchOlderThan(
  cursor: Cursor | null,
  atColumn: SQLWrapper,
  idColumn: SQLWrapper
): SQL | undefined {
  return cursor
    ? sql`(${atColumn}, ${idColumn}) < (${cursor.at}, ${cursor.id})`
    : undefined;
}

export function getNextCursor(page: Cursor[]): Cursor | null {
  const lastRow = page[PAGE_SIZE - 1];
  return lastRow ? { at: lastRow.at, id: lastRow.id } : null;
}
