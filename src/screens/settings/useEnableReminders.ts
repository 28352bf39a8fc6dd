import { useUpdateSettings } from '../../hooks/appState';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../services/Services';

/** Returns the function that switches reminders on and leads the user to the permission. */
export function useEnableReminders(): () => Promise<void> {
  const { systemSettings } = useServices();
  const { status, requestPermission } = usePermission('notificationScheduler');
  const updateSettings = useUpdateSettings();
  return async () => {
    if (status === 'denied') await systemSettings.openAppSettings();
    else await requestPermission();
    await updateSettings({ notificationsOn: true });
  };
}
