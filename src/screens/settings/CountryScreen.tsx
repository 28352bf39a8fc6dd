import { noop } from 'es-toolkit/function/noop';
import { useMemo, useState, type ReactNode } from 'react';

import { ChoiceRow } from '../../components/ChoiceRow';
import { SearchField } from '../../components/fields/SearchField';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { GroupedList } from '../../components/lists/GroupedList';
import { supportsQrBills, type CountryCode } from '../../domain/countries';
import { parseSearchTerms } from '../../domain/search';
import { useSettings, useUpdateSettings } from '../../hooks/appState';
import { listCountries, type Country } from '../../i18n/countryNames';
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { NoResults } from '../search/NoResults';

export function CountryScreen({ navigation }: ScreenProps<'Country'>): ReactNode {
  const { t, language } = useLocale();
  const selectedCode = useSettings().country;
  const updateSettings = useUpdateSettings();
  const [query, setQuery] = useState('');
  const countries = useMemo(() => listCountries(language), [language]);

  const terms = parseSearchTerms(query);
  const matches = countries.filter(({ searchText }) =>
    terms.every((term) => searchText.includes(term)),
  );
  const isSuggested = ({ code }: Country): boolean =>
    code === selectedCode || supportsQrBills(code);
  const items = [
    ...matches.filter(isSuggested),
    ...matches.filter((country) => !isSuggested(country)),
  ];

  async function selectCountry(country: CountryCode): Promise<void> {
    navigation.goBack();
    await updateSettings({ country });
  }

  return (
    <Screen>
      <StackHeader title={t('settings.country')} />
      <SearchField
        placeholder={t('settings.searchCountries')}
        value={query}
        onChangeText={setQuery}
      />
      <GroupedList
        source={{ items, isError: false, refetch: noop, loadNextPage: noop }}
        separatorInset="text"
        getKey={({ code }) => code}
        getGroup={(country) => (isSuggested(country) ? 'suggestedCountries' : 'otherCountries')}
        getGroupHeader={(group) => ({ title: t(`settings.${group}`) })}
        emptyState={<NoResults />}
        renderRow={({ code, name }) => (
          <ChoiceRow
            title={name}
            subtitle={supportsQrBills(code) ? t('settings.readsQrBills') : undefined}
            isChecked={code === selectedCode}
            onPress={() => selectCountry(code)}
          />
        )}
      />
    </Screen>
  );
}
