import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { refreshDocuments } from '../../actions/documents/refreshDocuments';
import { Banner } from '../../components/Banner';
import { useActionContext, useSettings } from '../../hooks/appState';
import { usePermission } from '../../hooks/usePermission';
import { useLocale } from '../../i18n/useLocale';
import { useEnableReminders } from './useEnableReminders';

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
