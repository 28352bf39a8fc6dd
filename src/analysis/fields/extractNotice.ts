import { MAX_NOTICE } from '../../domain/document';
import { createMention, type Mention, type Span } from '../spans';
import { isAboutCancellation } from '../text/classifyDurations';
import { getSentence } from '../text/sentences';
import { hasTerm, isFollowedBy, isPrecededBy, selectTerms } from '../text/terms';
import type { DurationMention, ParsedText } from '../text/types';
import type { SuggestedValues } from '../types';
import { selectBest } from './selectBest';

const RANK = { forCancellation: 3, unspecified: 2, byProvider: 1, none: 0 };
/** In characters. A longer sentence that does not mention cancelling announces something else. */
const MAX_UNSPECIFIED_LENGTH = 100;

/** The period for the customer's ordinary notice. */
export function extractNotice(content: ParsedText): Mention<SuggestedValues['notice']> | null {
  const notice = selectBest(content.durations, (duration) => rankNotice(content, duration));
  return notice && createMention({ value: notice.value.count, unit: notice.value.unit }, notice);
}

function rankNotice(content: ParsedText, duration: DurationMention): number {
  const { count, unit } = duration.value;
  if (duration.topic !== 'notice' || count > MAX_NOTICE[unit]) return RANK.none;
  const sentence = getSentence(content, duration);
  const isWaitingTime =
    isPrecededBy(content, duration, 'after') && !isPrecededBy(content, duration, 'notice', 1);
  if (isWaitingTime || isSpecialCase(content, sentence)) return RANK.none;

  const leadingSpan = { start: sentence.start, end: duration.start };
  const parties = selectTerms(content, leadingSpan, ['provider', 'customer']);
  if (parties[0]?.concept === 'provider') {
    // "We will remind you 30 days before the renewal".
    const canCancel =
      hasTerm(content, sentence, 'termination') || hasTerm(content, leadingSpan, 'condition');
    return canCancel && isAboutCancellation(content, duration) ? RANK.byProvider : RANK.none;
  }
  if (isAboutCancellation(content, duration)) return RANK.forCancellation;
  const isShort = sentence.end - sentence.start <= MAX_UNSPECIFIED_LENGTH;
  return parties.length > 0 || isShort ? RANK.unspecified : RANK.none;
}

/** "After the trial period" and "cancel or change" still describe the ordinary case. */
function isSpecialCase(content: ParsedText, sentence: Span): boolean {
  return selectTerms(content, sentence, ['specialNotice']).some(
    (term) => !isPrecededBy(content, term, 'after', 2) && !isAlternativeToCancelling(content, term),
  );
}

function isAlternativeToCancelling(content: ParsedText, term: Span): boolean {
  return [isPrecededBy, isFollowedBy].some(
    (isBeside) =>
      isBeside(content, term, 'conjunction') && isBeside(content, term, 'termination', 1),
  );
}
