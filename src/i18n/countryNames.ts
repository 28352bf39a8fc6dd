import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';

import type { CountryCode } from '../domain/countries';
import { normalizeSearchText } from '../domain/search';
import type { Language } from '../domain/settings';

/** An array holds the official name and then its aliases. */
const NAMES: Record<Language, Record<CountryCode, string | string[]>> = {
  en: en.countries,
  de: de.countries,
  fr: fr.countries,
  it: it.countries,
};

export interface Country {
  code: CountryCode;
  name: string;
  /** The normalized name, followed by the code and the names in all languages. */
  searchText: string;
}

export function getCountryName(code: CountryCode, language: Language): string {
  const [name = code] = [NAMES[language][code]].flat();
  // Swiss Standard German has no ß.
  return name.replaceAll('ß', 'ss');
}

/** Sorted by name. */
export function listCountries(language: Language): Country[] {
  return Object.keys(NAMES[language])
    .map((code) => {
      const name = getCountryName(code, language);
      const allNames = Object.values(NAMES).flatMap((names) => names[code] ?? []);
      return { code, name, searchText: normalizeSearchText([name, code, ...allNames].join('\n')) };
    })
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}
