import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentRecord } from '../../actions/documents/loadDocumentRecord';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TYPE_ICONS } from '../../components/typeIcons';
import { listPages } from '../../domain/attachments';
import { useLocale } from '../../i18n/useLocale';
import { SPACING } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/windowSize';
import { PageThumbnail } from '../pages/PageImage';

const THUMBNAIL_SIZE = { width: 70, height: 98 };
const THUMBNAIL_COUNT = 2;

/** Beside the thumbnails, such a title would break inside a word or fill many lines. */
const LONG_TITLE = /\S{15}|.{40}/;

export function DetailHeading({
  record: { document, files },
}: {
  record: DocumentRecord;
}): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const pages = listPages(files);
  const needsFullWidth = useIsNarrowLayout() || LONG_TITLE.test(document.title);
  const hiddenPageCount = pages.length - THUMBNAIL_COUNT;

  return (
    <View style={styles.container}>
      <View style={needsFullWidth ? styles.wideTexts : styles.texts}>
        <IconTile icon={TYPE_ICONS[document.type]} tone={document.type} />
        <Text role="heading" variant="title" selectable style={styles.title}>
          {document.title}
        </Text>
        <Text color="textSecondary">
          {document.issuer && document.issuer !== document.title
            ? document.issuer
            : t(`common.type.${document.type}`)}
        </Text>
      </View>
      {pages.length > 0 && (
        <View style={styles.thumbnails}>
          {pages.slice(0, THUMBNAIL_COUNT).map((page, index) => (
            <Touchable
              key={index}
              accessibilityLabel={t('common.pageOf', { page: index + 1, total: pages.length })}
              onPress={() => navigation.navigate('PageViewer', { files, initialPageIndex: index })}
            >
              <PageThumbnail page={page} size={THUMBNAIL_SIZE} />
            </Touchable>
          ))}
          {hiddenPageCount > 0 && (
            <View aria-hidden pointerEvents="none" style={styles.hiddenCount}>
              <Badge tone="neutral" label={`+${hiddenPageCount}`} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A title that is too long for the space beside the thumbnails moves them under it.
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  texts: { flex: 1 },
  wideTexts: { maxWidth: '100%' },
  title: { marginTop: 10 },
  thumbnails: { flexDirection: 'row', gap: 6 },
  hiddenCount: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});
