import { useCallback } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { useToast } from './Toast';

/** Returns a function that starts an operation and tells the user when it fails. */
export function useErrorReporting(): (operation: () => unknown) => void {
  const { t } = useLocale();
  const showToast = useToast();
  return useCallback(
    (operation) => {
      Promise.resolve(operation()).catch((error: unknown) => {
        console.warn(error);
        showToast({ message: t('common.actionFailed') });
      });
    },
    [showToast, t],
  );
}
