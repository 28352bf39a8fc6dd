import { and, desc, eq, exists, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DocumentSummary, SearchResult } from '../../domain/listEntries';
import { extractExcerpt, normalizeSearchText } from '../../domain/search';
import { isOneOf } from '../bulkStatements';
import type { Session } from '../openDatabase';
import { billDetails, contractDetails } from '../schema/details';
import { documents, ocrResults } from '../schema/documents';
import { listSummaries } from './summaries';

/** Unlike `LIKE`, `instr` has no wildcards, so every character of `term` is text. */
export function containsTerm(column: SQLiteColumn, term: string): SQL {
  return sql`instr(${column}, ${term}) > 0`;
}

function matchesTerm(session: Session, term: string): SQL | undefined {
  const matchingText = session
    .select({ documentId: ocrResults.documentId })
    .from(ocrResults)
    .where(and(eq(ocrResults.documentId, documents.id), containsTerm(ocrResults.searchText, term)));
  return or(containsTerm(documents.searchText, term), exists(matchingText));
}

/** The searchable text that a list row does not show, by document id. */
async function loadHiddenTexts(session: Session, ids: string[]): Promise<Map<string, string>> {
  const rows = await session
    .select({
      id: documents.id,
      notes: documents.notes,
      creditorName: billDetails.creditorName,
      reference: billDetails.reference,
      iban: billDetails.iban,
      contractNumber: contractDetails.contractNumber,
      text: ocrResults.text,
    })
    .from(documents)
    .leftJoin(billDetails, eq(billDetails.documentId, documents.id))
    .leftJoin(contractDetails, eq(contractDetails.documentId, documents.id))
    .leftJoin(ocrResults, eq(ocrResults.documentId, documents.id))
    .where(isOneOf(documents.id, ids));
  return new Map(rows.map(({ id, ...fields }) => [id, Object.values(fields).join('\n')]));
}

function findExcerpt(
  document: DocumentSummary,
  hiddenText: string,
  terms: readonly string[],
): string | null {
  const visibleText = normalizeSearchText([document.title, document.issuer].join('\n'));
  const hiddenTerm = terms.find((term) => !visibleText.includes(term));
  return hiddenTerm === undefined ? null : extractExcerpt(hiddenText, hiddenTerm);
}

/** The documents that contain all `terms` in their fields or recognized text, newest first. */
export async function listSearchPage(
  session: Session,
  terms: readonly string[],
  offset: number,
): Promise<SearchResult[]> {
  if (terms.length === 0) return [];
  const matches = await listSummaries(session, {
    where: and(...terms.map((term) => matchesTerm(session, term))),
    orderBy: [desc(documents.createdAt)],
    offset,
  });
  const hiddenTexts = await loadHiddenTexts(
    session,
    matches.map(({ id }) => id),
  );
  return matches.map((document) => ({
    document,
    excerpt: findExcerpt(document, hiddenTexts.get(document.id) ?? '', terms),
  }));
}
