import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { authenticator } from './authenticator';

jest.mock('expo-screen-capture', () => ({}));
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test('a passed prompt is a success', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await authenticator.authenticateUser('Unlock')).toBe('success');
});

test('the prompt falls back to the device passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await authenticator.authenticateUser('Unlock');
  expect(authenticateAsync.mock.lastCall[0]).not.toHaveProperty('disableDeviceFallback');
});

test('Android authenticates although an earlier prompt never settled', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  authenticateAsync.mockResolvedValue({ success: false, error: 'app_cancel' });
  cancelAuthenticate.mockImplementation(async () => {
    authenticateAsync.mockResolvedValue({ success: true });
  });
  expect(await authenticator.authenticateUser('Unlock')).toBe('success');
});

test('iOS does not call cancelAuthenticate, which only Android implements', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await authenticator.authenticateUser('Unlock');
  expect(cancelAuthenticate).not.toHaveBeenCalled();
});

test.each(['passcode_not_set', 'not_enrolled'])(
  '%s without a passcode is unavailable',
  async (error) => {
    authenticateAsync.mockResolvedValue({ success: false, error });
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    expect(await authenticator.authenticateUser('Unlock')).toBe('unavailable');
  },
);

test.each(['user_cancel', 'lockout', 'not_available', 'not_enrolled'])(
  '%s with a passcode is a failure',
  async (error) => {
    authenticateAsync.mockResolvedValue({ success: false, error });
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
    expect(await authenticator.authenticateUser('Unlock')).toBe('failure');
  },
);
