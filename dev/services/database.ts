import { once } from 'es-toolkit/function/once';
import initSqlJs, { type Database } from 'sql.js';

import type { SqlDriver, SqlValue } from '../../src/services/storage';
import { DEVICE_URI, fileSystem, readBytes, writeFile } from './fileSystem';

const DATABASE_URI = `${DEVICE_URI}/database.sqlite`;

const loadSqlJs = once(() => initSqlJs({ locateFile: (fileName) => `/vendor/${fileName}` }));

async function loadDatabase(): Promise<Database> {
  const sqlJs = await loadSqlJs();
  const isStored = (await fileSystem.getFileSize(DATABASE_URI)) !== null;
  return new sqlJs.Database(isStored ? await readBytes(DATABASE_URI) : null);
}

function runStatement(database: Database, sql: string, parameters: SqlValue[] = []): SqlValue[][] {
  return (database.exec(sql, parameters)[0]?.values ?? []) as SqlValue[][];
}

async function storeDatabase(database: Database): Promise<void> {
  // export() reopens the connection, which resets its pragmas.
  const foreignKeys = runStatement(database, 'PRAGMA foreign_keys')[0]?.[0];
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  await writeFile(DATABASE_URI, bytes);
}

/** sql.js works in memory, so each commit stores the whole database before it resolves. */
export const sqlDriver: SqlDriver = {
  async openConnection() {
    const database = await loadDatabase();
    let isInTransaction = false;
    return {
      async executeStatement(sql, parameters) {
        const rows = runStatement(database, sql, parameters);
        if (/^\s*begin\b/i.test(sql)) isInTransaction = true;
        if (/^\s*(commit|rollback(?! to))\b/i.test(sql)) isInTransaction = false;
        if (!isInTransaction && !/^\s*select\b/i.test(sql)) await storeDatabase(database);
        return rows;
      },
      close: async () => database.close(),
    };
  },
};

/** Stores the database only when the connection closes, for many commits in a row. */
export const batchSqlDriver: SqlDriver = {
  async openConnection() {
    const database = await loadDatabase();
    return {
      executeStatement: async (sql, parameters) => runStatement(database, sql, parameters),
      async close() {
        await storeDatabase(database);
        database.close();
      },
    };
  },
};
