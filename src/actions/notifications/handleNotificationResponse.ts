import { listDocumentsByIds } from '../../database/readDocuments';
import { snoozeUntilTomorrow } from '../../database/reminders/snoozes';
import type { Document } from '../../domain/document';
import { getTarget, isOpen } from '../../domain/documentStatus';
import type { NotificationResponse } from '../../services/notifications';
import { getToday, type ActionContext } from '../ActionContext';
import { markDocumentDone, type StatusChange } from '../documents/changeStatus';
import { refreshDocuments } from '../documents/refreshDocuments';
import { reconcileNotifications } from './reconcileNotifications';

interface ResponseResult {
  /** The document to open. Null for a notification about several, none or a deleted one. */
  documentId: string | null;
  statusChange: StatusChange | null;
  isSnoozed: boolean;
}

/** Resolves to false when none of `documents` is left to remind of. */
async function snoozeDocuments(context: ActionContext, documents: Document[]): Promise<boolean> {
  const today = getToday(context);
  const ids = documents
    .filter((document) => document.closedDate === null && getTarget(document, today) !== null)
    .map(({ id }) => id);
  if (ids.length === 0) return false;
  await context.database.runTransaction((session) => snoozeUntilTomorrow(session, ids, today));
  await reconcileNotifications(context);
  return true;
}

export async function handleNotificationResponse(
  context: ActionContext,
  { action, documentIds }: NotificationResponse,
): Promise<ResponseResult> {
  // The notification can name a period of a recurring bill that is not stored yet.
  await refreshDocuments(context);
  const documents = await context.database.runQuery((session) =>
    listDocumentsByIds(session, documentIds),
  );
  const document = documentIds.length === 1 ? documents[0] : undefined;
  const marksPaid = action === 'markPaid' && document?.type === 'bill' && isOpen(document);
  return {
    documentId: document?.id ?? null,
    statusChange: marksPaid ? await markDocumentDone(context, document.id) : null,
    isSnoozed: action === 'snooze' && (await snoozeDocuments(context, documents)),
  };
}
