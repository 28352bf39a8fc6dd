import type { Attachment } from '../attachments';
import type { BillSeries } from '../billSeries';
import type { DeadlineEvent, Document, OcrResult } from '../document';
import type { DefaultOffsets, PortableSettings } from '../settings';

/** `localUri` is the file's path in the archive: `files/<name>`. */
export interface ArchivedAttachment extends Omit<Attachment, 'pageCount'> {
  /** Null for a PDF whose pages the archive does not count. */
  pageCount: number | null;
  sha256: string | null;
}

type ArchivedSettings = Partial<PortableSettings> & { defaultOffsets: DefaultOffsets };

/** The domain values of data.json. */
export interface ArchiveContents {
  documents: Document[];
  billSeries: BillSeries[];
  attachments: ArchivedAttachment[];
  ocrResults: OcrResult[];
  deadlineEvents: DeadlineEvent[];
  settings: ArchivedSettings;
}

/** `Array.map` for long arrays. The caller's implementation yields to the UI and can abort. */
export type AsyncMap = <Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
) => Promise<Result[]>;
