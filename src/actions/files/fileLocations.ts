import { nanoid } from 'nanoid';

import {
  ATTACHMENT_DIRECTORY,
  type AttachmentFile,
  type AttachmentMimeType,
  type LocatedFile,
} from '../../domain/attachments';
import type { FileSystem } from '../../services/storage';

export const FILE_EXTENSIONS: Record<AttachmentMimeType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

/** A name that no file has had before, because attachment files are immutable. */
export function createLocalUri(mime: AttachmentMimeType): string {
  return `${ATTACHMENT_DIRECTORY}/${nanoid()}.${FILE_EXTENSIONS[mime]}`;
}

export function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

export function resolveLocalUri(fileSystem: FileSystem, localUri: string): string {
  return `${fileSystem.documentDirectoryUri}/${localUri}`;
}

export function locateStoredFile(fileSystem: FileSystem, file: AttachmentFile): LocatedFile {
  const { localUri, mime, width, height, bytes, pageCount, qrPayloads } = file;
  const uri = resolveLocalUri(fileSystem, localUri);
  return { uri, localUri, mime, width, height, bytes, pageCount, qrPayloads };
}

/** Holds one staging directory for each launch. */
export function getStagingRootUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/staging`;
}

/** Holds one directory of thumbnails and rendered pages for each attachment file. */
export function getPageCacheRootUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/pages`;
}

export function getPageCacheUri(fileSystem: FileSystem, localUri: string): string {
  return `${getPageCacheRootUri(fileSystem)}/${getFileName(localUri)}`;
}
