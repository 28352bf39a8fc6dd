import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: SPACING.md,
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: SPACING.lg,
};

export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingTop: top, backgroundColor: colors.background }}>{children}</View>
  );
}

interface ScrollContentProps {
  children: ReactNode;
  /** Defaults to a distance that clears the home indicator. */
  paddingBottom?: number;
}

export function ScrollContent({ children, paddingBottom }: ScrollContentProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      // Lets a hardware keyboard scroll content that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        CONTENT_STYLE,
        { paddingBottom: paddingBottom ?? bottom + SPACING.lg },
      ]}
    >
      {children}
    </ScrollView>
  );
}
