import { readFileSync } from 'node:fs';

import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import { createNotificationScheduler } from './notificationScheduler';

const mockScheduleNatively = jest.fn();

// Only native modules are mocked, so the installed library validates and converts each trigger.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const nativeModules = {
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: (...args) => mockScheduleNatively(...args),
    },
    ExpoNotificationsHandlerModule: { addListener: () => ({ remove: jest.fn() }) },
  };
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) => nativeModules[name] ?? expo.requireNativeModule(name),
  };
});

const REQUEST = {
  id: 'day-1',
  title: 'Electricity',
  body: 'CHF 120.50 is due in 7 days',
  fireAt: DateTime.fromISO('2027-03-25T09:00:05', { zone: 'Europe/Zurich' }),
  category: 'bill',
  documentIds: ['a'],
};

async function scheduleRequest(os, overrides = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  await createNotificationScheduler().scheduleNotification({ ...REQUEST, ...overrides });
  const [identifier, content, trigger] = mockScheduleNatively.mock.lastCall;
  return { identifier, content, trigger };
}

test('iOS receives the wall-clock time, with a 1-based month and no zone', async () => {
  expect((await scheduleRequest('ios')).trigger).toEqual({
    type: 'calendar',
    repeats: false,
    year: 2027,
    month: 3,
    day: 25,
    hour: 9,
    minute: 0,
    second: 5,
  });
});

test('Android receives the instant and the channel', async () => {
  expect((await scheduleRequest('android')).trigger).toEqual({
    type: 'date',
    timestamp: Date.parse('2027-03-25T08:00:05Z'),
    channelId: 'reminders',
  });
});

// The fallback is Kotlin, which no test can run. This fails when an upgrade changes it.
test('without the exact-alarm permission the installed library sets an inexact alarm', () => {
  const source = readFileSync(
    'node_modules/expo-notifications/android/src/main/java/expo/modules/notifications/service/delegates/ExpoSchedulingDelegate.kt',
    'utf8',
  );
  expect(source).toContain('!canScheduleExact -> AlarmManagerCompat.setAndAllowWhileIdle(');
});

test('the native request has the id, text, category and documents', async () => {
  expect(await scheduleRequest('ios')).toMatchObject({
    identifier: 'day-1',
    content: {
      title: REQUEST.title,
      body: REQUEST.body,
      categoryIdentifier: 'bill',
      data: { documentIds: ['a'] },
    },
  });
});

test('a request without a category has no category identifier', async () => {
  const { content } = await scheduleRequest('ios', { category: null });
  expect(content).not.toHaveProperty('categoryIdentifier');
});
