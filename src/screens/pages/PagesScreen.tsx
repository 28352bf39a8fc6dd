import Crop from 'lucide-react-native/icons/crop';
import Files from 'lucide-react-native/icons/files';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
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
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { describeFile } from './describeFile';
import { PageThumbnail } from './PageImage';
import { useDraftFiles } from './useDraftFiles';

/** Adds, crops and removes the pages of a draft. Nothing is stored until Review saves. */
export function PagesScreen({ navigation, route }: ScreenProps<'Pages'>): ReactNode {
  const { draftId } = route.params;
  const { t } = useLocale();
  const { askQuestion } = useDialogs();
  const { files, freePageCount, addPages, replaceFile } = useDraftFiles(draftId);
  const cardWidth = Math.floor((useWindowDimensions().width - 2 * SCREEN_MARGIN - SPACING.md) / 2);
  const pageWidth = cardWidth - 2 * SPACING.md;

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
      <Card key={file.uri} style={[styles.card, { width: cardWidth }]}>
        <Touchable
          accessibilityLabel={name}
          onPress={() => navigation.navigate('PageViewer', { files, initialPageIndex })}
        >
          <PageThumbnail
            page={{ file, pageIndex: 0 }}
            size={{ width: pageWidth, height: pageWidth * Math.SQRT2 }}
          />
          <Text variant="label" align="center" style={styles.name}>
            {name}
          </Text>
        </Touchable>
        <View style={styles.buttons}>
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
      </Card>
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
          <View style={styles.grid}>{files.map(renderFile)}</View>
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { justifyContent: 'space-between', gap: SPACING.sm, padding: SPACING.md },
  name: { marginTop: SPACING.sm },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
});
