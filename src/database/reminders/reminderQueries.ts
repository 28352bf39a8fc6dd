import { and, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit/object/omit';

import type { NextReminder } from '../../domain/reminders/planSummary';
import type { Reminder } from '../../domain/reminders/reminder';
import type { Session } from '../openDatabase';
import { documents } from '../schema/documents';
import { planSummary, reminders } from '../schema/reminders';
import { LATEST_ROW_ID } from './planSummary';

/** The scheduled and fired reminders of the document's current target and offsets. */
export function listDocumentReminders(session: Session, documentId: string): Promise<Reminder[]> {
  return session
    .select(omit(getTableColumns(reminders), ['seenAt']))
    .from(reminders)
    .innerJoin(documents, eq(documents.id, reminders.documentId))
    .where(
      and(
        eq(reminders.documentId, documentId),
        eq(reminders.purpose, 'offset'),
        eq(reminders.kind, documents.targetKind),
        eq(reminders.targetDate, documents.targetDate),
        sql`${reminders.offsetDays} in (select value from json_each(${documents.reminderOffsets}))`,
        inArray(reminders.state, ['scheduled', 'fired']),
      ),
    )
    .orderBy(reminders.fireAt);
}

/** Null while notifications are off. */
export async function findNextReminder(session: Session): Promise<NextReminder | null> {
  const [row] = await session.select().from(planSummary).where(eq(planSummary.id, LATEST_ROW_ID));
  return row?.nextReminder ?? null;
}

/** The open documents with a reminder that came due since the app was last open. */
export async function listUnseenReminderDocumentIds(session: Session): Promise<string[]> {
  const rows = await session
    .selectDistinct({ documentId: reminders.documentId })
    .from(reminders)
    .innerJoin(documents, eq(documents.id, reminders.documentId))
    .where(and(eq(reminders.state, 'fired'), isNull(reminders.seenAt), eq(documents.isOpen, true)));
  return rows.map(({ documentId }) => documentId);
}
