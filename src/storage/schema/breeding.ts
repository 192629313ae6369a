import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { StashLot } from "@/domain/genetics/stash";

import { plants } from "./grows";
import { strains } from "./strains";

export const stashLots = sqliteTable(
  "stash_lots",
  {
    id: text().primaryKey(),
    kind: text().$type<StashLot["kind"]>().notNull(),
    strainId: text()
      .notNull()
      .references(() => strains.id),
    quantity: real().notNull(),
    acquired: text().notNull(),
    storage: text().notNull()
  },
  (table) => [index("stash_lots_by_strain").on(table.strainId)]
);

export const pollinations = sqliteTable("pollinations", {
  id: text().primaryKey(),
  motherPlantId: text().references(() => plants.id, { onDelete: "set null" }),
  motherName: text().notNull(),
  motherStrainId: text().references(() => strains.id, { onDelete: "set null" }),
  pollenLotId: text()
    .notNull()
    .references(() => stashLots.id),
  date: text().notNull(),
  seedCount: integer()
});
