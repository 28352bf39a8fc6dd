import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useSettings, useUpdateSettings } from '../../hooks/appState';
import { useDocumentCount } from '../../hooks/listQueries';
import { useLocale } from '../../i18n/useLocale';

const BACKUP_SUGGESTION_DOCUMENT_COUNT = 10;

export function BackupBanner(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { hasBackupFailed, hasSuggestedBackup, lastBackupAt } = useSettings();
  const updateSettings = useUpdateSettings();
  const documentCount = useDocumentCount();

  async function acceptSuggestion(): Promise<void> {
    navigation.navigate('Backup');
    await updateSettings({ hasSuggestedBackup: true });
  }

  if (hasBackupFailed) {
    return (
      <Banner
        icon={TriangleAlert}
        title={t('backup.failedTitle')}
        message={t('backup.failedMessage')}
        actions={[{ label: t('common.open'), onPress: () => navigation.navigate('Backup') }]}
      />
    );
  }
  if (
    hasSuggestedBackup ||
    lastBackupAt !== null ||
    documentCount < BACKUP_SUGGESTION_DOCUMENT_COUNT
  )
    return null;
  return (
    <Banner
      icon={Archive}
      tone="link"
      title={t('backup.suggestionTitle')}
      message={t('backup.suggestionMessage')}
      actions={[
        { label: t('backup.suggestionAction'), onPress: acceptSuggestion },
        { label: t('common.notNow'), onPress: () => updateSettings({ hasSuggestedBackup: true }) },
      ]}
    />
  );
}
