import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DARK_THEME } from '../../theme/colors';
import {
  FLOATING_SHADOW,
  MOTION_MILLISECONDS,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../theme/metrics';
import { ThemeContext } from '../../theme/useTheme';
import { Text } from '../Text';

const VISIBLE_MILLISECONDS = { withAction: 8000, withoutAction: 4000 };

/** Clears the tab bar with the Add button above it, and a screen's footer. */
const BOTTOM_OFFSET = 136;

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: ToastContent | null) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns the function that replaces the current toast, or removes it when given null. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastHost');
  return showToast;
}

function Toast({
  message,
  action,
  onDismiss,
}: ToastContent & { onDismiss: () => void }): ReactNode {
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_MILLISECONDS)}
      exiting={FadeOut.duration(MOTION_MILLISECONDS)}
      style={[styles.toast, { bottom }]}
    >
      <ThemeContext value={DARK_THEME}>
        <Text role="status" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Text variant="bodyStrong" color="link">
              {action.label}
            </Text>
          </Pressable>
        )}
      </ThemeContext>
    </Animated.View>
  );
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = VISIBLE_MILLISECONDS[toast.action ? 'withAction' : 'withoutAction'];
    const timeout = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    borderRadius: RADII.banner,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: DARK_THEME.colors.control,
    backgroundColor: DARK_THEME.colors.border,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 15, fontSize: 15 },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  pressed: { opacity: 0.65 },
});
