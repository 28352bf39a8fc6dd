import { Image } from 'expo-image';
import FileLock from 'lucide-react-native/icons/file-lock';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { PageImageSize } from '../../actions/files/pageImages';
import { Icon } from '../../components/Icon';
import type { Page } from '../../domain/attachments';
import type { Size } from '../../domain/geometry';
import { usePageImageUri } from '../../hooks/documentQueries';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';

const A4: Size = { width: 210, height: 297 };

export function getPageProportions(page: Page | undefined): Size {
  return page?.file.width && page.file.height ? page.file : A4;
}

interface PageImageProps {
  page: Page;
  size: PageImageSize;
  contentFit?: 'cover' | 'contain' | 'fill';
  style: StyleProp<ViewStyle>;
}

/** Decorative: the control around it carries the label. A page that cannot be shown is an icon. */
export function PageImage({ page, size, contentFit = 'cover', style }: PageImageProps): ReactNode {
  const styles = useStyles();
  const { data: uri, isError, isPending } = usePageImageUri(page, size);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasFailed = isError || uri === failedUri;
  return (
    <View
      aria-hidden
      aria-busy={isPending}
      style={[styles.frame, hasFailed && styles.fallback, style]}
    >
      {hasFailed && (
        <Icon
          icon={page.file.pageCount === 0 ? FileLock : ImageOff}
          color="textSecondary"
          size={28}
        />
      )}
      {!hasFailed && uri !== undefined && (
        // A disk cache would keep a copy of the page after its document is deleted.
        <Image
          source={uri}
          alt=""
          cachePolicy="memory"
          contentFit={contentFit}
          allowDownscaling={size === 'thumbnail'}
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      )}
    </View>
  );
}

export function PageThumbnail({ page, size }: { page: Page; size: Size }): ReactNode {
  return <PageImage page={page} size="thumbnail" style={[useStyles().thumbnail, size]} />;
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  fallback: { alignItems: 'center', justifyContent: 'center' },
  image: { flex: 1 },
  thumbnail: {
    borderRadius: RADII.page,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
