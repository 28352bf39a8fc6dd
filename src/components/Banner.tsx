import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** Beside the text where they fit, otherwise under it. */
  actions?: { label: string; onPress: PressHandler }[];
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  actions = [],
}: BannerProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: tints[tone] }]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={tone}>
              {message}
            </Text>
          )}
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable
                key={label}
                accessibilityLabel={label}
                onPress={onPress}
                style={styles.action}
              >
                <Text variant="label" color={tone} style={styles.actionLabel}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.banner,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  // No flexShrink: with it, Yoga ignores the flexBasis of a row's only flexible child.
  texts: { flexGrow: 1, flexBasis: 190 },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginVertical: -SPACING.sm,
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
