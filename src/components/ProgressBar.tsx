import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { createStyles, useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1, or null while the duration is unknown. */
  fraction: number | null;
}

export function ProgressBar({ accessibilityLabel, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.round((fraction ?? 0) * 100);
  return (
    <View style={styles.container}>
      {fraction === null ? (
        <ActivityIndicator accessibilityLabel={accessibilityLabel} color={colors.link} />
      ) : (
        <View
          accessible
          role="progressbar"
          accessibilityLabel={accessibilityLabel}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percentage}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { height: SPACING.xxxl, justifyContent: 'center', paddingHorizontal: SPACING.xxl },
  track: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.link },
}));
