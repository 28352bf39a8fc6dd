import Crop from 'lucide-react-native/icons/crop';
import Files from 'lucide-react-native/icons/files';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ButtonRow, Footer } from '../../components/layout/Footer';
import { StackHeader } from '../../components/layout/Headers';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { Footnote } from '../../components/layout/Section';
import { useDialogs } from '../../components/overlays/useDialogs';
import { EmptyState } from '../../components/ScreenStates';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { DraftFile } from '../../actions/capture/draftFiles';
import { isPdf, listPages } from '../../domain/attachments';
import { formatFileSize } from '../../i18n/phrases';
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { describeFile } from './describeFile';
import { PageThumbnail } from './PageImage';
import { useDraftFiles } from './useDraftFiles';

const THUMBNAIL_SIZE = { width: 64, height: 90 };

/** Adds, crops and removes the pages of a draft. Nothing is stored until Review saves. */
export function PagesScreen({ navigation, route }: ScreenProps<'Pages'>): ReactNode {
  const { draftId } = route.params;
  const { t } = useLocale();
  const { askQuestion } = useDialogs();
  const { files, freePageCount, addPages, replaceFile } = useDraftFiles(draftId);

  async function confirmAndRemove(file: DraftFile, name: string): Promise<void> {
    const isConfirmed = await askQuestion({
      icon: Trash2,
      tone: 'danger',
      title: t('pages.removeTitle'),
      message: name,
      answers: [{ value: true, label: t('common.remove'), variant: 'destructive' }],
    });
    if (isConfirmed) await replaceFile(file, null);
  }

  function renderFile(file: DraftFile, fileIndex: number): ReactNode {
    const name = describeFile(t, files, fileIndex);
    const initialPageIndex = listPages(files.slice(0, fileIndex)).length;
    return (
      <View key={file.uri} style={styles.row}>
        <Touchable
          accessibilityLabel={name}
          onPress={() => navigation.navigate('PageViewer', { files, initialPageIndex })}
          style={styles.preview}
        >
          <PageThumbnail page={{ file, pageIndex: 0 }} size={THUMBNAIL_SIZE} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {formatFileSize(t, file.bytes)}
            </Text>
          </View>
        </Touchable>
        {!isPdf(file) && (
          <IconButton
            variant="muted"
            icon={Crop}
            accessibilityLabel={t('pages.cropFile', { name })}
            onPress={() => navigation.navigate('Crop', { draftId, fileIndex })}
          />
        )}
        <IconButton
          variant="muted"
          icon={Trash2}
          accessibilityLabel={t('pages.removeFile', { name })}
          onPress={() => confirmAndRemove(file, name)}
        />
      </View>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('pages.title')} />
      <ScrollContent>
        {files.length === 0 ? (
          <EmptyState
            icon={Files}
            title={t('pages.emptyTitle')}
            message={t('pages.emptyMessage')}
          />
        ) : (
          <RowGroup>{files.map(renderFile)}</RowGroup>
        )}
        {freePageCount <= 0 && <Footnote>{t('analysis.error.tooManyPages')}</Footnote>}
      </ScrollContent>
      <Footer>
        <ButtonRow>
          {freePageCount > 0 && (
            <Button
              variant="secondary"
              icon={Plus}
              label={t('capture.title.morePages')}
              onPress={addPages}
            />
          )}
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
