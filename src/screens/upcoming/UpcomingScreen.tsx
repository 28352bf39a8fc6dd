import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DocumentsIllustration } from '../../components/DocumentsIllustration';
import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { describeStatus, joinParts } from '../../components/lists/describeDocument';
import { DocumentRow } from '../../components/lists/DocumentRow';
import { GroupedList } from '../../components/lists/GroupedList';
import { EmptyState } from '../../components/ScreenStates';
import { getDefaultCurrency } from '../../domain/countries';
import type { IsoDate } from '../../domain/dates';
import type { DocumentSummary } from '../../domain/listEntries';
import { getUpcomingGroup, sumGroup, summarizePayments } from '../../domain/upcoming';
import { useSettings, useToday } from '../../hooks/appState';
import { useUnseenReminderDocumentIds } from '../../hooks/documentQueries';
import { useOpenBillTotals, useUpcomingDocuments } from '../../hooks/listQueries';
import { useStatusActions } from '../../hooks/useStatusActions';
import type { Locale } from '../../i18n/locale';
import { useLocale } from '../../i18n/useLocale';
import { SPACING } from '../../theme/metrics';
import { useHeightClass } from '../../theme/windowSize';
import { BackupBanner } from '../backup/BackupBanner';
import { AddButton } from '../capture/AddButton';
import { useCapture } from '../capture/useCapture';
import { SearchButton } from '../search/SearchButton';
import { RemindersBanner } from '../settings/RemindersBanner';
import { SummaryCard } from './SummaryCard';

function describeTarget(
  { t, formatNearDate }: Locale,
  document: DocumentSummary,
  today: IsoDate,
): string {
  const { targetKind, targetDate, intervalMonths } = document;
  if (targetKind === null || targetDate === null) return t('lists.noDate');
  const group = getUpcomingGroup(targetDate, today);
  const date = formatNearDate(
    targetDate,
    group === 'next7Days' ? 'shortWithWeekday' : 'short',
    today,
  );
  const tense = group === 'overdue' ? 'past' : 'future';
  return joinParts(
    t(`upcoming.${tense}.${targetKind}`, { date }),
    intervalMonths && t(`lists.interval.${intervalMonths}`),
  );
}

function EmptyUpcoming(): ReactNode {
  const { t } = useLocale();
  const { openCapture } = useCapture();
  const heightClass = useHeightClass();
  return (
    <EmptyState
      illustration={
        heightClass !== 'short' && (
          <DocumentsIllustration scale={heightClass === 'tall' ? 0.85 : 0.55} />
        )
      }
      title={t('upcoming.emptyTitle')}
      message={t('upcoming.emptyMessage')}
    >
      <Button isFitted icon={Plus} label={t('capture.title.newDocument')} onPress={openCapture} />
    </EmptyState>
  );
}

export function UpcomingScreen(): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const navigation = useNavigation();
  const homeCurrency = getDefaultCurrency(useSettings().country);
  const billTotals = useOpenBillTotals();
  const upcoming = useUpcomingDocuments();
  const unseenIds = useUnseenReminderDocumentIds();
  const { getSwipeActions } = useStatusActions();
  const hasDocuments = Boolean(upcoming.items?.length);

  return (
    <Screen>
      <TabHeader title={locale.t('tabs.Upcoming')}>{hasDocuments && <SearchButton />}</TabHeader>
      <GroupedList
        source={upcoming}
        header={
          <View style={styles.header}>
            <RemindersBanner />
            <BackupBanner />
            {hasDocuments && billTotals && (
              <SummaryCard summary={summarizePayments(billTotals, homeCurrency, today)} />
            )}
          </View>
        }
        emptyState={<EmptyUpcoming />}
        getKey={({ id }) => id}
        getGroup={({ targetDate }) => getUpcomingGroup(targetDate ?? today, today)}
        getGroupHeader={(group) => ({
          title: locale.t(`upcoming.group.${group}`),
          value: locale.formatTotals(sumGroup(billTotals ?? [], group, today)),
          color: group === 'overdue' ? 'danger' : undefined,
        })}
        renderRow={(document) => (
          <DocumentRow
            document={document}
            subtitle={describeTarget(locale, document, today)}
            status={describeStatus(locale, document, today)}
            hasUnseenReminder={unseenIds.includes(document.id)}
            actions={getSwipeActions(document, 'open')}
            onPress={() => navigation.navigate('Detail', { documentId: document.id })}
          />
        )}
      />
      {hasDocuments && <AddButton />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
