import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit/array/chunk';
import { mapValues } from 'es-toolkit/object/mapValues';

import type { Session } from './openDatabase';

/** Keeps the widest table far below SQLite's limit of 32,766 parameters in one statement. */
const ROWS_PER_STATEMENT = 100;

/** `column IN values`, with one parameter for any number of values. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

export async function insertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) await session.insert(table).values(batch);
}

/** Updates an existing row in place. `INSERT OR REPLACE` would cascade to its child rows. */
export async function upsertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  keyColumns: SQLiteColumn[],
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  const columns: Record<string, SQLiteColumn> = getTableColumns(table);
  const set = mapValues(columns, ({ name }) => sql`excluded.${sql.identifier(name)}`);
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await session
      .insert<SQLiteTable>(table)
      .values(batch)
      .onConflictDoUpdate({ target: keyColumns, set });
  }
}
