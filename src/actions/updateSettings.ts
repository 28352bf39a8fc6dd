import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getSettings, writeSettings } from '../database/settings';
import { replaceDefaultOffsets } from '../database/writeDocuments';
import { DOCUMENT_TYPES } from '../domain/document';
import { offsetsSchema } from '../domain/fieldSchemas';
import { sortOffsets } from '../domain/reminderOffsets';
import type { Settings } from '../domain/settings';
import { getToday, type ActionContext } from './ActionContext';
import { refreshStaleDocuments } from './documents/storeDocuments';
import { reconcileNotifications } from './notifications/reconcileNotifications';

export async function updateSettings(
  context: ActionContext,
  changes: Partial<Settings>,
): Promise<void> {
  await context.database.runTransaction(async (session) => {
    const previous = await getSettings(session);
    await writeSettings(session, changes);
    for (const type of DOCUMENT_TYPES) {
      const offsets = changes.defaultOffsets?.[type];
      if (!offsets || isEqual(offsets, previous.defaultOffsets[type])) continue;
      await replaceDefaultOffsets(session, type, sortOffsets(offsetsSchema.parse(offsets)));
      // A longer offset makes the periods of a recurring bill appear earlier.
      await refreshStaleDocuments(session, getToday(context));
    }
  });
  await reconcileNotifications(context);
}
