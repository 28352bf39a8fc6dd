import type { BillDetails, Document } from '../document';

/** The fields of a document that decide a merge. */
export type DocumentVersion = Pick<Document, 'id' | 'type' | 'updatedAt'> &
  Pick<BillDetails, 'seriesId' | 'periodIndex' | 'isGenerated'>;

const NO_SERIES = { seriesId: null, periodIndex: null, isGenerated: false };

export function toDocumentVersion(document: Document): DocumentVersion {
  const { id, type, updatedAt } = document;
  const { seriesId, periodIndex, isGenerated } = type === 'bill' ? document.details : NO_SERIES;
  return { id, type, updatedAt, seriesId, periodIndex, isGenerated };
}
