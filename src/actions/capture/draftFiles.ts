import type { AttachmentFile, LocatedFile } from '../../domain/attachments';
import type { Corners } from '../../domain/geometry';
import type { ImageFile } from '../../services/capture';
import type { ActionContext } from '../ActionContext';
import { createLocalUri, getFileName, getPageCacheUri } from '../files/fileLocations';
import { deleteOnFailure, deleteTemporaryFiles } from '../files/staging';

export interface Crop {
  /** The upright photo before cropping. */
  original: ImageFile;
  /** Null keeps the whole photo. */
  corners: Corners | null;
}

/** A file of a document that is being reviewed. */
export interface DraftFile extends LocatedFile {
  /** Its recognized text. */
  text: string;
  /** Null for a PDF, and for a photo that is saved already. */
  crop: Crop | null;
}

/** Moves the file at `sourceUri` into the staging directory, under the name that it will keep. */
export async function stageFile(
  context: ActionContext,
  sourceUri: string,
  properties: Pick<AttachmentFile, 'mime' | 'width' | 'height' | 'pageCount'>,
): Promise<DraftFile> {
  const { fileSystem } = context.services;
  const localUri = createLocalUri(properties.mime);
  const uri = `${context.stagingDirectoryUri}/${getFileName(localUri)}`;
  return deleteOnFailure(context, [sourceUri, uri], async () => {
    await fileSystem.createDirectory(context.stagingDirectoryUri);
    await fileSystem.moveFile(sourceUri, uri);
    const bytes = (await fileSystem.getFileSize(uri)) ?? 0;
    return { ...properties, uri, localUri, bytes, qrPayloads: null, text: '', crop: null };
  });
}

export function isStaged(context: ActionContext, file: LocatedFile): boolean {
  return file.uri.startsWith(context.stagingDirectoryUri);
}

/** Deletes the staged copies among `files`. Saved attachments are never touched. */
export function discardDraftFiles(
  context: ActionContext,
  files: readonly DraftFile[],
): Promise<void> {
  const uris = files
    .filter((file) => isStaged(context, file))
    .flatMap(({ uri, localUri, crop }) => [
      uri,
      getPageCacheUri(context.services.fileSystem, localUri),
      ...(crop ? [crop.original.uri] : []),
    ]);
  return deleteTemporaryFiles(context, uris);
}
