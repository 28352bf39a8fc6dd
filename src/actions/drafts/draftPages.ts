import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { unionBy } from 'es-toolkit/array/unionBy';

import { findOcrResult } from '../../database/ocrResults';
import type { ActionContext } from '../ActionContext';
import type { DraftFile } from '../capture/draftFiles';
import type { PreparedFiles } from '../capture/prepareFiles';
import type { DocumentRecord } from '../documents/loadDocumentRecord';
import type { Draft } from './Draft';
import { toDraftFiles } from './recognizedText';

export async function loadPages(
  context: ActionContext,
  { document, files }: DocumentRecord,
): Promise<Pick<Draft, 'files' | 'textLanguage'>> {
  const result = await context.database.runQuery((session) => findOcrResult(session, document.id));
  return { files: toDraftFiles(files, result?.text ?? ''), textLanguage: result?.lang ?? null };
}

/** Notices about the text or codes of added pages would say nothing about the form. */
export function appendCapture(draft: Draft, { files, notices }: PreparedFiles): Draft {
  const pdfNotices = notices.filter((notice) => notice.startsWith('pdf'));
  return { ...draft, files: [...draft.files, ...files], notices: union(draft.notices, pdfNotices) };
}

/** Repeats in `draft` the change of its stored document from `previousUris` to `storedFiles`. */
export function applyStoredFiles(
  draft: Draft,
  previousUris: readonly string[],
  storedFiles: readonly DraftFile[],
): Draft {
  const getUri = ({ localUri }: DraftFile): string => localUri;
  const removedUris = difference(previousUris, storedFiles.map(getUri));
  const keptFiles = draft.files.filter(({ localUri }) => !removedUris.includes(localUri));
  const addedFiles = storedFiles.filter(({ localUri }) => !previousUris.includes(localUri));
  return { ...draft, files: unionBy(keptFiles, addedFiles, getUri) };
}
