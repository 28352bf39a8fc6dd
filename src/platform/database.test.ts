import { database } from './database';

// Like sqlite3_close, this refuses to close a connection that has an unfinalized statement.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { DatabaseSync } = jest.requireActual('node:sqlite');
    const connection = new DatabaseSync(':memory:', { returnArrays: true });
    let openStatementCount = 0;
    return {
      async prepareAsync(sql) {
        const statement = connection.prepare(sql);
        openStatementCount += 1;
        return {
          async executeForRawResultAsync(parameters) {
            const rows = statement.all(...parameters);
            return { getAllAsync: async () => rows };
          },
          async finalizeAsync() {
            openStatementCount -= 1;
          },
        };
      },
      async closeAsync() {
        if (openStatementCount > 0)
          throw new Error('unable to close due to unfinalized statements');
        connection.close();
      },
    };
  },
}));

let connection;

beforeEach(async () => {
  connection = await database.openConnection();
  await connection.executeStatement('create table bills (amount integer not null)', []);
});

test('returns rows as arrays, so columns with equal names stay separate', async () => {
  const rows = await connection.executeStatement('select ? as id, ? as id', ['a', null]);
  expect(rows).toEqual([['a', null]]);
});

test('binds the largest amount, which exceeds 32 bits, as a number', async () => {
  expect(await connection.executeStatement('select ?', [99_999_999_999])).toEqual([
    [99_999_999_999],
  ]);
});

test('finalizes a statement that succeeds', async () => {
  await connection.executeStatement('insert into bills values (?)', [1]);
  await expect(connection.close()).resolves.toBeUndefined();
});

test('finalizes a statement that fails', async () => {
  await expect(connection.executeStatement('insert into bills values (?)', [null])).rejects.toThrow(
    'NOT NULL',
  );
  await expect(connection.close()).resolves.toBeUndefined();
});
