import { range } from 'es-toolkit/math/range';

import { createDeadline, createTimingAt } from '../../../test/factories';
import { addDays } from '../dates';
import type { Deadline } from './deadlines';
import { listCurrentOccurrences, type Snooze } from './occurrences';
import { planNotifications } from './planNotifications';

function planDeadlines(deadlines: Deadline[], snoozes: Snooze[] = []) {
  const sources = deadlines.map((deadline) => ({ deadline, contract: null, intervalMonths: null }));
  return planNotifications({
    sources,
    seriesSources: [],
    currentOccurrences: listCurrentOccurrences(sources, snoozes, true),
    submissions: { pending: [], delivered: [] },
    followUpsOn: true,
    timing: createTimingAt('2027-01-09T09:00'),
  });
}

function createWeeklyDeadlines(count: number) {
  return range(count).map((index) =>
    createDeadline({ targetDate: addDays('2027-02-01', 7 * index) }),
  );
}

describe('planNotifications', () => {
  test('skips offsets whose time has passed', () => {
    const plan = planDeadlines([createDeadline({ targetDate: '2027-01-10', offsets: [7, 1, 0] })]);
    expect(plan).toMatchObject([{ fireAt: '2027-01-10T08:00:00.000Z' }]);
  });

  test("merges a day's reminders, earliest deadline first", () => {
    const later = createDeadline({ documentId: 'later', targetDate: '2027-02-08', offsets: [7] });
    const earlier = createDeadline({
      documentId: 'earlier',
      targetDate: '2027-02-02',
      offsets: [1],
    });
    expect(planDeadlines([later, earlier])).toMatchObject([{ deadlines: [earlier, later] }]);
  });

  test('names a document once when a snooze falls on the day of an offset', () => {
    const deadline = createDeadline({ targetDate: '2027-01-10' });
    const snooze = { documentId: deadline.documentId, fireDate: '2027-01-10' };
    expect(planDeadlines([deadline], [snooze])).toMatchObject([{ deadlines: [deadline] }]);
  });

  test('adds no notice when all 62 days fit', () => {
    expect(planDeadlines(createWeeklyDeadlines(62))).toHaveLength(62);
  });

  test('adds the notice on the day after the 62nd when more are waiting', () => {
    expect(planDeadlines(createWeeklyDeadlines(63)).slice(61)).toMatchObject([
      { fireDate: '2028-04-03' },
      { fireDate: '2028-04-04', deadlines: [] },
    ]);
  });

  test('does not depend on the order of the documents', () => {
    const deadlines = createWeeklyDeadlines(100);
    expect(planDeadlines([...deadlines].reverse())).toEqual(planDeadlines(deadlines));
  });
});
