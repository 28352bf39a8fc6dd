import { getSettings } from '../../database/settings';
import { getLocale } from '../../i18n/locale';
import type { ActionContext } from '../ActionContext';
import { createLabels } from './notificationContent';

export const TEST_REMINDER_ID = 'test-reminder';

/** Long enough to lock the phone and see the notification on the lock screen. */
const DELAY_SECONDS = 5;

/** Rejects when the operating system refuses the request. */
export async function sendTestReminder({ database, services }: ActionContext): Promise<void> {
  const locale = getLocale(await database.runQuery(getSettings));
  await services.notificationScheduler.registerLabels(createLabels(locale));
  await services.notificationScheduler.scheduleNotification({
    id: TEST_REMINDER_ID,
    title: locale.t('notification.testTitle'),
    body: locale.t('notification.testBody'),
    fireAt: services.clock.getNow().plus({ seconds: DELAY_SECONDS }),
    category: null,
    documentIds: [],
  });
}
