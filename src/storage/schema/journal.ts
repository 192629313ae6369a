import { sql } from "drizzle-orm";
import { index, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { EntryType, LogEntry, WaterKind } from "@/domain/logEntry";

import { plants, projects } from "./grows";
import { mixes } from "./lab";

export const entries = sqliteTable(
  "entries",
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: "cascade" }),
    type: text().$type<EntryType>().notNull(),
    at: text().notNull(),
    tempC: real(),
    humidityPct: real(),
    // Derived on save, so that SQL can average it.
    vpdKpa: real(),
    waterMl: real(),
    ph: real(),
    ecMs: real(),
    waterTempC: real(),
    runoffMl: real(),
    runoffPh: real(),
    runoffEcMs: real(),
    heightCm: real(),
    mixId: text().references(() => mixes.id, { onDelete: "set null" }),
    waterKind: text().$type<WaterKind>(),
    technique: text().$type<LogEntry["technique"]>(),
    note: text().notNull(),
    // The note after `normalizeText`, which SQLite cannot compute.
    searchText: text()
  },
  (table) => [
    index("entries_by_mix")
      .on(table.mixId)
      .where(sql`mix_id is not null`),
    index("entries_for_search")
      .on(table.at, table.searchText)
      .where(sql`search_text is not null`),
    index("entries_by_time").on(table.projectId, table.at, table.id),
    index("entries_by_type").on(table.projectId, table.type, table.at, table.id)
  ]
);

/** Repeats the entry's `at` and `type`, so that a plant's timeline is one index range. */
export const entryPlants = sqliteTable(
  "entry_plants",
  {
    plantId: text()
      .notNull()
      .references(() => plants.id, { onDelete: "cascade" }),
    at: text().notNull(),
    entryId: text()
      .notNull()
      .references(() => entries.id, { onDelete: "cascade" }),
    type: text().$type<EntryType>().notNull()
  },
  (table) => [
    primaryKey({ columns: [table.plantId, table.at, table.entryId] }),
    index("entry_plants_by_type").on(table.plantId, table.type, table.at, table.entryId),
    index("entry_plants_by_entry").on(table.entryId)
  ]
);
