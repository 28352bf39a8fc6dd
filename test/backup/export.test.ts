import { createHash } from 'node:crypto';

import { unzipSync } from 'fflate';

import { discardExport, exportArchive } from '../../src/actions/backup/exportArchive';
import { deleteDocument } from '../../src/actions/documents/deleteDocument';
import { updateSettings } from '../../src/actions/updateSettings';
import { createBillInput, createContractInput } from '../factories';
import { listStoredFiles, listTemporaryFiles } from '../files';
import { createTestContext, saveInput, type TestContext } from '../testContext';
import { exportBytes, readJson, restoreOnNewPhone } from './archives';
import { createCheckpoint } from './checkpoint';
import { createHousehold } from './household';
import { readState } from './state';

let context: TestContext;
let restoreCheckpoint: () => Promise<void>;
beforeAll(async () => {
  context = await createHousehold();
  restoreCheckpoint = createCheckpoint(context.services);
});
afterEach(async () => {
  jest.restoreAllMocks();
  await restoreCheckpoint();
});

describe('the exported archive', () => {
  let bytes: Uint8Array;
  beforeAll(async () => {
    await updateSettings(context, { backupDirectoryUri: 'content://backups', appLockOn: true });
    bytes = await exportBytes(context);
  });

  test('has the specified manifest', () => {
    expect(readJson(bytes, 'manifest.json')).toEqual({
      formatVersion: 1,
      exportedAt: '2027-01-09T07:00:00.000Z',
      appVersion: '1.0.0',
    });
  });

  test.each([
    'documents',
    'billDetails',
    'warrantyDetails',
    'contractDetails',
    'otherDetails',
    'billSeries',
    'attachments',
    'ocrResults',
    'deadlineEvents',
    'reminders',
  ])('has the %s records', (entityName) => {
    expect(readJson(bytes, 'data.json')[entityName].length).toBeGreaterThan(0);
  });

  test('writes an amount as a decimal', () => {
    expect(readJson(bytes, 'data.json').billDetails).toContainEqual(
      expect.objectContaining({ documentId: 'electricity', amount: '120.50' }),
    );
  });

  test('records the SHA-256 of a file', () => {
    const [{ localUri, sha256 }] = readJson(bytes, 'data.json').attachments;
    expect(sha256).toBe(createHash('sha256').update(unzipSync(bytes)[localUri]!).digest('hex'));
  });

  test('holds a file that two documents share once', () => {
    expect(Object.keys(unzipSync(bytes)).filter((path) => path.endsWith('.pdf'))).toHaveLength(1);
  });

  test('omits what belongs to this phone', () => {
    expect(JSON.stringify(readJson(bytes, 'data.json'))).not.toMatch(
      /backupDirectory|lastBackupAt|appLockOn|notificationId/,
    );
  });
});

describe('exportArchive', () => {
  test('describes the archive', async () => {
    const archive = await exportArchive(context);
    expect(archive).toMatchObject({
      fileName: 'due-dates-2027-01-09.zip',
      bytes: context.services.fileSystem.readBytes(archive.uri).length,
      documentCount: 9,
      missingFileCount: 0,
    });
  });

  test('reports progress while it copies, and none while it zips', async () => {
    const onProgress = jest.fn();
    await exportArchive(context, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([0.27, 0.53, 0.8, null]);
  });

  test('leaves no temporary file after discardExport', async () => {
    await discardExport(context, await exportArchive(context));
    expect(listTemporaryFiles(context)).toEqual([]);
  });

  test.each([
    ['copies', 0.27],
    ['zips', null],
  ])('rejects and cleans up when it is aborted while it %s', async (_step, abortFraction) => {
    const controller = new AbortController();
    const result = exportArchive(context, {
      signal: controller.signal,
      onProgress: (fraction) => fraction === abortFraction && controller.abort(),
    });
    await expect(result).rejects.toThrow('aborted');
    expect(listTemporaryFiles(context)).toEqual([]);
  });

  test('reports a missing file', async () => {
    await context.services.fileSystem.deletePath(listStoredFiles(context)[0]!);
    expect(await exportArchive(context)).toMatchObject({ documentCount: 9, missingFileCount: 1 });
  });

  test('keeps the other attachments when a file is missing', async () => {
    const pdfUri = listStoredFiles(context).find((uri) => uri.endsWith('.pdf'))!;
    await context.services.fileSystem.deletePath(pdfUri);
    const { attachments } = await readState(await restoreOnNewPhone(await exportBytes(context)));
    expect(attachments.map(({ documentId }) => documentId)).toEqual(['electricity', 'electricity']);
  });

  test('exports a file whose size differs from its record', async () => {
    context.services.fileSystem.writeBytes(listStoredFiles(context)[0]!, new Uint8Array(3));
    const { attachments } = await readState(await restoreOnNewPhone(await exportBytes(context)));
    expect(attachments).toContainEqual(expect.objectContaining({ bytes: 3 }));
  });

  test('misses no file when a document is deleted meanwhile', async () => {
    let deletion: Promise<void> | undefined;
    const archive = await exportArchive(context, {
      onProgress: () => (deletion ??= deleteDocument(context, 'electricity')),
    });
    await deletion;
    expect(archive).toMatchObject({ documentCount: 9, missingFileCount: 0 });
  });

  test('reads no attachment into JavaScript memory', async () => {
    const readText = jest.spyOn(context.services.fileSystem, 'readText');
    await exportArchive(context);
    expect(readText).not.toHaveBeenCalledWith(expect.stringMatching(/\.(jpg|pdf|zip)$/));
  });

  test('rejects with too little free space', async () => {
    jest.spyOn(context.services.fileSystem, 'getFreeBytes').mockResolvedValue(100);
    await expect(exportArchive(context)).rejects.toMatchObject({ code: 'insufficientSpace' });
  });

  test('rejects when the zip library silently writes half an archive', async () => {
    const { fileSystem, zipArchiver } = context.services;
    const bytes = await exportBytes(context);
    jest
      .spyOn(zipArchiver, 'createArchive')
      .mockImplementation(async (_directoryUri, uri) =>
        fileSystem.writeBytes(uri, bytes.slice(0, bytes.length / 2)),
      );
    await expect(exportArchive(context)).rejects.toMatchObject({ code: 'truncated' });
  });

  test('rejects when import would refuse a record', async () => {
    context.services.database.runSql("UPDATE bill_details SET currency = 'XXX'");
    await expect(exportArchive(context)).rejects.toMatchObject({ code: 'invalidRecord' });
  });

  test.each([
    ['a title of 80 emoji', createBillInput({ title: '🧾'.repeat(80) })],
    ['the largest amount', createBillInput({ amount: 99_999_999_999 })],
    ['a free-text reference', createBillInput({ reference: 'no. 17 / b' })],
    ['an end after 2100', createContractInput({ startDate: '2100-12-31', minTermMonths: 600 })],
    [
      'a deadline before 1990',
      createContractInput({ startDate: '1990-01-01', renewalMonths: 0, noticeValue: 24 }),
    ],
  ])('preserves %s', async (_description, input) => {
    const source = await createTestContext();
    await saveInput(source, input);
    const restored = await restoreOnNewPhone(await exportBytes(source));
    expect((await readState(restored)).documents).toEqual((await readState(source)).documents);
  });

  test('exports a bill that was paid while the clock showed 1970', async () => {
    const source = await createTestContext({ now: '1970-01-01T00:00' });
    await saveInput(source, createBillInput({ isPaid: true }));
    expect(await exportArchive(source)).toMatchObject({ documentCount: 1 });
  });
});
