import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { DateRange } from "@/domain/calendar";
import type { ReminderTarget } from "@/domain/reminders/reminder";
import type { Task } from "@/domain/task";

import { plants, projects } from "./grows";

export const tasks = sqliteTable("tasks", {
  id: text().primaryKey(),
  projectId: text().references(() => projects.id, { onDelete: "cascade" }),
  plantId: text().references(() => plants.id, { onDelete: "cascade" }),
  kind: text().$type<Task["kind"]>().notNull(),
  title: text().notNull(),
  dueDate: text().notNull(),
  repeatDays: integer(),
  snooze: text({ mode: "json" }).$type<DateRange>()
});

export const soilBatches = sqliteTable("soil_batches", {
  id: text().primaryKey(),
  name: text().notNull(),
  recipe: text().notNull(),
  mixedDate: text().notNull(),
  cureDays: integer().notNull(),
  usedInProjectId: text().references(() => projects.id, { onDelete: "set null" }),
  acknowledgedDate: text()
});

/** The notifications scheduled on the phone, by the id that the system gave each. */
export const notifications = sqliteTable("notifications", {
  id: text().primaryKey(),
  at: text().notNull(),
  targets: text({ mode: "json" }).$type<ReminderTarget[]>().notNull()
});
