import { suggestValues } from '../__fixtures__/pages';

test.each([
  ['Total Fr. 80.00', 'CHF'],
  ['Totale    fr. 80.00', 'CHF'],
  ['Montants en euros\nTotal    80,00', 'EUR'],
  ['Total    £80.00', 'other'],
  ['Total    80.00\nwww.example.fr', undefined],
])('finds the currency of "%s"', (text, expected) => {
  expect(suggestValues(text).currency).toBe(expected);
});

test('prefers the currency of the total to that of the line items', () => {
  expect(suggestValues('Hotel    EUR 50.00\nTaxi     EUR 30.00\nTotal    CHF 76.00').currency).toBe(
    'CHF',
  );
});
