import { listPrintedOptions, listTermOptions } from './dateOptions';

test('a guessed term counts from the given date', () => {
  expect(listTermOptions('2027-01-06')).toContainEqual({ date: '2027-02-05', termDays: 30 });
});

test('offers the unused printed dates after the document date', () => {
  const printedDates = ['2026-12-01', '2027-01-06', '2027-01-20', '2027-02-05'];
  expect(listPrintedOptions(printedDates, ['2027-02-05'], '2027-01-06')).toEqual([
    { date: '2027-01-20', termDays: null },
  ]);
});
