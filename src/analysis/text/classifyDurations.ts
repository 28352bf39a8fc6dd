import { findIndexFrom, type Mention, sliceAfter, sliceBefore, type Span } from '../spans';
import { findHeaderCell, getCell, getLeftLabelCells } from './labelCells';
import { getLexicon, type TermConcept } from './lexicon';
import { getLeadingSpan, getSentence, getTrailingSpan } from './sentences';
import {
  countTokensBetween,
  hasTerm,
  isFollowedBy,
  isPrecededBy,
  selectTerms,
  type Term,
} from './terms';
import type { Duration, DurationMention, DurationTopic, IndexedText } from './types';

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
/** Keywords that can directly follow their duration: "30 days' notice", "2 Jahre Garantie". */
const ATTACHED_KEYWORDS: TermConcept[] = [
  'minimumTerm',
  'notice',
  'warranty',
  'withoutDiscount',
  'discount',
  'otherTopic',
  'refund',
];

/** In tokens. */
const MAX_ATTACHED_GAP = 3;
const MAX_LENGTH_WORD_GAP = 6;
/** In characters. */
const MAX_LABEL_LENGTH = 45;
const MAX_REMARK_LENGTH = 120;
const PREVIOUS_SENTENCE_LENGTH = 160;

interface DurationContext {
  duration: Mention<Duration>;
  sentence: Span;
  /** The text since the previous duration, and up to the next one. */
  leadingSpan: Span;
  trailingSpan: Span;
  /** The keyword of the label to the left of the sentence or over it. */
  label: TermConcept | undefined;
}

/** Gives each duration the topic that the words around it name. */
export function classifyDurations(
  content: IndexedText,
  durations: Mention<Duration>[],
): DurationMention[] {
  return durations.map((duration, index) => {
    const sentence = getSentence(content, duration);
    const topic = findTopic(content, {
      duration,
      sentence,
      leadingSpan: getLeadingSpan(content, duration, durations[index - 1]),
      trailingSpan: getTrailingSpan(content, duration, durations[index + 1]),
      label: findLabelKeyword(content, sentence),
    });
    return { ...duration, topic };
  });
}

/** True when the sentence of `span`, or the text just before it, is about ending a contract. */
export function isAboutCancellation(content: IndexedText, span: Span): boolean {
  const sentence = getSentence(content, span);
  const surroundings = { start: sentence.start - PREVIOUS_SENTENCE_LENGTH, end: sentence.end };
  return hasTerm(content, surroundings, 'termination') || hasTerm(content, surroundings, 'renewal');
}

/** Set phrases come first, because the nearest keyword can belong to another part of the sentence. */
function findTopic(content: IndexedText, context: DurationContext): DurationTopic | null {
  const { duration, sentence } = context;
  const topic = findTopicByKeyword(content, context);
  if (
    topic !== 'warranty' &&
    isFollowedBy(content, includeRemark(content, duration), 'beforeEnd')
  ) {
    const isNotice =
      topic === 'notice' ||
      hasTerm(content, sentence, 'termination') ||
      (topic !== 'payment' && topic !== 'other' && isAboutCancellation(content, duration));
    return isNotice ? 'notice' : 'other';
  }
  if (isFurtherPeriod(content, context)) return 'renewal';
  return topic !== 'other' && isCancellationTimeLimit(content, context, topic) ? 'notice' : topic;
}

/** Extends `span` over a parenthesis that directly follows it. */
function includeRemark({ text }: IndexedText, span: Span): Span {
  const [remark = ''] = /^ \([^)]*\)/.exec(sliceAfter(text, span, MAX_REMARK_LENGTH)) ?? [];
  return { start: span.start, end: span.end + remark.length };
}

/** "Renews after the minimum term for a further 12 months". */
function isFurtherPeriod(content: IndexedText, { duration, sentence }: DurationContext): boolean {
  if (hasTerm(content, duration, 'further')) return isAboutCancellation(content, duration);
  return (
    hasTerm(content, sentence, 'renewal') &&
    (isPrecededBy(content, duration, 'further', 2) || isFollowedBy(content, duration, 'further'))
  );
}

