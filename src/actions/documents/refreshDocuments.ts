import { getToday, type ActionContext } from '../ActionContext';
import { reconcileNotifications } from '../notifications/reconcileNotifications';
import { refreshStaleDocuments } from './storeDocuments';

/** Runs after launch, on return to the foreground and at midnight. */
export async function refreshDocuments(context: ActionContext): Promise<void> {
  await context.database.runTransaction((session) =>
    refreshStaleDocuments(session, getToday(context)),
  );
  await reconcileNotifications(context, { resubmitsAll: true });
}
