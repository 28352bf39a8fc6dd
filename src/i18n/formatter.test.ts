import { createFormatter } from './formatter';

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

test.each([
  ['de-CH', 'CHF 1’840.00'],
  ['en-CH', 'CHF 1’840.00'],
  ['it-CH', 'CHF 1’840.00'],
  ['de-DE', '1.840,00 CHF'],
  ['en-US', 'CHF 1,840.00'],
])('money in %s is %s', (languageTag, expectedText) => {
  expect(normalizeSpaces(createFormatter(languageTag).formatMoney(184000, 'CHF'))).toBe(
    expectedText,
  );
});

test('an amount in currency other has no code', () => {
  expect(createFormatter('de-CH').formatMoney(184000, 'other')).toBe('1’840.00');
});

test('EUR is grouped like CHF', () => {
  expect(normalizeSpaces(createFormatter('en-CH').formatMoney(184000, 'EUR'))).toBe('EUR 1’840.00');
});

test('totals list each currency separately', () => {
  const text = createFormatter('en-CH').formatTotals({ CHF: 100, EUR: 250 });
  expect(normalizeSpaces(text)).toBe('CHF 1.00 · EUR 2.50');
});

test.each([
  ['en-CH', 'Friday 5 February 2027'],
  ['en-US', 'Friday, February 5, 2027'],
  ['de-CH', 'Freitag, 5. Februar 2027'],
])('a full date in %s is %s', (languageTag, expectedText) => {
  const text = createFormatter(languageTag).formatDate('2027-02-05', 'longWithWeekday');
  expect(normalizeSpaces(text)).toBe(expectedText);
});

test.each([
  ['2027-12-31', '31 Dec'],
  ['2028-01-01', '1 Jan 2028'],
])('seen from 2027, %s is %s', (date, expectedText) => {
  expect(createFormatter('en-CH').formatNearDate(date, 'short', '2027-01-09')).toBe(expectedText);
});

test.each([
  ['fr-CH', '2027-04-01', '1er avril'],
  ['fr-CH', '2027-04-21', '21 avril'],
  ['it-CH', '2027-04-01', '1° aprile'],
  ['en-CH', '2027-04-01', '1 April'],
])('in %s, %s is %s', (languageTag, date, expectedText) => {
  expect(createFormatter(languageTag).formatDayAndMonth(date, 'long')).toBe(expectedText);
});
