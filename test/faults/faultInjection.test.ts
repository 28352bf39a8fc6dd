import { range } from 'es-toolkit/math/range';

import type { ActionContext } from '../../src/actions/ActionContext';
import { chooseBackupDirectory } from '../../src/actions/backup/chooseBackupDirectory';
import { importArchive, type ImportMode } from '../../src/actions/backup/importArchive';
import { backUpNow } from '../../src/actions/backup/runAutomaticBackup';
import { deleteDocument } from '../../src/actions/documents/deleteDocument';
import { cleanUpFiles } from '../../src/actions/files/cleanUpFiles';
import { startApp } from '../../src/actions/startApp';
import { updateSettings } from '../../src/actions/updateSettings';
import { listAllLocalUris } from '../../src/database/attachments';
import { exportBytes, inspectBytes, readJson } from '../backup/archives';
import { createCheckpoint } from '../backup/checkpoint';
import { readState } from '../backup/state';
import { createBillInput, createWarrantyInput } from '../factories';
import { listStoredFiles, listTemporaryFiles, stagePhoto } from '../files';
import { createTestContext, saveInput, startTestApp, type TestContext } from '../testContext';
import { createFaultInjector, type Fault } from './faultInjection';

type Action = (context: ActionContext) => Promise<unknown>;

/** A bill with two files, of which it shares one with a warranty. */
async function createPhone() {
  const phone = await createTestContext();
  await updateSettings(phone, { followUpsOn: false });
  const sharedFile = stagePhoto(phone, 'Shared');
  const files = [sharedFile, stagePhoto(phone, 'Bill')];
  const recognizedText = { text: 'Bill', lang: 'en' };
  await saveInput(phone, createBillInput(), { id: 'bill', files, recognizedText });
  await saveInput(phone, createWarrantyInput(), { id: 'warranty', files: [sharedFile] });
  return phone;
}

async function arrangeSave(phone: TestContext): Promise<Action> {
  const input = createBillInput({
    intervalMonths: 1,
    recurrenceEndDate: '2027-03-31',
    isPaid: true,
  });
  const files = [stagePhoto(phone, 'Page 1'), stagePhoto(phone, 'Page 2')];
  const recognizedText = { text: 'Rescanned', lang: 'en' };
  return (context) => saveInput(context, input, { id: 'bill', files, recognizedText });
}

async function arrangeDelete(): Promise<Action> {
  return (context) => deleteDocument(context, 'bill');
}

async function arrangeImport(phone: TestContext, mode: ImportMode): Promise<Action> {
  const otherPhone = await createTestContext({ now: '2027-01-09T09:00' });
  const saveNewerBill = await arrangeSave(otherPhone);
  await saveNewerBill(otherPhone);
  const inspected = await inspectBytes(phone, await exportBytes(otherPhone));
  return (context) => importArchive(context, inspected, mode);
}

async function arrangeBackup(phone: TestContext): Promise<Action> {
  await chooseBackupDirectory(phone);
  for (const minute of range(1, 4)) {
    await backUpNow(phone);
    phone.services.clock.setNow(`2027-01-09T08:0${minute}`);
  }
  return backUpNow;
}

/** Null for an incomplete archive. */
function readExportTime(bytes: Uint8Array) {
  try {
    return readJson(bytes, 'manifest.json').exportedAt;
  } catch {
    return null;
  }
}

/** Omits attachment ids, which are random, and the flags that report a failure. */
async function readComparableState(context: TestContext) {
  const { attachments, settings, ...state } = await readState(context);
  const { hasBackupFailed, hasSchedulingFailed, ...otherSettings } = settings;
  const backupTimes = [...context.services.backupDirectory.getFiles().values()].map(readExportTime);
  return {
    ...state,
    attachments: attachments.map(({ id, ...attachment }) => attachment),
    settings: otherSettings,
    hasLastBackup: settings.lastBackupAt !== null && backupTimes.includes(settings.lastBackupAt),
  };
}

async function prepareScenario(arrange: (phone: TestContext) => Promise<Action>) {
  const phone = await createPhone();
  const { services } = phone;
  const action = await arrange(phone);
  const restoreCheckpoint = createCheckpoint(services);

  async function runAction(fault: Fault | null) {
    await restoreCheckpoint();
    const injector = createFaultInjector(services);
    const context = await startApp(injector.services);
    const result = await injector.runWithFault(fault, () => action(context));
    return { ...result, context: { ...context, services } };
  }

  const oldState = await readComparableState(phone);
  const { context, operationCount } = await runAction(null);
  const newState = await readComparableState(context);
  return { services, runAction, oldState, newState, operationIndexes: range(operationCount) };
}

beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe.each([
  ['save', arrangeSave],
  ['delete', arrangeDelete],
  ['Merge', (phone: TestContext) => arrangeImport(phone, 'merge')],
  ['Replace all', (phone: TestContext) => arrangeImport(phone, 'replace')],
  ['backup', arrangeBackup],
])('%s', (_name, arrange) => {
  let scenario: Awaited<ReturnType<typeof prepareScenario>>;
  beforeAll(async () => {
    scenario = await prepareScenario(arrange);
  });

  test('changes the state without a fault', () => {
    expect(scenario.newState).not.toEqual(scenario.oldState);
  });

  test('rejects with the old state or resolves with the new one after any failure', async () => {
    const { runAction, oldState, newState, operationIndexes } = scenario;
    for (const operationIndex of operationIndexes) {
      const { outcome, context } = await runAction({ kind: 'failure', operationIndex });
      expect({ operationIndex, state: await readComparableState(context) }).toEqual({
        operationIndex,
        state: outcome === 'resolved' ? newState : oldState,
      });
    }
  });

  test('restarts with the old or the new state, and no other file, after any termination', async () => {
    const { services, runAction, oldState, newState, operationIndexes } = scenario;
    for (const operationIndex of operationIndexes) {
      const { outcome } = await runAction({ kind: 'termination', operationIndex });
      const context = await startTestApp(services);
      await cleanUpFiles(context);

      const referencedUris = await context.database.runQuery(listAllLocalUris);
      expect(outcome).toBe('terminated');
      expect([oldState, newState]).toContainEqual(await readComparableState(context));
      expect(listStoredFiles(context)).toHaveLength(referencedUris.length);
      expect(listTemporaryFiles(context)).toEqual([]);
    }
  });
});
