import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '../services/storage';

const DATABASE_NAME = 'due-dates.db';

export const database: SqlDriver = {
  async openConnection() {
    // Without the option, expo-sqlite shares one connection and its transaction between callers.
    const connection = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });

    return {
      async executeStatement(sql, parameters) {
        const statement = await connection.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },

      close: () => connection.closeAsync(),
    };
  },
};
