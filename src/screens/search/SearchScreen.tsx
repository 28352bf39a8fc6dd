import { useNavigation } from '@react-navigation/native';
import TextSearch from 'lucide-react-native/icons/text-search';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';

import { SearchField } from '../../components/fields/SearchField';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { describeIssuerAndDate, describeStatus } from '../../components/lists/describeDocument';
import { DocumentRow } from '../../components/lists/DocumentRow';
import { GroupedList } from '../../components/lists/GroupedList';
import { EmptyState } from '../../components/ScreenStates';
import { parseSearchTerms } from '../../domain/search';
import { useToday } from '../../hooks/appState';
import { useSearchResults } from '../../hooks/listQueries';
import { useLocale } from '../../i18n/useLocale';
import { NoResults } from './NoResults';

const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const navigation = useNavigation();
  const terms = parseSearchTerms(query);
  const results = useSearchResults(terms);
  return (
    <GroupedList
      source={results}
      getKey={({ document }) => document.id}
      getGroup={() => 'results'}
      getGroupHeader={() => ({ title: locale.t('search.results') })}
      emptyState={<NoResults />}
      renderRow={({ document, excerpt }) => (
        <DocumentRow
          document={document}
          subtitle={describeIssuerAndDate(locale, document, today)}
          status={describeStatus(locale, document, today)}
          terms={terms}
          excerpt={excerpt}
          onPress={() => navigation.navigate('Detail', { documentId: document.id })}
        />
      )}
    />
  );
});

export function SearchScreen(): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  // The results render at low priority, so that typing never waits for them.
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen>
      <StackHeader title={t('search.title')} />
      <SearchField autoFocus placeholder={t('search.all')} value={query} onChangeText={setQuery} />
      {deferredQuery.trim() === '' ? (
        <EmptyState
          isAtTop
          icon={TextSearch}
          tone="link"
          title={t('search.hintTitle')}
          message={t('search.hintMessage')}
        />
      ) : (
        <SearchResults query={deferredQuery} />
      )}
    </Screen>
  );
}
