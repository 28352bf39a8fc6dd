import * as fc from 'fast-check';
import { DateTime, IANAZone } from 'luxon';

import {
  addDays,
  addMonths,
  advanceTimestamp,
  countDaysBetween,
  countMonthsBetween,
  createLocalDateTime,
  isDateInRange,
  isWeekend,
  toIsoDate,
} from './dates';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2100-02-28', 1, '2100-03-01'],
  ['2027-04-01', -7, '2027-03-25'],
])('%s plus %d days is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ['2027-01-30', 1, '2027-02-28'],
  ['2027-01-30', 2, '2027-03-30'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2025-01-01', -3, '2024-10-01'],
  ['2027-05-31', -3, '2027-02-28'],
])('%s plus %d months is %s', (date, monthCount, expectedDate) => {
  expect(addMonths(date, monthCount)).toBe(expectedDate);
});

test('counting days is the inverse of adding them', () => {
  const property = fc.property(fc.integer({ min: -9999, max: 9999 }), (dayCount) => {
    expect(countDaysBetween('2027-03-27', addDays('2027-03-27', dayCount))).toBe(dayCount);
  });
  fc.assert(property, { seed: 1 });
});

test('counting months ignores the day', () => {
  expect(countMonthsBetween('2026-12-31', '2027-02-01')).toBe(2);
});

test('the weekend is Saturday and Sunday', () => {
  const dates = ['2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'];
  expect(dates.filter(isWeekend)).toEqual(['2027-01-09', '2027-01-10']);
});

test('the supported range is 1990 to 2100', () => {
  const dates = ['1989-12-31', '1990-01-01', '2100-12-31', '2101-01-01'];
  expect(dates.filter(isDateInRange)).toEqual(['1990-01-01', '2100-12-31']);
});

test.each([
  ['Pacific/Honolulu', '2027-03-22'],
  ['Pacific/Auckland', '2027-03-23'],
])('the date of an instant in %s is %s', (zone, expectedDate) => {
  expect(toIsoDate(DateTime.fromISO('2027-03-23T02:00Z', { zone }))).toBe(expectedDate);
});

test('a time in the DST gap moves forward', () => {
  const dateTime = createLocalDateTime('2027-03-28', '02:30', IANAZone.create('Europe/Zurich'));
  expect(dateTime.toISO()).toBe('2027-03-28T03:30:00.000+02:00');
});

test('a timestamp advances even when the clock is behind it', () => {
  const now = DateTime.fromISO('2001-01-01T00:00Z');
  expect(advanceTimestamp('2027-01-09T08:00:00.000Z', now)).toBe('2027-01-09T08:00:00.001Z');
});
