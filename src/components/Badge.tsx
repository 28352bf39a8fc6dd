import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { fontSize: 12 },
});
