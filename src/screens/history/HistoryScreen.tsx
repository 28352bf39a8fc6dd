import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit/math/range';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { describeIssuerAndDate, describeOutcome } from '../../components/lists/describeDocument';
import { DocumentRow, type StatusLabel } from '../../components/lists/DocumentRow';
import { GroupedList } from '../../components/lists/GroupedList';
import { EmptyState } from '../../components/ScreenStates';
import { addMonths, getIsoMonth, getMonthStart } from '../../domain/dates';
import { DOCUMENT_TYPES, type DocumentType } from '../../domain/document';
import type { HistoryEntry } from '../../domain/listEntries';
import { sumByCurrency } from '../../domain/money';
import { useToday } from '../../hooks/appState';
import { useHistoryEntries, usePaidTotals } from '../../hooks/listQueries';
import { useStatusActions } from '../../hooks/useStatusActions';
import type { Locale } from '../../i18n/locale';
import { useLocale } from '../../i18n/useLocale';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { AddButton } from '../capture/AddButton';
import { SearchButton } from '../search/SearchButton';
import { PaidChart } from './PaidChart';

/** From eleven months ago to the current month. */
const CHART_MONTH_OFFSETS = range(-11, 1);

function describeEntry(locale: Locale, { document, event }: HistoryEntry): StatusLabel {
  if (!event) return describeOutcome(locale, document);
  if (event.outcome === 'kept') return { label: locale.t('lists.status.kept'), tone: 'success' };
  return { label: locale.t('history.missed', { count: event.count }), tone: 'warning' };
}

function TypeFilter({
  type,
  onChange,
}: {
  type: DocumentType | null;
  onChange: (type: DocumentType | null) => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.filterContent}
    >
      {[null, ...DOCUMENT_TYPES].map((option) => (
        <Chip
          key={option ?? 'all'}
          variant="surface"
          label={option ? t(`common.types.${option}`) : t('history.all')}
          isSelected={option === type}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

export function HistoryScreen(): ReactNode {
  const locale = useLocale();
  const { t, formatMonthAndYear, formatTotals } = locale;
  const today = useToday();
  const navigation = useNavigation();
  const { getSwipeActions } = useStatusActions();
  const [type, setType] = useState<DocumentType | null>(null);
  const entries = useHistoryEntries(type);

  const chartMonths = CHART_MONTH_OFFSETS.map((offset) => getIsoMonth(addMonths(today, offset)));
  const oldestListedMonth = getIsoMonth(entries.items?.at(-1)?.date ?? today);
  const loadedTotals = usePaidTotals(
    chartMonths.find((month) => month < oldestListedMonth) ?? oldestListedMonth,
  );
  const paidTotals = type === null || type === 'bill' ? loadedTotals : [];

  return (
    <Screen>
      <TabHeader title={t('tabs.History')}>
        <SearchButton />
      </TabHeader>
      <TypeFilter type={type} onChange={setType} />
      <GroupedList
        key={type}
        source={entries}
        header={<PaidChart months={chartMonths} paidTotals={paidTotals} />}
        emptyState={
          <EmptyState
            icon={History}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
        getKey={({ key }) => key}
        getGroup={({ date }) => getIsoMonth(date)}
        getGroupHeader={(month) => ({
          title: upperFirst(formatMonthAndYear(getMonthStart(month))),
          value: formatTotals(sumByCurrency(paidTotals.filter((total) => total.month === month))),
        })}
        renderRow={(entry) => (
          <DocumentRow
            document={entry.document}
            // The month's heading has the year, so the date is formatted as seen from its own day.
            subtitle={describeIssuerAndDate(locale, entry.document, entry.date, entry.date)}
            status={describeEntry(locale, entry)}
            actions={entry.event ? [] : getSwipeActions(entry.document, 'past')}
            onPress={() => navigation.navigate('Detail', { documentId: entry.document.id })}
          />
        )}
      />
      <AddButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0, marginTop: -SPACING.xs, marginBottom: SPACING.sm },
  filterContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
