import { deleteAttachmentsAndText, insertAttachments } from '../../database/archive/importRecords';
import { readMergeBase } from '../../database/archive/readMergeBase';
import { writeSeries } from '../../database/billSeries';
import { writeDeadlineEvents } from '../../database/deadlineEvents';
import { writeOcrResults } from '../../database/ocrResults';
import type { Session } from '../../database/openDatabase';
import { getSettings } from '../../database/settings';
import { deleteDocuments } from '../../database/writeDocuments';
import type { ArchiveContents } from '../../domain/archive/archiveContents';
import { planMerge } from '../../domain/archive/planMerge';
import type { Attachment } from '../../domain/attachments';
import type { BillSeries } from '../../domain/billSeries';
import type { IsoDate } from '../../domain/dates';
import type { Document } from '../../domain/document';
import { sortOffsets } from '../../domain/reminderOffsets';
import { storeSeries } from '../documents/seriesPeriods';
import { storeDocuments } from '../documents/storeDocuments';
import { processEach, processInBatches, scaleProgress, type ArchiveOptions } from './progress';

interface MergeRequest {
  contents: ArchiveContents;
  /** `contents.attachments` with the `localUri` of their stored files. */
  attachments: readonly Attachment[];
  today: IsoDate;
}

function applyDefaultOffsets<Owner extends Document | BillSeries>(
  owner: Owner,
  defaultOffsets: readonly number[],
): Owner {
  if (!owner.usesDefaultOffsets) return owner;
  return { ...owner, reminderOffsets: sortOffsets(defaultOffsets) };
}

/** Writes the archived records that win the merge, with the status that holds on `today`. */
export async function mergeContents(
  session: Session,
  { contents, attachments, today }: MergeRequest,
  options: ArchiveOptions,
): Promise<void> {
  const { defaultOffsets } = await getSettings(session);
  const plan = planMerge(await readMergeBase(session), contents);
  const seriesList = plan.billSeries.map((series) =>
    applyDefaultOffsets(series, defaultOffsets.bill),
  );
  const writtenIds = new Set(plan.documents.map(({ id }) => id));
  const isWritten = ({ documentId }: { documentId: string }): boolean => writtenIds.has(documentId);

  // Periods refer to their series, so its row comes first and its generated periods come last.
  await writeSeries(session, seriesList);
  await deleteAttachmentsAndText(session, [...writtenIds]);
  await processInBatches(plan.documents, scaleProgress(options, 0, 0.6), (batch) => {
    const documents = batch.map((document) =>
      applyDefaultOffsets(document, defaultOffsets[document.type]),
    );
    return storeDocuments(session, documents, today);
  });
  await processInBatches(attachments.filter(isWritten), scaleProgress(options, 0.6, 0.7), (batch) =>
    insertAttachments(session, batch),
  );
  const ocrResults = contents.ocrResults.filter(isWritten);
  await processInBatches(ocrResults, scaleProgress(options, 0.7, 0.85), (batch) =>
    writeOcrResults(session, batch),
  );
  await processInBatches(plan.deadlineEvents, scaleProgress(options, 0.85, 0.9), (batch) =>
    writeDeadlineEvents(session, batch),
  );
  await deleteDocuments(session, plan.deletedDocumentIds);
  await processEach(seriesList, scaleProgress(options, 0.9, 1), (series) =>
    storeSeries(session, series, today),
  );
}
