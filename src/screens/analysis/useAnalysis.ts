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
import { useActionContext } from '../../hooks/appState';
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

  async function continueWithSlips(capture: Capture, slips: PaymentSlip[]): Promise<void> {
    isHandedOverRef.current = true;
    if (target.kind === 'morePages') {
      const draft = getDraft(target.draftId);
      const pdfNotices = capture.notices.filter((notice) => notice.startsWith('pdf'));
      storeDraft({
        ...draft,
        files: [...draft.files, ...capture.files],
        notices: [...new Set([...draft.notices, ...pdfNotices])],
      });
      return navigation.goBack();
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
      void Promise.allSettled([
        capturing.then((capture) =>
          discardDraftFiles(context, isHandedOverRef.current ? [] : capture.files),
        ),
      ]);
    };
  }, [context, skipController]);

  return { state, progress, skipReading: () => skipController.abort(), continueWithSlips };
}
