import { getLocale } from '../../i18n/locale';
import type { ActionContext } from '../ActionContext';
import { loadSettings } from '../loadSettings';
import { createLabels } from './notificationContent';

export const TEST_REMINDER_ID = 'test-reminder';

/** Long enough to lock the phone and see the notification on the lock screen. */
const DELAY_SECONDS = 5;

/** Rejects when the operating system refuses the request. */
export async function sendTestReminder(context: ActionContext): Promise<void> {
  const { clock, notificationScheduler } = context.services;
  const locale = getLocale(await loadSettings(context));
  await notificationScheduler.registerLabels(createLabels(locale));
  await notificationScheduler.scheduleNotification({
    id: TEST_REMINDER_ID,
    title: locale.t('notification.testTitle'),
    body: locale.t('notification.testBody'),
    fireAt: clock.getNow().plus({ seconds: DELAY_SECONDS }),
    category: null,
    documentIds: [],
  });
}
