import { MAX_TERM_MONTHS } from '../../domain/document';
import { createMention, type Mention } from '../spans';
import { convertToMonths } from '../text/findDurations';
import { isInContextOf } from '../text/labelCells';
import { isFollowedBy, isPrecededBy } from '../text/terms';
import type { DurationMention, DurationTopic, ParsedText } from '../text/types';

/** The durations of `topic` that can be a period of a contract, in months. */
export function selectMonths(content: ParsedText, topic: DurationTopic): Mention<number>[] {
  return content.durations
    .filter((duration) => duration.topic === topic && canBeContractPeriod(content, duration))
    .map((duration) => createMention(convertToMonths(duration.value), duration))
    .filter(({ value }) => Number.isInteger(value) && value <= MAX_TERM_MONTHS);
}

function canBeContractPeriod(content: ParsedText, duration: DurationMention): boolean {
  if (isPrecededBy(content, duration, 'negationBefore') || isTimeLimit(content, duration))
    return false;
  if (duration.value.unit === 'months' || duration.topic === 'minimumTerm') return true;
  // Most periods in days are time limits.
  return (
    duration.topic === 'renewal' &&
    isInContextOf(content, duration, ['contractName', 'contractSubject', 'termination'])
  );
}

/** "Within a year", "at most a year" and "a year after termination" are not the length of a term. */
function isTimeLimit(content: ParsedText, duration: DurationMention): boolean {
  // "Frühestens nach 12 Monaten kündbar" is a minimum term all the same.
  if (isPrecededBy(content, duration, 'minimumTerm')) return false;
  if (isPrecededBy(content, duration, 'within') || isPrecededBy(content, duration, 'after')) {
    return true;
  }
  if (duration.topic === 'renewal') return false;
  const isAfterEnd =
    isFollowedBy(content, duration, 'after') &&
    (isFollowedBy(content, duration, 'termination', 3) ||
      isFollowedBy(content, duration, 'endDate', 3));
  return isAfterEnd || isPrecededBy(content, duration, 'atMost', 1);
}
