import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useLocale } from '../i18n/useLocale';
import { BlockingScreen } from './BlockingScreen';

export type Failure = 'startup' | 'databaseTooNew' | 'render';

export function FailureScreen({
  failure,
  onRetry,
}: {
  failure: Failure;
  onRetry: () => void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <BlockingScreen
      icon={failure === 'databaseTooNew' ? ArrowUpFromLine : TriangleAlert}
      tone="warning"
      title={t(`shell.${failure}.title`)}
      message={t(`shell.${failure}.message`)}
      buttonLabel={t('common.retry')}
      onPress={onRetry}
    />
  );
}
