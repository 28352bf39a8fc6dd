import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useLocale } from '../../i18n/useLocale';
import { useServices } from '../../services/Services';
import { MOTION_MILLISECONDS, RADII, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { Message, type MessageProps } from '../Message';
import { Text } from '../Text';

const DISMISS_DISTANCE = 80;

interface SheetProps extends MessageProps {
  /** `center` for a question or a result, `left` above a list of options. */
  align?: 'left' | 'center';
  onDismiss: () => void;
  children: ReactNode;
}

/** The frame of a bottom sheet. Render it through `openOverlay`. */
export function Sheet({ align = 'left', onDismiss, children, ...heading }: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { appLifecycle } = useServices();
  const insets = useSafeAreaInsets();

  // Drops the event argument, which `CloseOverlay` would take for a result.
  const dismissSheet = (): void => onDismiss();
  const handleBackPress = useEffectEvent(dismissSheet);
  useEffect(() => appLifecycle.subscribeToBackPress(() => handleBackPress()), [appLifecycle]);

  const dragOffset = useSharedValue(0);
  const dragPosition = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(dismissSheet);
      else dragOffset.set(withTiming(0, { duration: MOTION_MILLISECONDS }));
    },
  });

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(MOTION_MILLISECONDS)}
        exiting={FadeOut.duration(MOTION_MILLISECONDS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          accessibilityLabel={t('common.close')}
          onPress={dismissSheet}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(MOTION_MILLISECONDS)}
        exiting={SlideOutDown.duration(MOTION_MILLISECONDS)}
        pointerEvents="box-none"
        style={[StyleSheet.absoluteFill, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
          <Animated.View
            role="dialog"
            aria-modal
            accessibilityLabel={heading.title}
            onAccessibilityEscape={dismissSheet}
            style={[styles.sheet, dragPosition]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.handleArea}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
              ]}
            >
              {align === 'center' ? (
                <Message {...heading} />
              ) : (
                <View style={styles.heading}>
                  <Text role="heading" variant="title">
                    {heading.title}
                  </Text>
                  {heading.message !== undefined && (
                    <Text color="textSecondary">{heading.message}</Text>
                  )}
                </View>
              )}
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handleArea: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  handle: { width: 36, height: 5, borderRadius: RADII.pill, backgroundColor: colors.control },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  heading: { gap: 2, paddingHorizontal: SPACING.xs },
}));
