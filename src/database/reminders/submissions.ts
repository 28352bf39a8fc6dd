import type { Submission } from '../../domain/reminders/submissions';
import { isOneOf, upsertRows } from '../bulkStatements';
import type { Session } from '../openDatabase';
import { notificationSubmissions } from '../schema/reminders';

export function listSubmissions(session: Session): Promise<Submission[]> {
  return session.select().from(notificationSubmissions);
}

export function writeSubmissions(
  session: Session,
  submissions: readonly Submission[],
): Promise<void> {
  return upsertRows(session, notificationSubmissions, [notificationSubmissions.id], submissions);
}

export async function deleteSubmissions(session: Session, ids: readonly string[]): Promise<void> {
  await session.delete(notificationSubmissions).where(isOneOf(notificationSubmissions.id, ids));
}
