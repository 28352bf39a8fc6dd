import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '../domain/settings';
import { getLocale } from '../i18n/locale';
import { LocaleContext } from '../i18n/useLocale';
import { useServices } from '../services/Services';
import { DARK_THEME, LIGHT_THEME } from '../theme/colors';
import { ThemeContext } from '../theme/useTheme';

/** Applies the language, country and theme of `settings`. */
export function Appearance({
  settings,
  children,
}: {
  settings: Settings;
  children: ReactNode;
}): ReactNode {
  const { appLifecycle } = useServices();
  const systemScheme = useColorScheme();
  const isDark = (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';

  useEffect(() => {
    appLifecycle.setColorScheme(settings.theme);
  }, [appLifecycle, settings.theme]);

  return (
    <LocaleContext value={getLocale(settings)}>
      <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </LocaleContext>
  );
}
