import { createContext, use } from 'react';

import type { Locale } from './locale';

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale requires a LocaleContext provider');
  return locale;
}
