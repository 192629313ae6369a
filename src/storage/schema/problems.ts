import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Problem } from "@/domain/problem";

import { plants, projects } from "./grows";

export const problems = sqliteTable(
  "problems",
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: "cascade" }),
    category: text().$type<Problem["category"]>().notNull(),
    title: text().notNull(),
    severity: integer().notNull(),
    openedAt: text().notNull(),
    resolvedAt: text(),
    note: text().notNull()
  },
  (table) => [index("problems_by_project").on(table.projectId, table.resolvedAt)]
);

export const problemPlants = sqliteTable(
  "problem_plants",
  {
    problemId: text()
      .notNull()
      .references(() => problems.id, { onDelete: "cascade" }),
    plantId: text()
      .notNull()
      .references(() => plants.id, { onDelete: "cascade" })
  },
  (table) => [
    primaryKey({ columns: [table.problemId, table.plantId] }),
    index("problem_plants_by_plant").on(table.plantId)
  ]
);
