import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { LargeValue } from '../../components/LargeValue';
import { Text } from '../../components/Text';
import { getDefaultCurrency } from '../../domain/countries';
import { getMonthNumber, type IsoMonth } from '../../domain/dates';
import type { MonthlyTotal } from '../../domain/listEntries';
import { sumByCurrency } from '../../domain/money';
import { selectMainCurrency } from '../../domain/upcoming';
import { useSettings } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

/** `months` ascend to the current one. Renders nothing when no bill was paid in them. */
export function PaidChart({
  months,
  paidTotals,
}: {
  months: IsoMonth[];
  paidTotals: MonthlyTotal[];
}): ReactNode {
  const styles = useStyles();
  const { t, formatAmount, formatMonth, formatTotals } = useLocale();
  const { country } = useSettings();
  const totals = sumByCurrency(paidTotals.filter(({ month }) => months.includes(month)));
  const currency = selectMainCurrency(totals, getDefaultCurrency(country));
  const total = totals[currency];
  if (!total) return null;

  const getAmount = (month: IsoMonth): number =>
    paidTotals.find((entry) => entry.month === month && entry.currency === currency)?.amount ?? 0;
  const maxAmount = Math.max(...months.map(getAmount));
  const otherTotals = formatTotals({ ...totals, [currency]: undefined });

  return (
    <Card>
      <Text variant="caption" color="textSecondary">
        {t('history.paidInYear')}
      </Text>
      <LargeValue prefix={currency} value={formatAmount(total)} />
      {otherTotals !== '' && (
        <Text variant="caption" color="textSecondary">
          {t('upcoming.plusAmount', { amount: otherTotals })}
        </Text>
      )}
      <View aria-hidden style={styles.columns}>
        {months.map((month) => (
          <View key={month} style={styles.column}>
            <View
              style={[
                styles.bar,
                month === months.at(-1) && styles.currentBar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (getAmount(month) / maxAmount) * MAX_BAR_HEIGHT),
                },
              ]}
            />
            <Text variant="micro" color="textSecondary" align="center">
              {formatMonth(getMonthNumber(month), 'narrow')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, tints, scheme }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, marginTop: SPACING.sm },
  column: { flex: 1, gap: SPACING.sm },
  bar: {
    borderRadius: RADII.page,
    backgroundColor: scheme === 'dark' ? colors.control : tints.bill,
  },
  currentBar: { backgroundColor: colors.bill },
}));
