import { and, eq } from 'drizzle-orm';

import type { IsoDate } from '../domain/dates';
import type { DeadlineEvent } from '../domain/document';
import { isOneOf, upsertRows } from './bulkStatements';
import type { Session } from './openDatabase';
import { deadlineEvents } from './schema/documents';

export function listDeadlineEvents(session: Session, documentId: string): Promise<DeadlineEvent[]> {
  return session
    .select()
    .from(deadlineEvents)
    .where(eq(deadlineEvents.documentId, documentId))
    .orderBy(deadlineEvents.deadlineDate);
}

export function writeDeadlineEvents(
  session: Session,
  events: readonly DeadlineEvent[],
): Promise<void> {
  const keyColumns = [deadlineEvents.documentId, deadlineEvents.deadlineDate];
  return upsertRows(session, deadlineEvents, keyColumns, events);
}

/** Deletes the document's events on `deadlineDates`, or all of its events. */
export async function deleteDeadlineEvents(
  session: Session,
  documentId: string,
  deadlineDates?: readonly IsoDate[],
): Promise<void> {
  const dateCondition = deadlineDates && isOneOf(deadlineEvents.deadlineDate, deadlineDates);
  await session
    .delete(deadlineEvents)
    .where(and(eq(deadlineEvents.documentId, documentId), dateCondition));
}
