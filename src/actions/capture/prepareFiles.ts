import { listPages, MAX_FILE_BYTES, MAX_PAGE_COUNT } from '../../domain/attachments';
import type { PickedFile } from '../../services/capture';
import type { ActionContext } from '../ActionContext';
import { detectFileFormat } from '../files/detectFileFormat';
import { deleteTemporaryFiles } from '../files/staging';
import { CaptureError } from './CaptureError';
import { discardDraftFiles, stageFile, type DraftFile } from './draftFiles';
import { createOriginal, createPhotoPage } from './photos';

/** A problem that does not stop the capture. Review shows it. */
export type CaptureNotice =
  'pdfLocked' | 'pdfUnreadable' | 'pdfTruncated' | 'codeUnrecognized' | 'textUnreadable';

export interface PreparedFiles {
  files: DraftFile[];
  notices: CaptureNotice[];
}

async function checkFile(
  { services }: ActionContext,
  { uri, name }: PickedFile,
): Promise<'image' | 'pdf'> {
  const bytes = await services.fileSystem.getFileSize(uri);
  if (!bytes) throw new CaptureError('fileEmpty', name);
  if (bytes > MAX_FILE_BYTES) throw new CaptureError('fileTooLarge', name);
  const format = await detectFileFormat(services.fileSystem, uri);
  if (format !== 'image' && format !== 'pdf') throw new CaptureError('fileTypeUnsupported', name);
  return format;
}

async function preparePdf(context: ActionContext, { uri }: PickedFile): Promise<PreparedFiles> {
  const info = await context.services.pdfRenderer.inspectPdf(uri).catch(() => null);
  const pageCount = info?.status === 'readable' ? info.pageCount : 0;
  const file = await stageFile(context, uri, {
    mime: 'application/pdf',
    width: 0,
    height: 0,
    pageCount,
  });
  const files = [file];
  if (pageCount === 0)
    return { files, notices: [info?.status === 'locked' ? 'pdfLocked' : 'pdfUnreadable'] };
  return { files, notices: listPages(files).length < pageCount ? ['pdfTruncated'] : [] };
}

async function preparePhoto(
  context: ActionContext,
  { uri, name }: PickedFile,
): Promise<PreparedFiles> {
  const original = await createOriginal(context, uri).catch((cause: unknown) => {
    throw new CaptureError('imageUnreadable', name, { cause });
  });
  return { files: [await createPhotoPage(context, original)], notices: [] };
}

/**
 * Turns picked files into staged pages, and deletes the picked copies. Rejects with a
 * `CaptureError`, keeping nothing, when a file is refused or the pages exceed `maxPageCount`.
 */
export async function prepareFiles(
  context: ActionContext,
  pickedFiles: readonly PickedFile[],
  maxPageCount: number,
  onProgress: (fileIndex: number) => void,
): Promise<PreparedFiles> {
  const prepared: PreparedFiles = { files: [], notices: [] };
  try {
    const excessFile = pickedFiles[maxPageCount];
    const excessCode = pickedFiles.length > MAX_PAGE_COUNT ? 'tooManyFiles' : 'tooManyPages';
    if (excessFile) throw new CaptureError(excessCode, excessFile.name);
    const formats = await Promise.all(pickedFiles.map((file) => checkFile(context, file)));

    for (const [fileIndex, pickedFile] of pickedFiles.entries()) {
      onProgress(fileIndex);
      const prepareFile = formats[fileIndex] === 'pdf' ? preparePdf : preparePhoto;
      const { files, notices } = await prepareFile(context, pickedFile);
      prepared.files.push(...files);
      prepared.notices.push(...notices);
      if (listPages(prepared.files).length > maxPageCount)
        throw new CaptureError('tooManyPages', pickedFile.name);
    }
    return prepared;
  } catch (error) {
    await discardDraftFiles(context, prepared.files);
    throw error;
  } finally {
    await deleteTemporaryFiles(
      context,
      pickedFiles.map(({ uri }) => uri),
    );
  }
}
