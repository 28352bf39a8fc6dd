import { findIndexFrom, type Mention, type Span } from '../spans';
import { findHeaderCell, getCell, getLeftLabelCells } from './labelCells';
import { getLexicon, type TermConcept } from './lexicon';
import {
  countTokensBetween,
  hasTerm,
  isFollowedBy,
  isPrecededBy,
  selectTerms,
  type Term,
} from './terms';
import type { Duration, DurationTopic, IndexedText } from './types';

export interface DurationContext {
  duration: Mention<Duration>;
  sentence: Span;
  /** The text since the previous duration, and up to the next one. */
  leadingSpan: Span;
  trailingSpan: Span;
  /** The keyword of the label to the left of the sentence or over it. */
  label: TermConcept | undefined;
}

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
/** Directly after a duration, these start a new statement: "12 months, renewable". */
const VERB_KEYWORDS: TermConcept[] = ['payment', 'renewal', 'termination', 'noRenewal'];
/** These can be named at the end of the sentence: "innert 30 Tagen, ohne Abzug, zu bezahlen". */
const TRAILING_TOPICS: (DurationTopic | null)[] = ['payment', 'warranty', 'other'];

/** In tokens. */
const MAX_ATTACHED_GAP = 3;
const MAX_LENGTH_WORD_GAP = 6;
/** In characters. */
const MAX_LABEL_LENGTH = 45;
const LABEL_WITH_VALUE = /[a-z]{4}.*\d/i;

/** The topic of the keyword that governs the duration. */
export function findKeywordTopic(
  content: IndexedText,
  context: DurationContext,
): DurationTopic | null {
  const { duration, leadingSpan, trailingSpan, label } = context;
  const leading = selectKeywords(content, leadingSpan).at(-1);
  const [inClause] = selectKeywords(content, getFirstClause(content, trailingSpan));
  if (inClause && isAttached(content, duration, inClause, leading)) {
    return getTopic(inClause.concept);
  }
  if (!leading && isPrecededBy(content, duration, 'termsLabel', 2)) return 'payment';
  if (statesLength(content, context)) return findTopicOfLength(context, leading, inClause);
  if (leading) return getTopic(leading.concept);

  const trailingTopic = getTopic(selectKeywords(content, trailingSpan)[0]?.concept);
  return getTopic(label) ?? (TRAILING_TOPICS.includes(trailingTopic) ? trailingTopic : null);
}

export function findLabelKeyword(content: IndexedText, sentence: Span): TermConcept | undefined {
  const line = getCell(content, sentence);
  if (line.start !== sentence.start) return undefined;
  for (const cell of [getLeftLabelCells(content, line)[0], findHeaderCell(content, line)]) {
    if (!cell || cell.text.length > MAX_LABEL_LENGTH || LABEL_WITH_VALUE.test(cell.text)) continue;
    const [keyword] = selectTerms(content, cell, KEYWORDS);
    if (keyword) return keyword.concept;
    if (hasTerm(content, cell, 'length')) return 'length';
  }
  return undefined;
}

function getTopic(keyword: TermConcept | undefined): DurationTopic | null {
  if (keyword === 'length') return 'length';
  return (keyword && TOPICS_BY_KEYWORD[keyword]) ?? null;
}

/** "30 days' written notice", "2 Jahre Garantie". */
function isAttached(content: IndexedText, duration: Span, keyword: Term, leading?: Term): boolean {
  const gap = countTokensBetween(content, duration, keyword);
  if (VERB_KEYWORDS.includes(keyword.concept) || gap > MAX_ATTACHED_GAP) return false;
  if (!leading || leading.concept === 'termination') return true;
  return gap < countTokensBetween(content, leading, duration);
}

/** "Lasts two years", "a 12-month contract", "un bail de trois ans". */
function statesLength(content: IndexedText, { duration, leadingSpan }: DurationContext): boolean {
  if (isPrecededBy(content, duration, 'within', 3)) return false;
  if (isFollowedBy(content, duration, 'length', 1)) return true;
  if (isFollowedBy(content, duration, 'contractName')) return true;
  const hasLengthWord = hasTerm(content, leadingSpan, 'length');
  if (hasLengthWord && isPrecededBy(content, duration, 'length', MAX_LENGTH_WORD_GAP)) return true;
  if (!hasTerm(content, leadingSpan, 'contractName')) return false;

  const previousToken = content.tokens[findIndexFrom(content.tokens, duration.start) - 1];
  const maxGap = getLexicon().linkingWords.has(previousToken?.text ?? '') ? 1 : 0;
  return (
    isPrecededBy(content, duration, 'lasting') ||
    isPrecededBy(content, duration, 'contractName', maxGap)
  );
}

/** "For a period of two years" is the length of whatever the sentence is about. */
function findTopicOfLength(
  { duration, label }: DurationContext,
  leading: Term | undefined,
  inClause: Term | undefined,
): DurationTopic {
  const leadingTopic = getTopic(leading?.concept);
  // "Pay 30.00 a month for a term of two years" has no payment term.
  const isMonthlyPayment = leadingTopic === 'payment' && duration.value.unit === 'months';
  if (leadingTopic !== null && !isMonthlyPayment) return leadingTopic;
  const otherTopics = [getTopic(inClause?.concept), getTopic(label)];
  return otherTopics.find((topic) => topic === 'warranty' || topic === 'other') ?? 'length';
}

function selectKeywords(content: IndexedText, range: Span): Term[] {
  return selectTerms(content, range, KEYWORDS).filter((term) => !isStartingEvent(content, term));
}

/** The event that a period counts from: "after delivery", "notice after the minimum term". */
function isStartingEvent(content: IndexedText, term: Term): boolean {
  const isAfter = isPrecededBy(content, term, 'after', 3);
  if (term.concept === 'minimumTerm') return isAfter && isPrecededBy(content, term, 'notice', 6);
  if (term.concept !== 'otherTopic') return false;
  return isAfter || isPrecededBy(content, term, 'upon', 1);
}

/** The start of `range`, up to the first comma or conjunction. */
function getFirstClause(content: IndexedText, range: Span): Span {
  const [conjunction] = selectTerms(content, range, ['conjunction', 'condition']);
  const end = conjunction?.start ?? range.end;
  const punctuationIndex = content.text.slice(range.start, end).search(/[,;] /);
  return { start: range.start, end: punctuationIndex < 0 ? end : range.start + punctuationIndex };
}
