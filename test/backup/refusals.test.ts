import set from 'es-toolkit/compat/set';
import { strToU8, zipSync } from 'fflate';

import { importArchive } from '../../src/actions/backup/importArchive';
import { ArchiveError, type ArchiveErrorCode } from '../../src/domain/archive/ArchiveError';
import {
  MAX_ARCHIVE_BYTES,
  MAX_DATA_BYTES,
  MAX_DOCUMENT_COUNT,
} from '../../src/domain/archive/archiveLimits';
import { createFakePdf } from '../fakes/fakeFiles';
import type { TestContext } from '../testContext';
import {
  editEntries,
  editJson,
  editText,
  exportBytes,
  importBytes,
  inspectBytes,
  readJson,
} from './archives';
import { createHousehold } from './household';
import { readState } from './state';

let context: TestContext;
let bytes: Uint8Array;
let filePath: string;
beforeAll(async () => {
  context = await createHousehold();
  bytes = await exportBytes(context);
  filePath = readJson(bytes, 'data.json').attachments[0].localUri;
});
afterEach(() => jest.restoreAllMocks());

async function expectRefusal(archive: Uint8Array, code: ArchiveErrorCode) {
  const expectedState = await readState(context);
  const expectedFiles = context.services.fileSystem.listAllFiles();

  const error = await importBytes(context, archive, 'replace').catch((reason) => reason);

  expect(error).toBeInstanceOf(ArchiveError);
  expect(error.code).toBe(code);
  expect(await readState(context)).toEqual(expectedState);
  expect(context.services.fileSystem.listAllFiles()).toEqual(expectedFiles);
}

function setField(path: string, value: unknown) {
  return editJson(bytes, 'data.json', (data) => set(data, path, value));
}

function overrideEntrySize(path: string, entryBytes: number) {
  const { zipArchiver } = context.services;
  const { listEntries } = zipArchiver;
  jest.spyOn(zipArchiver, 'listEntries').mockImplementation(async (uri) => {
    const entries = await listEntries(uri);
    return entries.map((entry) => (entry.path === path ? { ...entry, bytes: entryBytes } : entry));
  });
}

describe('the container', () => {
  test('refuses a PDF', () => expectRefusal(createFakePdf().bytes, 'notAZip'));

  test('refuses an empty file', () => expectRefusal(new Uint8Array(), 'notAZip'));

  test('refuses half a zip', () => expectRefusal(bytes.slice(0, bytes.length / 2), 'truncated'));

  test('refuses a zip of other files', () =>
    expectRefusal(zipSync({ 'photo.jpg': strToU8('photo') }), 'notABackup'));

  test("refuses another format's manifest", () =>
    expectRefusal(zipSync({ 'manifest.json': strToU8('{"manifest_version":3}') }), 'notABackup'));

  test('refuses a zip of two backups', () =>
    expectRefusal(
      zipSync({ 'a/manifest.json': strToU8('{}'), 'b/manifest.json': strToU8('{}') }),
      'notABackup',
    ));

  test.each([0, 2, 1.5, '2.0'])('refuses formatVersion %p', (formatVersion) =>
    expectRefusal(
      editText(bytes, 'manifest.json', () => JSON.stringify({ formatVersion })),
      'unknownFormatVersion',
    ),
  );

  test.each(['manifest.json', 'data.json'])('refuses malformed %s', (path) =>
    expectRefusal(
      editText(bytes, path, (text) => text.slice(0, -1)),
      'malformedJson',
    ),
  );
});

describe('records', () => {
  test.each(['null', '[]', '{}', '{"documents":{}}'])('refuses a data.json of %s', (text) =>
    expectRefusal(
      editText(bytes, 'data.json', () => text),
      'invalidRecord',
    ),
  );

  test.each([
    ['documents.0', null],
    ['documents.0.id', '../id'],
    ['documents.0.type', 'receipt'],
    ['documents.0.title', ' '],
    ['documents.0.title', 'x'.repeat(81)],
    ['documents.0.updatedAt', 'yesterday'],
    ['documents.0.reminderOffsets', [7, 7]],
    ['billDetails', []],
    ['billDetails.0.amount', '-1.00'],
    ['billDetails.0.amount', 1.005],
    ['billDetails.0.amount', '1000000000.00'],
    ['billDetails.0.dueDate', '2027-02-30'],
    ['billDetails.0.dueDate', '1989-12-31'],
    ['billDetails.0.iban', 'CH00 1234'],
    ['billDetails.0.reference', '700000000482716002027030121'],
    ['billDetails.0.periodIndex', 7],
    ['warrantyDetails.0.months', 241],
    ['contractDetails.0.endMonths', [13]],
    ['contractDetails.0.noticeValue', 1e9],
    ['contractDetails.0.keptDeadline', '9999-12-31'],
    ['billSeries.0.intervalMonths', 0],
    ['billSeries.0.anchorDate', 'soon'],
    ['billSeries.0.anchorIndex', 9999],
    ['attachments', 'none'],
    ['attachments.0.mime', 'text/html'],
    ['settings.notifyTime', '25:00'],
    ['settings.language', 'xx'],
  ])('refuses %s with the value %j', (path, value) =>
    expectRefusal(setField(path, value), 'invalidRecord'),
  );

  const childEntityNames = [
    'billDetails',
    'warrantyDetails',
    'contractDetails',
    'otherDetails',
    'attachments',
    'ocrResults',
    'deadlineEvents',
    'reminders',
  ];

  test.each(['documents', 'billSeries', ...childEntityNames])('refuses a duplicate in %s', (name) =>
    expectRefusal(
      editJson(bytes, 'data.json', (data) => data[name].push(data[name][0])),
      'duplicateRecord',
    ),
  );

  test.each(childEntityNames)('refuses %s of an absent document', (name) =>
    expectRefusal(setField(`${name}.0.documentId`, 'absent'), 'danglingRecord'),
  );

  test('refuses details of another type', () =>
    expectRefusal(setField('otherDetails.0.documentId', 'gym'), 'danglingRecord'));

  test('refuses periods of an absent series', () =>
    expectRefusal(setField('billSeries', []), 'danglingRecord'));
});

