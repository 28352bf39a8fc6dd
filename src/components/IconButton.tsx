import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: PressHandler;
  variant?: 'surface' | 'muted' | 'primary';
}

export function IconButton({ icon, variant = 'surface', ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant]]} {...props}>
      <Icon icon={icon} color={variant === 'primary' ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.primary },
}));
