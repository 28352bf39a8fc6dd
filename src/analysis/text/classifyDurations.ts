import type { Mention, Span } from '../spans';
import { findHeaderCell, getCell, getLeftLabelCells } from './labelCells';
import type { TermConcept } from './lexicon';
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
  // "Cancel after 12 months" states no notice period.
  termination: null,
  noRenewal: null,
  otherTopic: null,
};
const KEYWORDS = Object.keys(TOPICS_BY_KEYWORD) as TermConcept[];

/** In tokens. */
const MAX_ATTACHED_GAP = 3;
const MAX_LENGTH_WORD_GAP = 6;
/** In characters. */
const MAX_LABEL_LENGTH = 45;

interface DurationContext {
  duration: Span;
  sentence: Span;
  /** The text since the previous duration, and up to the next one. */
  leadingSpan: Span;
  trailingSpan: Span;
  /** The keyword of the label to the left of the sentence or over it. */
  label: Term | undefined;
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

function findTopic(content: IndexedText, context: DurationContext): DurationTopic | null {
  const keyword = findNearestKeyword(content, context);
  if (isFollowedBy(content, context.duration, 'beforeEnd')) {
    return mentionsCancellation(content, context) ? 'notice' : null;
  }
  if (isFurtherPeriod(content, context)) return 'renewal';
  if (keyword?.concept === 'otherTopic') return null;
  if (isCancellationTimeLimit(content, context, keyword)) return 'notice';
  if (keyword?.concept === 'length') return 'length';
  return (keyword && TOPICS_BY_KEYWORD[keyword.concept]) ?? null;
}

function mentionsCancellation(content: IndexedText, { sentence, label }: DurationContext): boolean {
  return (['termination', 'notice', 'renewal'] as const).some(
    (concept) => hasTerm(content, sentence, concept) || label?.concept === concept,
  );
}

/** "Renews after the minimum term for a further 12 months". */
function isFurtherPeriod(content: IndexedText, { duration, sentence }: DurationContext): boolean {
  if (!hasTerm(content, sentence, 'renewal')) return false;
  return (
    isPrecededBy(content, duration, 'further', 2) ||
    hasTerm(content, duration, 'further') ||
    isFollowedBy(content, duration, 'further')
  );
}

/** "Mit einer Frist von drei Monaten kündbar", or "Kündigung: 3 Monate". */
function isCancellationTimeLimit(
  content: IndexedText,
  { duration, sentence, label }: DurationContext,
  keyword: Term | undefined,
): boolean {
  if (isPrecededBy(content, duration, 'timeLimit', 3)) {
    return hasTerm(content, sentence, 'termination') && !isFollowedBy(content, duration, 'after');
  }
  if (keyword?.concept !== 'termination') return false;
  if (keyword === label) return sentence.start === duration.start;
  return content.text.slice(keyword.end, duration.start).trim().length <= 1;
}

function findNearestKeyword(content: IndexedText, context: DurationContext): Term | undefined {
  const { duration, leadingSpan, trailingSpan, label } = context;
  const leading = selectKeywords(content, leadingSpan).at(-1);
  const leadingGap = leading ? countTokensBetween(content, leading, duration) : Infinity;
  const [trailing] = selectKeywords(content, getClause(content, trailingSpan));
  const trailingGap = trailing ? countTokensBetween(content, duration, trailing) : Infinity;

  // "30 days' written notice", "2 Jahre Garantie".
  if (trailingGap <= MAX_ATTACHED_GAP && trailingGap < leadingGap) {
    if (trailing?.concept !== 'termination' && trailing?.concept !== 'renewal') return trailing;
  }

  const lengthWord = selectTerms(content, leadingSpan, ['length']).at(-1);
  const hasLengthWord =
    lengthWord && countTokensBetween(content, lengthWord, duration) <= MAX_LENGTH_WORD_GAP;
  const isLeadingTopic = leading?.concept !== 'termination' && leading?.concept !== 'payment';
  if (leading && (isLeadingTopic || !hasLengthWord)) return leading;

  const trailingTopic = trailing?.concept === 'renewal' ? undefined : trailing;
  const [trailingLengthWord] = selectTerms(content, getClause(content, trailingSpan), ['length']);
  if (hasLengthWord) return trailingTopic ?? (label?.concept === 'warranty' ? label : lengthWord);
  return label ?? trailingTopic ?? trailingLengthWord;
}

/** Leaves out the events that a period counts from: "after delivery", "nach Zahlung". */
function selectKeywords(content: IndexedText, range: Span): Term[] {
  return selectTerms(content, range, KEYWORDS).filter(
    (term) =>
      (term.concept !== 'otherTopic' && term.concept !== 'payment') ||
      !isPrecededBy(content, term, 'after', 3),
  );
}

/** The start of `range`, up to the first comma or conjunction. */
function getClause(content: IndexedText, range: Span): Span {
  const [conjunction] = selectTerms(content, range, ['conjunction', 'condition']);
  const end = conjunction?.start ?? range.end;
  const punctuationIndex = content.text.slice(range.start, end).search(/[,;] /);
  return { start: range.start, end: punctuationIndex < 0 ? end : range.start + punctuationIndex };
}

function findLabelKeyword(content: IndexedText, sentence: Span): Term | undefined {
  if (getCell(content, sentence).start !== sentence.start) return undefined;
  const firstLine = getCell(content, sentence);
  return [getLeftLabelCells(content, firstLine)[0], findHeaderCell(content, firstLine)]
    .filter((cell) => cell !== undefined)
    .filter((cell) => cell.text.length <= MAX_LABEL_LENGTH && !/[a-z]{4}.*\d/i.test(cell.text))
    .flatMap((cell) => [
      ...selectTerms(content, cell, KEYWORDS),
      ...selectTerms(content, cell, ['length']),
    ])[0];
}
