import type { TFunction } from 'i18next';

import type { CountryCode } from '../domain/countries';
import type { Language } from '../domain/settings';
import { createFormatter, type Formatter } from './formatter';
import { getTranslator } from './translator';

/** Translations and formats for one language in one country. */
export interface Locale extends Formatter {
  language: Language;
  /** A BCP 47 tag such as `de-CH`. */
  languageTag: string;
  t: TFunction;
}

const localesByTag = new Map<string, Locale>();

/** Returns the same object for the same language and country. */
export function getLocale({
  language,
  country,
}: {
  language: Language;
  country: CountryCode;
}): Locale {
  const languageTag = `${language}-${country}`;
  const locale = localesByTag.get(languageTag) ?? {
    language,
    languageTag,
    t: getTranslator(language),
    ...createFormatter(languageTag),
  };
  localesByTag.set(languageTag, locale);
  return locale;
}
