import { eq } from 'drizzle-orm';

import type { OcrResult } from '../domain/document';
import { normalizeSearchText } from '../domain/search';
import { upsertRows } from './bulkStatements';
import type { Session } from './openDatabase';
import { ocrResults } from './schema/documents';

export async function findOcrResult(session: Session, id: string): Promise<OcrResult | null> {
  const { documentId, text, lang, createdAt } = ocrResults;
  const [result] = await session
    .select({ documentId, text, lang, createdAt })
    .from(ocrResults)
    .where(eq(documentId, id));
  return result ?? null;
}

export function writeOcrResults(session: Session, results: readonly OcrResult[]): Promise<void> {
  const rows = results.map((result) => ({
    ...result,
    searchText: normalizeSearchText(result.text),
  }));
  return upsertRows(session, ocrResults, [ocrResults.documentId], rows);
}

export async function deleteOcrResult(session: Session, documentId: string): Promise<void> {
  await session.delete(ocrResults).where(eq(ocrResults.documentId, documentId));
}
