import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { MixItem } from "@/domain/lab/mix";
import type { NutrientForm } from "@/domain/lab/nutrient";
import type { Dose } from "@/domain/lab/recipe";
import type { ScheduleStep } from "@/domain/lab/schedule";

export const nutrients = sqliteTable("nutrients", {
  id: text().primaryKey(),
  name: text().notNull(),
  form: text().$type<NutrientForm>().notNull(),
  n: real().notNull(),
  p: real().notNull(),
  k: real().notNull(),
  ecPerMlPerL: real(),
  bottleMl: integer().notNull(),
  remainingMl: real().notNull()
});

export const waterProfiles = sqliteTable("water_profiles", {
  id: text().primaryKey(),
  name: text().notNull(),
  baseEc: real().notNull(),
  ph: real()
});

export const recipes = sqliteTable("recipes", {
  id: text().primaryKey(),
  name: text().notNull(),
  targetEc: real(),
  items: text({ mode: "json" }).$type<Dose[]>().notNull()
});

export const schedules = sqliteTable("schedules", {
  id: text().primaryKey(),
  name: text().notNull(),
  steps: text({ mode: "json" }).$type<ScheduleStep[]>().notNull()
});

/** A mix is a snapshot and outlives what it was made from, so it has no foreign keys. */
export const mixes = sqliteTable(
  "mixes",
  {
    id: text().primaryKey(),
    at: text().notNull(),
    recipeId: text(),
    recipeName: text(),
    waterProfileId: text(),
    waterName: text().notNull(),
    baseEc: real().notNull(),
    volumeL: real().notNull(),
    targetEc: real(),
    isTopUp: integer({ mode: "boolean" }).notNull(),
    items: text({ mode: "json" }).$type<MixItem[]>().notNull(),
    computedEc: real().notNull(),
    measuredPh: real(),
    measuredEc: real()
  },
  (table) => [index("mixes_by_time").on(table.at, table.id)]
);
