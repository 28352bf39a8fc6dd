// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';
import { mapValues } from 'es-toolkit/object/mapValues';

import type { Language } from '../domain/settings';
import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { it } from './locales/it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The type makes a key that a language lacks a compile error. */
export const TRANSLATIONS: Record<Language, typeof en> = { en, de, fr, it };

const i18n = createInstance();
void i18n.init({
  resources: mapValues(TRANSLATIONS, (translation) => ({ translation })),
  lng: 'en',
  initAsync: false,
  // React Native renders text, not HTML. Code that builds HTML escapes the whole string.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}

/** Each in its own language, so that users find theirs in an app that they cannot read. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
};
