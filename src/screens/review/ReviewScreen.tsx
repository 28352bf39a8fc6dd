import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crop from 'lucide-react-native/icons/crop';
import Info from 'lucide-react-native/icons/info';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { FormContent } from '../../components/layout/FormContent';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/Row';
import { useDraft } from '../../hooks/useDrafts';
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useHeightClass } from '../../theme/windowSize';
import { useDraftFiles } from '../pages/useDraftFiles';
import { DocumentFields } from './DocumentFields';
import { DraftGuard } from './DraftGuard';
import { MatchBanner } from './MatchBanner';
import { PagePreview } from './PagePreview';
import { createReview, ReviewContext } from './ReviewContext';
import { TypePicker } from './TypePicker';
import { useErrorScrolling } from './useErrorScrolling';
import { useReviewActions } from './useReviewActions';
import { useReviewForm } from './useReviewForm';

/** A leaf of its own, so that a change of the form state does not render the fields. */
function SaveButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => Promise<unknown>;
}): ReactNode {
  return <Button label={label} isBusy={useFormState().isSubmitting} onPress={onPress} />;
}

export function ReviewScreen(props: ScreenProps<'Review'>): ReactNode {
  const { draftId, itemIndex } = props.route.params;
  const { t } = useLocale();
  const draft = useDraft(draftId);
  const [review] = useState(() => createReview(draft, itemIndex));
  const form = useReviewForm(review.item.values);
  const { isFinishedRef, saveAndLeave, switchToSavedBill } = useReviewActions(
    props,
    draft,
    review.item,
  );
  const { addPages } = useDraftFiles(draftId);
  const { scrollRef, contentRef, scrollToFirstError } = useErrorScrolling(review.fieldViews);
  // On a short screen, the page and the keyboard together would leave no room for a field.
  const pinsPreview = useHeightClass() === 'tall';
  const preview = draft.files.length > 0 && <PagePreview files={draft.files} />;
  const itemCount = draft.items.length;

  function submitForm(): Promise<unknown> {
    Keyboard.dismiss();
    return form.handleSubmit(saveAndLeave, (errors) => void scrollToFirstError(errors))();
  }

  function getTitle(): string {
    if (itemCount > 1) return t('review.title.item', { position: itemIndex + 1, total: itemCount });
    if (draft.mode !== 'create') return t('detail.edit');
    return t(
      draft.origin.typeConfidence === null ? 'review.title.manual' : 'review.title.captured',
    );
  }

  return (
    <ReviewContext value={review}>
      <FormProvider {...form}>
        <DraftGuard
          draft={draft}
          documentId={review.item.documentId}
          isFinishedRef={isFinishedRef}
        />
        <Screen>
          <StackHeader exit="close" title={getTitle()}>
            {preview && (
              <IconButton
                icon={Crop}
                accessibilityLabel={t('pages.edit')}
                onPress={() => props.navigation.navigate('Pages', { draftId })}
              />
            )}
          </StackHeader>
          {pinsPreview && preview && <View style={styles.pinnedPreview}>{preview}</View>}
          <FormContent
            scrollRef={scrollRef}
            footer={
              <SaveButton
                label={t(itemIndex + 1 < itemCount ? 'review.saveAndNext' : 'review.save')}
                onPress={submitForm}
              />
            }
          >
            <View ref={contentRef} collapsable={false} style={styles.content}>
              {!pinsPreview && preview}
              {draft.notices.map((notice) => (
                <Banner key={notice} icon={Info} title={t(`analysis.notice.${notice}`)} />
              ))}
              {review.item.isNothingToPay && (
                <Banner
                  icon={CircleCheck}
                  tone="success"
                  title={t('review.nothingToPay')}
                  message={t('review.nothingToPayHint')}
                />
              )}
              {draft.mode === 'create' && (
                <MatchBanner
                  ownIds={draft.items.map(({ documentId }) => documentId)}
                  // Switching to a saved bill would drop the slips that are still to be reviewed.
                  onUpdate={
                    itemIndex + 1 < itemCount
                      ? undefined
                      : (billId) => switchToSavedBill(billId, form.getValues())
                  }
                />
              )}
              <TypePicker />
              <DocumentFields />
              {!preview && (
                <RowGroup>
                  <Row icon={Paperclip} title={t('capture.title.morePages')} onPress={addPages} />
                </RowGroup>
              )}
            </View>
          </FormContent>
        </Screen>
      </FormProvider>
    </ReviewContext>
  );
}

const styles = StyleSheet.create({
  pinnedPreview: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  content: { gap: SPACING.md },
});
