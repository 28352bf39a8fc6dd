import type { DateTime } from 'luxon';

import { listAttachments } from '../../database/attachments';
import type { Session } from '../../database/openDatabase';
import { findDocument } from '../../database/readDocuments';
import { deleteDocuments } from '../../database/writeDocuments';
import { endSeriesWith, excludePeriods } from '../../domain/billSeriesChanges';
import { advanceTimestamp, toIsoDate } from '../../domain/dates';
import type { ActionContext } from '../ActionContext';
import { deleteUnreferencedFiles } from '../files/attachmentFiles';
import { reconcileNotifications } from '../notifications/reconcileNotifications';
import { findMembership, storeSeries } from './seriesPeriods';

interface DeleteOptions {
  /** For a period of a recurring bill: also removes later periods that are unchanged and not yet due. */
  endsSeries?: boolean;
}

async function deleteRecords(
  session: Session,
  documentId: string,
  options: DeleteOptions,
  now: DateTime,
): Promise<void> {
  const membership = await findMembership(session, await findDocument(session, documentId));
  await deleteDocuments(session, [documentId]);
  if (!membership) return;

  const { period } = membership;
  const withoutPeriod = excludePeriods(membership.series, [period.periodIndex]);
  const series = options.endsSeries
    ? endSeriesWith(withoutPeriod, period, toIsoDate(now))
    : withoutPeriod;
  const updatedAt = advanceTimestamp(series.updatedAt, now);
  await storeSeries(session, { ...series, updatedAt }, toIsoDate(now));
}

/** Also deletes the document's attachments, recognized text and notifications. */
export async function deleteDocument(
  context: ActionContext,
  documentId: string,
  options: DeleteOptions = {},
): Promise<void> {
  const { database, services } = context;
  await context.fileMutex.runExclusive(async () => {
    const attachments = await database.runQuery((session) => listAttachments(session, documentId));
    await database.runTransaction((session) =>
      deleteRecords(session, documentId, options, services.clock.getNow()),
    );
    await deleteUnreferencedFiles(
      context,
      attachments.map(({ localUri }) => localUri),
    );
  });
  await reconcileNotifications(context);
}
