import { analyzeText } from '../__fixtures__/pages';

test.each([
  ['Wasserrechnung', 'bill'],
  ['2e rappel', 'bill'],
  ['Certificato di garanzia', 'warranty'],
  ['Tenancy Agreement', 'contract'],
  ['Kontoauszug', 'other'],
])('takes the heading "%s" for type %s', (heading, expected) => {
  expect(analyzeText(heading).type).toBe(expected);
});

test('takes an invoice that states a warranty for a bill', () => {
  const { type } = analyzeText(`
    Rechnung 512
    Staubsauger, 2 Jahre Garantie    249.00
    Total                            249.00`);
  expect(type).toBe('bill');
});

test('takes a till receipt that states a warranty for a warranty', () => {
  const { type } = analyzeText(`
    Staubsauger    249.00
    2 Jahre Garantie
    Total          249.00
    Rückgeld         1.00`);
  expect(type).toBe('warranty');
});

test('takes a payment part whose code was not decoded for a bill', () => {
  expect(analyzeText('Receipt      Payment part').type).toBe('bill');
});

test('leaves the type open below confidence 0.5', () => {
  const { type, typeConfidence } = analyzeText('Total    12.00');
  expect(type).toBeNull();
  expect(typeConfidence).toBeLessThan(0.5);
});