describe('files', () => {
  test('refuses an archive without data.json', () =>
    expectRefusal(
      editEntries(bytes, (entries) => delete entries['data.json']),
      'missingFile',
    ));

  test('refuses a missing attachment', () =>
    expectRefusal(
      editEntries(bytes, (entries) => delete entries[filePath]),
      'missingFile',
    ));

  test('refuses an attachment of another size', () =>
    expectRefusal(
      editEntries(bytes, (entries) => (entries[filePath] = strToU8('shorter'))),
      'alteredFile',
    ));

  test('refuses an attachment with one changed byte', () =>
    expectRefusal(
      editEntries(bytes, (entries) => entries[filePath]!.fill(0, 20, 21)),
      'alteredFile',
    ));

  test.each([
    ['data.json', 'truncated'],
    ['an attachment', 'alteredFile'],
  ] as const)('refuses a CRC error of the zip library in %s', (damagedEntry, code) => {
    const { zipArchiver } = context.services;
    const { extractArchive } = zipArchiver;
    jest
      .spyOn(zipArchiver, 'extractArchive')
      .mockImplementation(async (uri, directoryUri, paths) => {
        await extractArchive(uri, directoryUri, paths);
        if (!paths || paths.includes(damagedEntry)) throw new Error('CRC mismatch');
      });
    return expectRefusal(bytes, code);
  });

  test('refuses a wrong checksum on the second record of a shared file', () =>
    expectRefusal(setField('attachments.3.sha256', '0'.repeat(64)), 'alteredFile'));
});

describe.each([
  '../outside.jpg',
  'files/../../outside.jpg',
  'files\\..\\..\\outside.jpg',
  '/sandbox/documents/outside.jpg',
  'C:\\outside.jpg',
  'file:///sandbox/documents/outside.jpg',
])('the path %s', (path) => {
  test('is refused in an entry', () =>
    expectRefusal(
      editEntries(bytes, (entries) => (entries[path] = strToU8('content'))),
      'unsafePath',
    ));

  test('is refused in data.json', () =>
    expectRefusal(setField('attachments.0.localUri', path), 'unsafePath'));
});

describe('limits, before the files are extracted', () => {
  let extractArchive: jest.SpyInstance;
  beforeEach(() => {
    extractArchive = jest.spyOn(context.services.zipArchiver, 'extractArchive');
  });

  function listExtractedSelections() {
    return extractArchive.mock.calls.map(([, , entryPaths]) => entryPaths);
  }

  test('refuses too many documents', async () => {
    const documents = new Array(MAX_DOCUMENT_COUNT + 1).fill({});
    await expectRefusal(setField('documents', documents), 'tooManyDocuments');
    expect(listExtractedSelections()).toStrictEqual([['manifest.json'], ['data.json']]);
  });

  test('refuses entries that unpack to more than the limit', async () => {
    overrideEntrySize(filePath, MAX_ARCHIVE_BYTES);
    await expectRefusal(bytes, 'archiveTooLarge');
    expect(listExtractedSelections()).toStrictEqual([]);
  });

  test('refuses too large a data.json', async () => {
    overrideEntrySize('data.json', MAX_DATA_BYTES + 1);
    await expectRefusal(bytes, 'dataTooLarge');
    expect(listExtractedSelections()).toStrictEqual([['manifest.json']]);
  });

  test('refuses too little free space', async () => {
    jest.spyOn(context.services.fileSystem, 'getFreeBytes').mockResolvedValue(bytes.length);
    await expectRefusal(bytes, 'insufficientSpace');
    expect(listExtractedSelections()).toStrictEqual([['manifest.json'], ['data.json']]);
  });

  test('refuses when the free space was used up after the summary', async () => {
    const inspected = await inspectBytes(context, bytes);
    jest.spyOn(context.services.fileSystem, 'getFreeBytes').mockResolvedValue(0);
    await expect(importArchive(context, inspected, 'replace')).rejects.toMatchObject({
      code: 'insufficientSpace',
    });
  });
});
