import { MAX_TITLE_LENGTH } from '../../domain/document';
import { getRightCell } from '../layout/neighbors';
import { createMention, type Mention, selectWithin, type Span } from '../spans';
import { isFunctionWord } from '../text/detectLanguage';
import { getCell } from '../text/labelCells';
import { getLexicon, type TermConcept } from '../text/lexicon';
import { getTerms, hasTerm } from '../text/terms';
import type { ParsedText } from '../text/types';
import type { Classification } from './classifyDocument';
import type { Heading } from './findHeading';

/** The start of a document number: "Nr. 17", "#17", "2027-0042", "RE1001". */
const DOCUMENT_NUMBER =
  /\s(?:(?:Nr|No|N|n|NR|NO)(?:[.:]|\s?[°º]|\s(?=\d))|#|\(|\S{0,12}\d{5}|\S{0,12}\d[-.]\d{3}|[A-Z]{1,5}[-/]?\d{3})/;
const TRAILING_CONNECTOR = /(?:\s(?:vom|du|del|of|dated|per|am|[-–—/|]))?[\s,:;]{0,3}$/;
const MIN_WORD_LENGTH = 3;
const MAX_PAGE_Y = 0.55;

/** A line that says what the document is about. Null when only its issuer sets it apart. */
export function extractTitle(
  content: ParsedText,
  { type, heading }: Classification,
): Mention<string> | null {
  const subjects = findLabelledLines(content, 'subjectLabel');
  // The heading of a warranty does not name the product.
  const hasSubjectHeading = type !== 'warranty' && heading && isSubjectLine(content, heading);
  const lines = subjects.length === 0 && hasSubjectHeading ? [heading.cell] : subjects;
  const products = type === 'warranty' ? findLabelledLines(content, 'productLabel') : [];

  const titles = [
    ...lines.map((line) => trimLine(content, line)),
    ...products.map((line) => createMention(content.text.slice(line.start, line.end), line)),
  ];
  return titles.find((title) => isSpecific(content, title)) ?? null;
}

function isSubjectLine(content: ParsedText, { cell, name }: Heading): boolean {
  const isSmallPrint = hasTerm(content, name, 'formWord');
  return name.concept !== 'receiptName' && !isSmallPrint && !/[.!?]$/.test(cell.text);
}

/** The text after "Subject:", or in the cell beside it. */
function findLabelledLines(content: ParsedText, concept: TermConcept): Span[] {
  return getTerms(content, concept).flatMap((label) => {
    const cell = getCell(content, label);
    const colon = /^\.? ?: ?/.exec(content.text.slice(label.end, label.end + 4));
    if (label.start !== cell.start || cell.pageIndex > 0 || cell.pageY > MAX_PAGE_Y || !colon) {
      return [];
    }
    const start = label.end + colon[0].length;
    return start < cell.end ? { start, end: cell.end } : (getRightCell(content.rows, cell) ?? []);
  });
}

/** Cuts the line before its first document number or date. */
function trimLine(content: ParsedText, line: Span): Mention<string> {
  const [date] = selectWithin(content.dates, line);
  const [text = ''] = content.text
    .slice(line.start, date?.start ?? line.end)
    .split(DOCUMENT_NUMBER, 1);
  const value = text.replace(TRAILING_CONNECTOR, '');
  return { value, start: line.start, end: line.start + value.length };
}

function isSpecific(content: ParsedText, title: Mention<string>): boolean {
  if (title.value.length > MAX_TITLE_LENGTH) return false;
  return selectWithin(content.tokens, title).some(
    (token) =>
      token.text.length >= MIN_WORD_LENGTH &&
      !/\d/.test(token.text) &&
      !isFunctionWord(token.text) &&
      !getLexicon().monthNumbers.has(token.text) &&
      !(['genericHeading', 'formWord'] as const).some((concept) =>
        hasTerm(content, token, concept),
      ),
  );
}
