import {
  deleteAttachmentsAndText,
  deleteContradictedEvents,
  insertAttachments,
} from '../../database/archive/importRecords';
import { readMergeBase } from '../../database/archive/readMergeBase';
import { writeSeries } from '../../database/billSeries';
import { writeDeadlineEvents } from '../../database/deadlineEvents';
import { writeOcrResults } from '../../database/ocrResults';
import type { Session } from '../../database/openDatabase';
import { listDocumentsByIds } from '../../database/readDocuments';
import { getSettings } from '../../database/settings';
import { deleteDocuments } from '../../database/writeDocuments';
import type { ArchiveContents } from '../../domain/archive/archiveContents';
import { planMerge } from '../../domain/archive/planMerge';
import type { Attachment } from '../../domain/attachments';
import type { BillSeries } from '../../domain/billSeries';
import type { IsoDate } from '../../domain/dates';
import type { DeadlineEvent, Document } from '../../domain/document';
import { sortOffsets } from '../../domain/reminderOffsets';
import { refreshSeriesPeriods, storeSeries } from '../documents/seriesPeriods';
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

/** Replaces each of `documents` together with its attachments and text. */
async function replaceDocuments(
  session: Session,
  documents: readonly Document[],
  { contents, attachments, today }: MergeRequest,
  options: ArchiveOptions,
): Promise<void> {
  const ids = new Set(documents.map(({ id }) => id));
  await deleteAttachmentsAndText(session, [...ids]);
  await processInBatches(documents, scaleProgress(options, 0, 0.6), (batch) =>
    storeDocuments(session, batch, today),
  );
  await processInBatches(
    attachments.filter(({ documentId }) => ids.has(documentId)),
    scaleProgress(options, 0.6, 0.8),
    (batch) => insertAttachments(session, batch),
  );
  await processInBatches(
    contents.ocrResults.filter(({ documentId }) => ids.has(documentId)),
    scaleProgress(options, 0.8, 1),
    (batch) => writeOcrResults(session, batch),
  );
}

async function addDeadlineEvents(
  session: Session,
  events: readonly DeadlineEvent[],
  today: IsoDate,
  options: ArchiveOptions,
): Promise<void> {
  await processInBatches(events, options, (batch) => writeDeadlineEvents(session, batch));
  await deleteContradictedEvents(session);
  // Storing a contract removes the missed deadlines that the other phone's wrong clock recorded.
  const contractIds = events
    .filter(({ outcome, deadlineDate }) => outcome === 'missed' && deadlineDate > today)
    .map(({ documentId }) => documentId);
  await storeDocuments(session, await listDocumentsByIds(session, contractIds), today);
}

/** Writes the archived records that win the merge, with the status that holds on `today`. */
export async function mergeContents(
  session: Session,
  request: MergeRequest,
  options: ArchiveOptions,
): Promise<void> {
  const { contents, today } = request;
  const { defaultOffsets } = await getSettings(session);
  const plan = planMerge(await readMergeBase(session), contents);
  const documents = plan.documents.map((document) =>
    applyDefaultOffsets(document, defaultOffsets[document.type]),
  );
  const seriesList = plan.billSeries.map((series) =>
    applyDefaultOffsets(series, defaultOffsets.bill),
  );

  // Periods refer to their series, so its row comes first and its generated periods come last.
  await writeSeries(session, seriesList);
  await replaceDocuments(session, documents, request, scaleProgress(options, 0, 0.85));
  await addDeadlineEvents(session, plan.deadlineEvents, today, scaleProgress(options, 0.85, 0.9));
  await deleteDocuments(session, plan.deletedDocumentIds);
  await processEach(seriesList, scaleProgress(options, 0.9, 1), (series) =>
    plan.replacedSeriesIds.has(series.id)
      ? storeSeries(session, series, today)
      : refreshSeriesPeriods(session, series, today),
  );
}
