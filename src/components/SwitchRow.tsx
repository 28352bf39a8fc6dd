import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PAPER_COLORS } from '../theme/colors';
import { MOTION_MILLISECONDS, RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Row, type RowProps } from './Row';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 22;
const TRACK_PADDING = 2;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is one switch, so it has one touch target and one screen-reader stop. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_MILLISECONDS }) },
    ],
  }));
  return (
    <Row
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, { backgroundColor: isOn ? colors.switchOn : colors.control }]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: PAPER_COLORS.paper,
  },
});
