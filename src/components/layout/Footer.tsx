import { Children, isValidElement, useEffect, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';

export const FOOTER_PADDING = SPACING.md;

/** The second tap of a double tap must not press the button that replaces the first one. */
export const DOUBLE_TAP_MILLISECONDS = 500;

interface FooterProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  hasBorder?: boolean;
  /** The footer also ignores the second tap on a screen or sheet that closes above it. */
  isCovered?: boolean;
}

/** Holds a screen's main buttons above the home indicator. */
export function Footer({ hasBorder = false, isCovered = false, ...props }: FooterProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, FOOTER_PADDING);
  const [acceptsTouches, setAcceptsTouches] = useState(false);

  useEffect(() => {
    if (isCovered) return;
    const timeout = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_MILLISECONDS);
    return () => {
      clearTimeout(timeout);
      setAcceptsTouches(false);
    };
  }, [isCovered]);

  return (
    <View
      pointerEvents={acceptsTouches ? 'auto' : 'none'}
      style={[styles.footer, hasBorder && styles.border, { paddingBottom }]}
      {...props}
    />
  );
}

/** Buttons side by side, or one above the other when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.buttonRow}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} style={styles.buttonCell}>
            {button}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: FOOTER_PADDING,
    backgroundColor: colors.background,
  },
  border: { borderTopWidth: 1, borderTopColor: colors.border },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  buttonCell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
}));
