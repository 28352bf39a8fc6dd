import { uniq } from 'es-toolkit/array/uniq';

import { addDays, MAX_DATE, type IsoDate } from '../dates';
import {
  generateLaterBillDeadlines,
  generateLaterContractDeadlines,
  type Deadline,
  type ReminderSource,
  type SeriesSource,
} from './deadlines';
import { listDeadlineOccurrences, type Occurrence } from './occurrences';
import { MAX_ZONE_SHIFT_DAYS } from './timing';

/** Period lengths repeat every year, so after this many periods without a reminder none follows. */
const MAX_PERIODS_PER_YEAR = 12;

interface LaterOccurrencesInput {
  sources: readonly ReminderSource[];
  seriesSources: readonly SeriesSource[];
  currentOccurrences: readonly Occurrence[];
  followUpsOn: boolean;
  today: IsoDate;
  dayCount: number;
}

/**
 * The reminders of later periods of renewing contracts and recurring bills. Periods are unbounded,
 * so the result is complete only for the first `dayCount` future days that have any reminder.
 */
export function listLaterOccurrences(input: LaterOccurrencesInput): Occurrence[] {
  const { sources, seriesSources, currentOccurrences, followUpsOn, today, dayCount } = input;
  // A reminder up to this day can have been delivered already, so its day is not counted.
  const lastUncountedDate = addDays(today, MAX_ZONE_SHIFT_DAYS);
  const laterOccurrences: Occurrence[] = [];
  let soonestDates: IsoDate[] = [];

  function countFireDates(occurrences: readonly Occurrence[]): void {
    const fireDates = occurrences
      .map(({ fireDate }) => fireDate)
      .filter((fireDate) => fireDate > lastUncountedDate);
    soonestDates = uniq(soonestDates.concat(fireDates)).sort().slice(0, dayCount);
  }

  function isAfterCutoff(targetDate: IsoDate, offsets: number[]): boolean {
    const cutoffDate = soonestDates[dayCount - 1] ?? MAX_DATE;
    return addDays(targetDate, -Math.max(0, ...offsets)) > cutoffDate;
  }

  function addDeadlines(deadlines: Iterable<Deadline>, offsets: number[]): void {
    let emptyPeriodCount = 0;
    for (const deadline of deadlines) {
      if (isAfterCutoff(deadline.targetDate, offsets)) return;
      const occurrences = listDeadlineOccurrences(deadline, followUpsOn);
      emptyPeriodCount = occurrences.length === 0 ? emptyPeriodCount + 1 : 0;
      if (emptyPeriodCount === MAX_PERIODS_PER_YEAR) return;
      laterOccurrences.push(...occurrences);
      countFireDates(occurrences);
    }
  }

  countFireDates(currentOccurrences);
  for (const source of seriesSources) {
    addDeadlines(generateLaterBillDeadlines(source, today), source.series.reminderOffsets);
  }
  for (const source of sources) {
    const { targetDate, offsets } = source.deadline;
    if (!source.contract || isAfterCutoff(targetDate, offsets)) continue;
    addDeadlines(generateLaterContractDeadlines(source), offsets);
  }
  return laterOccurrences;
}
