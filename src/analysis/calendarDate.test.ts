import { countWholeMonths, createCalendarDate } from './calendarDate';

test('accepts 29 February only in a leap year', () => {
  expect([createCalendarDate(2028, 2, 29), createCalendarDate(2027, 2, 29)]).toEqual([
    '2028-02-29',
    null,
  ]);
});

test.each([95, 1989, 2101])('rejects the year %i', (year) => {
  expect(createCalendarDate(year, 6, 1)).toBeNull();
});

test.each([
  ['2028-03-31', 12],
  ['2028-04-01', 12],
  ['2028-04-15', null],
  ['2027-04-01', null],
])('counts the months from 2027-04-01 to %s as %s', (endDate, expected) => {
  expect(countWholeMonths('2027-04-01', endDate)).toBe(expected);
});
