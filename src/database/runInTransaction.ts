import { noop } from 'es-toolkit/function/noop';

import type { SqlConnection } from '../services/storage';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeStatement('BEGIN IMMEDIATE', []);
  try {
    const result = await operation();
    await connection.executeStatement('COMMIT', []);
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has rolled back by itself, and ROLLBACK fails with
    // an error that would replace the cause.
    await connection.executeStatement('ROLLBACK', []).catch(noop);
    throw error;
  }
}
