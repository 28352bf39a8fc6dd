import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { refreshDocuments } from '../../actions/documents/refreshDocuments';
import { Banner } from '../../components/Banner';
import { useActionContext, useSettings, useUpdateSettings } from '../../hooks/appState';
import { useDocumentCount } from '../../hooks/listQueries';
import { useEnableReminders, usePermission } from '../../hooks/usePermission';
import { useLocale } from '../../i18n/useLocale';

const BACKUP_SUGGESTION_DOCUMENT_COUNT = 10;

/** Says why reminders will not arrive. Renders nothing while they will. */
export function RemindersBanner(): ReactNode {
  const { t } = useLocale();
  const context = useActionContext();
  const { notificationsOn, hasSchedulingFailed } = useSettings();
  const { status = 'granted' } = usePermission('notificationScheduler');
  const enableReminders = useEnableReminders();

  if (!notificationsOn || status !== 'granted') {
    return (
      <Banner
        icon={BellOff}
        title={t('upcoming.remindersOff.title')}
        message={t('upcoming.remindersOff.message')}
        actions={[{ label: t('upcoming.remindersOff.action'), onPress: enableReminders }]}
      />
    );
  }
  if (!hasSchedulingFailed) return null;
  return (
    <Banner
      icon={TriangleAlert}
      title={t('upcoming.schedulingFailed.title')}
      message={t('upcoming.schedulingFailed.message')}
      actions={[{ label: t('common.retry'), onPress: () => refreshDocuments(context) }]}
    />
  );
}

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
