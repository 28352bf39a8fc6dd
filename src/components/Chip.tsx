import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: PressHandler;
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  /** `muted` inside a card, `surface` on the screen's background. */
  variant?: 'muted' | 'surface';
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'radio',
  isSelected = false,
  isDisabled = false,
  icon,
  variant = 'muted',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected ? styles.selected : styles[variant]]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  muted: { backgroundColor: colors.surfaceMuted },
  surface: { backgroundColor: colors.surface },
  selected: { backgroundColor: colors.primary },
}));
