import { Image } from 'expo-image';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Footer } from '../../components/layout/Footer';
import { Touchable, type PressHandler } from '../../components/Touchable';
import { useLocale } from '../../i18n/useLocale';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';

interface ScannerControlsProps {
  pageUris: string[];
  retakeUri: string | null;
  canTakePage: boolean;
  onPagePress: (uri: string, label: string) => unknown;
  onShutter: PressHandler;
  onDone: PressHandler;
}

export function ScannerControls({
  pageUris,
  retakeUri,
  canTakePage,
  onPagePress,
  onShutter,
  onDone,
}: ScannerControlsProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const stripRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <Footer>
      <View style={styles.controls}>
        <View style={styles.side}>
          <ScrollView
            ref={stripRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={() => stripRef.current?.scrollToEnd()}
            contentContainerStyle={styles.strip}
          >
            {pageUris.map((uri, index) => {
              const label = t('common.pageOf', { page: index + 1, total: pageUris.length });
              return (
                <Touchable
                  key={uri}
                  accessibilityLabel={label}
                  onPress={() => onPagePress(uri, label)}
                  style={[styles.thumbnail, uri === retakeUri && styles.retakeThumbnail]}
                >
                  <Image source={uri} alt="" cachePolicy="memory" style={styles.image} />
                </Touchable>
              );
            })}
          </ScrollView>
        </View>
        <Touchable
          accessibilityLabel={t('scanner.shutter')}
          disabled={!canTakePage}
          onPress={onShutter}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <View style={styles.side}>
          <Button label={t('common.done')} onPress={onDone} style={styles.done} />
        </View>
      </View>
    </Footer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  side: { flex: 1 },
  strip: { gap: SPACING.xs },
  thumbnail: {
    width: MIN_TOUCH_SIZE,
    height: 60,
    overflow: 'hidden',
    borderRadius: RADII.page,
    borderWidth: 1,
    borderColor: colors.control,
  },
  retakeThumbnail: { borderWidth: 2, borderColor: colors.link },
  image: { flex: 1 },
  shutterRing: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutter: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.text },
  done: { minWidth: 92, minHeight: 46, alignSelf: 'flex-end', paddingHorizontal: SPACING.md },
}));
