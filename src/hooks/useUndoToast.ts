import { undoStatusChange, type StatusChange } from '../actions/documents/changeStatus';
import { useToast } from '../components/overlays/Toast';
import { useErrorReporting } from '../components/overlays/useErrorReporting';
import { useLocale } from '../i18n/useLocale';
import { useActionContext } from './appState';

type StatusMessage = 'paid' | 'done' | 'cancelled' | 'kept' | 'archived' | 'restored';

/** Returns the function that confirms a status change and offers Undo. It ignores null. */
export function useUndoToast(): (change: StatusChange | null, message: StatusMessage) => void {
  const { t } = useLocale();
  const context = useActionContext();
  const showToast = useToast();
  const runReportingErrors = useErrorReporting();
  return (change, message) => {
    if (!change) return;
    context.services.haptics.signalSuccess();
    showToast({
      message: t(`status.toast.${message}`, { title: change.changed.title }),
      action: {
        label: t('common.undo'),
        onPress: () => runReportingErrors(() => undoStatusChange(context, change)),
      },
    });
  };
}
