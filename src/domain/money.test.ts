import * as fc from 'fast-check';

import { MAX_AMOUNT, parseAmount, sumByCurrency, toDecimalString } from './money';

test.each([
  ['120.5', 12050],
  ['15,38', 1538],
  ["1'234.50", 123450],
  ['1’234.50', 123450],
  ['1 234,50', 123450],
  ['1\u202f234,50', 123450],
  ['1.234,50', 123450],
  ['1,234.50', 123450],
  ['1.234.567', 123456700],
  ["1'234", 123400],
  ['335.–', 33500],
  ['335.-', 33500],
  ['1.335,--', 133500],
  ['CHF 80', 8000],
  ['Fr. 80.00', 8000],
  [' 80,10 € ', 8010],
  ['80 Euro', 8000],
  ['£12.50', 1250],
  ['\u200e80.00', 8000],
  ['80.', 8000],
  ['.5', 50],
  ['0', 0],
  ['999,999,999.99', MAX_AMOUNT],
])('"%s" is %d minor units', (text, expectedAmount) => {
  expect(parseAmount(text)).toEqual({ amount: expectedAmount });
});

test.each([
  ['1.234', 'amountAmbiguous'],
  ['1,234', 'amountAmbiguous'],
  ['1000000000', 'amountTooLarge'],
  ['-5', 'amountInvalid'],
  ['1234.567', 'amountInvalid'],
  ['12 34', 'amountInvalid'],
  ['1.2.3', 'amountInvalid'],
  ['1e3', 'amountInvalid'],
  ['CHF', 'amountInvalid'],
  ['Fr. .–', 'amountInvalid'],
  ['.', 'amountInvalid'],
])('"%s" is refused with %s', (text, expectedError) => {
  expect(parseAmount(text)).toEqual({ error: expectedError });
});

test('every amount survives formatting and parsing', () => {
  const property = fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), (amount) => {
    expect(parseAmount(toDecimalString(amount))).toEqual({ amount });
  });
  fc.assert(property, { seed: 1 });
});

test('totals are per currency', () => {
  const totals = sumByCurrency([
    { amount: 10, currency: 'CHF' },
    { amount: 20, currency: 'CHF' },
    { amount: 5, currency: 'EUR' },
  ]);
  expect(totals).toEqual({ CHF: 30, EUR: 5 });
});

test('totals leave out other currencies and missing amounts', () => {
  const totals = sumByCurrency([
    { amount: 10, currency: 'other' },
    { amount: null, currency: 'CHF' },
  ]);
  expect(totals).toEqual({});
});
