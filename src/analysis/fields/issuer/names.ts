import { createMention, getMatchSpan, type Mention, selectWithin, type Span } from '../../spans';
import { isFunctionWord } from '../../text/detectLanguage';
import type { TermConcept } from '../../text/lexicon';
import { getLeadingSpan } from '../../text/sentences';
import { hasTerm, selectTerms } from '../../text/terms';
import { foldText } from '../../text/tokens';
import type { ParsedText } from '../../text/types';
import { DOCUMENT_NAMES } from '../findHeading';

const LEGAL_FORM =
  /\b(?:(?:GmbH|GMBH|AG|SE) ?& ?C[Oo]\.? ?KG|g?GmbH|GMBH|mbH|AG|KG|OHG|GbR|UG|SE|eG|e\. ?[VKU]\.|a\. ?G\.?|S[aà]rl|S\.?[AÀà]\.?[Rr]\.?[Ll]\.?|SASU?|S\.[Aa]\.[Ss]\.?|SA|S\.A\.?|EURL|SCI|Sagl|SAGL|[Ss]\.?[Rr]\.?[LlI]\.?(?:[Ss]\.?)?|SPA|SpA|[Ss]\.[Pp]\.[Aa]\.?|S\.?[Nn]\.?[Cc]\.?|Ltd\.?|LTD\.?|Limited(?! [Ww]arranty)|LL[CP]|PLC|[Pp]lc|Inc\.?|INC\.?|Corp\.?|Corporation|[BN]\.V\.|BV)(?![\wÀ-ÿ])/g;
/** What separates a name from the address or remark that follows it on the same line. */
const NAME_END =
  /\s?[|·•●»]|\s?\((?![A-Za-z]{2,15}\) [A-Z][A-Za-z]{1,3}\b)|\s[-–—+*]\s?|[,;](?! ?(?:Inc|LLC|Ltd|S\.A))/;
const NAME_CHARACTERS = /^[A-Za-zÀ-ž\d&][A-Za-zÀ-ž\d&.,'’/+() -]*$/;
const NAME_WORD = /^(?:[A-ZÀ-Ü][^,:;()]*|&|\+)$/;

const NON_NAME_CONCEPTS: TermConcept[] = [
  ...DOCUMENT_NAMES,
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
const MAX_NAME_LENGTH = 70;
const MAX_NAME_WORD_COUNT = 7;

export function hasLegalForm(name: string): boolean {
  return name.search(LEGAL_FORM) >= 0;
}

/** The same for "Sonnenhof AG" and "SONNENHOF". */
export function getNameKey(name: string): string {
  return foldText(name.replace(LEGAL_FORM, '')).replace(/[^a-z\d]/g, '');
}

/** The name at the start of `line`, or null when the line starts with anything else. */
export function readLeadingName(content: ParsedText, line: Span): Mention<string> | null {
  const text = content.text.slice(line.start, Math.min(line.end, line.start + MAX_NAME_LENGTH * 2));
  const offset = Math.max(0, text.search(/[A-Za-zÀ-ž\d]/));
  const [segment = ''] = text.slice(offset).split(NAME_END, 1);
  const legalForm = Array.from(segment.matchAll(LEGAL_FORM)).at(-1);
  const name = (legalForm?.index ? segment.slice(0, getMatchSpan(legalForm).end) : segment)
    .replace(/[®™©"”*]/g, ' ')
    .trimEnd();
  const start = line.start + offset;
  const mention = { value: name, start, end: start + name.length };
  return isPlausibleName(content, mention) ? mention : null;
}

/** Companies that running text names: the capitalized words before each legal form. */
export function findCompanyNames(content: ParsedText): Mention<string>[] {
  return Array.from(content.text.matchAll(LEGAL_FORM), getMatchSpan).flatMap((legalForm) => {
    const { start, end } = getLeadingSpan(content, legalForm);
    const words = content.text.slice(start, end).split(' ').slice(-MAX_NAME_WORD_COUNT, -1);
    const lastWord = words.pop();
    if (!lastWord || isFunctionWord(foldText(lastWord)) || content.text[end - 1] !== ' ') return [];

    const firstIndex =
      words.findLastIndex((word) => !NAME_WORD.test(word) || isFunctionWord(foldText(word))) + 1;
    const nameLength = [...words.slice(firstIndex), lastWord].join(' ').length;
    const span = { start: end - 1 - nameLength, end: legalForm.end };
    const name = createMention(content.text.slice(span.start, span.end), span);
    // "5000 Aarau AG" names the canton.
    const isTown =
      /^\d{4}$/.test(words[firstIndex - 1] ?? '') && !content.text.slice(start, end).includes('©');
    return !isTown && isPlausibleName(content, name) ? name : [];
  });
}

function isPlausibleName(content: ParsedText, name: Mention<string>): boolean {
  const { value } = name;
  const words = value.split(' ');
  if (value.length > MAX_NAME_LENGTH || words.length > MAX_NAME_WORD_COUNT) return false;
  if (!NAME_CHARACTERS.test(value) || /\d{4}|^\d+[ .]|\d[.,/]\d/.test(value)) return false;
  if (getNameKey(value).replace(/\d/g, '').length < 3) return false;

  const hasConcept = (concept: TermConcept): boolean => hasTerm(content, name, concept);
  if (hasLegalForm(value)) return !DOCUMENT_NAMES.some(hasConcept);

  const lowerCaseWordCount = words.filter((word) => /^[a-zß-ÿ]{4}/.test(word)).length;
  const isDomain = /^[a-z\d-]+\.[a-z]{2,3}$/.test(value);
  if (!isDomain && (!/^\S*[A-ZÀ-Ü]/.test(value) || lowerCaseWordCount > 2)) return false;
  if (/ \d{1,3} ?[a-z]?$|[a-z]{4}\.$/.test(value)) return false;
  const streetWords = selectTerms(content, name, ['street']);
  const isStreet = streetWords.some(
    ({ start, end }) => start === name.start || end >= name.end - 1,
  );
  if (isStreet && !hasConcept('organization')) return false;
  return selectWithin(content.terms, name).every(
    ({ concept }) => !NON_NAME_CONCEPTS.includes(concept),
  );
}
