import {
  index,
  integer,
  real,
  sqliteTable,
  text,
  type AnySQLiteColumn
} from "drizzle-orm/sqlite-core";

import type { EquipmentKind } from "@/domain/equipment";
import type { Plant, PlantMove, Stage, StageChange } from "@/domain/plant";
import type { LightChange, Project } from "@/domain/project";

import { schedules } from "./lab";
import { strains } from "./strains";

const scheduleColumns = {
  scheduleId: text().references(() => schedules.id, { onDelete: "set null" }),
  scheduleStart: text()
};

export const projects = sqliteTable("projects", {
  id: text().primaryKey(),
  name: text().notNull(),
  environment: text().$type<Project["environment"]>().notNull(),
  latitude: real(),
  lightHours: real(),
  lightChanges: text({ mode: "json" }).$type<LightChange[]>().notNull(),
  startDate: text().notNull(),
  ...scheduleColumns,
  perpetual: integer({ mode: "boolean" }).notNull(),
  archived: integer({ mode: "boolean" }).notNull()
});

export const equipment = sqliteTable(
  "equipment",
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: "cascade" }),
    kind: text().$type<EquipmentKind>().notNull(),
    name: text().notNull(),
    watts: integer(),
    airflowM3h: real("airflow_m3h"),
    volumeL: real(),
    notes: text().notNull()
  },
  (table) => [index("equipment_by_project").on(table.projectId)]
);

export const plants = sqliteTable(
  "plants",
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: "cascade" }),
    strainId: text().references(() => strains.id),
    name: text().notNull(),
    germDate: text(),
    sourcePlantId: text().references((): AnySQLiteColumn => plants.id, {
      onDelete: "set null"
    }),
    sex: text().$type<Plant["sex"]>().notNull(),
    isKeeper: integer({ mode: "boolean" }).notNull(),
    score: real(),
    wetWeightG: real(),
    moves: text({ mode: "json" }).$type<PlantMove[]>().notNull(),
    ...scheduleColumns,
    stageChanges: text({ mode: "json" }).$type<StageChange[]>().notNull(),
    stage: text().$type<Stage>().notNull(),
    flowerStart: text(),
    harvestDate: text()
  },
  (table) => [
    index("plants_by_project").on(table.projectId),
    index("plants_by_stage").on(table.stage),
    index("plants_by_strain").on(table.strainId)
  ]
);
