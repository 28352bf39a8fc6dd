import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocale } from '../i18n/useLocale';
import { useServices } from '../services/Services';
import { Icon } from './Icon';
import { useExpiringState } from './useExpiringState';

const CONFIRMATION_MILLISECONDS = 2000;

/** A copy icon that turns into a check mark for a moment after `copyText`. */
export function useCopy(text: string): { copyIcon: ReactNode; copyText: () => Promise<void> } {
  const { t } = useLocale();
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useExpiringState<true>(CONFIRMATION_MILLISECONDS);

  async function copyText(): Promise<void> {
    await clipboard.copyText(text);
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility(t('common.copied'));
  }

  return {
    copyIcon: isCopied ? <Icon icon={Check} color="success" /> : <Icon icon={Copy} color="link" />,
    copyText,
  };
}
