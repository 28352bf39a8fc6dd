import { deleteAllRecords } from '../../database/archive/importRecords';
import { listAllLocalUris } from '../../database/attachments';
import { writeSettings } from '../../database/settings';
import type { ArchiveContents } from '../../domain/archive/archiveContents';
import { ATTACHMENT_DIRECTORY } from '../../domain/attachments';
import { getToday, type ActionContext } from '../ActionContext';
import { deleteUnreferencedFiles } from '../files/attachmentFiles';
import { resolveLocalUri } from '../files/fileLocations';
import { runInTemporaryDirectory } from '../files/staging';
import { reconcileNotifications } from '../notifications/reconcileNotifications';
import { extractFiles, type ExtractedFile, type Extraction } from './extractFiles';
import type { InspectedArchive } from './inspectArchive';
import { mergeContents } from './mergeContents';
import { processEach, scaleProgress, throwIfAborted, type ArchiveOptions } from './progress';

export type ImportMode = 'merge' | 'replace';

interface VerifiedImport extends Extraction {
  contents: ArchiveContents;
  mode: ImportMode;
}

async function storeFiles(
  context: ActionContext,
  files: readonly ExtractedFile[],
  options: ArchiveOptions,
): Promise<void> {
  const { fileSystem } = context.services;
  await fileSystem.createDirectory(resolveLocalUri(fileSystem, ATTACHMENT_DIRECTORY));
  await processEach(files, options, ({ uri, localUri }) =>
    fileSystem.moveFile(uri, resolveLocalUri(fileSystem, localUri)),
  );
}

function storeRecords(
  context: ActionContext,
  { contents, attachments, mode }: VerifiedImport,
  options: ArchiveOptions,
): Promise<void> {
  return context.database.runTransaction(async (session) => {
    if (mode === 'replace') {
      await deleteAllRecords(session);
      await writeSettings(session, contents.settings);
    }
    await mergeContents(session, { contents, attachments, today: getToday(context) }, options);
    await writeSettings(session, { onboarded: true });
    throwIfAborted(options);
  });
}

async function storeImport(
  context: ActionContext,
  verified: VerifiedImport,
  options: ArchiveOptions,
): Promise<void> {
  const previousUris = await context.database.runQuery(listAllLocalUris);
  const newUris = verified.files.map(({ localUri }) => localUri);
  try {
    await storeFiles(context, verified.files, scaleProgress(options, 0.4, 0.5));
    await storeRecords(context, verified, scaleProgress(options, 0.5, 0.95));
  } finally {
    // After a commit these are the files that lost the merge, and after a failure the new ones.
    await deleteUnreferencedFiles(context, [...previousUris, ...newUris]);
  }
}

/** Either applies the whole archive, or rejects and changes nothing. */
export async function importArchive(
  context: ActionContext,
  inspected: InspectedArchive,
  mode: ImportMode,
  options: ArchiveOptions = {},
): Promise<void> {
  await runInTemporaryDirectory(context, async (directoryUri) => {
    const extractOptions = scaleProgress(options, 0, 0.4);
    const extraction = await extractFiles(context, inspected, directoryUri, extractOptions);
    const verified = { ...extraction, contents: inspected.contents, mode };
    await context.fileMutex.runExclusive(() => storeImport(context, verified, options));
  });
  await reconcileNotifications(context);
  options.onProgress?.(1);
}
