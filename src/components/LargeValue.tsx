import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { getMaxFontScale, TEXT_PRESETS } from '../theme/typography';
import { Text } from './Text';

/** The screen's margins, a card's padding and a unit of three letters. */
const RESERVED_WIDTH = 125;
const CHARACTER_WIDTH_PER_POINT = 0.56;

interface LargeValueProps {
  value: string;
  prefix?: string;
  suffix?: string;
}

/** The one large number of a screen. A long value steps down to a smaller size. */
export function LargeValue({ value, prefix, suffix }: LargeValueProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = width / Math.min(fontScale, getMaxFontScale('display'));
  const maxFontSize = (textWidth - RESERVED_WIDTH) / (value.length * CHARACTER_WIDTH_PER_POINT);
  const variant =
    (['display', 'largeTitle'] as const).find(
      (name) => TEXT_PRESETS[name].fontSize <= maxFontSize,
    ) ?? 'title';
  return (
    <View accessible style={styles.line}>
      {prefix !== undefined && (
        <Text variant="unit" color="textSecondary">
          {prefix}
        </Text>
      )}
      <Text variant={variant}>{value}</Text>
      {suffix !== undefined && (
        <Text variant="unit" color="textSecondary">
          {suffix}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
