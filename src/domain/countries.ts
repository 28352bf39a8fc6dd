import type { Currency } from './money';

/** ISO 3166-1 alpha-2, upper case. */
export type CountryCode = string;

const EURO_COUNTRIES = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');
const EU_COUNTRIES = [...EURO_COUNTRIES, 'CZ', 'DK', 'HU', 'PL', 'RO', 'SE'];

export function supportsQrBills(country: CountryCode): boolean {
  return country === 'CH' || country === 'LI';
}

export function supportsHealthInsuranceAid(country: CountryCode): boolean {
  return country === 'CH';
}

export function getDefaultWarrantyMonths(country: CountryCode): number {
  if (country === 'ES') return 36;
  return ['CH', 'LI', ...EU_COUNTRIES].includes(country) ? 24 : 12;
}

export function getDefaultCurrency(country: CountryCode): Currency {
  if (supportsQrBills(country)) return 'CHF';
  return EURO_COUNTRIES.includes(country) ? 'EUR' : 'other';
}
