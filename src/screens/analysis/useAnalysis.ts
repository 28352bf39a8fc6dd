import { StackActions } from '@react-navigation/native';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { PaymentSlip } from '../../analysis/types';
import {
  analyzePages,
  type AnalysisProgress,
  type Capture,
} from '../../actions/capture/analyzePages';
import { CaptureError } from '../../actions/capture/CaptureError';
import { discardDraftFiles } from '../../actions/capture/draftFiles';
import { createCapturedDraft } from '../../actions/drafts/createCapturedDraft';
import { createUpdateDraft } from '../../actions/drafts/createDrafts';
import { appendCapture } from '../../actions/drafts/draftPages';
import { useActionContext } from '../../hooks/appState';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDraftActions } from '../../hooks/useDrafts';
import type { ScreenProps } from '../../navigation/routes';

type AnalysisState =
  | { phase: 'running' }
  | { phase: 'choosingSlips'; capture: Capture }
  | { phase: 'failed'; error: unknown };

interface Analysis {
  state: AnalysisState;
  progress: AnalysisProgress;
  skipReading: () => void;
  continueWithSlips: (capture: Capture, slips: PaymentSlip[]) => Promise<void>;
}

/** Runs the analysis once, and hands its pages to a draft. Leaving earlier deletes them. */
export function useAnalysis({ navigation, route }: ScreenProps<'Analysis'>): Analysis {
  const { files, source, target, maxPageCount, livePayload } = route.params;
  const context = useActionContext();
  const { getDraft, storeDraft, openReview } = useDraftActions();
  const [skipController] = useState(() => new AbortController());
  const [state, setState] = useState<AnalysisState>({ phase: 'running' });
  const [progress, setProgress] = useState<AnalysisProgress>({
    step: 'preparing',
    pageIndex: 0,
    files: [],
    hasQrBill: false,
  });
  const isHandedOverRef = useRef(false);
  // An imported file still exists elsewhere, but scanned pages do not.
  useDiscardGuard(source === 'scan' && state.phase !== 'failed', isHandedOverRef);

  async function continueWithSlips(capture: Capture, slips: PaymentSlip[]): Promise<void> {
    isHandedOverRef.current = true;
    if (target.kind === 'morePages') {
      storeDraft(appendCapture(getDraft(target.draftId), capture));
      // With `target`, this screen closes even when a notification has opened another above it.
      return navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
    }
    const draft = await createCapturedDraft(context, capture, source, slips);
    const [item, ...otherItems] = draft.items;
    const fillsBill = target.kind === 'paymentSlip' && item && otherItems.length === 0;
    openReview(
      fillsBill ? await createUpdateDraft(context, target.billId, draft, item) : draft,
      'replace',
    );
  }

  const startAnalysis = useEffectEvent(() =>
    analyzePages(context, files, {
      maxPageCount,
      livePayload,
      skipSignal: skipController.signal,
      onProgress: setProgress,
    }),
  );

  const handleCapture = useEffectEvent(async (capture: Capture) => {
    const { slips } = capture.analysis;
    if (slips.length > 1 && target.kind !== 'morePages')
      setState({ phase: 'choosingSlips', capture });
    else await continueWithSlips(capture, slips);
  });

  useEffect(() => {
    let isMounted = true;
    const capturing = startAnalysis();
    capturing
      .then((capture) => (isMounted ? handleCapture(capture) : undefined))
      .catch((error: unknown) => {
        if (!(error instanceof CaptureError)) console.warn(error);
        setState({ phase: 'failed', error });
      });
    return () => {
      isMounted = false;
      skipController.abort();
      if (isHandedOverRef.current) return;
      capturing.then((capture) => discardDraftFiles(context, capture.files)).catch(noop);
    };
  }, [context, skipController]);

  return { state, progress, skipReading: () => skipController.abort(), continueWithSlips };
}
