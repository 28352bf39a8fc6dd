import Moon from 'lucide-react-native/icons/moon';

import { loadDocumentRecord } from '../../actions/documents/loadDocumentRecord';
import { useDialogs } from '../../components/overlays/useDialogs';
import { toTimestamp } from '../../domain/dates';
import { useActionContext, useSettings, useUpdateSettings } from '../../hooks/appState';
import { useLocale } from '../../i18n/useLocale';

/** Android pauses an app, with its reminders, after about this long without use. */
const HIBERNATION_DAYS = 90;

/** Returns the function that offers Android's exemption, once, after a distant reminder is saved. */
export function useUnusedAppOffer(): (documentId: string) => Promise<void> {
  const { t } = useLocale();
  const context = useActionContext();
  const { askQuestion } = useDialogs();
  const { hasOfferedUnusedAppSettings, notificationsOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const {
    clock,
    systemSettings: { openUnusedAppSettings },
  } = context.services;

  return async (documentId) => {
    if (!openUnusedAppSettings || hasOfferedUnusedAppSettings || !notificationsOn) return;
    const threshold = toTimestamp(clock.getNow().plus({ days: HIBERNATION_DAYS }));
    const record = await loadDocumentRecord(context, documentId);
    if (!record?.reminders.some(({ fireAt }) => fireAt > threshold)) return;

    await updateSettings({ hasOfferedUnusedAppSettings: true });
    const isAccepted = await askQuestion({
      icon: Moon,
      tone: 'link',
      title: t('settings.unusedApp.title'),
      message: t('settings.unusedApp.message'),
      answers: [{ value: true, label: t('settings.unusedApp.action') }],
      dismissLabel: t('common.notNow'),
    });
    if (isAccepted) await openUnusedAppSettings();
  };
}
