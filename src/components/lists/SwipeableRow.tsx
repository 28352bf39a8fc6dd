import { noop } from 'es-toolkit/function/noop';
import { delay } from 'es-toolkit/promise/delay';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Tone } from '../../theme/colors';
import { MOTION_MILLISECONDS, SPACING } from '../../theme/metrics';
import { createStyles, useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { useErrorReporting } from '../overlays/useErrorReporting';
import { Text } from '../Text';
import { Touchable, type PressHandler } from '../Touchable';

export interface SwipeAction {
  name: string;
  label: string;
  icon: LucideIcon;
  tone: Tone;
  /** True when the action moves the row elsewhere without a further question. */
  removesRow?: boolean;
  onPress: PressHandler;
}

interface SwipeableRowProps {
  /** Identifies the item, because the list reuses the row for other items. */
  itemKey: string;
  accessibilityLabel: string;
  actions: SwipeAction[];
  onPress: PressHandler;
  children: ReactNode;
}

/** A row whose actions a swipe reveals. Screen readers get them as accessibility actions. */
export function SwipeableRow({
  itemKey,
  accessibilityLabel,
  actions,
  onPress,
  children,
}: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const runReportingErrors = useErrorReporting();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const isOpen = openKey === itemKey;

  useEffect(() => {
    if (openKey !== null && !isOpen) swipeableRef.current?.close();
  }, [isOpen, openKey]);

  const rowOpacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: rowOpacity.get() }));

  async function runAction({ removesRow, onPress: performAction }: SwipeAction): Promise<void> {
    swipeableRef.current?.close();
    if (removesRow) {
      rowOpacity.set(withTiming(0, { duration: MOTION_MILLISECONDS }));
      await delay(MOTION_MILLISECONDS);
    }
    try {
      await performAction();
    } finally {
      rowOpacity.set(1);
    }
  }

  function renderActions(): ReactNode {
    return (
      <View aria-hidden={!isOpen} style={[styles.actions, !isOpen && styles.hidden]}>
        {actions.map((action) => (
          <Touchable
            key={action.name}
            accessibilityLabel={action.label}
            tabIndex={isOpen ? 0 : -1}
            onPress={() => runAction(action)}
            style={[styles.action, { backgroundColor: colors[action.tone] }]}
          >
            <Icon icon={action.icon} color="onPrimary" />
            <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.3}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpenKey(itemKey)}
      onSwipeableClose={() => setOpenKey(null)}
    >
      <Touchable
        accessibilityLabel={accessibilityLabel}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          runReportingErrors(() =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
          )
        }
        feedback="highlight"
        // A tap on an open row only closes it, which `Swipeable` does.
        onPress={isOpen ? noop : onPress}
        style={styles.row}
      >
        <Animated.View style={opacityStyle}>{children}</Animated.View>
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row' },
  // Otherwise their colour shows at the anti-aliased corners of the card.
  hidden: { opacity: 0 },
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.lg,
  },
}));
