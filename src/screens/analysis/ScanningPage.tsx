import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Page } from '../../domain/attachments';
import { fitInto } from '../../domain/geometry';
import { PAPER_COLORS } from '../../theme/colors';
import { RADII, SOFT_SHADOW, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { useHeightClass } from '../../theme/windowSize';
import { getPageProportions, PageImage } from '../pages/PageImage';

const SWEEP_MILLISECONDS = 1400;
const GLOW_HEIGHT = 56;
const PAGE_HEIGHTS = { short: 100, medium: 190, tall: 280 };

/** The page that is being read, under a moving line. `page` is absent while it is prepared. */
export function ScanningPage({ page }: { page: Page | undefined }): ReactNode {
  const styles = useStyles();
  const maxEdge = PAGE_HEIGHTS[useHeightClass()];
  const size = fitInto(getPageProportions(page), { width: maxEdge, height: maxEdge });
  const travelDistance = Math.max(size.height - GLOW_HEIGHT, 0);

  const sweep = useSharedValue(0);
  const linePosition = useAnimatedStyle(() => ({
    transform: [{ translateY: sweep.get() * travelDistance }],
  }));
  useEffect(() => {
    sweep.set(withRepeat(withTiming(1, { duration: SWEEP_MILLISECONDS }), -1, true));
    return () => cancelAnimation(sweep);
  }, [sweep]);

  return (
    <View aria-hidden style={[styles.container, { height: maxEdge }]}>
      <View style={[styles.paper, size]}>
        {page && <PageImage page={page} size="full" style={styles.image} />}
        <Animated.View style={[styles.line, linePosition]}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id="glow" x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={PAPER_COLORS.mark} stopOpacity={0} />
                <Stop offset="1" stopColor={PAPER_COLORS.mark} stopOpacity={0.2} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#glow)" />
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.md },
  paper: { borderRadius: RADII.page, backgroundColor: colors.surface, boxShadow: SOFT_SHADOW },
  image: { flex: 1, borderRadius: RADII.page },
  line: {
    position: 'absolute',
    left: -SPACING.md,
    right: -SPACING.md,
    height: GLOW_HEIGHT,
    borderBottomWidth: 2,
    borderBottomColor: colors.switchOn,
  },
}));
