import type { BillDetails, Document } from '../document';

/** The fields of a document that decide a merge. */
export type DocumentVersion = Pick<Document, 'id' | 'updatedAt'> &
  Pick<BillDetails, 'seriesId' | 'periodIndex' | 'isGenerated'>;

const NO_SERIES = { seriesId: null, periodIndex: null, isGenerated: false };

export function toDocumentVersion(document: Document): DocumentVersion {
  const { id, updatedAt } = document;
  const { seriesId, periodIndex, isGenerated } =
    document.type === 'bill' ? document.details : NO_SERIES;
  return { id, updatedAt, seriesId, periodIndex, isGenerated };
}

/** A generated period holds no user input, so any version that the user changed is newer. */
export function isNewerVersion(version: DocumentVersion, other: DocumentVersion): boolean {
  if (version.isGenerated !== other.isGenerated) return other.isGenerated;
  return version.updatedAt > other.updatedAt;
}
