import { and, desc, sql, type SQL } from 'drizzle-orm';

import type { SearchResult } from '../../domain/listEntries';
import { extractExcerpt } from '../../domain/search';
import { isOneOf } from '../bulkStatements';
import type { Session } from '../openDatabase';
import { documents } from '../schema/documents';
import { listSummaries } from './summaries';

type TextRow = [
  id: string,
  normalizedVisibleText: string,
  hiddenFields: string,
  pageText: string,
  normalizedPageText: string,
];

/** Unlike `LIKE`, `instr` has no wildcards, so every character of `term` is text. */
function matchesTerm(term: string): SQL {
  return sql`(instr(documents.searchText, ${term}) > 0 or exists (
    select 1 from ocr_results
    where ocr_results.documentId = documents.id and instr(ocr_results.searchText, ${term}) > 0))`;
}

/** The text around the first term that a list row does not show, by document id. */
async function loadExcerpts(
  session: Session,
  ids: readonly string[],
  terms: readonly string[],
): Promise<Map<string, string | null>> {
  const rows = await session.values<TextRow>(sql`
    select id, searchTitle || char(10) || searchIssuer,
      concat_ws(char(10), notes, creditorName, reference, iban, contractNumber),
      coalesce(ocr.text, ''), coalesce(ocr.searchText, '')
    from documents
    left join bill_details bill on bill.documentId = id
    left join contract_details contract on contract.documentId = id
    left join ocr_results ocr on ocr.documentId = id
    where ${isOneOf(documents.id, ids)}`);

  const excerpts = new Map<string, string | null>();
  for (const [id, normalizedVisibleText, hiddenFields, pageText, normalizedPageText] of rows) {
    const term = terms.find((candidate) => !normalizedVisibleText.includes(candidate));
    if (term === undefined) continue;
    const fieldExcerpt = extractExcerpt(hiddenFields, term);
    excerpts.set(id, fieldExcerpt ?? extractExcerpt(pageText, term, normalizedPageText));
  }
  return excerpts;
}

/** The documents that contain all `terms` in their fields or recognized text, newest first. */
export async function listSearchPage(
  session: Session,
  terms: readonly string[],
  offset: number,
): Promise<SearchResult[]> {
  if (terms.length === 0) return [];
  const matches = await listSummaries(session, {
    where: and(...terms.map(matchesTerm)),
    orderBy: [desc(documents.createdAt)],
    offset,
  });
  const ids = matches.map(({ id }) => id);
  const excerpts = await loadExcerpts(session, ids, terms);
  return matches.map((document) => ({ document, excerpt: excerpts.get(document.id) ?? null }));
}
