import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit/array/chunk';

import type { SqlValue } from '../services/storage';
import type { Session } from './openDatabase';

/** Keeps the widest table far below SQLite's limit of 32,766 parameters in one statement. */
const ROWS_PER_STATEMENT = 100;

/** `column IN values`, with one parameter for any number of values. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

function listColumns(table: SQLiteTable): SQLiteColumn[] {
  return Object.values<SQLiteColumn>(getTableColumns(table));
}

function joinNames(columns: readonly SQLiteColumn[]): string {
  return columns.map(({ name }) => `"${name}"`).join(', ');
}

function toSqlValue(column: SQLiteColumn, row: Record<string, unknown>): SqlValue {
  const value = row[column.name] ?? null;
  return value === null ? null : (column.mapToDriverValue(value) as SqlValue);
}

/** Without a JIT, Drizzle's insert builder takes several times as long as SQLite does. */
async function writeRows(
  session: Session,
  table: SQLiteTable,
  rows: readonly Record<string, unknown>[],
  conflictClause: string,
): Promise<void> {
  const columns = listColumns(table);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await session.executeStatement(
      `insert into "${getTableName(table)}" (${joinNames(columns)})
      values ${batch.map(() => placeholders).join(', ')} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => toSqlValue(column, row))),
    );
  }
}

export function insertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  return writeRows(session, table, rows, '');
}

/** Updates an existing row in place. `INSERT OR REPLACE` would cascade to its child rows. */
export function upsertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  keyColumns: SQLiteColumn[],
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const assignments = listColumns(table).map(({ name }) => `"${name}" = excluded."${name}"`);
  const clause = `on conflict (${joinNames(keyColumns)}) do update set ${assignments.join(', ')}`;
  return writeRows(session, table, rows, clause);
}
