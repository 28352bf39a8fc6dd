import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import { createMention, getMatchSpan, type Mention, selectWithin, type Span } from '../../spans';
import { isFunctionWord } from '../../text/detectLanguage';
import type { TermConcept } from '../../text/lexicon';
import { getLeadingSpan } from '../../text/sentences';
import { hasTerm, selectTerms } from '../../text/terms';
import { foldText } from '../../text/tokens';
import type { ParsedText } from '../../text/types';
import { LEGAL_FORMS } from '../../vocabulary/legalForms';
import { DOCUMENT_NAMES } from '../findHeading';

/** With the space or hyphen before it. */
const LEGAL_FORM = new RegExp(
  `(?:^|[ /-])(?:${LEGAL_FORMS.map(escapeRegExp).join('|')})(?![\\wÀ-ÿ/])`,
);
/** What separates a name from the address or remark after it. "(Schweiz) AG" is part of the name. */
const NAME_END =
  /\s?[|·•●»®™”*]|\s?\((?![A-Za-z]{2,15}\) [A-Z][A-Za-z]{1,3}\b)|\s[-–—+]|[,;](?! ?(?:Inc|LLC|Ltd|S\.A))/;
const NAME_START = /[A-Za-zÀ-ž\d]/;
const NAME_CHARACTERS = /^[A-Za-zÀ-ž\d&.,'’/+() -]+$/;
/** Part of an address, a date or an amount. */
const NUMBER = /\d{4}|^\d{1,3}[ .]|\d[.,/-]\d/;
const HOUSE_NUMBER_OR_SENTENCE_END = / \d{1,3} ?[a-z]?$|[a-z]{4}\.$/;
const CAPITALIZED_OR_DOMAIN = /^[a-z\d]{0,6}[A-ZÀ-Ü]|^[a-z\d-]{1,40}\.[a-z]{2,3}$/;
const NAME_WORD = /^(?:[A-ZÀ-Ü][^,:;()]*|&|\+)$/;
/** In "5000 Aarau AG" the letters stand for the canton. */
const SWISS_POSTAL_CODE = /^[3-9]\d{3}$/;

const NON_NAME_CONCEPTS: TermConcept[] = [
  'paymentPart',
  'creditorHeading',
  'formWord',
  'honorific',
  'closing',
  'contact',
  'date',
  'otherDate',
  'dueDate',
  'amountDue',
  'grandTotal',
  'amount',
  'tax',
  'currencyLabel',
];
const MIN_KEY_LENGTH = 3;
const MAX_NAME_LENGTH = 70;
const MAX_NAME_WORD_COUNT = 7;

export function hasLegalForm(name: string): boolean {
  return LEGAL_FORM.test(name);
}

/** The same for "Sonnenhof AG" and "SONNENHOF". */
export function getNameKey(name: string): string {
  return foldText(name.replace(LEGAL_FORM, '')).replace(/[^a-z]/g, '');
}

/** The name at the start of `line`, or null when the line starts with anything else. */
export function readLeadingName(content: ParsedText, line: Span): Mention<string> | null {
  const text = content.text.slice(line.start, Math.min(line.end, line.start + MAX_NAME_LENGTH * 2));
  const offset = Math.max(0, text.search(NAME_START));
  const segment = text.slice(
    offset,
    offset + (NAME_END.exec(text.slice(offset))?.index ?? text.length),
  );
  const legalForm = LEGAL_FORM.exec(segment);
  // French puts the legal form first, and then it does not end the name.
  const value = legalForm?.index ? segment.slice(0, getMatchSpan(legalForm).end) : segment;
  const name = { value, start: line.start + offset, end: line.start + offset + value.length };
  return isPlausibleName(content, name) ? name : null;
}

/** Companies that running text names: the capitalized words before each legal form. */
export function findCompanyNames(content: ParsedText): Mention<string>[] {
  const legalForms = Array.from(content.text.matchAll(new RegExp(LEGAL_FORM, 'g')), getMatchSpan);
  return legalForms.flatMap((legalForm) => {
    const { start, end } = getLeadingSpan(content, legalForm);
    const words = content.text
      .slice(start, end)
      .split(' ')
      .slice(1 - MAX_NAME_WORD_COUNT);
    // The word next to the legal form can be a brand in lower case.
    const boundaryIndex = words.findLastIndex(
      (word, index) =>
        isFunctionWord(foldText(word)) || (index < words.length - 1 && !NAME_WORD.test(word)),
    );
    if (SWISS_POSTAL_CODE.test(words[boundaryIndex] ?? '')) return [];
    const span = {
      start: end - words.slice(boundaryIndex + 1).join(' ').length,
      end: legalForm.end,
    };
    const name = createMention(content.text.slice(span.start, span.end), span);
    return isPlausibleName(content, name) ? name : [];
  });
}

function isPlausibleName(content: ParsedText, name: Mention<string>): boolean {
  const { value } = name;
  if (value.length > MAX_NAME_LENGTH || !NAME_CHARACTERS.test(value) || NUMBER.test(value)) {
    return false;
  }

  const concepts = selectWithin(content.terms, name).map(({ concept }) => concept);
  if (concepts.some((concept) => DOCUMENT_NAMES.includes(concept))) return false;
  if (!hasLegalForm(value)) {
    if (concepts.some((concept) => NON_NAME_CONCEPTS.includes(concept))) return false;
    if (!CAPITALIZED_OR_DOMAIN.test(value) || HOUSE_NUMBER_OR_SENTENCE_END.test(value)) {
      return false;
    }
    if (concepts.includes('street') && isStreet(content, name)) return false;
  }
  const key = getNameKey(value);
  if (key.length < MIN_KEY_LENGTH || isFunctionWord(key)) return false;
  return value.split(' ').length <= MAX_NAME_WORD_COUNT;
}

/** "Rue du Lac" and "Mill Lane", but not "Mill Lane Bakery". */
function isStreet(content: ParsedText, name: Span): boolean {
  if (hasTerm(content, name, 'organization')) return false;
  return selectTerms(content, name, ['street']).some(
    ({ start, end }) => start === name.start || end >= name.end - 1,
  );
}
