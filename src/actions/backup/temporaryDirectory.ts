import type { ActionContext } from '../ActionContext';
import { createTemporaryDirectory, deleteTemporaryFiles } from '../files/staging';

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
