import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlDriver, SqlValue } from '../services/storage';
import { migrateDatabase } from './migrateDatabase';
import { runInTransaction } from './runInTransaction';

/** The first parameter of every query function. Valid only inside the callback that received it. */
export type Session = SqliteRemoteDatabase & Pick<SqlConnection, 'executeStatement'>;

/**
 * `sqlite-proxy` isolates nothing: a statement that runs during another caller's transaction joins
 * it. So all access goes through one mutex, and a callback must not call `runQuery` or
 * `runTransaction` itself.
 */
export interface Database {
  /** True when this launch created the database file. */
  isNew: boolean;
  runQuery<Result>(query: (session: Session) => Promise<Result>): Promise<Result>;
  runTransaction<Result>(operation: (session: Session) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit. Returns the function that unsubscribes. */
  subscribeToCommits(listener: () => void): () => void;
  close(): Promise<void>;
}

function createSession(connection: SqlConnection): Session {
  const executeStatement = connection.executeStatement.bind(connection);
  const queryBuilder = drizzle(async (sql, parameters: SqlValue[]) => ({
    rows: await executeStatement(sql, parameters),
  }));
  return Object.assign(queryBuilder, { executeStatement });
}

function createDatabase(connection: SqlConnection, isNew: boolean): Database {
  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();
  const session = createSession(connection);

  return {
    isNew,
    runQuery: (query) => mutex.runExclusive(() => query(session)),
    async runTransaction(operation) {
      const result = await mutex.runExclusive(() =>
        runInTransaction(connection, () => operation(session)),
      );
      commitListeners.forEach((listener) => listener());
      return result;
    },
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const connection = await driver.openConnection();
  try {
    const previousVersion = await migrateDatabase(connection);
    // After the migrations: with foreign keys on, rebuilding a table would delete its child rows.
    await connection.executeStatement('PRAGMA foreign_keys = ON', []);
    // Overwrites the text of deleted documents, which would otherwise stay in free pages.
    await connection.executeStatement('PRAGMA secure_delete = ON', []);
    return createDatabase(connection, previousVersion === 0);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
