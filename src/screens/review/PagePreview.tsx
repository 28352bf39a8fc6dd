import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit/math/clamp';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { listPages, type LocatedFile, type Page } from '../../domain/attachments';
import { toFrame, type Box } from '../../domain/geometry';
import { useLocale } from '../../i18n/useLocale';
import { DARK_THEME, PAPER_COLORS } from '../../theme/colors';
import { MOTION_MILLISECONDS, RADII, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { createStyles, ThemeContext } from '../../theme/useTheme';
import { getPageProportions, PageImage } from '../pages/PageImage';
import { useReview } from './ReviewContext';

const PREVIEW_HEIGHT = 140;
const PAGE_INSET = 10;
const MAX_ZOOM = 2;

/** Shows the top of `page`, or zooms in on `box` and outlines it. */
function MarkedPage({
  page,
  box,
  width,
}: {
  page: Page;
  box: Box | undefined;
  width: number;
}): ReactNode {
  const styles = useStyles();
  const proportions = getPageProportions(page);
  // Laid out at full zoom and scaled down, so that zooming in stays sharp.
  const zoomedWidth = (width - 2 * PAGE_INSET) * MAX_ZOOM;
  const size = {
    width: zoomedWidth,
    height: (zoomedWidth * proportions.height) / proportions.width,
  };
  const scale = (box ? clamp(0.9 / box.width, 1, MAX_ZOOM) : 1) / MAX_ZOOM;

  function centerOn(fraction: number, pageLength: number, viewLength: number): number {
    const minOffset = Math.min(viewLength - PAGE_INSET - pageLength * scale, PAGE_INSET);
    return clamp(viewLength / 2 - fraction * pageLength * scale, minOffset, PAGE_INSET);
  }

  const left = centerOn(box ? box.x + box.width / 2 : 0, size.width, width);
  const top = centerOn(box ? box.y + box.height / 2 : 0, size.height, PREVIEW_HEIGHT);
  const position = useAnimatedStyle(() => {
    const timing = { duration: MOTION_MILLISECONDS };
    return {
      transform: [
        { translateX: withTiming(left, timing) },
        { translateY: withTiming(top, timing) },
        { scale: withTiming(scale, timing) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.page, size, position]}>
      <PageImage page={page} size="full" contentFit="fill" style={styles.image} />
      {box && <View testID="page-mark" style={[styles.mark, toFrame(box, size, SPACING.xs)]} />}
    </Animated.View>
  );
}

export function PagePreview({ files }: { files: LocatedFile[] }): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const navigation = useNavigation();
  const { item, activeField } = useReview();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * SCREEN_MARGIN);
  const mark = useStore(activeField, ({ name }) => name && item.sources[name]?.mark);

  const pages = listPages(files);
  const markedIndex = pages.findIndex(
    ({ file, pageIndex }) => file.localUri === mark?.localUri && pageIndex === mark.pageIndex,
  );
  const shownIndex = Math.max(markedIndex, 0);
  const page = pages[shownIndex];
  if (!page) return null;
  const position = { page: shownIndex + 1, total: pages.length };

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Touchable
        accessibilityLabel={t('common.pageOf', position)}
        onPress={() => navigation.navigate('PageViewer', { files, initialPageIndex: shownIndex })}
        style={styles.viewport}
      >
        {page.file.pageCount === 0 ? (
          <PageImage page={page} size="thumbnail" style={styles.viewport} />
        ) : (
          <MarkedPage page={page} box={markedIndex === -1 ? undefined : mark?.box} width={width} />
        )}
        <View style={styles.pill}>
          <ThemeContext value={DARK_THEME}>
            <Icon icon={Maximize2} size={13} />
            <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
              {t('pages.position', position)}
            </Text>
          </ThemeContext>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surfaceMuted },
  viewport: { height: PREVIEW_HEIGHT, overflow: 'hidden' },
  page: { position: 'absolute', transformOrigin: 'top left' },
  image: { flex: 1, borderRadius: RADII.banner, backgroundColor: PAPER_COLORS.paper },
  mark: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: RADII.page,
    borderColor: PAPER_COLORS.mark,
    backgroundColor: PAPER_COLORS.markFill,
  },
  pill: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: DARK_THEME.colors.surfaceMuted,
  },
}));
