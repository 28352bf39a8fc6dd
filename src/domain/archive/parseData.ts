import { uniqBy } from 'es-toolkit/array/uniqBy';
import * as z from 'zod';

import { isPdf } from '../attachments';
import type { IsoDate } from '../dates';
import type { ArchiveContents, ArchivedAttachment, AsyncMap } from './archiveContents';
import { DATA_PATH, toArchivePath } from './archiveLayout';
import { checkDocumentCount } from './archiveLimits';
import { createDocumentAssembler } from './assembleDocument';
import { checkIntegrity } from './checkIntegrity';
import { parseJson, parseRecord } from './parseJson';
import { RECORD_SCHEMAS, type ArchiveRecords } from './recordSchemas';
import { settingsSchema } from './settingsSchema';

const arraySchema = z.custom<unknown[]>(Array.isArray, 'expected an array');
// `documents` is required: otherwise Replace all would read any JSON object as an empty household.
const dataSchema = z.looseObject({ documents: arraySchema });

async function parseRecords(
  data: Record<string, unknown>,
  mapAsync: AsyncMap,
): Promise<ArchiveRecords> {
  const records: Record<string, unknown[]> = {};
  for (const [name, schema] of Object.entries<z.ZodType>(RECORD_SCHEMAS)) {
    const rows = parseRecord(arraySchema, data[name] ?? [], name);
    records[name] = await mapAsync(rows, (row, index) =>
      parseRecord(schema, row, `${name}[${index}]`),
    );
  }
  return records as ArchiveRecords;
}

function normalizeAttachment(attachment: ArchivedAttachment): ArchivedAttachment {
  return {
    ...attachment,
    localUri: toArchivePath(attachment.localUri),
    pageCount: isPdf(attachment) ? attachment.pageCount : 1,
  };
}

/** Without `pageCount` a PDF can have one record for each page. The app stores one for the file. */
function collapsePdfPages(attachments: readonly ArchivedAttachment[]): ArchivedAttachment[] {
  return uniqBy(attachments, ({ id, documentId, localUri, pageCount }) =>
    pageCount === null ? `${documentId} ${localUri}` : id,
  );
}

/** Validates the text of data.json. Rejects with an `ArchiveError`. */
export async function parseData(
  text: string,
  exportDate: IsoDate,
  mapAsync: AsyncMap,
): Promise<ArchiveContents> {
  const data = parseRecord(dataSchema, parseJson(text, DATA_PATH), DATA_PATH);
  checkDocumentCount(data.documents.length);
  const settings = parseRecord(settingsSchema, data.settings, 'settings');
  const records = await parseRecords(data, mapAsync);
  checkIntegrity(records);

  const assembleDocument = createDocumentAssembler(records, settings.defaultOffsets, exportDate);
  return {
    documents: await mapAsync(records.documents, assembleDocument),
    billSeries: records.billSeries,
    attachments: collapsePdfPages(await mapAsync(records.attachments, normalizeAttachment)),
    ocrResults: records.ocrResults,
    deadlineEvents: records.deadlineEvents,
    settings,
  };
}
