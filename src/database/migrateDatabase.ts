import type { SqlConnection } from '../services/storage';
import generated from './migrations/migrations';
import { runInTransaction } from './runInTransaction';

/** In order. `PRAGMA user_version` holds the number of applied migrations. */
const MIGRATIONS = Object.values(generated.migrations) as string[];

export class DatabaseTooNewError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds the supported version ${MIGRATIONS.length}`);
  }
}

/** Applies the pending migrations atomically, and returns the schema version before them. */
export async function migrateDatabase(connection: SqlConnection): Promise<number> {
  const [row] = await connection.executeStatement('PRAGMA user_version', []);
  const schemaVersion = Number(row?.[0]);
  if (schemaVersion > MIGRATIONS.length) throw new DatabaseTooNewError(schemaVersion);
  if (schemaVersion === MIGRATIONS.length) return schemaVersion;

  const statements = MIGRATIONS.slice(schemaVersion).flatMap((migration) =>
    migration.split('--> statement-breakpoint'),
  );
  await runInTransaction(connection, async () => {
    for (const statement of statements) await connection.executeStatement(statement, []);
    await connection.executeStatement(`PRAGMA user_version = ${MIGRATIONS.length}`, []);
  });
  return schemaVersion;
}
