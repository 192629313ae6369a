import { integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { projects } from "./grows";

export const sensorImports = sqliteTable("sensor_imports", {
  id: text().primaryKey(),
  projectId: text()
    .notNull()
    .references(() => projects.id, { onDelete: "cascade" }),
  name: text().notNull(),
  firstAt: text().notNull(),
  lastAt: text().notNull(),
  readingCount: integer().notNull()
});

/** Overlapping imports each keep their rows, so removing one loses none of the other's hours. */
export const sensorHours = sqliteTable(
  "sensor_hours",
  {
    importId: text()
      .notNull()
      .references(() => sensorImports.id, { onDelete: "cascade" }),
    at: text().notNull(),
    count: integer().notNull(),
    tempC: real().notNull(),
    minTempC: real().notNull(),
    maxTempC: real().notNull(),
    humidityPct: real().notNull(),
    minHumidityPct: real().notNull(),
    maxHumidityPct: real().notNull(),
    vpdKpa: real().notNull(),
    minVpdKpa: real().notNull(),
    maxVpdKpa: real().notNull()
  },
  (table) => [primaryKey({ columns: [table.importId, table.at] })]
);
