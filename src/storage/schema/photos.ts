import { index, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { FileDigest } from "@/domain/photo";

import { plants, projects } from "./grows";
import { entries } from "./journal";
import { problems } from "./problems";

export const photos = sqliteTable(
  "photos",
  {
    id: text().primaryKey(),
    projectId: text().references(() => projects.id, { onDelete: "cascade" }),
    entryId: text().references(() => entries.id, { onDelete: "cascade" }),
    problemId: text().references(() => problems.id, { onDelete: "cascade" }),
    at: text().notNull(),
    full: text({ mode: "json" }).$type<FileDigest>().notNull(),
    thumbnail: text({ mode: "json" }).$type<FileDigest>().notNull()
  },
  (table) => [
    index("photos_by_time").on(table.at, table.id),
    index("photos_by_project").on(table.projectId, table.at, table.id),
    index("photos_by_entry").on(table.entryId),
    index("photos_by_problem").on(table.problemId)
  ]
);

export const photoPlants = sqliteTable(
  "photo_plants",
  {
    plantId: text()
      .notNull()
      .references(() => plants.id, { onDelete: "cascade" }),
    at: text().notNull(),
    photoId: text()
      .notNull()
      .references(() => photos.id, { onDelete: "cascade" })
  },
  (table) => [
    primaryKey({ columns: [table.plantId, table.at, table.photoId] }),
    index("photo_plants_by_photo").on(table.photoId)
  ]
);

/**
 * The only photos whose files may be deleted. The `record_photo_deletion` trigger adds a
 * row for each deleted photo, cascades included. Rebuilding `photos` must recreate it.
 */
export const pendingDeletions = sqliteTable("pending_deletions", {
  photoId: text().primaryKey()
});
