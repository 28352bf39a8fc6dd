import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/useTheme';
import { useErrorReporting } from './overlays/useErrorReporting';

/** A rejection is shown to the user as a failed action. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  accessibilityLabel: string;
  onPress: PressHandler;
  /** A row is highlighted while it is pressed, and any other control is dimmed. */
  feedback?: 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  onPress,
  feedback = 'dim',
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const runReportingErrors = useErrorReporting();
  return (
    <Pressable
      role={role}
      onPress={() => runReportingErrors(onPress)}
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  dim: { opacity: 0.65 },
  highlight: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.4 },
}));
