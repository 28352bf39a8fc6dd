import { StackActions, useNavigation } from '@react-navigation/native';

import { groupByDocument } from '../../actions/capture/groupByDocument';
import { createManualDraft } from '../../actions/drafts/createDrafts';
import { useOverlays } from '../../components/overlays/OverlayHost';
import { MAX_PAGE_COUNT } from '../../domain/attachments';
import type { DocumentType } from '../../domain/document';
import { useActionContext } from '../../hooks/appState';
import { useDraftActions } from '../../hooks/useDrafts';
import { usePermission } from '../../hooks/usePermission';
import type { CaptureRequest, RootParams } from '../../navigation/routes';
import type { PickedFile } from '../../services/capture';
import { CaptureSheet, type CaptureMethod } from './CaptureSheet';

export const NEW_DOCUMENT: CaptureRequest = {
  target: { kind: 'newDocument' },
  maxPageCount: MAX_PAGE_COUNT,
};

interface CaptureActions {
  /** Asks how to capture. `manualType` is the type that manual entry starts with. */
  openCapture: (request?: CaptureRequest, manualType?: DocumentType) => Promise<void>;
  /** Does nothing for no files, which is a cancelled picker. */
  analyzeFiles: (files: PickedFile[], request: CaptureRequest) => Promise<void>;
}

export function useCapture(): CaptureActions {
  const context = useActionContext();
  const navigation = useNavigation();
  const { openOverlay } = useOverlays();
  const { openReview } = useDraftActions();
  // Loads the permission ahead, so that the sheet does not change while it rises.
  usePermission('camera');

  async function analyzeFiles(pickedFiles: PickedFile[], request: CaptureRequest): Promise<void> {
    if (pickedFiles.length === 0) return;
    const groups =
      request.target.kind === 'newDocument'
        ? await groupByDocument(context.services.fileSystem, pickedFiles)
        : [pickedFiles];
    // The first document ends up on top of the stack.
    for (const files of groups.reverse()) {
      const params: RootParams['Analysis'] = {
        ...request,
        files,
        source: 'import',
        livePayload: null,
      };
      navigation.dispatch(StackActions.push('Analysis', params));
    }
  }

  async function openCapture(
    request = NEW_DOCUMENT,
    manualType: DocumentType = 'bill',
  ): Promise<void> {
    const { filePicker } = context.services;
    switch (
      await openOverlay<CaptureMethod>((close) => <CaptureSheet {...request} close={close} />)
    ) {
      case 'camera':
        return navigation.navigate('Scanner', request);
      case 'file':
        return analyzeFiles(await filePicker.pickDocuments(), request);
      case 'photos':
        return analyzeFiles(await filePicker.pickPhotos(request.maxPageCount), request);
      case 'manual':
        return openReview(await createManualDraft(context, manualType));
    }
  }

  return { openCapture, analyzeFiles };
}
