import { range } from 'es-toolkit/math/range';

export const ATTACHMENT_MIME_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export type AttachmentMimeType = (typeof ATTACHMENT_MIME_TYPES)[number];

export const MAX_PAGE_COUNT = 10;
export const MAX_FILE_BYTES = 20 * 1024 * 1024;

/** The directory, relative to the app's document directory, that holds all attachment files. */
export const ATTACHMENT_DIRECTORY = 'attachments';

/** A photo or a whole PDF. The file is immutable, and several documents can refer to it. */
export interface AttachmentFile {
  /** Relative to the app's document directory, whose absolute path changes with iOS updates. */
  localUri: string;
  mime: AttachmentMimeType;
  /** Pixels of a photo, or of a PDF's first page as it was rendered. 0 for an unreadable PDF. */
  width: number;
  height: number;
  bytes: number;
  /** 1 for a photo. 0 for a PDF that is password-protected or unreadable. */
  pageCount: number;
  /** Every QR code in the file, or null when not all of its pages were decoded. */
  qrPayloads: string[] | null;
}

export interface Attachment extends AttachmentFile {
  id: string;
  documentId: string;
  /** The position among the document's attachments, from 1. */
  page: number;
}

/** An attachment file with its current absolute URI, which is in a staging directory until saved. */
export interface LocatedFile extends AttachmentFile {
  uri: string;
}

export interface Page<File extends AttachmentFile = LocatedFile> {
  file: File;
  /** The index within `file`, from 0. */
  pageIndex: number;
}

export function isPdf(file: Pick<AttachmentFile, 'mime'>): boolean {
  return file.mime === 'application/pdf';
}

/** Past the limit: the first nine pages and the last, where the payment part usually is. */
function selectPageIndexes(pageCount: number): number[] {
  if (pageCount <= MAX_PAGE_COUNT) return range(pageCount);
  return [...range(MAX_PAGE_COUNT - 1), pageCount - 1];
}

/** The pages that the app shows and reads, in order. An unreadable PDF counts as one page. */
export function listPages<File extends AttachmentFile>(files: readonly File[]): Page<File>[] {
  return files.flatMap((file) =>
    selectPageIndexes(Math.max(file.pageCount, 1)).map((pageIndex) => ({ file, pageIndex })),
  );
}
