import { MAX_NOTICE } from '../../domain/document';
import { createMention, type Mention, type Span } from '../spans';
import { isAboutCancellation } from '../text/classifyDurations';
import { getSentence } from '../text/sentences';
import { isPrecededBy, selectTerms } from '../text/terms';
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
  if (isPrecededBy(content, duration, 'after') || isSpecialCase(content, sentence))
    return RANK.none;

  const [subject] = selectTerms(content, { ...sentence, end: duration.start }, [
    'provider',
    'customer',
  ]);
  const isByProvider = subject?.concept === 'provider';
  if (isAboutCancellation(content, duration))
    return isByProvider ? RANK.byProvider : RANK.forCancellation;
  const isShort = sentence.end - sentence.start <= MAX_UNSPECIFIED_LENGTH;
  return subject?.concept === 'customer' || (isShort && !isByProvider)
    ? RANK.unspecified
    : RANK.none;
}

/** "During the trial period" is a special case, and "after the trial period" is the ordinary one. */
function isSpecialCase(content: ParsedText, sentence: Span): boolean {
  return selectTerms(content, sentence, ['specialNotice']).some(
    (term) => !isPrecededBy(content, term, 'after', 2),
  );
}
