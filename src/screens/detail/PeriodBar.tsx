import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { countDaysBetween, type IsoDate } from '../../domain/dates';
import { useToday } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';
import type { Tone } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles, useTheme } from '../../theme/useTheme';

interface PeriodBarProps {
  tone: Tone;
  startDate: IsoDate;
  endDate: IsoDate;
  /** Marked with a ring. */
  deadlineDate?: IsoDate;
  startLabel: string;
  endLabel: string;
}

export function PeriodBar({
  tone,
  startDate,
  endDate,
  deadlineDate,
  startLabel,
  endLabel,
}: PeriodBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { colors } = useTheme();
  const today = useToday();
  const dayCount = Math.max(countDaysBetween(startDate, endDate), 1);
  const getPercentage = (date: IsoDate): number =>
    clamp((100 * countDaysBetween(startDate, date)) / dayCount, 0, 100);
  const elapsedPercentage = getPercentage(today);
  const showsToday = today >= startDate && today <= endDate;

  return (
    <View style={styles.container}>
      <View aria-hidden>
        {showsToday && (
          // The spacers keep the label above the marker and inside the card at both ends.
          <View style={styles.todayLine}>
            <View style={{ flexGrow: elapsedPercentage }} />
            <View style={styles.todayLabel}>
              <Text variant="micro" color="onPrimary">
                {t('common.today')}
              </Text>
            </View>
            <View style={{ flexGrow: 100 - elapsedPercentage }} />
          </View>
        )}
        <View style={styles.track}>
          <View
            style={[styles.fill, { width: `${elapsedPercentage}%`, backgroundColor: colors[tone] }]}
          />
          {deadlineDate !== undefined && (
            <View
              style={[
                styles.ring,
                { left: `${getPercentage(deadlineDate)}%`, borderColor: colors[tone] },
              ]}
            />
          )}
          {showsToday && <View style={[styles.todayMarker, { left: `${elapsedPercentage}%` }]} />}
        </View>
      </View>
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {startLabel}
        </Text>
        <Text variant="caption" color="textSecondary">
          {endLabel}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: 10, marginTop: SPACING.md },
  todayLine: { flexDirection: 'row', marginHorizontal: -10, marginBottom: SPACING.sm },
  todayLabel: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  track: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 8, borderRadius: RADII.pill },
  ring: {
    position: 'absolute',
    top: -4,
    width: 16,
    height: 16,
    marginLeft: -8,
    borderRadius: RADII.pill,
    borderWidth: 4,
    backgroundColor: colors.surface,
  },
  todayMarker: {
    position: 'absolute',
    top: -9,
    width: 2,
    height: 20,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.primary,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
