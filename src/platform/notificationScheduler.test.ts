import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationScheduler } from './notificationScheduler';

let mockLastResponse;
const mockResponseListeners = new Set();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse() {
    mockLastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    mockResponseListeners.add(listener);
    return { remove: () => mockResponseListeners.delete(listener) };
  },
}));

const { AndroidImportance, AndroidNotificationVisibility, DEFAULT_ACTION_IDENTIFIER } =
  Notifications;
const LABELS = { channelName: 'Reminders', markPaid: 'Mark paid', snooze: 'Remind me tomorrow' };
const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };

let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  mockLastResponse = null;
  mockResponseListeners.clear();
  scheduler = createNotificationScheduler();
});

test('presents a notification while the app is in the foreground', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('lists the ids of pending requests', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'day-1' }]);
  expect(await scheduler.listScheduledIds()).toEqual(['day-1']);
});

test('cancels a request by its id', async () => {
  await scheduler.cancelNotification('day-1');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('day-1');
});

describe('permission', () => {
  test.each([
    ['does not exist yet', 'granted', null],
    ['is on', 'granted', { importance: AndroidImportance.HIGH }],
    ['is off', 'denied', { importance: AndroidImportance.NONE }],
  ])('with a channel that %s it is %s', async (_description, expectedStatus, channel) => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce(channel);
    expect(await scheduler.getPermission()).toBe(expectedStatus);
  });

  test('requestPermission returns the status after the prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      Notifications.getPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);
    });
    expect(await scheduler.requestPermission()).toBe('granted');
  });
});

describe('registerLabels', () => {
  test('the Android channel is private on the lock screen', async () => {
    await scheduler.registerLabels(LABELS);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Reminders',
      importance: AndroidImportance.HIGH,
      lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
    });
  });

  test('each category has its buttons, which open the app', async () => {
    const options = { opensAppToForeground: true };
    const markPaid = { identifier: 'markPaid', buttonTitle: 'Mark paid', options };
    const snooze = { identifier: 'snooze', buttonTitle: 'Remind me tomorrow', options };

    await scheduler.registerLabels(LABELS);

    expect(Notifications.setNotificationCategoryAsync.mock.calls).toEqual([
      ['bill', [markPaid, snooze]],
      ['reminder', [snooze]],
    ]);
  });
});

describe('subscribeToResponses', () => {
  const listener = jest.fn();

  function emitResponse({
    actionIdentifier = 'markPaid',
    date = 1,
    data = { documentIds: ['a'] },
  } = {}) {
    const response = {
      actionIdentifier,
      notification: { date, request: { identifier: 'day-1', content: { data } } },
    };
    mockLastResponse = response;
    mockResponseListeners.forEach((responseListener) => responseListener(response));
  }

  test.each([
    [DEFAULT_ACTION_IDENTIFIER, 'open'],
    ['markPaid', 'markPaid'],
    ['snooze', 'snooze'],
  ])('the identifier %s is the action %s', (actionIdentifier, expectedAction) => {
    scheduler.subscribeToResponses(listener);
    emitResponse({ actionIdentifier });
    expect(listener.mock.calls).toEqual([[{ action: expectedAction, documentIds: ['a'] }]]);
  });

  test('delivers the response of a cold start to one subscription', () => {
    emitResponse();

    const unsubscribe = scheduler.subscribeToResponses(listener);
    unsubscribe();
    scheduler.subscribeToResponses(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores an event that repeats the response of a cold start', () => {
    emitResponse();
    scheduler.subscribeToResponses(listener);
    emitResponse();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('delivers the response to a later notification with the same id', () => {
    scheduler.subscribeToResponses(listener);
    emitResponse({ date: 1 });
    emitResponse({ date: 2 });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('delivers nothing after unsubscribing', () => {
    const unsubscribe = scheduler.subscribeToResponses(listener);
    unsubscribe();
    emitResponse();

    expect(listener).not.toHaveBeenCalled();
  });

  test('dismisses the notification after an action', () => {
    scheduler.subscribeToResponses(listener);
    emitResponse();

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('day-1');
  });

  test('a notification without data has no document ids', () => {
    scheduler.subscribeToResponses(listener);
    emitResponse({ data: null });

    expect(listener.mock.lastCall[0].documentIds).toEqual([]);
  });
});
