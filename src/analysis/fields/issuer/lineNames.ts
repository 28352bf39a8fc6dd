import { getHeight } from '../../layout/bounds';
import { findCellAbove, findCellBelow, followCells, getLeftCell } from '../../layout/neighbors';
import type { Cell } from '../../layout/types';
import { type Mention, sliceAfter } from '../../spans';
import { getCell } from '../../text/labelCells';
import { getSentence } from '../../text/sentences';
import { hasTerm } from '../../text/terms';
import type { ParsedText } from '../../text/types';
import type { Candidate, Evidence } from './evidence';
import { startsWithLabel } from './labelledNames';
import { getNameKey, hasLegalForm, readLeadingName } from './names';

/** Continental, American and British. */
const POSTAL_CODE =
  /(?:^|[\s,-])\d{4,5},? (?:- )?[A-ZÀ-Ü][A-Za-zÀ-ÿ]|\b[A-Z]{2},? \d{5}\b|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]\b/;
const STATE = /^, [A-Z]{2}\b/;
const LOWER_CASE_WORDS = /(?: [a-zß-ÿ]{1,20}){3}/;
const TOP_ROW_COUNT = 3;
const MAX_RUNNING_HEADER_Y = 0.15;
const MAX_LETTERHEAD_Y = 0.3;
const MAX_ADDRESS_Y = 0.45;
const MIN_SIGNATURE_Y = 0.8;
const MIN_FOOTER_Y = 0.88;
const MAX_ADDRESS_LINE_COUNT = 4;
const CONTACT_LINE_COUNT = 2;
/** In line heights. */
const MAX_LINE_GAP = 1.4;
const MIN_LARGE_PRINT_HEIGHT = 1.35;

/** The names that start a line outside running text, with the evidence of their position. */
export function findLineNames(content: ParsedText): Candidate[] {
  const names = content.cells
    .filter((cell) => canStartWithName(content, cell))
    .flatMap((cell) => readLineName(content, cell) ?? []);
  // Text recognition finds short words in a logo or in the table under the page.
  const firstName = names.find(({ value }) => /[a-zà-ÿ]{4}/i.test(value) || hasLegalForm(value));
  return names.map((name) => ({
    ...(name === firstName ? appendSecondLine(content, name) : name),
    evidence: collectEvidence(content, name, name === firstName),
  }));
}

/** Leaves out the middle of a page, which holds the line items. */
function canStartWithName(content: ParsedText, cell: Cell): boolean {
  const maxHeaderY = cell.pageIndex === 0 ? MAX_ADDRESS_Y : MAX_RUNNING_HEADER_Y;
  if (cell.pageY > maxHeaderY && cell.pageY < MIN_SIGNATURE_Y) return false;
  return /^.{0,8}[a-z]{2}/i.test(cell.text) && getSentence(content, cell).start === cell.start;
}

function readLineName(content: ParsedText, cell: Cell): Mention<string> | null {
  const name = readLeadingName(content, cell);
  if (!name || startsWithLabel(content, name)) return null;
  if (hasLegalForm(name.value)) return LOWER_CASE_WORDS.test(name.value) ? null : name;

  const isFieldValue = getLeftCell(content.rows, cell)?.text.endsWith(':') && cell.left < 0.5;
  const isTown = POSTAL_CODE.test(name.value) || STATE.test(sliceAfter(content.text, name, 5));
  const isSentence =
    LOWER_CASE_WORDS.test(cell.text) &&
    !POSTAL_CODE.test(cell.text) &&
    !hasTerm(content, name, 'organization');
  return isFieldValue || isTown || isSentence ? null : name;
}

/** A long name in a letterhead wraps before its legal form. */
function appendSecondLine(content: ParsedText, name: Mention<string>): Mention<string> {
  const cell = getCell(content, name);
  const below = findCellBelow(content.rows, cell, MAX_LINE_GAP);
  const rest = below && readLeadingName(content, below);
  if (!rest || hasLegalForm(name.value) || !hasLegalForm(rest.value)) return name;
  const isSameStyle =
    Math.abs(getHeight(below) / getHeight(cell) - 1) < 0.3 &&
    Math.abs(below.left - cell.left) < getHeight(cell);
  const repeatsName = name.value
    .split(' ')
    .some((word) => getNameKey(rest.value).includes(getNameKey(word)) && word.length > 2);
  if (!isSameStyle || repeatsName || rest.end < below.end - 1) return name;
  return { value: `${name.value} ${rest.value}`, start: name.start, end: rest.end };
}

function collectEvidence(content: ParsedText, name: Mention<string>, isFirst: boolean): Evidence[] {
  const cell = getCell(content, name);
  const addressEvidence = classifyAddress(content, name, isFirst);
  const evidence = addressEvidence ? [addressEvidence] : [];
  const isTableRow = cell.rowIndex > 0 && (content.rows[cell.rowIndex]?.length ?? 0) > 3;
  if (cell.pageIndex === 0 && cell.pageY <= MAX_LETTERHEAD_Y && !isTableRow) {
    if (isFirst) evidence.push('firstName');
    if (cell.rowIndex < TOP_ROW_COUNT) evidence.push('topRow');
    if (getHeight(cell) >= content.lineHeight * MIN_LARGE_PRINT_HEIGHT) evidence.push('largePrint');
  }
  if (cell.pageY >= MIN_FOOTER_Y) evidence.push('footer');
  return evidence;
}

/** A sender's address has a phone number or fits on one line. A recipient's has neither. */
function classifyAddress(
  content: ParsedText,
  name: Mention<string>,
  isFirst: boolean,
): Evidence | null {
  const { rows, text } = content;
  const cell = getCell(content, name);
  if (POSTAL_CODE.test(text.slice(name.end, cell.end))) return 'senderLine';

  const lines = followCells(cell, MAX_ADDRESS_LINE_COUNT + CONTACT_LINE_COUNT, (line) =>
    findCellBelow(rows, line, MAX_LINE_GAP),
  );
  const addressLineCount =
    lines.slice(0, MAX_ADDRESS_LINE_COUNT).findIndex((line) => POSTAL_CODE.test(line.text)) + 1;
  const addressLines = [
    findCellAbove(rows, cell, MAX_LINE_GAP),
    ...lines.slice(0, isFirst ? 0 : addressLineCount),
  ];
  if (addressLines.some((line) => line && startsWithHonorific(content, line))) return 'recipient';

  const contactLines = lines.slice(0, addressLineCount + CONTACT_LINE_COUNT);
  if (contactLines.some((line) => hasTerm(content, line, 'contact'))) return 'contactDetails';
  if (addressLineCount === 0) return null;
  return isFirst ? 'firstAddress' : 'laterAddress';
}

function startsWithHonorific(content: ParsedText, { start }: Cell): boolean {
  return hasTerm(content, { start, end: start + 1 }, 'honorific');
}
