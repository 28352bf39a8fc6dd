import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { RefObject } from 'react';

import { useDialogs } from '../components/overlays/useDialogs';
import { useLocale } from '../i18n/useLocale';

/**
 * Asks before Close, Android Back or the iOS back swipe discards unsaved work. The screen sets
 * `isFinishedRef` before it leaves by itself.
 */
export function useDiscardGuard(hasUnsavedWork: boolean, isFinishedRef?: RefObject<boolean>): void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { askQuestion } = useDialogs();

  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (isFinishedRef?.current) return navigation.dispatch(action);
    void askQuestion({
      icon: Trash2,
      tone: 'danger',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      answers: [{ value: true, label: t('common.discard.confirm'), variant: 'destructive' }],
      dismissLabel: t('common.discard.cancel'),
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });
}
