import { sortBy } from 'es-toolkit/array/sortBy';

import { resolveLocalUri } from '../../src/actions/files/fileLocations';
import { readAllRecords } from '../../src/database/archive/readAllRecords';
import type { TestContext } from '../testContext';

/**
 * Everything that the user stored, in a stable order. Each `localUri` is replaced by the file's
 * checksum, so this rejects when an attachment is unreadable.
 */
export async function readState({ database, services }: TestContext) {
  const { fileSystem } = services;
  const records = await database.runQuery(readAllRecords);
  const attachments = await Promise.all(
    records.attachments.map(async ({ localUri, ...attachment }) => ({
      ...attachment,
      sha256: await fileSystem.calculateSha256(resolveLocalUri(fileSystem, localUri)),
    })),
  );
  return {
    documents: sortBy(records.documents, ['id']),
    billSeries: sortBy(records.billSeries, ['id']),
    attachments: sortBy(attachments, ['documentId', 'page']),
    ocrResults: sortBy(records.ocrResults, ['documentId']),
    deadlineEvents: sortBy(records.deadlineEvents, ['documentId', 'deadlineDate']),
    settings: records.settings,
  };
}

export async function listDocumentIds(context: TestContext) {
  const { documents } = await readState(context);
  return documents.map(({ id }) => id);
}

export async function listScheduledReminders({ database }: TestContext) {
  const { reminders } = await database.runQuery(readAllRecords);
  return sortBy(reminders, ['id']).filter(({ state }) => state === 'scheduled');
}
