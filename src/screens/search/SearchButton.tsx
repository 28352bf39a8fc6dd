import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { useLocale } from '../../i18n/useLocale';

export function SearchButton(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Search}
      accessibilityLabel={t('search.all')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
