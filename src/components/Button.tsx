import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { createStyles, useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

interface ButtonProps {
  label: string;
  /** Further presses are ignored until its promise settles. */
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isBusy?: boolean;
  /** For a button that is only as wide as its label. */
  isFitted?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onPrimary',
  plain: 'link',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isFitted = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isRunningRef = useRef(false);
  const color = LABEL_COLORS[variant];

  async function runOnce(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await onPress();
    } finally {
      isRunningRef.current = false;
    }
  }

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      onPress={runOnce}
      style={[styles.button, styles[variant], isFitted && styles.fitted, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} color={color} />}
      <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  fitted: { paddingHorizontal: 22 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceMuted },
  destructive: { backgroundColor: colors.danger },
  plain: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
}));
