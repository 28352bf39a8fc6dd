import { nanoid } from 'nanoid';

import type { ActionContext } from '../ActionContext';

/** Creates an empty directory that the next launch deletes, unless the caller does so earlier. */
export async function createTemporaryDirectory(context: ActionContext): Promise<string> {
  const uri = `${context.stagingDirectoryUri}/${nanoid()}`;
  await context.services.fileSystem.createDirectory(uri);
  return uri;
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

export async function runInTemporaryDirectory<Result>(
  context: ActionContext,
  operation: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  const directoryUri = await createTemporaryDirectory(context);
  try {
    return await operation(directoryUri);
  } finally {
    await deleteTemporaryFiles(context, [directoryUri]);
  }
}
