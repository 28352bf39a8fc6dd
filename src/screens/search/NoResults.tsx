import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/ScreenStates';
import { useLocale } from '../../i18n/useLocale';

export function NoResults(): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      isAtTop
      icon={SearchX}
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage')}
    />
  );
}
