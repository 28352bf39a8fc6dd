import { type Mention, sliceAfter, sliceBefore, type Span } from '../spans';
import { type DurationContext, findKeywordTopic } from './findKeywordTopic';
import { findLabelKeyword } from './keywords';
import { getLeadingSpan, getSentence, getTrailingSpan } from './sentences';
import { hasTerm, isFollowedBy, isPrecededBy } from './terms';
import type { Duration, DurationMention, DurationTopic, IndexedText } from './types';

/** In characters. */
const MAX_REMARK_LENGTH = 120;
const PREVIOUS_SENTENCE_LENGTH = 160;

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
  const { duration } = context;
  const topic = findKeywordTopic(content, context);
  const isLeadTime = isFollowedBy(content, includeRemark(content, duration), 'beforeEnd');
  // "2 Jahre Vor-Ort-Garantie" only looks like "2 Monate vor Ablauf".
  if (isLeadTime && topic !== 'warranty')
    return isNoticeLeadTime(content, context, topic) ? 'notice' : 'other';
  if (isFurtherPeriod(content, context)) return 'renewal';
  if (topic !== 'other' && isCancellationTimeLimit(content, context, topic)) return 'notice';
  // "Unless it is cancelled, it runs for a further 12 months".
  const isContinuation =
    (topic === null || topic === 'length') && isPrecededBy(content, duration, 'further');
  return isContinuation && isAboutCancellation(content, duration) ? 'renewal' : topic;
}

function isNoticeLeadTime(
  content: IndexedText,
  { duration, sentence }: DurationContext,
  keywordTopic: DurationTopic | null,
): boolean {
  if (keywordTopic === 'notice' || hasTerm(content, sentence, 'termination')) return true;
  if (keywordTopic === 'payment' || keywordTopic === 'other') return false;
  // "Renews unless you tell us 30 days before", but not "billed 30 days before it renews".
  if (hasTerm(content, sentence, 'renewal')) return hasTerm(content, sentence, 'condition');
  return isAboutCancellation(content, duration);
}

/** Extends `span` over a parenthesis that directly follows it. */
function includeRemark({ text }: IndexedText, span: Span): Span {
  const [remark = ''] = /^ \([^)]*\)/.exec(sliceAfter(text, span, MAX_REMARK_LENGTH)) ?? [];
  return { start: span.start, end: span.end + remark.length };
}

/** "Renews after the minimum term for a further 12 months". */
function isFurtherPeriod(
  content: IndexedText,
  { duration, sentence, leadingSpan }: DurationContext,
): boolean {
  if (hasTerm(content, duration, 'further')) return isAboutCancellation(content, duration);
  return (
    hasTerm(content, sentence, 'renewal') &&
    ((isPrecededBy(content, duration, 'further', 2) && hasTerm(content, leadingSpan, 'further')) ||
      isFollowedBy(content, duration, 'further'))
  );
}

/** "Mit einer Frist von drei Monaten kündbar", or "Kündigung: 3 Monate". */
function isCancellationTimeLimit(
  content: IndexedText,
  { duration, sentence, leadingSpan, label }: DurationContext,
  keywordTopic: DurationTopic | null,
): boolean {
  if (label === 'termination' && sentence.start === duration.start) return true;
  const followsColon = sliceBefore(content.text, duration, 2) === ': ';
  if (followsColon && isPrecededBy(content, duration, 'termination', 1)) return true;
  // "Within a period of 14 days from delivery" is a right to withdraw.
  if (isPrecededBy(content, duration, 'within', 3) || isFollowedBy(content, duration, 'after')) {
    return false;
  }
  const isTimeLimit =
    isPrecededBy(content, duration, 'timeLimit', 3) ||
    hasTerm(content, duration, 'timeLimit') ||
    isFollowedBy(content, duration, 'timeLimit');
  if (!isTimeLimit) {
    // "Die Frist für die Kündigung beträgt einen Monat".
    return (
      keywordTopic === null &&
      hasTerm(content, leadingSpan, 'timeLimit') &&
      hasTerm(content, leadingSpan, 'termination')
    );
  }
  return keywordTopic === null
    ? isAboutCancellation(content, duration)
    : hasTerm(content, sentence, 'termination');
}
