import { findCellBelow, followCells, getRightCell } from '../../layout/neighbors';
import type { Cell } from '../../layout/types';
import type { Mention, Span } from '../../spans';
import { getCell } from '../../text/labelCells';
import type { TermConcept } from '../../text/lexicon';
import { getSentence } from '../../text/sentences';
import { getTerms, hasTerm, selectTerms } from '../../text/terms';
import type { ParsedText } from '../../text/types';
import { readLeadingName } from './names';

/** In line heights. */
const MAX_LINE_GAP = 2;
const MAX_SIGNATURE_GAP = 5;
const MAX_SECTION_LINE_COUNT = 4;
/** What can follow a party's label in its cell: "Seller:", "Verkäufer / Lieferant". */
const LABEL_TAIL = /^(?:\s?[/(][^:]{1,30})?\s?(?::|$)/;
const ACCOUNT_NUMBER = /(?:\d ?){8}/;

function getLinesBelow({ rows }: ParsedText, cell: Cell, maxCount: number): Cell[] {
  return followCells(cell, maxCount, (line) => findCellBelow(rows, line, MAX_LINE_GAP));
}

/** The names after, beside or under the labels of `concept`, such as "Seller" or "Bill to". */
export function findLabelledNames(content: ParsedText, concept: TermConcept): Mention<string>[] {
  return getTerms(content, concept).flatMap((label) => {
    const cell = getCell(content, label);
    const tail = LABEL_TAIL.exec(content.text.slice(label.end, Math.min(cell.end, label.end + 40)));
    if (!tail) return [];
    const isWholeLine =
      label.start === cell.start && getSentence(content, label).start === cell.start;
    const isLongLabel = label.end - label.start > 4;
    if (!isWholeLine && !(isLongLabel && tail[0].endsWith(':'))) return [];
    return (
      readValue(content, cell, label.end + tail[0].length, isLongLabel || tail[0].endsWith(':')) ??
      []
    );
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

/** True for a line that only names a party's role. */
export function isPartyLabel(content: ParsedText, line: Span): boolean {
  const [label] = selectTerms(content, line, [
    'issuerLabel',
    'recipientLabel',
    'payeeLabel',
    'nameLabel',
    'total',
  ]);
  return label?.start === line.start && LABEL_TAIL.test(content.text.slice(label.end, line.end));
}

function readValue(
  content: ParsedText,
  labelCell: Cell,
  labelEnd: number,
  canStandBeside: boolean,
): Mention<string> | null {
  if (labelEnd < labelCell.end) return readName(content, { start: labelEnd, end: labelCell.end });

  const linesBelow = getLinesBelow(content, labelCell, MAX_SECTION_LINE_COUNT);
  const nameLine = linesBelow.find(
    (line) =>
      hasTerm(content, { ...line, end: line.start + 1 }, 'nameLabel') &&
      isPartyLabel(content, line),
  );
  if (nameLine) {
    const valueStart = nameLine.start + nameLine.text.indexOf(':') + 1;
    const isInline = valueStart > nameLine.start && valueStart < nameLine.end;
    return readName(
      content,
      isInline ? { start: valueStart, end: nameLine.end } : getRightCell(content.rows, nameLine),
    );
  }

  const rightCell = getRightCell(content.rows, labelCell);
  const isNear = canStandBeside && rightCell && rightCell.left - labelCell.left < 0.3;
  return (
    readName(content, isNear ? rightCell : undefined) ??
    readName(content, linesBelow[0]) ??
    (/\d{5}/.test(linesBelow[0]?.text ?? '') ? readName(content, linesBelow[1]) : null)
  );
}

function readName(content: ParsedText, line: Span | undefined): Mention<string> | null {
  return line && !isPartyLabel(content, line) ? readLeadingName(content, line) : null;
}
