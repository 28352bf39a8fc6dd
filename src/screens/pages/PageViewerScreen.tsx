import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '../../components/IconButton';
import { DarkScreen } from '../../components/layout/DarkScreen';
import { Footer } from '../../components/layout/Footer';
import { StackHeader } from '../../components/layout/Headers';
import { Text } from '../../components/Text';
import { listPages, MAX_PAGE_COUNT } from '../../domain/attachments';
import { fitInto, type Size } from '../../domain/geometry';
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { getPageProportions, PageImage } from './PageImage';

const MAX_ZOOM = 4;

export function PageViewerScreen({ route }: ScreenProps<'PageViewer'>): ReactNode {
  const { files, initialPageIndex } = route.params;
  const { t } = useLocale();
  const pages = useMemo(() => listPages(files), [files]);
  const galleryRef = useRef<GalleryRefType>(null);
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [viewport, setViewport] = useState<Size | null>(null);
  const filePageCount = pages[pageIndex]?.file.pageCount ?? 1;

  return (
    <DarkScreen>
      <StackHeader
        exit="close"
        title={t('common.pageOf', { page: pageIndex + 1, total: pages.length })}
      />
      <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        {viewport && (
          <Gallery
            ref={galleryRef}
            data={pages}
            initialIndex={initialPageIndex}
            windowSize={3}
            maxScale={MAX_ZOOM}
            gap={SPACING.lg}
            onIndexChange={setPageIndex}
            renderItem={(page) => (
              <PageImage
                page={page}
                size="full"
                contentFit="contain"
                style={fitInto(getPageProportions(page), viewport)}
              />
            )}
          />
        )}
      </View>
      <Footer>
        <View style={styles.controls}>
          <View style={styles.buttonCell}>
            {pageIndex > 0 && (
              <IconButton
                icon={ChevronLeft}
                accessibilityLabel={t('pages.previous')}
                onPress={() => galleryRef.current?.setIndex(pageIndex - 1)}
              />
            )}
          </View>
          <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
            {filePageCount > MAX_PAGE_COUNT && t('pages.truncated', { count: filePageCount })}
            {filePageCount === 0 && t('pages.unreadable')}
          </Text>
          <View style={styles.buttonCell}>
            {pageIndex < pages.length - 1 && (
              <IconButton
                icon={ChevronRight}
                accessibilityLabel={t('pages.next')}
                onPress={() => galleryRef.current?.setIndex(pageIndex + 1)}
              />
            )}
          </View>
        </View>
      </Footer>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  buttonCell: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  note: { flex: 1 },
});
