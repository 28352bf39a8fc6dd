import { MAX_NOTICE } from '../../domain/document';
import { createMention, type Mention, selectWithin, type Span } from '../spans';
import { isAboutCancellation } from '../text/classifyDurations';
import { getStatement } from '../text/clauses';
import { getLeadingSpan, getSentence } from '../text/sentences';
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
  if (isWaitingTime || isSpecialCase(content, duration)) return RANK.none;

  const [party] = selectTerms(content, getLeadingSpan(content, duration), ['provider', 'customer']);
  if (party?.concept === 'provider') {
    return isProviderNotice(content, duration) ? RANK.byProvider : RANK.none;
  }
  if (isAboutCancellation(content, duration)) return RANK.forCancellation;
  return party || isShort(sentence) ? RANK.unspecified : RANK.none;
}

/** False for "We will inform you 30 days before the renewal, so that you can cancel". */
function isProviderNotice(content: ParsedText, duration: Span): boolean {
  const leadingSpan = getLeadingSpan(content, duration);
  if (hasTerm(content, leadingSpan, 'termination')) return true;
  if (hasTerm(content, leadingSpan, 'condition')) return isAboutCancellation(content, duration);
  const sentence = getSentence(content, duration);
  if (hasTerm(content, sentence, 'announcement')) return false;
  return (
    hasTerm(content, sentence, 'termination') ||
    (isShort(sentence) && hasTerm(content, sentence, 'notice'))
  );
}

function isShort({ start, end }: Span): boolean {
  return end - start <= MAX_UNSPECIFIED_LENGTH;
}

/** "After the trial", "without liability" and "cancel or change" describe the ordinary case. */
function isSpecialCase(content: ParsedText, duration: Span): boolean {
  const scope = getNoticeScope(content, duration);
  if (hasTerm(content, scope, 'ordinaryNotice') && hasTerm(content, scope, 'termination')) {
    return false;
  }
  return selectTerms(content, scope, ['specialNotice']).some(
    (term) =>
      !isPrecededBy(content, term, 'after', 2) &&
      !isPrecededBy(content, term, 'otherwise', 1) &&
      !isAlternativeToCancelling(content, term),
  );
}

/** The words about `duration`, without an alternative such as "or immediately for a breach". */
function getNoticeScope(content: ParsedText, duration: Span): Span {
  const { start, end } = getStatement(content, duration);
  const rest = { start: duration.end, end };
  const alternatives = [
    ...selectWithin(content.durations, rest),
    ...selectTerms(content, rest, ['otherwise']),
  ];
  return { start, end: Math.min(end, ...alternatives.map((alternative) => alternative.start)) };
}

function isAlternativeToCancelling(content: ParsedText, term: Span): boolean {
  return [isPrecededBy, isFollowedBy].some(
    (isBeside) =>
      isBeside(content, term, 'conjunction') && isBeside(content, term, 'termination', 1),
  );
}
