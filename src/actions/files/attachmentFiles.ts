import { difference } from 'es-toolkit/array/difference';

import { selectUnreferencedUris } from '../../database/attachments';
import { ATTACHMENT_DIRECTORY, type LocatedFile } from '../../domain/attachments';
import type { ActionContext } from '../ActionContext';
import { getPageCacheUri, resolveLocalUri } from './fileLocations';

/**
 * Copies staged files to their `localUri`. The staged copies stay, so that a draft survives a
 * failed save. The caller holds `fileMutex`.
 */
export async function storeStagedFiles(
  context: ActionContext,
  files: readonly LocatedFile[],
): Promise<void> {
  const { fileSystem } = context.services;
  for (const { uri, localUri, bytes } of files) {
    const storedUri = resolveLocalUri(fileSystem, localUri);
    // The bills of one instalment letter share its files, so a staged file can be stored already.
    if (uri === storedUri || (await fileSystem.getFileSize(storedUri)) === bytes) continue;
    await fileSystem.createDirectory(resolveLocalUri(fileSystem, ATTACHMENT_DIRECTORY));
    await fileSystem.deletePath(storedUri);
    await fileSystem.copyFile(uri, storedUri);
  }
}

/** Keeps an import or a delete from removing `files`. Returns the function that releases them. */
export function retainFiles(context: ActionContext, files: readonly LocatedFile[]): () => void {
  const entry = [...files];
  context.retainedFiles.add(entry);
  return () => context.retainedFiles.delete(entry);
}

/** Deletes those of `localUris` that no attachment or draft refers to. The caller holds `fileMutex`. */
export async function deleteUnreferencedFiles(
  context: ActionContext,
  localUris: readonly string[],
): Promise<void> {
  if (localUris.length === 0) return;
  const { fileSystem } = context.services;
  try {
    const unreferencedUris = await context.database.runQuery((session) =>
      selectUnreferencedUris(session, localUris),
    );
    const retainedUris = [...context.retainedFiles].flat().map(({ localUri }) => localUri);
    for (const localUri of difference(unreferencedUris, retainedUris)) {
      await fileSystem.deletePath(getPageCacheUri(fileSystem, localUri));
      await fileSystem.deletePath(resolveLocalUri(fileSystem, localUri));
    }
  } catch {
    // The action's outcome is already decided, and `cleanUpFiles` retries at the next launch.
  }
}
