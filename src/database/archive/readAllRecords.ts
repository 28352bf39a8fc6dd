import { getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit/object/omit';

import type { ArchiveContents } from '../../domain/archive/archiveContents';
import type { Attachment } from '../../domain/attachments';
import type { Settings } from '../../domain/settings';
import { listSeries } from '../billSeries';
import type { Session } from '../openDatabase';
import { listDocuments } from '../readDocuments';
import { attachments, deadlineEvents, ocrResults } from '../schema/documents';
import { reminders } from '../schema/reminders';
import { getSettings } from '../settings';

interface AllRecords extends Omit<ArchiveContents, 'attachments'> {
  attachments: Attachment[];
  reminders: Omit<typeof reminders.$inferSelect, 'notificationId'>[];
  settings: Settings;
}

const ocrResultColumns = omit(getTableColumns(ocrResults), ['searchText']);
const reminderColumns = omit(getTableColumns(reminders), ['notificationId']);

/** Every entity in the database, without derived columns and notification ids. */
export async function readAllRecords(session: Session): Promise<AllRecords> {
  return {
    documents: await listDocuments(session),
    billSeries: await listSeries(session),
    attachments: await session.select().from(attachments),
    ocrResults: await session.select(ocrResultColumns).from(ocrResults),
    deadlineEvents: await session.select().from(deadlineEvents),
    reminders: await session.select(reminderColumns).from(reminders),
    settings: await getSettings(session),
  };
}
