import { suggestValues } from '../../__fixtures__/pages';

test.each([
  ['in the letterhead', 'Velo Blitz\nRadweg 2\n3011 Bern'],
  [
    'in the sender line',
    'Rechnung\nMuster Handel AG\n\nVelo Blitz · Radweg 2 · 3011 Bern\nwww.veloblitz.example',
  ],
  ['under its label', 'Bill to               Seller\nMuster Handel AG      Velo Blitz'],
  ['in a section of fields', 'Fornitore\nPartita IVA: 0123\nDenominazione: Velo Blitz'],
  [
    'on the payment part',
    'Muster Handel AG\n\nKonto / Zahlbar an\nCH12 3099 9000 0048 2716 5\nVelo Blitz',
  ],
])('finds the issuer %s', (_, text) => {
  expect(suggestValues(text).issuer).toBe('Velo Blitz');
});

test('finds a company in running text', () => {
  expect(
    suggestValues('Diese Bedingungen gelten für Kurse der Velo Blitz GmbH in Bern.').issuer,
  ).toBe('Velo Blitz GmbH');
});

test('completes a brand to the name of its company', () => {
  expect(suggestValues('BLITZ\n\nVelo Blitz (Schweiz) AG, 3011 Bern').issuer).toBe(
    'Velo Blitz (Schweiz) AG',
  );
});

test.each([
  ['the recipient', 'Facture\nClient : Exemple Conseil SA'],
  ['an addressee', 'Frau\nEmpfängerin Beispiel\nRadweg 2\n3011 Bern'],
  ['the bank', 'Bitte zahlen Sie auf unser Konto bei der Talbank AG.'],
])('does not suggest %s', (_, text) => {
  expect(suggestValues(text).issuer).toBeUndefined();
});
