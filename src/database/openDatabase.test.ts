import { sql } from 'drizzle-orm';
import { delay } from 'es-toolkit/promise/delay';

import { createFakeSqlDriver } from '../../test/fakes/database';
import { DatabaseTooNewError } from './migrateDatabase';
import { openDatabase } from './openDatabase';

let driver;
let database;

beforeEach(async () => {
  driver = createFakeSqlDriver();
  database = await openDatabase(driver);
  driver.runSql('create table numbers (value)');
});

const insertNumber = (value) => (session) =>
  session.run(sql`insert into numbers values (${value})`);
const listNumbers = (session) => session.values(sql`select value from numbers`);

function runFailingTransaction() {
  const transaction = database.runTransaction(async (session) => {
    await insertNumber(1)(session);
    await delay(1);
    throw new Error('Disk full');
  });
  return expect(transaction).rejects.toThrow('Disk full');
}

test('only the first launch has a new database', async () => {
  expect([database.isNew, (await openDatabase(driver)).isNew]).toEqual([true, false]);
});

test('a failed transaction is rolled back', async () => {
  await runFailingTransaction();
  expect(await database.runQuery(listNumbers)).toEqual([]);
});

test('a write during another transaction survives its rollback', async () => {
  await Promise.all([runFailingTransaction(), database.runTransaction(insertNumber(2))]);
  expect(await database.runQuery(listNumbers)).toEqual([[2]]);
});

test('a query never sees an uncommitted write', async () => {
  const [, rows] = await Promise.all([runFailingTransaction(), database.runQuery(listNumbers)]);
  expect(rows).toEqual([]);
});

test('reports the cause when SQLite has rolled back by itself', async () => {
  const transaction = database.runTransaction(async () => {
    driver.runSql('ROLLBACK');
    throw new Error('Disk full');
  });
  await expect(transaction).rejects.toThrow('Disk full');
});

test('notifies listeners of commits only', async () => {
  const listener = jest.fn();
  database.subscribeToCommits(listener);
  await runFailingTransaction();
  await database.runQuery(listNumbers);
  await database.runTransaction(insertNumber(2));
  expect(listener).toHaveBeenCalledTimes(1);
});

test('refuses a newer database and leaves its data', async () => {
  await database.runTransaction(insertNumber(2));
  driver.runSql('PRAGMA user_version = 999');
  await expect(openDatabase(driver)).rejects.toThrow(DatabaseTooNewError);
  expect(driver.runSql('select value, user_version from numbers, pragma_user_version')).toEqual([
    [2, 999],
  ]);
});

test('a failed migration creates no table', async () => {
  const conflictingDriver = createFakeSqlDriver();
  conflictingDriver.runSql('create table settings (value)');
  await expect(openDatabase(conflictingDriver)).rejects.toThrow('already exists');
  expect(conflictingDriver.runSql('select name from sqlite_schema')).toEqual([['settings']]);
});
