import type { LocatedFile } from '../../domain/attachments';
import type { ActionContext } from '../ActionContext';
import { FILE_EXTENSIONS } from '../files/fileLocations';
import { createNamedFileUri } from './namedFiles';

/** Shares an unchanged copy of `file`, named after `title`. */
export async function shareOriginal(
  context: ActionContext,
  file: LocatedFile,
  title: string,
): Promise<void> {
  const uri = await createNamedFileUri(context, title, FILE_EXTENSIONS[file.mime]);
  await context.services.fileSystem.copyFile(file.uri, uri);
  await context.services.sharing.shareFile(uri, file.mime);
}
