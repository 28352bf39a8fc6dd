import type { ArchivedAttachment } from '../../domain/archive/archiveContents';
import { ArchiveError } from '../../domain/archive/ArchiveError';
import { getEntry, type ArchiveEntry } from '../../domain/archive/archiveLayout';
import type { Attachment, AttachmentMimeType } from '../../domain/attachments';
import type { ActionContext } from '../ActionContext';
import { createLocalUri } from '../files/fileLocations';
import { locateExtractedFile } from './locateExtractedFile';
import { processEach, throwIfAborted, type ArchiveOptions } from './progress';
import { checkImportSpace, type Archive } from './readArchive';

export interface ExtractedFile {
  /** In the temporary directory. */
  uri: string;
  /** The new name under which the file is to be stored. */
  localUri: string;
  bytes: number;
  sha256: string;
}

export interface Extraction {
  files: ExtractedFile[];
  /** The archive's attachments, with the `localUri` of their file in `files`. */
  attachments: Attachment[];
}

async function inspectExtractedFile(
  { services }: ActionContext,
  directoryUri: string,
  entry: ArchiveEntry,
  mime: AttachmentMimeType,
): Promise<ExtractedFile> {
  const { uri, bytes } = await locateExtractedFile(services.fileSystem, directoryUri, entry);
  const sha256 = await services.fileSystem.calculateSha256(uri);
  return { uri, localUri: createLocalUri(mime), bytes, sha256 };
}

function checkFile(file: ExtractedFile, { localUri, bytes, sha256 }: ArchivedAttachment): void {
  if (file.bytes === bytes && (sha256 === null || file.sha256 === sha256)) return;
  throw new ArchiveError('alteredFile', `${localUri} differs from its recorded size or sha256`);
}

async function countPdfPages({ services }: ActionContext, uri: string): Promise<number> {
  const info = await services.pdfRenderer.inspectPdf(uri);
  return info.status === 'readable' ? info.pageCount : 0;
}

/** Extracts the archive into `directoryUri`, and verifies the file of every attachment. */
export async function extractFiles(
  context: ActionContext,
  archive: Archive,
  directoryUri: string,
  options: ArchiveOptions,
): Promise<Extraction> {
  throwIfAborted(options);
  await checkImportSpace(context, archive);
  options.onProgress?.(null);
  try {
    await context.services.zipArchiver.extractArchive(archive.uri, directoryUri);
  } catch (cause) {
    throw new ArchiveError('alteredFile', 'an entry cannot be extracted', { cause });
  }

  const filesByPath = new Map<string, ExtractedFile>();
  const attachments: Attachment[] = [];
  await processEach(archive.contents.attachments, options, async (archived) => {
    const { sha256, localUri: path, ...attachment } = archived;
    const entry = getEntry(archive.layout, path);
    const file =
      filesByPath.get(path) ??
      (await inspectExtractedFile(context, directoryUri, entry, archived.mime));
    filesByPath.set(path, file);
    checkFile(file, archived);
    const pageCount = archived.pageCount ?? (await countPdfPages(context, file.uri));
    attachments.push({ ...attachment, localUri: file.localUri, pageCount });
  });
  return { files: [...filesByPath.values()], attachments };
}
