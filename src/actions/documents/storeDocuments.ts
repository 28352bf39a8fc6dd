import { listStaleSeries } from '../../database/billSeries';
import {
  deleteDeadlineEvents,
  listDeadlineEvents,
  writeDeadlineEvents,
} from '../../database/deadlineEvents';
import type { Session } from '../../database/openDatabase';
import { listStaleDocuments } from '../../database/readDocuments';
import { writeDocuments } from '../../database/writeDocuments';
import { getLastNoticeDate, isRenewing, listPassedDeadlines } from '../../domain/contractPeriods';
import type { IsoDate } from '../../domain/dates';
import type { Contract, DeadlineEvent, Document } from '../../domain/document';
import { refreshDocument } from '../../domain/documentStatus';
import { refreshSeriesPeriods } from './seriesPeriods';

/** Records the deadlines that passed unanswered, and removes those that a wrong clock recorded. */
async function refreshMissedDeadlines(
  session: Session,
  contract: Contract,
  today: IsoDate,
): Promise<void> {
  const { id: documentId, details } = contract;
  const passedDates = listPassedDeadlines(details, details.trackedSince, today);
  const events = await listDeadlineEvents(session, documentId);

  const futureDates = events
    .filter(({ outcome }) => outcome === 'missed')
    .map(({ deadlineDate }) => deadlineDate)
    .filter((date) => date > today && date > details.trackedSince);
  if (futureDates.length > 0) await deleteDeadlineEvents(session, documentId, futureDates);

  const recordedDates = new Set(events.map(({ deadlineDate }) => deadlineDate));
  const missedEvents = passedDates
    .filter((date) => !recordedDates.has(date))
    .map((deadlineDate): DeadlineEvent => ({
      documentId,
      deadlineDate,
      outcome: 'missed',
      eventDate: getLastNoticeDate(deadlineDate),
    }));
  await writeDeadlineEvents(session, missedEvents);
}

/** Writes documents with the status, contract period and missed deadlines that hold on `today`. */
export async function storeDocuments(
  session: Session,
  documents: readonly Document[],
  today: IsoDate,
): Promise<void> {
  const refreshedDocuments = documents.map((document) => refreshDocument(document, today));
  await writeDocuments(session, refreshedDocuments, today);
  for (const document of refreshedDocuments) {
    if (
      document.type === 'contract' &&
      document.closedDate === null &&
      isRenewing(document.details)
    ) {
      await refreshMissedDeadlines(session, document, today);
    }
  }
}

/** Applies expiry, renewal, automatic payment and new periods. Its cost follows what changed. */
export async function refreshStaleDocuments(session: Session, today: IsoDate): Promise<void> {
  await storeDocuments(session, await listStaleDocuments(session, today), today);
  for (const series of await listStaleSeries(session, today)) {
    await refreshSeriesPeriods(session, series, today);
  }
}
