import {
  index,
  integer,
  sqliteTable,
  text,
  type AnySQLiteColumn
} from "drizzle-orm/sqlite-core";

import type { Strain } from "@/domain/strain";

export const strains = sqliteTable(
  "strains",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    type: text().$type<Strain["type"]>().notNull(),
    motherId: text().references((): AnySQLiteColumn => strains.id),
    fatherId: text().references((): AnySQLiteColumn => strains.id),
    breeder: text().notNull(),
    floweringDays: integer()
  },
  (table) => [
    index("strains_by_mother").on(table.motherId),
    index("strains_by_father").on(table.fatherId)
  ]
);
