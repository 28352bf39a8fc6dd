import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { calculateTermStart, getLastDay, isRenewing } from '../../domain/contractPeriods';
import { addDays, getEarlierDate, isWeekend } from '../../domain/dates';
import type { Contract } from '../../domain/document';
import { getTarget, isOpen } from '../../domain/documentStatus';
import { useToday } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import { SPACING } from '../../theme/metrics';
import { PeriodBar } from './PeriodBar';

export function ContractTimeline({ contract }: { contract: Contract }): ReactNode {
  const { t, formatDate, formatDayAndMonth, formatWeekday } = useLocale();
  const today = useToday();
  const { details, closedDate } = contract;
  const target = getTarget(contract, today);
  const noticeDate =
    isOpen(contract) && target?.kind === 'cancelDeadline' ? target.date : undefined;
  const termStart = calculateTermStart(
    details,
    getEarlierDate(closedDate ?? today, getLastDay(details)),
  );
  const lastCalendarDay = addDays(details.cancelDeadline, -1);
  const renewsForFixedTerm = details.renewalMonths > 1 && details.outcome !== 'cancelled';
  const endKey =
    isRenewing(details) && details.outcome !== 'cancelled' ? 'detail.earliestEnd' : 'detail.endsOn';

  return (
    <View style={styles.container}>
      <PeriodBar
        tone="contract"
        startDate={termStart}
        endDate={details.nextEndDate}
        deadlineDate={noticeDate}
        startLabel={formatDate(termStart, 'short')}
        endLabel={
          renewsForFixedTerm
            ? t('detail.renewsOn', { date: formatDate(details.nextEndDate, 'short') })
            : t(endKey, { date: formatDate(getLastDay(details), 'short') })
        }
      />
      {noticeDate !== undefined && isWeekend(lastCalendarDay) && (
        <Banner
          icon={CalendarClock}
          title={t('detail.weekendTitle', {
            date: formatDayAndMonth(lastCalendarDay, 'long'),
            weekday: formatWeekday(lastCalendarDay),
          })}
          message={t('detail.weekendMessage')}
        />
      )}
      {details.isHealthInsuranceCH && (
        <Banner
          icon={HeartPulse}
          tone="contract"
          title={t('fields.isHealthInsuranceCH')}
          message={t('review.health.label')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
