import { and, eq, exists, lt, lte, ne, or } from 'drizzle-orm';
import { nanoid } from 'nanoid';

import type { Attachment } from '../../domain/attachments';
import { insertRows, isOneOf } from '../bulkStatements';
import type { Session } from '../openDatabase';
import { billSeries, contractDetails } from '../schema/details';
import { attachments, deadlineEvents, documents, ocrResults } from '../schema/documents';

/** Cascades to every table except the settings. */
export async function deleteAllRecords(session: Session): Promise<void> {
  await session.delete(documents);
  await session.delete(billSeries);
}

export async function deleteAttachmentsAndText(
  session: Session,
  documentIds: readonly string[],
): Promise<void> {
  await session.delete(attachments).where(isOneOf(attachments.documentId, documentIds));
  await session.delete(ocrResults).where(isOneOf(ocrResults.documentId, documentIds));
}

/** A row whose id another document's attachment has gets a new id. */
export async function insertAttachments(
  session: Session,
  rows: readonly Attachment[],
): Promise<void> {
  const ids = rows.map(({ id }) => id);
  const conflicts = await session
    .select({ id: attachments.id })
    .from(attachments)
    .where(isOneOf(attachments.id, ids));
  const usedIds = new Set(conflicts.map(({ id }) => id));
  const uniqueRows = rows.map((row) => (usedIds.has(row.id) ? { ...row, id: nanoid() } : row));
  await insertRows(session, attachments, uniqueRows);
}

/**
 * Deletes the events that a merged document contradicts: it is no longer a contract, or one phone
 * closed or cancelled it before the deadline that the other phone recorded as missed.
 */
export async function deleteContradictedEvents(session: Session): Promise<void> {
  const wasCancelledInTime = and(
    eq(contractDetails.outcome, 'cancelled'),
    lte(contractDetails.cancelDeadline, deadlineEvents.deadlineDate),
  );
  const wasClosedInTime = and(
    eq(deadlineEvents.outcome, 'missed'),
    or(lt(documents.closedDate, deadlineEvents.deadlineDate), wasCancelledInTime),
  );
  const isOwner = eq(documents.id, deadlineEvents.documentId);
  const contradictingDocuments = session
    .select({ id: documents.id })
    .from(documents)
    .leftJoin(contractDetails, eq(contractDetails.documentId, documents.id))
    .where(and(isOwner, or(ne(documents.type, 'contract'), wasClosedInTime)));
  await session.delete(deadlineEvents).where(exists(contradictingDocuments));
}
