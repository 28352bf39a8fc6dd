import { listAttachments } from '../../database/attachments';
import { findDocument } from '../../database/readDocuments';
import { listDocumentReminders } from '../../database/reminders/reminderQueries';
import type { LocatedFile } from '../../domain/attachments';
import type { BillSeries } from '../../domain/billSeries';
import type { Document } from '../../domain/document';
import type { Reminder } from '../../domain/reminders/reminder';
import type { ActionContext } from '../ActionContext';
import { locateStoredFile } from '../files/fileLocations';
import { findMembership } from './seriesPeriods';

export interface DocumentRecord {
  document: Document;
  files: LocatedFile[];
  reminders: Reminder[];
  series: BillSeries | null;
}

/** Null when no document has `documentId`. */
export function loadDocumentRecord(
  context: ActionContext,
  documentId: string,
): Promise<DocumentRecord | null> {
  return context.database.runQuery(async (session) => {
    const document = await findDocument(session, documentId);
    if (!document) return null;
    const attachments = await listAttachments(session, documentId);
    return {
      document,
      files: attachments.map((attachment) =>
        locateStoredFile(context.services.fileSystem, attachment),
      ),
      reminders: await listDocumentReminders(session, documentId),
      series: (await findMembership(session, document))?.series ?? null,
    };
  });
}
