import type { IsoDate, TimeOfDay, Timestamp } from '../dates';
import type { Occurrence } from './occurrences';
import type { Timing } from './timing';

/** Android delivers an inexact alarm within one hour. */
const MAX_DELIVERY_DELAY_MILLISECONDS = 3_600_000;

/** The record of a request that the operating system accepted. */
export interface Submission {
  id: string;
  fireDate: IsoDate;
  fireTime: TimeOfDay;
  fireAt: Timestamp;
  documentIds: string[];
  /** Changes whenever the request's text would. Null after delivery, because it holds titles. */
  contentKey: string | null;
}

export interface ClassifiedSubmissions {
  pending: Submission[];
  delivered: Submission[];
}

/** After travel, Android fires at the submitted instant and iOS at the submitted wall-clock time. */
function isDue({ fireAt, fireDate, fireTime }: Submission, timing: Timing): boolean {
  return fireAt <= timing.now || `${fireDate}T${fireTime}` <= timing.localNow;
}

function canStillArrive({ fireAt, fireDate }: Submission, timing: Timing): boolean {
  const delayMilliseconds = Date.parse(timing.now) - Date.parse(fireAt);
  return fireDate >= timing.today || delayMilliseconds <= MAX_DELIVERY_DELAY_MILLISECONDS;
}

/**
 * A request that left `scheduledIds` before its time is in neither list, so it is planned again:
 * the operating system lost it, or fired it under a wrong clock.
 */
export function classifySubmissions(
  submissions: readonly Submission[],
  scheduledIds: ReadonlySet<string>,
  timing: Timing,
): ClassifiedSubmissions {
  const recent = submissions.filter(({ fireDate }) => fireDate >= timing.earliestFireDate);
  return {
    pending: recent.filter((entry) => scheduledIds.has(entry.id) && canStillArrive(entry, timing)),
    delivered: recent
      .filter((entry) => !scheduledIds.has(entry.id) && isDue(entry, timing))
      .map((entry) => ({ ...entry, contentKey: null })),
  };
}

export function includesOccurrence(submission: Submission, occurrence: Occurrence): boolean {
  return (
    submission.fireDate === occurrence.fireDate &&
    submission.documentIds.includes(occurrence.deadline.documentId)
  );
}
