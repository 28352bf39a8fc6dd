import * as fc from 'fast-check';
import { DateTime } from 'luxon';

import { createBillInput } from '../../test/factories';
import { getNextGenerationDate, INTERVAL_MONTHS, listExpectedPeriods } from './billSeries';
import { createSeries } from './billSeriesChanges';
import { buildDocument, MANUAL_ORIGIN } from './buildDocument';
import { addDays, MAX_DATE } from './dates';

const BILL = buildDocument(createBillInput(), {
  id: 'rent',
  origin: MANUAL_ORIGIN,
  previous: null,
  defaultOffsets: { bill: [] },
  now: DateTime.fromISO('2027-01-09'),
});

const date = fc.nat(500).map((dayCount) => addDays('2027-01-01', dayCount));

const series = fc
  .record({
    intervalMonths: fc.constantFrom(...INTERVAL_MONTHS),
    anchorDate: date,
    endDate: fc.option(date),
    trackedSince: date,
    reminderOffsets: fc.array(fc.nat(120), { maxLength: 2 }),
    deletedPeriodIndexes: fc.array(fc.nat(12), { maxLength: 3 }),
  })
  .map((fields) => ({ ...createSeries(BILL, fields, fields.trackedSince), ...fields }));

const editedPeriod = fc
  .record({ periodIndex: fc.nat(12), dueDate: date, status: fc.constantFrom('active', 'done') })
  .map((period) => ({ ...period, isGenerated: false }));

test('the expected periods stay the same until the next generation date', () => {
  const editedPeriods = fc.array(editedPeriod, { maxLength: 3 });
  const property = fc.property(series, editedPeriods, date, (billSeries, periods, today) => {
    const lastDate = addDays(getNextGenerationDate(billSeries, periods, today) ?? MAX_DATE, -1);
    const expectedPeriods = listExpectedPeriods(billSeries, periods, today);
    expect(listExpectedPeriods(billSeries, periods, lastDate)).toEqual(expectedPeriods);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
