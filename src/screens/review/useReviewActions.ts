import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { discardDraftFiles } from '../../actions/capture/draftFiles';
import { saveDocument } from '../../actions/documents/saveDocument';
import { createUpdateDraft } from '../../actions/drafts/createDrafts';
import type { Draft, DraftItem } from '../../actions/drafts/Draft';
import { joinFileTexts } from '../../actions/drafts/recognizedText';
import { useToast } from '../../components/overlays/Toast';
import { listPages, MAX_PAGE_COUNT } from '../../domain/attachments';
import type { FormValues } from '../../domain/documentForm';
import type { DocumentInput } from '../../domain/documentInput';
import { useActionContext } from '../../hooks/appState';
import { useDraftActions } from '../../hooks/useDrafts';
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useUnusedAppOffer } from './useUnusedAppOffer';

interface ReviewActions {
  isFinishedRef: RefObject<boolean>;
  saveAndLeave: (input: DocumentInput) => Promise<void>;
  /** Continues as an edit of the saved bill `billId`, with the pages and slip of this draft. */
  switchToSavedBill: (billId: string, values: FormValues) => Promise<void>;
}

/** The ways out of Review. The draft's staged files are deleted unless another Review takes over. */
export function useReviewActions(
  { navigation, route }: ScreenProps<'Review'>,
  draft: Draft,
  item: DraftItem,
): ReviewActions {
  const { draftId, itemIndex } = route.params;
  const { documentId } = item;
  const { t } = useLocale();
  const context = useActionContext();
  const showToast = useToast();
  const { openReview } = useDraftActions();
  const offerUnusedAppSettings = useUnusedAppOffer();
  const isFinishedRef = useRef(false);
  const keepsFilesRef = useRef(false);

  const discardFiles = useEffectEvent(() => {
    if (!keepsFilesRef.current) void discardDraftFiles(context, draft.files);
  });
  useEffect(() => () => discardFiles(), []);

  function leaveAfterSave(): void {
    const previousRoute = navigation.getState().routes.at(-2);
    const isAboveOwnDetail =
      previousRoute?.name === 'Detail' && isEqual(previousRoute.params, { documentId });
    const isPartOfBatch = draft.items.length > 1 || previousRoute?.name === 'Analysis';
    isFinishedRef.current = true;
    keepsFilesRef.current = itemIndex + 1 < draft.items.length;
    if (keepsFilesRef.current) navigation.replace('Review', { draftId, itemIndex: itemIndex + 1 });
    else if (isPartOfBatch || isAboveOwnDetail) navigation.goBack();
    else navigation.replace('Detail', { documentId });
  }

  async function saveAndLeave(input: DocumentInput): Promise<void> {
    const { files, origin, textLanguage } = draft;
    if (isFinishedRef.current) return;
    if (listPages(files).length > MAX_PAGE_COUNT) return navigation.navigate('Pages', { draftId });
    const text = joinFileTexts(files);
    try {
      await saveDocument(context, {
        id: documentId,
        input,
        origin,
        files,
        recognizedText: text === null ? null : { text, lang: textLanguage },
        restoresDocument: draft.notices.includes('billReopened'),
      });
    } catch (error) {
      console.warn(error);
      return showToast({ message: t('review.saveFailed') });
    }
    showToast(null);
    context.services.haptics.signalSuccess();
    leaveAfterSave();
    await offerUnusedAppSettings(documentId);
  }

  async function switchToSavedBill(billId: string, values: FormValues): Promise<void> {
    const update = await createUpdateDraft(context, billId, draft, { ...item, values });
    isFinishedRef.current = true;
    keepsFilesRef.current = true;
    openReview(update, 'replace');
  }

  return { isFinishedRef, saveAndLeave, switchToSavedBill };
}
