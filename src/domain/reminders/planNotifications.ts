import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { addDays, type IsoDate } from '../dates';
import type { Deadline, ReminderSource, SeriesSource } from './deadlines';
import { listLaterOccurrences } from './laterOccurrences';
import type { Occurrence } from './occurrences';
import { includesOccurrence, type ClassifiedSubmissions, type Submission } from './submissions';
import type { Timing } from './timing';

/** iOS keeps 64 pending requests. One is the "open the app" notice and one the test reminder. */
const MAX_REMINDER_DAYS = 62;

type Schedule = Pick<Submission, 'id' | 'fireDate' | 'fireTime' | 'fireAt'>;

export interface PlannedNotification extends Schedule {
  /** One for each document, earliest first. Empty for the notice that asks to open the app. */
  deadlines: Deadline[];
}

export interface PlanInput {
  sources: readonly ReminderSource[];
  seriesSources: readonly SeriesSource[];
  currentOccurrences: readonly Occurrence[];
  submissions: ClassifiedSubmissions;
  followUpsOn: boolean;
  timing: Timing;
}

function createSchedule(prefix: string, fireDate: IsoDate, timing: Timing): Schedule {
  const fireAt = timing.getFireAt(fireDate);
  const id = `${prefix}_${fireDate}_${Date.parse(fireAt)}`;
  return { id, fireDate, fireTime: timing.notifyTime, fireAt };
}

function createNotification(schedule: Schedule, occurrences: Occurrence[]): PlannedNotification {
  const { id, fireDate, fireTime, fireAt } = schedule;
  const sortedDeadlines = sortBy(
    occurrences.map(({ deadline }) => deadline),
    ['targetDate', 'title', 'documentId'],
  );
  const deadlines = uniqBy(sortedDeadlines, ({ documentId }) => documentId);
  return { id, fireDate, fireTime, fireAt, deadlines };
}

/** Null when nothing remains to be sent on `fireDate`. */
function planDay(
  fireDate: IsoDate,
  occurrences: Occurrence[],
  { submissions, timing }: PlanInput,
): PlannedNotification | null {
  const schedule = createSchedule('reminders', fireDate, timing);
  if (schedule.fireAt > timing.now) {
    const undelivered = occurrences.filter(
      (occurrence) => !submissions.delivered.some((entry) => includesOccurrence(entry, occurrence)),
    );
    return undelivered.length > 0 ? createNotification(schedule, undelivered) : null;
  }

  // The time has passed, but a request can be late or have been submitted for a later time.
  const pending = submissions.pending.find((entry) => entry.fireDate === fireDate);
  if (!pending) return null;
  const remaining = occurrences.filter((occurrence) => includesOccurrence(pending, occurrence));
  return remaining.length > 0 ? createNotification(pending, remaining) : null;
}

/** The requests that should be pending: one a day, soonest first. */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  const { currentOccurrences, timing } = input;
  const laterOccurrences = listLaterOccurrences({
    ...input,
    today: timing.today,
    dayCount: MAX_REMINDER_DAYS + 1,
  });
  const occurrencesByDate = groupBy(
    currentOccurrences.concat(laterOccurrences),
    ({ fireDate }) => fireDate,
  );

  const notifications: PlannedNotification[] = [];
  for (const fireDate of Object.keys(occurrencesByDate).sort()) {
    if (fireDate < timing.earliestFireDate) continue;
    const notification = planDay(fireDate, occurrencesByDate[fireDate] ?? [], input);
    if (!notification) continue;

    const lastWithinLimit = notifications[MAX_REMINDER_DAYS - 1];
    if (lastWithinLimit) {
      const schedule = createSchedule('open-app', addDays(lastWithinLimit.fireDate, 1), timing);
      return [...notifications, createNotification(schedule, [])];
    }
    notifications.push(notification);
  }
  return notifications;
}
