import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { type Timestamp, toTimestamp } from '../../src/domain/dates';
import type {
  NotificationLabels,
  NotificationRequest,
  NotificationResponse,
  NotificationScheduler,
} from '../../src/services/notifications';
import { createEventQueue } from '../../test/fakes/eventQueue';
import { clock } from './clock';
import { createPermissionService } from './permission';

interface NotificationState {
  labels: NotificationLabels | null;
  /** Pending and delivered, sorted by `fireAt`. */
  requests: (Omit<NotificationRequest, 'fireAt'> & { fireAt: Timestamp })[];
}

export const useNotificationStore = create(
  persist<NotificationState>(() => ({ labels: null, requests: [] }), { name: 'notifications' }),
);

export const notificationResponses = createEventQueue<NotificationResponse>();

export const notificationScheduler: NotificationScheduler = {
  ...createPermissionService('notifications'),
  async registerLabels(labels) {
    useNotificationStore.setState({ labels });
  },
  async listScheduledIds() {
    const now = toTimestamp(clock.getNow());
    const { requests } = useNotificationStore.getState();
    return requests.filter(({ fireAt }) => fireAt > now).map(({ id }) => id);
  },
  async scheduleNotification(request) {
    useNotificationStore.setState(({ requests }) => ({
      requests: requests
        .filter(({ id }) => id !== request.id)
        .concat({ ...request, fireAt: toTimestamp(request.fireAt) })
        .sort((first, second) => first.fireAt.localeCompare(second.fireAt)),
    }));
  },
  async cancelNotification(id) {
    useNotificationStore.setState(({ requests }) => ({
      requests: requests.filter((request) => request.id !== id),
    }));
  },
  subscribeToResponses: notificationResponses.subscribe,
};
