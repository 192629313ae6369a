import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Jar } from "@/domain/harvest/jar";
import type { Ratings } from "@/domain/harvest/profile";

import { plants } from "./grows";
import { strains } from "./strains";

export const jars = sqliteTable("jars", {
  id: text().primaryKey(),
  strainId: text().references(() => strains.id),
  label: text().notNull(),
  dryWeightG: real().notNull(),
  remainingG: real().notNull(),
  sealedAt: text().notNull(),
  burpIntervalH: integer(),
  nextBurpAt: text().notNull(),
  status: text().$type<Jar["status"]>().notNull(),
  aroma: text({ mode: "json" }).$type<Ratings>().notNull(),
  effect: text({ mode: "json" }).$type<Ratings>().notNull()
});

/** A row outlives its plant, so the jar keeps the name and the other plants keep their share. */
export const jarPlants = sqliteTable(
  "jar_plants",
  {
    jarId: text()
      .notNull()
      .references(() => jars.id, { onDelete: "cascade" }),
    plantId: text().references(() => plants.id, { onDelete: "set null" }),
    plantName: text().notNull()
  },
  (table) => [
    index("jar_plants_by_jar").on(table.jarId),
    index("jar_plants_by_plant").on(table.plantId)
  ]
);

export const burps = sqliteTable(
  "burps",
  {
    id: text().primaryKey(),
    jarId: text()
      .notNull()
      .references(() => jars.id, { onDelete: "cascade" }),
    at: text().notNull(),
    humidityPct: real()
  },
  (table) => [index("burps_by_jar").on(table.jarId, table.at)]
);
