import type { Mention, Span } from '../spans';
import { isInClosedCondition } from './clauses';
import { findHeaderCell, getCell, getLeftLabelCells } from './labelCells';
import type { TermConcept } from './lexicon';
import { hasTerm, isPrecededBy, selectTerms, type Term } from './terms';
import type { Duration, DurationTopic, IndexedText } from './types';

/** The words that say what a duration is about. */
const TOPICS_BY_KEYWORD: Partial<Record<TermConcept, DurationTopic | null>> = {
  minimumTerm: 'minimumTerm',
  renewal: 'renewal',
  notice: 'notice',
  warranty: 'warranty',
  payment: 'payment',
  withoutDiscount: 'payment',
  discount: 'payment',
  otherTopic: 'other',
  refund: 'other',
  // "Cancel after 12 months" states no notice period.
  termination: null,
  noRenewal: null,
};
const KEYWORDS = Object.keys(TOPICS_BY_KEYWORD) as TermConcept[];

export const MAX_PAYMENT_TERM: Record<Duration['unit'], number> = { days: 180, months: 3 };
/** A short preposition or a parenthesis. */
const ATTRIBUTE_GAP = /^ (?:[a-z]{1,3}[ ']|\()$/;
/** In characters. */
const MAX_LABEL_LENGTH = 45;
const LABEL_WITH_VALUE = /[a-z]{4}.*\d/i;

/** The keywords in `range` that can say what `duration` is about. */
export function selectKeywords(
  content: IndexedText,
  duration: Mention<Duration>,
  range: Span,
): Term[] {
  const { count, unit } = duration.value;
  return selectTerms(content, range, [...KEYWORDS, 'idiom']).filter((keyword) => {
    if (keyword.concept === 'idiom') return false;
    if (getTopic(keyword.concept) === 'payment' && count > MAX_PAYMENT_TERM[unit]) return false;
    return (
      !isTimeReference(content, keyword, duration) &&
      !isInClosedCondition(content, keyword, duration)
    );
  });
}

export function findLabelKeyword(content: IndexedText, sentence: Span): TermConcept | undefined {
  const line = getCell(content, sentence);
  if (line.start !== sentence.start) return undefined;
  for (const cell of [getLeftLabelCells(content, line)[0], findHeaderCell(content, line)]) {
    if (!cell || !isLabel(cell.text)) continue;
    const [keyword] = selectTerms(content, cell, KEYWORDS);
    if (keyword) return keyword.concept;
    if (hasTerm(content, cell, 'length')) return 'length';
  }
  return undefined;
}

export function getTopic(keyword: TermConcept | undefined): DurationTopic | null {
  if (keyword === 'length') return 'length';
  return (keyword && TOPICS_BY_KEYWORD[keyword]) ?? null;
}

function isLabel(text: string): boolean {
  return (text.length <= MAX_LABEL_LENGTH || text.endsWith(':')) && !LABEL_WITH_VALUE.test(text);
}

/** "After delivery" and "during the minimum term" say when, unless "of 12 months" follows. */
function isTimeReference(content: IndexedText, keyword: Term, duration: Span): boolean {
  if (keyword.concept === 'otherTopic') {
    return isPrecededBy(content, keyword, 'after', 3) || isPrecededBy(content, keyword, 'upon', 1);
  }
  if (keyword.concept !== 'minimumTerm') return false;
  if (ATTRIBUTE_GAP.test(content.foldedText.slice(keyword.end, duration.start))) return false;
  return isPrecededBy(content, keyword, 'after', 3) || isPrecededBy(content, keyword, 'during', 2);
}
