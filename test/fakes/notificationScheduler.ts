import type {
  NotificationLabels,
  NotificationRequest,
  NotificationResponse,
  NotificationScheduler,
} from '../../src/services/notifications';
import type { Clock } from '../../src/services/system';
import { createEventQueue } from './eventQueue';
import { createFakePermission, type FakePermission } from './permission';

/** iOS keeps the 64 requests that fire soonest, and discards the others without an error. */
const MAX_PENDING_REQUESTS = 64;

interface FakeNotificationScheduler extends NotificationScheduler, FakePermission {
  /** Sorted by `fireAt`. */
  readonly pendingRequests: NotificationRequest[];
  readonly labels: NotificationLabels | null;
  deliveredRequests: NotificationRequest[];
  /** Fires the requests that are due by the clock, and returns those that the user sees. */
  deliverDueRequests(): NotificationRequest[];
  sendResponse(response: NotificationResponse): void;
}

export function createFakeNotificationScheduler(clock: Clock): FakeNotificationScheduler {
  const permission = createFakePermission();
  const responses = createEventQueue<NotificationResponse>();
  const deliveredRequests: NotificationRequest[] = [];
  let pendingRequests: NotificationRequest[] = [];
  let registeredLabels: NotificationLabels | null = null;

  const scheduler: Omit<FakeNotificationScheduler, keyof FakePermission> = {
    async registerLabels(labels) {
      registeredLabels = labels;
    },
    listScheduledIds: async () => pendingRequests.map(({ id }) => id),
    async scheduleNotification(request) {
      pendingRequests = [...pendingRequests.filter(({ id }) => id !== request.id), request]
        .sort((first, second) => first.fireAt.toMillis() - second.fireAt.toMillis())
        .slice(0, MAX_PENDING_REQUESTS);
    },
    async cancelNotification(id) {
      pendingRequests = pendingRequests.filter((request) => request.id !== id);
    },
    subscribeToResponses: responses.subscribe,

    get pendingRequests() {
      return pendingRequests;
    },
    get labels() {
      return registeredLabels;
    },
    deliveredRequests,
    deliverDueRequests() {
      const now = clock.getNow();
      const dueRequests = pendingRequests.filter(({ fireAt }) => fireAt <= now);
      pendingRequests = pendingRequests.filter(({ fireAt }) => fireAt > now);
      if (!permission.isGranted()) return [];
      deliveredRequests.push(...dueRequests);
      return dueRequests;
    },
    sendResponse: responses.emitEvent,
  };
  // Not a spread: Babel compiles that to a copy, which evaluates the getters only once.
  return Object.assign(scheduler, permission);
}
