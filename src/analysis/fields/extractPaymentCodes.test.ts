import { suggestValues } from '../__fixtures__/pages';

test.each([
  ['in groups', 'IBAN CH08 0899 9000 0071 5302 6 BIC TALBCH22'],
  ['without spaces', 'IBANCH0808999000007153026'],
  ['with letters for digits', 'CH08 0899 9OOO 007l 5302 6'],
])('reads an IBAN %s', (_, text) => {
  expect(suggestValues(text).iban).toBe('CH0808999000007153026');
});

test('ignores an IBAN that fails its checksum', () => {
  expect(suggestValues('IBAN CH00 0899 9000 0071 5302 6').iban).toBeUndefined();
});

test("ignores the customer's account in a direct debit notice", () => {
  expect(suggestValues('Wir belasten Ihr Konto CH08 0899 9000 0071 5302 6.').iban).toBeUndefined();
});

test('prefers the account of the payment part', () => {
  const { iban } = suggestValues(
    'IBAN CH08 0899 9000 0071 5302 6\n\nKonto / Zahlbar an\nCH12 3099 9000 0048 2716 5',
  );
  expect(iban).toBe('CH1230999000004827165');
});

test.each([
  ['70 00000 00482 71600 20270 30115', '700000000482716002027030115', 'QRR'],
  ['70 0OO00 00482 7l600 20270 30115', '700000000482716002027030115', 'QRR'],
  ['RF54 2027 0451', 'RF5420270451', 'SCOR'],
])('reads the reference %s', (text, reference, referenceType) => {
  expect(suggestValues(text)).toMatchObject({ reference, referenceType });
});

test('ignores a reference that fails its checksum', () => {
  expect(suggestValues('RF00 2027 0451').reference).toBeUndefined();
});
