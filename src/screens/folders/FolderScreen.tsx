import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';

import { SearchField } from '../../components/fields/SearchField';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { describeIssuerAndDate, describeStatus } from '../../components/lists/describeDocument';
import { DocumentRow } from '../../components/lists/DocumentRow';
import { GroupedList } from '../../components/lists/GroupedList';
import { EmptyState } from '../../components/ScreenStates';
import { TYPE_ICONS } from '../../components/typeIcons';
import type { DocumentType } from '../../domain/document';
import { isOpen } from '../../domain/documentStatus';
import type { DocumentSummary } from '../../domain/listEntries';
import { sumByCurrency } from '../../domain/money';
import { parseSearchTerms } from '../../domain/search';
import { useToday } from '../../hooks/appState';
import { useFolderDocuments, useOpenBillTotals } from '../../hooks/listQueries';
import { useStatusActions } from '../../hooks/useStatusActions';
import { useLocale } from '../../i18n/useLocale';
import type { FoldersParams } from '../../navigation/routes';
import { AddButton } from '../capture/AddButton';
import { NoResults } from '../search/NoResults';

function getGroup(document: DocumentSummary): 'open' | 'past' {
  return isOpen(document) ? 'open' : 'past';
}

const FolderList = memo(function FolderList({
  type,
  query,
}: {
  type: DocumentType;
  query: string;
}): ReactNode {
  const locale = useLocale();
  const { t, formatTotals } = locale;
  const today = useToday();
  const navigation = useNavigation();
  const terms = parseSearchTerms(query);
  const documents = useFolderDocuments(type, terms);
  const billTotals = useOpenBillTotals();
  const { getSwipeActions } = useStatusActions();
  const openTotal =
    type === 'bill' && terms.length === 0
      ? formatTotals(sumByCurrency(billTotals ?? []))
      : undefined;

  return (
    <GroupedList
      source={documents}
      getKey={({ id }) => id}
      getGroup={getGroup}
      getGroupHeader={(group) => ({
        title: t(`folders.${group}`),
        value: group === 'open' ? openTotal : undefined,
      })}
      emptyState={
        terms.length > 0 ? (
          <NoResults />
        ) : (
          <EmptyState
            icon={TYPE_ICONS[type]}
            tone={type}
            title={t(`folders.emptyTitle.${type}`)}
            message={t(`folders.emptyMessage.${type}`)}
          />
        )
      }
      renderRow={(document) => (
        <DocumentRow
          document={document}
          subtitle={describeIssuerAndDate(locale, document, today)}
          status={describeStatus(locale, document, today)}
          terms={terms}
          actions={getSwipeActions(document, getGroup(document))}
          onPress={() => navigation.navigate('Detail', { documentId: document.id })}
        />
      )}
    />
  );
});

export function FolderScreen({
  route,
}: NativeStackScreenProps<FoldersParams, 'Folder'>): ReactNode {
  const { type } = route.params;
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen>
      <StackHeader title={t(`common.types.${type}`)} />
      <SearchField placeholder={t('search.inFolder')} value={query} onChangeText={setQuery} />
      <FolderList type={type} query={deferredQuery} />
      <AddButton manualType={type} />
    </Screen>
  );
}
