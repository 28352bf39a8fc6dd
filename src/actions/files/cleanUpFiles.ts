import { ATTACHMENT_DIRECTORY } from '../../domain/attachments';
import type { ActionContext } from '../ActionContext';
import { deleteUnreferencedFiles } from './attachmentFiles';
import { getPageCacheRootUri, getStagingRootUri, resolveLocalUri } from './fileLocations';

async function deleteEarlierStagingDirectories(context: ActionContext): Promise<void> {
  const { fileSystem } = context.services;
  const rootUri = getStagingRootUri(fileSystem);
  for (const name of await fileSystem.listDirectory(rootUri)) {
    const uri = `${rootUri}/${name}`;
    if (uri !== context.stagingDirectoryUri) await fileSystem.deletePath(uri);
  }
}

async function deleteOrphanedFiles(context: ActionContext): Promise<void> {
  const { fileSystem } = context.services;
  const storedNames = await fileSystem.listDirectory(
    resolveLocalUri(fileSystem, ATTACHMENT_DIRECTORY),
  );
  const cachedNames = await fileSystem.listDirectory(getPageCacheRootUri(fileSystem));
  const draftNames = await fileSystem.listDirectory(context.stagingDirectoryUri);
  const localUris = [...new Set([...storedNames, ...cachedNames])]
    .filter((name) => !draftNames.includes(name))
    .map((name) => `${ATTACHMENT_DIRECTORY}/${name}`);
  await deleteUnreferencedFiles(context, localUris);
}

/** Deletes what earlier launches and interrupted writes left behind. */
export async function cleanUpFiles(context: ActionContext): Promise<void> {
  await deleteEarlierStagingDirectories(context);
  // Files beside a new database mean that the old one is missing, and they may be the only copy.
  if (context.database.isNew) return;
  await context.fileMutex.runExclusive(() => deleteOrphanedFiles(context));
}
