import { noop } from 'es-toolkit/function/noop';
import * as Notifications from 'expo-notifications';
import type { DateTime } from 'luxon';
import { Platform } from 'react-native';
import { z } from 'zod';

import type {
  NotificationCategory,
  NotificationResponse,
  NotificationScheduler,
} from '../services/notifications';
import type { PermissionStatus } from '../services/system';
import { toPermissionStatus } from './permissionStatus';

const CHANNEL_ID = 'reminders';

const documentIdsSchema = z.array(z.string()).catch([]);

/** Any other identifier is a tap on the notification itself. */
const actionSchema = z.enum(['open', 'markPaid', 'snooze']).catch('open');

/**
 * A calendar trigger without a time zone keeps its wall-clock time after travel, but Android
 * rejects it. There a date trigger sets an inexact alarm when exact alarms are not permitted.
 */
function createTrigger(fireAt: DateTime): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') {
    return { type: DATE, date: fireAt.toMillis(), channelId: CHANNEL_ID };
  }
  const { year, month, day, hour, minute, second } = fireAt;
  return { type: CALENDAR, year, month, day, hour, minute, second };
}

async function registerCategory(
  category: NotificationCategory,
  buttonTitles: Partial<Record<NotificationResponse['action'], string>>,
): Promise<void> {
  const actions = Object.entries(buttonTitles).map(([identifier, buttonTitle]) => ({
    identifier,
    buttonTitle,
    // Neither platform runs a background action's JavaScript reliably once the app is terminated.
    options: { opensAppToForeground: true },
  }));
  await Notifications.setNotificationCategoryAsync(category, actions);
}

async function getPermission(): Promise<PermissionStatus> {
  const status = toPermissionStatus(await Notifications.getPermissionsAsync());
  if (status !== 'granted' || Platform.OS !== 'android') return status;

  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  let lastResponseKey: string | null = null;

  function handleResponse(response: Notifications.NotificationResponse): void {
    const { request, date } = response.notification;
    Notifications.clearLastNotificationResponse();

    // The response that launched the app can arrive both as the last response and as an event.
    const responseKey = `${request.identifier} ${date} ${response.actionIdentifier}`;
    if (responseKey === lastResponseKey) return;
    lastResponseKey = responseKey;

    // Android leaves a notification in the drawer after one of its buttons is pressed.
    Notifications.dismissNotificationAsync(request.identifier).catch(noop);
    listener({
      action: actionSchema.parse(response.actionIdentifier),
      documentIds: documentIdsSchema.parse(request.content.data?.documentIds),
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotificationScheduler(): NotificationScheduler {
  // Applies to a notification that fires while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,

    async requestPermission() {
      await Notifications.requestPermissionsAsync();
      return getPermission();
    },

    async registerLabels({ channelName, markPaid, snooze }) {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
          lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
        });
      }
      await registerCategory('bill', { markPaid, snooze });
      await registerCategory('reminder', { snooze });
    },

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async scheduleNotification({ id, title, body, fireAt, category, documentIds }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data: { documentIds },
          ...(category && { categoryIdentifier: category }),
        },
        trigger: createTrigger(fireAt),
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    subscribeToResponses,
  };
}
