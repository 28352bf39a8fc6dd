import { findIndexFrom, type Mention, type Span } from '../spans';
import { getClause, getFirstClause } from './clauses';
import { getTopic, selectKeywords } from './keywords';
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

/** Directly after a duration, these start a new statement: "12 months, renewable". */
const VERB_KEYWORDS: TermConcept[] = ['payment', 'renewal', 'termination', 'noRenewal'];
/** These can be named at the end of the sentence: "innert 30 Tagen, ohne Abzug, zu bezahlen". */
const TRAILING_TOPICS: (DurationTopic | null)[] = ['payment', 'warranty', 'other'];
const CONTRACT_WORDS: TermConcept[] = ['contractName', 'contractSubject'];

/** In tokens. */
const MAX_ATTACHED_GAP = 3;
const MAX_LENGTH_WORD_GAP = 6;

/** The topic of the keyword that governs the duration. */
export function findKeywordTopic(
  content: IndexedText,
  context: DurationContext,
): DurationTopic | null {
  const { duration, leadingSpan, trailingSpan, label } = context;
  const leading = selectKeywords(content, duration, leadingSpan).at(-1);
  const [inClause] = selectKeywords(content, duration, getFirstClause(content, trailingSpan));
  if (inClause && isAttached(content, duration, inClause, leading)) {
    return getTopic(inClause.concept);
  }
  if (!leading && isImpliedPaymentTerm(content, duration)) return 'payment';
  if (statesLength(content, context)) return findTopicOfLength(context, leading, inClause);
  if (leading) return getTopic(leading.concept);

  const trailingTopic = getTopic(selectKeywords(content, duration, trailingSpan)[0]?.concept);
  return getTopic(label) ?? (TRAILING_TOPICS.includes(trailingTopic) ? trailingTopic : null);
}

/** Days after the label "Terms", or a duration that counts from the invoice. */
function isImpliedPaymentTerm(content: IndexedText, duration: Mention<Duration>): boolean {
  if (isPrecededBy(content, duration, 'termsLabel', 2)) return duration.value.unit === 'days';
  return (
    isFollowedBy(content, duration, 'fromInvoice', 5) &&
    selectTerms(content, getClause(content, duration), ['otherTopic', 'defect', 'announcement'])
      .length === 0
  );
}

/** "30 days' written notice", "2 Jahre Garantie". */
function isAttached(content: IndexedText, duration: Span, keyword: Term, leading?: Term): boolean {
  const gap = countTokensBetween(content, duration, keyword);
  if (VERB_KEYWORDS.includes(keyword.concept) || gap > MAX_ATTACHED_GAP) return false;
  if (leading?.concept === 'termination') return true;
  // "Within 10 days of the notice" is a time limit that a notice starts.
  if (keyword.concept === 'notice' && isPrecededBy(content, duration, 'within')) return false;
  return !leading || gap < countTokensBetween(content, leading, duration);
}

/** "Lasts two years", "a 12-month contract", "un bail de trois ans". */
function statesLength(content: IndexedText, { duration, leadingSpan }: DurationContext): boolean {
  if (isPrecededBy(content, duration, 'within', 3)) return false;
  if (isFollowedBy(content, duration, 'length', 1)) return true;
  if (CONTRACT_WORDS.some((concept) => isFollowedBy(content, duration, concept))) return true;
  const hasLengthWord = hasTerm(content, leadingSpan, 'length');
  if (hasLengthWord && isPrecededBy(content, duration, 'length', MAX_LENGTH_WORD_GAP)) return true;
  if (isPrecededBy(content, duration, 'lasting')) {
    return CONTRACT_WORDS.some((concept) => hasTerm(content, leadingSpan, concept));
  }
  if (!hasTerm(content, leadingSpan, 'contractName')) return false;

  const previousToken = content.tokens[findIndexFrom(content.tokens, duration.start) - 1];
  const maxGap = getLexicon().linkingWords.has(previousToken?.text ?? '') ? 1 : 0;
  return isPrecededBy(content, duration, 'contractName', maxGap);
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
