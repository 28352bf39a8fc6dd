import { addDays, countDaysBetween, type IsoDate } from '../dates';
import { listCurrentDeadlines, type Deadline, type ReminderSource } from './deadlines';
import type { ReminderPurpose } from './reminder';

/** The day after the due date, then weekly. */
const FOLLOW_UP_OFFSETS = [-1, -8, -15];

/** A reminder on a calendar day, before the time of day and the zone are applied. */
export interface Occurrence {
  deadline: Deadline;
  purpose: ReminderPurpose;
  offsetDays: number;
  fireDate: IsoDate;
}

export interface Snooze {
  documentId: string;
  fireDate: IsoDate;
}

function createOccurrence(
  deadline: Deadline,
  purpose: ReminderPurpose,
  offsetDays: number,
): Occurrence {
  return { deadline, purpose, offsetDays, fireDate: addDays(deadline.targetDate, -offsetDays) };
}

export function needsPayment({ payment }: Pick<Deadline, 'payment'>): boolean {
  return payment !== null && !payment.isPaidAutomatically && payment.amount !== 0;
}

export function listDeadlineOccurrences(deadline: Deadline, followUpsOn: boolean): Occurrence[] {
  // A bill that is paid automatically is already done on its due date.
  const offsets = deadline.payment?.isPaidAutomatically
    ? deadline.offsets.filter((offset) => offset > 0)
    : deadline.offsets;
  const followUpOffsets = followUpsOn && needsPayment(deadline) ? FOLLOW_UP_OFFSETS : [];
  return [
    ...offsets.map((offset) => createOccurrence(deadline, 'offset', offset)),
    ...followUpOffsets.map((offset) => createOccurrence(deadline, 'followUp', offset)),
  ];
}

/** The past and future reminders of the stored documents' current deadlines. */
export function listCurrentOccurrences(
  sources: readonly ReminderSource[],
  snoozes: readonly Snooze[],
  followUpsOn: boolean,
): Occurrence[] {
  const regularOccurrences = sources
    .flatMap(listCurrentDeadlines)
    .flatMap((deadline) => listDeadlineOccurrences(deadline, followUpsOn));
  const snoozedOccurrences = snoozes.flatMap(({ documentId, fireDate }) => {
    const source = sources.find(({ deadline }) => deadline.documentId === documentId);
    if (!source) return [];
    const { deadline } = source;
    return createOccurrence(deadline, 'snooze', countDaysBetween(fireDate, deadline.targetDate));
  });
  return regularOccurrences.concat(snoozedOccurrences);
}
