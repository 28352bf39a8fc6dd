import { suggestValues } from '../__fixtures__/pages';

test.each([
  ['the gross total', 'Total HT    200,00\nTotal TVA    16,20\nTotal TTC   216,20'],
  [
    'the balance after a deposit',
    'Total         516.20\nDeposit       300.00\nBalance due   216.20',
  ],
  ['a total under its label', 'Imponibile    Totale documento\n200,00        216,20'],
  [
    'the total after a dunning fee',
    'Rechnungsbetrag   196.20\nMahnspesen         20.00\nTotal             216.20',
  ],
  [
    'the total without a discount',
    'Total                   216.20\nZu zahlen mit Skonto    211.90',
  ],
  ['the total in the main currency', 'Total CHF    216.20\nTotal EUR    231.00'],
  [
    'the total whose label names the main currency',
    'Total CHF    216.20\nTotal in EUR ca    231.00',
  ],
  ['the balance rather than the cash', 'Balance    216.20\nCash       250.00\nChange      33.80'],
  ['a total with misread digits', 'Total    2l6.2O'],
  ['the rest after a deposit', 'Total        516.20\nAnzahlung    300.00\nEs bleiben   216.20'],
  [
    'the only price that a letter asks for',
    'Für das Lager im Juli zahlen Sie bitte CHF 216.20 bis zum 31.03.2027 ein.',
  ],
  ['an amount in a request', 'Merci de verser la somme de CHF 216.20.'],
  ['the sum of net and tax without labels', '200.00\n16.20\n216.20'],
  [
    'the amount of the payment part',
    'Total   900.00\nKonto / Zahlbar an\nWährung    Betrag\nCHF        216.20',
  ],
])('finds %s', (_, text) => {
  expect(suggestValues(text).amount).toBe(21620);
});

test.each([
  ['a bill that is paid', 'Total         80.00\nAmount due     0.00'],
  ['a credit', 'Total    -80.00'],
  ['a net total whose gross total is unreadable', 'Total HT    200,00\nTVA          16,20'],
  ['line items alone', 'Preis\n12.00\n30.00'],
])('suggests nothing for %s', (_, text) => {
  expect(suggestValues(text).amount).toBeUndefined();
});

test('a statement that ends in a refund has no amount to pay', () => {
  const text =
    'Rechnungsbetrag        1234.50\nGeleistete Abschläge   -1320.00\nIhr Guthaben             85.50';
  expect(suggestValues(text).amount).toBeUndefined();
});
