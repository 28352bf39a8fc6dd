import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useOverlays } from '../../components/overlays/OverlayHost';
import { useDialogs } from '../../components/overlays/useDialogs';
import { MAX_PAGE_COUNT } from '../../domain/attachments';
import { useStatusActions } from '../../hooks/useStatusActions';
import { useLocale } from '../../i18n/useLocale';
import { useCapture } from '../capture/useCapture';
import { PaySheet, type PayOutcome, type PaySheetProps } from './PaySheet';

/** Returns the function that opens the Pay sheet and follows up on its outcome. */
export function usePayment(): (payment: PaySheetProps) => Promise<void> {
  const { t } = useLocale();
  const { openOverlay } = useOverlays();
  const { askQuestion } = useDialogs();
  const { openCapture } = useCapture();
  const { markDone } = useStatusActions();

  return async (payment) => {
    const { id, title } = payment.bill;
    const outcome = await openOverlay<PayOutcome>((close) => (
      <PaySheet {...payment} close={close} />
    ));
    if (outcome === 'addSlip')
      await openCapture({
        target: { kind: 'paymentSlip', billId: id },
        maxPageCount: MAX_PAGE_COUNT,
      });
    if (outcome !== 'returned') return;

    const hasPaid = await askQuestion({
      icon: CircleCheck,
      tone: 'success',
      title: t('pay.question'),
      message: title,
      answers: [{ value: true, label: t('pay.confirm') }],
      dismissLabel: t('common.notYet'),
    });
    if (hasPaid) await markDone(id);
  };
}
