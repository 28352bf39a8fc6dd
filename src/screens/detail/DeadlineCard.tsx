import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { LargeValue } from '../../components/LargeValue';
import { describeStatus } from '../../components/lists/describeDocument';
import { Text } from '../../components/Text';
import { getLastDay } from '../../domain/contractPeriods';
import { getYear, type IsoDate } from '../../domain/dates';
import type { Document, Warranty } from '../../domain/document';
import { getTarget, isOpen, type Target } from '../../domain/documentStatus';
import { useToday } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import { SPACING } from '../../theme/metrics';
import { ContractTimeline } from './ContractTimeline';
import { PeriodBar } from './PeriodBar';

/** Once a contract is cancelled, its last day matters and its notice deadline no longer does. */
function getShownTarget(document: Document, today: IsoDate): Target | null {
  const isCancelled = document.type === 'contract' && document.details.outcome === 'cancelled';
  return isCancelled
    ? { kind: 'contractEnd', date: getLastDay(document.details) }
    : getTarget(document, today);
}

function MainValue({ document, date }: { document: Document; date: IsoDate }): ReactNode {
  const { formatAmount, formatDayAndMonth } = useLocale();
  if (document.type === 'bill' && document.details.amount !== null) {
    const { amount, currency } = document.details;
    return (
      <LargeValue
        prefix={currency === 'other' ? undefined : currency}
        value={formatAmount(amount)}
      />
    );
  }
  return <LargeValue value={formatDayAndMonth(date, 'short')} suffix={String(getYear(date))} />;
}

function WarrantyTimeline({ warranty: { details } }: { warranty: Warranty }): ReactNode {
  const { t, formatDate } = useLocale();
  return (
    <PeriodBar
      tone="warranty"
      startDate={details.purchaseDate}
      endDate={details.endDate}
      startLabel={t('detail.bought', { date: formatDate(details.purchaseDate, 'short') })}
      endLabel={
        details.endOverridden
          ? t('detail.ownEndDate')
          : t('common.months', { count: details.months })
      }
    />
  );
}

export function DeadlineCard({ document }: { document: Document }): ReactNode {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const today = useToday();
  const target = getShownTarget(document, today);
  const outcome = document.type === 'contract' ? document.details.outcome : null;
  const status = describeStatus(
    locale,
    { ...document, outcome, targetDate: target?.date ?? null },
    today,
  );
  const tense = target && target.date < today ? 'past' : 'future';
  const paidDate =
    document.type === 'bill' &&
    document.status === 'done' &&
    (document.closedDate ?? document.details.dueDate);

  return (
    <Card>
      <View style={styles.captionLine}>
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {target
            ? t(`detail.${tense}.${target.kind}`, {
                date: formatDate(target.date, 'longWithWeekday'),
              })
            : t('lists.noDate')}
        </Text>
        {status && (
          <Badge
            label={status.label}
            tone={isOpen(document) && status.tone === 'neutral' ? document.type : status.tone}
          />
        )}
      </View>
      {target && <MainValue document={document} date={target.date} />}
      {paidDate !== false && (
        <Text variant="caption" color="success">
          {t('detail.paidOn', { date: formatDate(paidDate, 'long') })}
        </Text>
      )}
      {document.type === 'warranty' && <WarrantyTimeline warranty={document} />}
      {document.type === 'contract' && <ContractTimeline contract={document} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  captionLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  // No flexShrink: with it, Yoga ignores the flexBasis of a row's only flexible child.
  caption: { flexGrow: 1, flexBasis: 120 },
});
