import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { useDialogs } from '../../components/overlays/useDialogs';
import { Row } from '../../components/Row';
import { LANGUAGES, THEME_PREFERENCES } from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../hooks/appState';
import { getCountryName } from '../../i18n/countryNames';
import { LANGUAGE_NAMES } from '../../i18n/translator';
import { useLocale } from '../../i18n/useLocale';

export function LanguageRow(): ReactNode {
  const { t, language } = useLocale();
  const { chooseOption } = useDialogs();
  const updateSettings = useUpdateSettings();

  async function chooseLanguage(): Promise<void> {
    const options = LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }));
    const choice = await chooseOption({
      title: t('settings.language'),
      options,
      selectedValue: language,
    });
    if (choice) await updateSettings({ language: choice });
  }

  return (
    <Row
      icon={Languages}
      title={t('settings.language')}
      value={LANGUAGE_NAMES[language]}
      onPress={chooseLanguage}
    />
  );
}

export function ThemeRow(): ReactNode {
  const { t } = useLocale();
  const { theme } = useSettings();
  const { chooseOption } = useDialogs();
  const updateSettings = useUpdateSettings();

  async function chooseTheme(): Promise<void> {
    const options = THEME_PREFERENCES.map((value) => ({
      value,
      title: t(`settings.themes.${value}`),
    }));
    const choice = await chooseOption({
      title: t('settings.theme'),
      options,
      selectedValue: theme,
    });
    if (choice) await updateSettings({ theme: choice });
  }

  return (
    <Row
      icon={SunMoon}
      title={t('settings.theme')}
      value={t(`settings.themes.${theme}`)}
      onPress={chooseTheme}
    />
  );
}

export function CountryRow(): ReactNode {
  const { t, language } = useLocale();
  const { country } = useSettings();
  const navigation = useNavigation();
  return (
    <Row
      icon={Globe}
      title={t('settings.country')}
      value={getCountryName(country, language)}
      onPress={() => navigation.navigate('Country')}
    />
  );
}
