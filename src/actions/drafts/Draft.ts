import type { PageLocation } from '../../analysis/types';
import type { DocumentOrigin } from '../../domain/buildDocument';
import type { IsoDate } from '../../domain/dates';
import type { FormValues } from '../../domain/documentForm';
import type { DraftFile } from '../capture/draftFiles';
import type { CaptureNotice } from '../capture/prepareFiles';

/** Words on a page. `pageIndex` is an index within the file. */
interface PageMark extends PageLocation {
  localUri: string;
}

/** Where a pre-filled value came from. `history` is an earlier document of the same sender. */
interface FieldSource {
  kind: 'qr' | 'text' | 'history';
  mark: PageMark | null;
}

/** What Review points out when a new slip updates a saved bill. */
export type UpdateNotice = 'accountChanged' | 'billReopened';

/** One document to review. */
export interface DraftItem {
  documentId: string;
  values: FormValues;
  sources: Partial<Record<keyof FormValues, FieldSource>>;
  /** A "do not use for payment" notice. */
  isNothingToPay: boolean;
}

/** Unsaved work in Review. A letter with several payment slips has one item for each. */
export interface Draft {
  id: string;
  /** `period` edits one bill of a series. */
  mode: 'create' | 'edit' | 'period';
  origin: DocumentOrigin;
  files: DraftFile[];
  items: DraftItem[];
  notices: (CaptureNotice | UpdateNotice)[];
  printedDates: IsoDate[];
  textLanguage: string | null;
}
