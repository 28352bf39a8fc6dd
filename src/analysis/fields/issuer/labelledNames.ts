import { findCellBelow, followCells, getRightCell } from '../../layout/neighbors';
import type { Cell } from '../../layout/types';
import type { Mention, Span } from '../../spans';
import { getCell } from '../../text/labelCells';
import type { TermConcept } from '../../text/lexicon';
import { getSentence } from '../../text/sentences';
import { getTerms, selectTerms } from '../../text/terms';
import type { ParsedText } from '../../text/types';
import { readLeadingName } from './names';

/** In line heights. */
const MAX_LINE_GAP = 2.5;
const MAX_SIGNATURE_GAP = 5;
const MAX_SECTION_LINE_COUNT = 4;
/** What can follow a party's label in its cell: "Seller:", "Verkäufer / Lieferant". */
const LABEL_TAIL = /^(?:\s?[/(][^:]{1,30})?\s?(?::|$)/;
const ACCOUNT_NUMBER = /(?:\d ?){8}/;
/** In characters. */
const MAX_LABEL_LENGTH = 60;
/** In page widths. Further right starts another party's column. */
const MAX_VALUE_DISTANCE = 0.3;
const PARTY_LABELS: TermConcept[] = ['issuerLabel', 'recipientLabel', 'payeeLabel', 'nameLabel'];

/** The names after, beside or under the labels of `concept`, such as "Seller" or "Bill to". */
export function findLabelledNames(content: ParsedText, concept: TermConcept): Mention<string>[] {
  return getTerms(content, concept).flatMap((term) => {
    const cell = getCell(content, term);
    if (term.start !== cell.start || getSentence(content, term).start !== cell.start) return [];
    const label = readLabel(content, cell, [concept]);
    return (label && readPartyName(content, cell, label)) ?? [];
  });
}

/** On a payment part, the creditor is the line under the account number. */
export function findCreditorNames(content: ParsedText): Mention<string>[] {
  return getTerms(content, 'creditorHeading').flatMap((heading) => {
    const [account, name] = getLinesBelow(content, getCell(content, heading), 2);
    if (!account || !name || !ACCOUNT_NUMBER.test(account.text)) return [];
    return readLeadingName(content, name) ?? [];
  });
}

/** The name under "Kind regards". */
export function findSignatureNames(content: ParsedText): Mention<string>[] {
  return getTerms(content, 'closing').flatMap((closing) => {
    const line = findCellBelow(content.rows, getCell(content, closing), MAX_SIGNATURE_GAP);
    return (line && readLeadingName(content, line)) ?? [];
  });
}

/** True for a line that starts with the label of a party or a total. */
export function startsWithLabel(content: ParsedText, line: Span): boolean {
  return readLabel(content, line, [...PARTY_LABELS, 'total']) !== null;
}

/** The label at the start of `line`, with its colon. */
function readLabel(content: ParsedText, line: Span, concepts: TermConcept[]): Span | null {
  const range = { start: line.start, end: Math.min(line.end, line.start + MAX_LABEL_LENGTH) };
  const [term] = selectTerms(content, range, concepts);
  if (term?.start !== line.start) return null;
  const tail = LABEL_TAIL.exec(content.text.slice(term.end, range.end));
  return tail && { start: term.start, end: term.end + tail[0].length };
}

function readPartyName(content: ParsedText, cell: Cell, label: Span): Mention<string> | null {
  if (label.end < cell.end) return readNameBeside(content, cell, label);

  // E-invoices print a section of fields for each party, with one for its name.
  const linesBelow = getLinesBelow(content, cell, MAX_SECTION_LINE_COUNT);
  for (const line of linesBelow) {
    const nameLabel = readLabel(content, line, ['nameLabel']);
    if (nameLabel) return readNameBeside(content, line, nameLabel);
  }

  const rightCell = getRightCell(content.rows, cell);
  const isNear = rightCell !== undefined && rightCell.left - cell.left < MAX_VALUE_DISTANCE;
  const firstLine = linesBelow.find((line) => !ACCOUNT_NUMBER.test(line.text));
  return (isNear ? readName(content, rightCell) : null) ?? readName(content, firstLine);
}

function readNameBeside(content: ParsedText, cell: Cell, label: Span): Mention<string> | null {
  const rest = { start: label.end, end: cell.end };
  return readName(content, rest.start < rest.end ? rest : getRightCell(content.rows, cell));
}

function readName(content: ParsedText, line: Span | undefined): Mention<string> | null {
  return line && !startsWithLabel(content, line) ? readLeadingName(content, line) : null;
}

function getLinesBelow({ rows }: ParsedText, cell: Cell, maxCount: number): Cell[] {
  return followCells(cell, maxCount, (line) => findCellBelow(rows, line, MAX_LINE_GAP));
}
