import type { SqlConnection } from '../services/storage';
import MIGRATIONS from './migrations/statements.json';
import { runInTransaction } from './runInTransaction';

export class DatabaseTooNewError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds the supported version ${MIGRATIONS.length}`);
  }
}

/**
 * Applies the pending migrations atomically, and returns the schema version before them. The
 * version is the number of applied migrations.
 */
export async function migrateDatabase(connection: SqlConnection): Promise<number> {
  const [row] = await connection.executeStatement('PRAGMA user_version', []);
  const schemaVersion = Number(row?.[0]);
  if (schemaVersion > MIGRATIONS.length) throw new DatabaseTooNewError(schemaVersion);
  if (schemaVersion === MIGRATIONS.length) return schemaVersion;

  const statements = MIGRATIONS.slice(schemaVersion).flat();
  await runInTransaction(connection, async () => {
    for (const statement of statements) await connection.executeStatement(statement, []);
    await connection.executeStatement(`PRAGMA user_version = ${MIGRATIONS.length}`, []);
  });
  return schemaVersion;
}
