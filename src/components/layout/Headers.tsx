import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface StackHeaderProps {
  title?: string;
  /** `close` for a task that the user abandons by leaving. */
  exit?: 'back' | 'close';
  /** Icon buttons. */
  children?: ReactNode;
}

export function StackHeader({ title, exit = 'back', children }: StackHeaderProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? ChevronLeft : X}
        accessibilityLabel={t(`common.${exit}`)}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.stackTitle}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="bodyStrong"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.tabTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  stackTitle: { flex: 1 },
  tabTitle: { flex: 1, paddingLeft: SPACING.xs },
  buttons: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: SPACING.sm },
});
