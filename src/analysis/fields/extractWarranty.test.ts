import { suggestValues } from '../__fixtures__/pages';

test.each([
  ['3 Jahre Vor-Ort-Garantie', 36],
  ['Cet appareil est garanti deux ans.', 24],
  ['La garantie du fabricant est de quatre ans.', 48],
  ['We repair any defect that you report within three years.', 36],
  ['Garanzia quinquennale', 60],
  ['90-day limited warranty', 3],
  ['Auf den Akku geben wir 6 Monate Garantie. Die Garantie beträgt sonst fünf Jahre.', 60],
  ['Garantieschein\nKaufdatum: 01.03.2027\nGarantie bis: 28.02.2029', 24],
])('reads the warranty of "%s" as %i months', (text, expected) => {
  expect(suggestValues(text).warrantyMonths).toBe(expected);
});

test.each([
  '60-day money-back guarantee',
  'Le dépôt de garantie est de deux mois.',
  'Garantiefälle sind innert 30 Tagen zu melden.',
])('finds no warranty in "%s"', (text) => {
  expect(suggestValues(text).warrantyMonths).toBeUndefined();
});

test('prefers a labelled purchase date to the document date', () => {
  expect(suggestValues('Datum: 05.03.2027\nKaufdatum: 01.03.2027').purchaseDate).toBe('2027-03-01');
});

test('takes the date of a receipt for the purchase date', () => {
  expect(suggestValues('Quittung\nDatum: 01.03.2027\nTotal    80.00').purchaseDate).toBe(
    '2027-03-01',
  );
});