/** "Mit einer Frist von drei Monaten kündbar", or "Kündigung: 3 Monate". */
function isCancellationTimeLimit(
  content: IndexedText,
  { duration, sentence, label }: DurationContext,
  keywordTopic: DurationTopic | null,
): boolean {
  if (label === 'termination' && sentence.start === duration.start) return true;
  const followsColon = sliceBefore(content.text, duration, 2) === ': ';
  if (followsColon && isPrecededBy(content, duration, 'termination', 1)) return true;
  // "Within a period of 14 days from delivery" is a right to withdraw.
  if (isPrecededBy(content, duration, 'within', 3) || isFollowedBy(content, duration, 'after'))
    return false;
  const isTimeLimit =
    isPrecededBy(content, duration, 'timeLimit', 3) ||
    hasTerm(content, duration, 'timeLimit') ||
    isFollowedBy(content, duration, 'timeLimit');
  if (!isTimeLimit) return false;
  return keywordTopic === null
    ? isAboutCancellation(content, duration)
    : hasTerm(content, sentence, 'termination');
}

function findTopicByKeyword(content: IndexedText, context: DurationContext): DurationTopic | null {
  const { duration, leadingSpan, trailingSpan, label } = context;
  const leading = selectKeywords(content, leadingSpan).at(-1);
  const [inClause] = selectKeywords(content, getFirstClause(content, trailingSpan));
  if (inClause && isAttached(content, duration, inClause, leading))
    return getTopic(inClause.concept);

  if (!leading && isPrecededBy(content, duration, 'termsLabel', 2)) return 'payment';

  const leadingTopic = getTopic(leading?.concept);
  if (!statesLength(content, context)) {
    if (leading) return leadingTopic;
    const trailingTopic = getTopic(selectKeywords(content, trailingSpan)[0]?.concept);
    // German puts the verb last: "innert 30 Tagen, ohne Abzug, zu bezahlen".
    const canTrail =
      trailingTopic === 'payment' || trailingTopic === 'warranty' || trailingTopic === 'other';
    return getTopic(label) ?? (canTrail ? trailingTopic : null);
  }

  // "For a period of two years" is the length of whatever the sentence is about.
  const topics = [leadingTopic, getTopic(inClause?.concept), getTopic(label)];
  if (leadingTopic !== null && (leadingTopic !== 'payment' || duration.value.unit === 'days'))
    return leadingTopic;
  return topics.find((topic) => topic === 'warranty' || topic === 'other') ?? 'length';
}

function getTopic(keyword: TermConcept | undefined): DurationTopic | null {
  if (keyword === 'length') return 'length';
  return (keyword && TOPICS_BY_KEYWORD[keyword]) ?? null;
}

function isAttached(content: IndexedText, duration: Span, keyword: Term, leading?: Term): boolean {
  const gap = countTokensBetween(content, duration, keyword);
  if (!ATTACHED_KEYWORDS.includes(keyword.concept) || gap > MAX_ATTACHED_GAP) return false;
  return (
    !leading ||
    gap < countTokensBetween(content, leading, duration) ||
    leading.concept === 'termination'
  );
}

/** "Lasts two years", "a 12-month contract", "un bail de trois ans". */
function statesLength(content: IndexedText, { duration, leadingSpan }: DurationContext): boolean {
  if (isPrecededBy(content, duration, 'within', 3)) return false;
  return (
    (hasTerm(content, leadingSpan, 'length') &&
      isPrecededBy(content, duration, 'length', MAX_LENGTH_WORD_GAP)) ||
    isFollowedBy(content, duration, 'length', 1) ||
    isAfterContractName(content, duration) ||
    (isPrecededBy(content, duration, 'lasting') && hasTerm(content, leadingSpan, 'contractName')) ||
    isFollowedBy(content, duration, 'contractName')
  );
}

function isAfterContractName(content: IndexedText, duration: Span): boolean {
  const previousToken = content.tokens[findIndexFrom(content.tokens, duration.start) - 1];
  const isLinked = getLexicon().linkingWords.has(previousToken?.text ?? '');
  return isPrecededBy(content, duration, 'contractName', isLinked ? 1 : 0);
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

function findLabelKeyword(content: IndexedText, sentence: Span): TermConcept | undefined {
  const firstLine = getCell(content, sentence);
  if (firstLine.start !== sentence.start) return undefined;
  for (const cell of [
    getLeftLabelCells(content, firstLine)[0],
    findHeaderCell(content, firstLine),
  ]) {
    if (!cell || cell.text.length > MAX_LABEL_LENGTH) continue;
    const hasOwnValue = /[a-z]{4}.*\d/i.test(cell.text);
    const [keyword] = [
      ...selectTerms(content, cell, KEYWORDS),
      ...selectTerms(content, cell, ['length']),
    ];
    if (keyword && !hasOwnValue) return keyword.concept;
  }
  return undefined;
}
