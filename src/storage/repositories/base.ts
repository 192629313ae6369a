import { eq } from "drizzle-orm";
import type {
  SQLiteColumn,
  SQLiteInsertValue,
  SQLiteTable
} from "drizzle-orm/sqlite-core";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import { splitIntoChunks } from "@/domain/collections";
import { DeletedRecordError } from "@/domain/errors";
import { sortByName } from "@/domain/text";

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

export abstract class Repository {
  constructor(protected readonly orm: SqliteRemoteDatabase) {}

  /** Inserts any number of `rows`, skipping those whose key exists. */
  protected async insertRows<Table extends SQLiteTable>(
    table: Table,
    rows: SQLiteInsertValue<Table>[]
  ): Promise<void> {
    for (const chunk of splitIntoChunks(rows, ROWS_PER_INSERT))
      await this.orm.insert(table).values(chunk).onConflictDoNothing();
  }
}

/** Operations common to every table whose primary key is `id`. */
export abstract class RecordRepository<Row extends { id: string }> extends Repository {
  protected abstract readonly table: SQLiteTable & {
    id: SQLiteColumn;
    $inferSelect: Row;
  };

  async find(id: string): Promise<Row | null> {
    const [row] = await this.orm.select().from(this.table).where(eq(this.table.id, id));
    return (row as Row | undefined) ?? null;
  }

  /** Like `find`, but rejects when no row has `id`. */
  async get(id: string): Promise<Row> {
    const row = await this.find(id);
    if (!row) throw new DeletedRecordError();
    return row;
  }

  /** Inserts or updates `row`. Properties that are not columns are ignored. */
  async save(row: Row): Promise<void> {
    const table: SQLiteTable = this.table;
    const { id, ...changes } = row;
    await this.orm
      .insert(table)
      .values(row)
      .onConflictDoUpdate({ target: this.table.id, set: changes });
  }

  async update(id: string, changes: Partial<Row>): Promise<void> {
    const table: SQLiteTable = this.table;
    await this.orm.update(table).set(changes).where(eq(this.table.id, id));
  }

  async delete(id: string): Promise<void> {
    await this.orm.delete(this.table).where(eq(this.table.id, id));
  }
}

/** A table that is small enough to list whole, by name. */
export abstract class NamedRecordRepository<
  Row extends { id: string; name: string }
> extends RecordRepository<Row> {
  async list(): Promise<Row[]> {
    return sortByName((await this.orm.select().from(this.table)) as Row[]);
  }
}
