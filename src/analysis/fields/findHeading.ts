import { clamp } from 'es-toolkit/math/clamp';

import { getHeight } from '../layout/bounds';
import type { Cell } from '../layout/types';
import { selectWithin, sliceAfter } from '../spans';
import { getCell } from '../text/labelCells';
import type { TermConcept } from '../text/lexicon';
import { getSentence } from '../text/sentences';
import { selectTerms, type Term } from '../text/terms';
import type { ParsedText } from '../text/types';
import { selectBest } from './selectBest';

/** The line in which a document says what it is. */
export interface Heading {
  cell: Cell;
  name: Term;
}

export const DOCUMENT_NAMES: TermConcept[] = [
  'billName',
  'reminderName',
  'receiptName',
  'warrantyName',
  'contractName',
  'otherName',
];
/** Phrases that contain the name of a document, such as "invoice date". */
const ENCLOSING_PHRASES: TermConcept[] = [
  'documentReference',
  'invoiceDate',
  'documentDate',
  'otherDate',
  'grandTotal',
  'minimumTerm',
];

/** In characters. */
const MAX_HEADING_LENGTH = 95;
const MAX_NAME_OFFSET = 45;
/** Short lines further down are section titles and table rows. */
const MAX_PAGE_Y = 0.55;
/** Smaller differences come from the letters of a line, not from its font size. */
const MIN_RELATIVE_SIZE = 1.2;
const MAX_RELATIVE_SIZE = 2;
/** "Contrat : CDI" is a field. */
const FIELD_VALUE = /^ ?: ?[^\d\t\n]{3}(?![\d-])/;
const PART_OF_SENTENCE = /^[a-zß-ÿ]{1,30} |[a-zß-ÿ]{3}[.!?]$/;

export function findDocumentNames(content: ParsedText): Term[] {
  const range = { start: 0, end: content.text.length };
  return selectTerms(content, range, [...DOCUMENT_NAMES, ...ENCLOSING_PHRASES]).filter((term) =>
    DOCUMENT_NAMES.includes(term.concept),
  );
}

/** Prefers a large, early line that starts with the name of a document. */
export function findHeading(content: ParsedText, names: Term[]): Heading | null {
  const hasPaymentPart = content.termsByConcept.has('paymentPart');
  const headings = names
    // The stub of a QR-bill is headed "Receipt".
    .filter((name) => !(hasPaymentPart && name.concept === 'receiptName'))
    .map((name) => ({ name, cell: getCell(content, name) }))
    .filter((heading) => isHeadingLine(content, heading));

  return selectBest(headings, ({ cell, name }) => {
    const relativeSize = clamp(
      getHeight(cell) / content.lineHeight,
      MIN_RELATIVE_SIZE,
      MAX_RELATIVE_SIZE,
    );
    // A dunning letter also names the bill that it is about.
    const reminderBonus = name.concept === 'reminderName' ? 0.5 : 0;
    return 2 + relativeSize + reminderBonus - cell.pageY - (name.start - cell.start) / 100;
  });
}

function isHeadingLine(content: ParsedText, { cell, name }: Heading): boolean {
  if (cell.pageIndex !== content.cells[0]?.pageIndex || cell.pageY > MAX_PAGE_Y) return false;
  if (name.start - cell.start > MAX_NAME_OFFSET) return false;
  const isRotated = getHeight(cell) > cell.right - cell.left;
  if (isRotated || FIELD_VALUE.test(sliceAfter(content.text, name, 8))) return false;
  if (cell.rowIndex === 0) return true;
  const sentence = getSentence(content, name);
  const isRunningText =
    sentence.start < cell.start ||
    sentence.end - cell.start > MAX_HEADING_LENGTH ||
    PART_OF_SENTENCE.test(cell.text);
  return !isRunningText && (name.concept === 'billName' || !isLineItem(content, cell));
}

/** "Garantie: 24 Monate", or "Abo" with a price at the end of its row. */
function isLineItem(content: ParsedText, cell: Cell): boolean {
  const lastCell = content.rows[cell.rowIndex]?.at(-1) ?? cell;
  return (
    selectWithin(content.durations, cell).length > 0 ||
    selectWithin(content.amounts, lastCell).length > 0
  );
}
