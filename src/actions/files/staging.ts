import { nanoid } from 'nanoid';

import type { ActionContext } from '../ActionContext';

const MAX_BASE_NAME_LENGTH = 60;

/** Creates an empty directory that the next launch deletes, unless the caller does so earlier. */
export async function createTemporaryDirectory(context: ActionContext): Promise<string> {
  const uri = `${context.stagingDirectoryUri}/${nanoid()}`;
  await context.services.fileSystem.createDirectory(uri);
  return uri;
}

/** Reduces user text to characters that are valid in a file name on every system. */
export function createFileName(title: string, extension: string): string {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}_-]+/gu) ?? ['document'];
  return `${[...words.join(' ')].slice(0, MAX_BASE_NAME_LENGTH).join('').trim()}.${extension}`;
}

/** The URI for a new temporary file, named after `title` for the app that receives it. */
export async function createNamedFileUri(
  context: ActionContext,
  title: string,
  extension: string,
): Promise<string> {
  const directoryUri = await createTemporaryDirectory(context);
  return `${directoryUri}/${encodeURIComponent(createFileName(title, extension))}`;
}

/** Never rejects: whatever stays is in the cache directory, where nothing refers to it. */
export async function deleteTemporaryFiles(
  context: ActionContext,
  uris: readonly string[],
): Promise<void> {
  await Promise.allSettled(uris.map((uri) => context.services.fileSystem.deletePath(uri)));
}

/** Runs `operation`, and deletes the temporary files at `uris` when it rejects. */
export async function deleteOnFailure<Result>(
  context: ActionContext,
  uris: readonly string[],
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    await deleteTemporaryFiles(context, uris);
    throw error;
  }
}
