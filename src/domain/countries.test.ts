import { getDefaultCurrency, getDefaultWarrantyMonths, supportsQrBills } from './countries';

test.each([
  ['CH', 24],
  ['LI', 24],
  ['DE', 24],
  ['SE', 24],
  ['ES', 36],
  ['GB', 12],
])('the default warranty in %s is %d months', (country, expectedMonths) => {
  expect(getDefaultWarrantyMonths(country)).toBe(expectedMonths);
});

test.each([
  ['LI', 'CHF'],
  ['FR', 'EUR'],
  ['SE', 'other'],
])('the default currency in %s is %s', (country, expectedCurrency) => {
  expect(getDefaultCurrency(country)).toBe(expectedCurrency);
});

test('only Switzerland and Liechtenstein have QR-bills', () => {
  expect(['CH', 'LI', 'DE', 'AT'].filter(supportsQrBills)).toEqual(['CH', 'LI']);
});
