import { and, eq, exists, gt, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';

import type { Timestamp } from '../../domain/dates';
import type { ReminderChanges, StoredReminder } from '../../domain/reminders/planReminderChanges';
import type { Reminder } from '../../domain/reminders/reminder';
import { isOneOf } from '../bulkStatements';
import type { Session } from '../openDatabase';
import { documents } from '../schema/documents';
import { reminders } from '../schema/reminders';
import { toJsonRows } from './jsonRows';

function hasDocument(condition: SQL | undefined): SQL {
  return exists(
    sql`(select 1 from ${documents} where ${and(eq(documents.id, reminders.documentId), condition)})`,
  );
}

async function listIds(session: Session, condition: SQL | undefined): Promise<string[]> {
  const rows = await session.select({ id: reminders.id }).from(reminders).where(condition);
  return rows.map(({ id }) => id);
}

export async function listScheduledReminders(session: Session): Promise<StoredReminder[]> {
  const { id, fireAt, notificationId } = reminders;
  const [result] = await session
    .select({ rows: toJsonRows({ id, fireAt, notificationId }) })
    .from(reminders)
    .where(eq(reminders.state, 'scheduled'));
  return result?.rows ?? [];
}

/** The rows of open documents that were fired or seen in the future, under a wrong clock. */
export function listPrematureIds(session: Session, now: Timestamp): Promise<string[]> {
  const isFired = eq(reminders.state, 'fired');
  // With `isFired` in both terms, each has an index.
  const isPremature = or(
    and(isFired, gt(reminders.fireAt, now)),
    and(isFired, gt(reminders.seenAt, now)),
  );
  return listIds(session, and(isPremature, hasDocument(eq(documents.isOpen, true))));
}

export async function markScheduled(session: Session, ids: readonly string[]): Promise<void> {
  await session.update(reminders).set({ state: 'scheduled' }).where(isOneOf(reminders.id, ids));
}

/** Includes rows that came due while the app was open, which are still `scheduled`. */
export function listUnseenIds(session: Session, now: Timestamp): Promise<string[]> {
  return listIds(
    session,
    and(
      inArray(reminders.state, ['scheduled', 'fired']),
      isNull(reminders.seenAt),
      lte(reminders.fireAt, now),
    ),
  );
}

export async function markSeen(
  session: Session,
  ids: readonly string[],
  now: Timestamp,
): Promise<void> {
  await session.update(reminders).set({ seenAt: now }).where(isOneOf(reminders.id, ids));
}

/**
 * Skips the rows of a document that was deleted since they were planned. Keeps `seenAt`, so that a
 * clock that was set back does not make a reminder unseen again. The rows are one JSON parameter
 * because a new time of day rewrites thousands of them.
 */
async function upsertReminders(session: Session, rows: readonly Reminder[]): Promise<void> {
  if (rows.length === 0) return;
  await session.run(sql`
    insert into ${reminders}
      (id, documentId, kind, purpose, targetDate, offsetDays, fireAt, notificationId, state)
    select value ->> 'id', value ->> 'documentId', value ->> 'kind', value ->> 'purpose',
      value ->> 'targetDate', value ->> 'offsetDays', value ->> 'fireAt',
      value ->> 'notificationId', value ->> 'state'
    from json_each(${JSON.stringify(rows)})
    where exists (select 1 from ${documents} where ${documents.id} = value ->> 'documentId')
    on conflict (id) do update
    set fireAt = excluded.fireAt, notificationId = excluded.notificationId, state = excluded.state`);
}

async function markFired(session: Session, ids: readonly string[], now: Timestamp): Promise<void> {
  if (ids.length === 0) return;
  // An offset that was already past when its document was created is skipped, not fired.
  const wasCreatedLater = and(
    gt(documents.createdAt, reminders.fireAt),
    lte(documents.createdAt, now),
  );
  await session
    .delete(reminders)
    .where(and(isOneOf(reminders.id, ids), hasDocument(wasCreatedLater)));
  await session
    .update(reminders)
    .set({
      state: 'fired',
      fireAt: sql`min(${reminders.fireAt}, ${now})`,
      // A future `seenAt` comes from a wrong clock.
      seenAt: sql`case when ${reminders.seenAt} <= ${now} then ${reminders.seenAt} end`,
    })
    .where(isOneOf(reminders.id, ids));
}

/** The rows of a closed document become `cancelled`. Those that an edit replaced are deleted. */
async function cancelReminders(session: Session, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await session
    .delete(reminders)
    .where(and(isOneOf(reminders.id, ids), hasDocument(eq(documents.isOpen, true))));
  await session
    .update(reminders)
    .set({ state: 'cancelled', notificationId: null })
    .where(isOneOf(reminders.id, ids));
}

export async function applyReminderChanges(
  session: Session,
  changes: ReminderChanges,
  now: Timestamp,
): Promise<void> {
  await upsertReminders(session, changes.scheduled.concat(changes.backfilled));
  await markFired(session, changes.firedIds, now);
  await markSeen(session, changes.seenIds, now);
  await cancelReminders(session, changes.obsoleteIds);
}
