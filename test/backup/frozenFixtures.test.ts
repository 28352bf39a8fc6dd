import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { resolveLocalUri } from '../../src/actions/files/fileLocations';
import type { SqlValue } from '../../src/services/storage';
import { createTestServices } from '../fakes/createTestServices';
import expected from '../fixtures/version-1/expected.json';
import { createTestContext, startTestApp, type TestContext } from '../testContext';
import { exportBytes, restoreOnNewPhone } from './archives';
import { listScheduledReminders, readState } from './state';

// Version 1 wrote these fixtures, and users hold such files. A failure here calls for a migration or
// a default in the importer, never for a new fixture.
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/version-1');

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'due-dates-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function readFixture(path: string) {
  return new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, path)));
}

function openFrozenArchive() {
  return restoreOnNewPhone(readFixture('archive.zip'));
}

function createFileDriver(path: string) {
  const database = new DatabaseSync(path, {
    returnArrays: true,
    enableForeignKeyConstraints: false,
  });
  function runSql(sql: string, parameters: SqlValue[] = []) {
    return database.prepare(sql).all(...parameters) as unknown as SqlValue[][];
  }
  const connection = {
    executeStatement: async (sql: string, parameters: SqlValue[]) => runSql(sql, parameters),
    close: async () => database.close(),
  };
  return { runSql, openConnection: async () => connection };
}

async function openFrozenDatabase(): Promise<TestContext> {
  const path = join(mkdtempSync(join(temporaryDirectory, 'phone-')), 'database.sqlite');
  copyFileSync(join(FIXTURE_DIRECTORY, 'database.sqlite'), path);
  const services = { ...createTestServices(), database: createFileDriver(path) };
  const { fileSystem } = services;
  for (const fileName of readdirSync(join(FIXTURE_DIRECTORY, 'attachments'))) {
    const localUri = `attachments/${fileName}`;
    fileSystem.writeBytes(resolveLocalUri(fileSystem, localUri), readFixture(localUri));
  }
  return startTestApp(services);
}

describe.each([
  ['archive', openFrozenArchive],
  ['database', openFrozenDatabase],
])('the version 1 %s', (_name, openFixture) => {
  let context: TestContext;
  beforeAll(async () => {
    context = await openFixture();
  });
  afterAll(() => context.database.close());

  test('has every record and file', async () => {
    expect(await readState(context)).toMatchObject(expected.state);
  });

  test('has its scheduled reminders', async () => {
    expect(await listScheduledReminders(context)).toMatchObject(expected.scheduledReminders);
  });

  test('exports again', async () => {
    const restored = await restoreOnNewPhone(await exportBytes(context));
    expect(await readState(restored)).toMatchObject(expected.state);
  });
});

test('the migrated version 1 database has the tables, columns and indexes of a new one', async () => {
  const schemaQuery = `
    SELECT object.name, field.name, field.type, field."notnull"
    FROM sqlite_master AS object LEFT JOIN pragma_table_info(object.name) AS field
    ORDER BY 1, 2`;
  const frozen = await openFrozenDatabase();
  const frozenSchema = frozen.services.database.runSql(schemaQuery);
  await frozen.database.close();
  expect(frozenSchema).toEqual((await createTestContext()).services.database.runSql(schemaQuery));
});
