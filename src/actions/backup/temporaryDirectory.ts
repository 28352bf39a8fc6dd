import { noop } from 'es-toolkit/function/noop';

import type { ActionContext } from '../ActionContext';
import { createTemporaryDirectory } from '../files/staging';

/** Never rejects: the next launch deletes the whole staging directory. */
export function deleteTemporaryDirectory(context: ActionContext, uri: string): Promise<void> {
  return context.services.fileSystem.deletePath(uri).catch(noop);
}

export async function runInTemporaryDirectory<Result>(
  context: ActionContext,
  operation: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  const directoryUri = await createTemporaryDirectory(context);
  try {
    return await operation(directoryUri);
  } finally {
    await deleteTemporaryDirectory(context, directoryUri);
  }
}
