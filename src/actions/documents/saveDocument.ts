import type { DateTime } from 'luxon';
import { nanoid } from 'nanoid';

import { listAttachments, replaceAttachments } from '../../database/attachments';
import { deleteDeadlineEvents } from '../../database/deadlineEvents';
import { deleteOcrResult, writeOcrResults } from '../../database/ocrResults';
import type { Session } from '../../database/openDatabase';
import { findDocument } from '../../database/readDocuments';
import { getSettings } from '../../database/settings';
import type { LocatedFile } from '../../domain/attachments';
import { buildDocument, type DocumentOrigin } from '../../domain/buildDocument';
import { toTimestamp } from '../../domain/dates';
import type { OcrResult } from '../../domain/document';
import { documentInputSchema, type DocumentInput } from '../../domain/documentInput';
import { toRestored } from '../../domain/statusTransitions';
import type { ActionContext } from '../ActionContext';
import { deleteUnreferencedFiles, storeStagedFiles } from '../files/attachmentFiles';
import { reconcileNotifications } from '../notifications/reconcileNotifications';
import { storeWithRecurrence } from './storeWithRecurrence';

/** The complete new state of a document. */
export interface SaveRequest {
  /** A new document gets its id when its draft opens, so saving twice stores it once. */
  id: string;
  input: DocumentInput;
  origin: DocumentOrigin;
  files: readonly LocatedFile[];
  recognizedText: Pick<OcrResult, 'text' | 'lang'> | null;
  /** Takes a done or archived document out of History first. */
  restoresDocument?: boolean;
}

async function writeRequest(session: Session, request: SaveRequest, now: DateTime): Promise<void> {
  const { id, input, origin, files, recognizedText } = request;
  const stored = await findDocument(session, id);
  const previous = stored && request.restoresDocument ? toRestored(stored, now) : stored;
  const { defaultOffsets } = await getSettings(session);
  const document = buildDocument(input, { id, origin, previous, defaultOffsets, now });
  await storeWithRecurrence(session, { previous, document, input }, now);
  if (previous?.type === 'contract' && input.type !== 'contract')
    await deleteDeadlineEvents(session, id);

  const attachments = files.map((file, index) => ({
    ...file,
    id: nanoid(),
    documentId: id,
    page: index + 1,
  }));
  await replaceAttachments(session, id, attachments);

  if (!recognizedText) return deleteOcrResult(session, id);
  await writeOcrResults(session, [
    { ...recognizedText, documentId: id, createdAt: toTimestamp(now) },
  ]);
}

/** Creates or replaces a document. Rejects with a `ZodError` for invalid input. */
export async function saveDocument(context: ActionContext, request: SaveRequest): Promise<void> {
  const { database, services } = context;
  const input = documentInputSchema.parse(request.input);

  await context.fileMutex.runExclusive(async () => {
    const previousFiles = await database.runQuery((session) =>
      listAttachments(session, request.id),
    );
    try {
      await storeStagedFiles(context, request.files);
      await database.runTransaction((session) =>
        writeRequest(session, { ...request, input }, services.clock.getNow()),
      );
    } finally {
      // After a commit these are the removed files, and after a failure the new ones.
      const localUris = [...previousFiles, ...request.files].map(({ localUri }) => localUri);
      await deleteUnreferencedFiles(context, localUris);
    }
  });
  await reconcileNotifications(context);
}
