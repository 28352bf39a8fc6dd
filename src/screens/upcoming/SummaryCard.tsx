import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { LargeValue } from '../../components/LargeValue';
import { Text } from '../../components/Text';
import { addDays } from '../../domain/dates';
import { SUMMARY_DAY_COUNT, type PaymentSummary } from '../../domain/upcoming';
import type { Locale } from '../../i18n/locale';
import { useLocale } from '../../i18n/useLocale';
import { DARK_THEME } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { ThemeContext, useTheme } from '../../theme/useTheme';

const BAR_WIDTH = 6;
const MIN_BAR_HEIGHT = 10;
const MAX_BAR_HEIGHT = 36;

function DailyChart({ dailyAmounts, overdueCount, endDate }: PaymentSummary): ReactNode {
  const { t, formatDayAndMonth } = useLocale();
  const { colors } = useTheme();
  const maxAmount = Math.max(...dailyAmounts);
  const middleDate = addDays(endDate, -SUMMARY_DAY_COUNT / 2);
  const axisLabels = [
    t('common.today'),
    formatDayAndMonth(middleDate, 'short'),
    formatDayAndMonth(endDate, 'short'),
  ];
  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.bars}>
        {dailyAmounts.map((amount, dayIndex) => (
          <View
            key={dayIndex}
            style={[
              styles.bar,
              amount > 0 && {
                height: MIN_BAR_HEIGHT + (amount / maxAmount) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
                backgroundColor: dayIndex === 0 && overdueCount > 0 ? colors.danger : colors.text,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.line}>
        {axisLabels.map((label) => (
          <Text key={label} variant="micro" color="textSecondary">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** What the large number leaves out. */
function listExclusions({ t, formatTotals }: Locale, summary: PaymentSummary): string[] {
  const { totals, currency, withoutAmountCount, otherCurrencyCount } = summary;
  const otherTotals = formatTotals({ ...totals, [currency]: undefined });
  return [
    otherTotals && t('upcoming.plusAmount', { amount: otherTotals }),
    otherCurrencyCount > 0 ? t('upcoming.plusOtherCurrency', { count: otherCurrencyCount }) : '',
    withoutAmountCount > 0 ? t('upcoming.plusWithoutAmount', { count: withoutAmountCount }) : '',
  ].filter(Boolean);
}

export function SummaryCard({ summary }: { summary: PaymentSummary }): ReactNode {
  const locale = useLocale();
  const { t, formatAmount, formatDayAndMonth } = locale;
  const { colors } = useTheme();
  const total = summary.totals[summary.currency];
  const exclusions = total === undefined ? [] : listExclusions(locale, summary);

  return (
    <ThemeContext value={DARK_THEME}>
      <View accessible style={[styles.card, { backgroundColor: colors.summary }]}>
        <View style={styles.line}>
          <Text variant="caption" color="textSecondary">
            {t('upcoming.toPayBy', { date: formatDayAndMonth(summary.endDate, 'short') })}
          </Text>
          {summary.overdueCount > 0 && (
            <Badge
              tone="danger"
              label={t('upcoming.overdueCount', { count: summary.overdueCount })}
            />
          )}
        </View>
        {total === undefined ? (
          <LargeValue
            value={
              summary.billCount > 0
                ? t('upcoming.billCount', { count: summary.billCount })
                : t('upcoming.nothingToPay')
            }
          />
        ) : (
          <LargeValue prefix={summary.currency} value={formatAmount(total)} />
        )}
        {exclusions.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {exclusions.join(' · ')}
          </Text>
        )}
        {total !== undefined && <DailyChart {...summary} />}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg, borderRadius: RADII.summary },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  chart: { gap: SPACING.sm, marginTop: SPACING.md },
  bars: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bar: {
    width: BAR_WIDTH,
    height: BAR_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: `${DARK_THEME.colors.text}2B`,
  },
});
