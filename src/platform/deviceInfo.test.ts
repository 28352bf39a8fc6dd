import { getIosIdForVendorAsync } from 'expo-application';
import { Platform } from 'react-native';

import { deviceInfo } from './deviceInfo';

jest.mock('expo-application', () => ({
  nativeApplicationVersion: '1.2.0',
  getAndroidId: () => 'android-id',
  getIosIdForVendorAsync: jest.fn(async () => 'vendor-id'),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'rm', regionCode: 'CH' },
    { languageCode: null, regionCode: null },
    { languageCode: 'de', regionCode: 'DE' },
  ],
}));

test('the version is that of the installed binary', () => {
  expect(deviceInfo.appVersion).toBe('1.2.0');
});

test('the locale has every preferred language and the first region', () => {
  expect(deviceInfo.getLocale()).toEqual({ languageCodes: ['rm', 'de'], regionCode: 'CH' });
});

test.each([
  ['ios', 'vendor-id'],
  ['android', 'android-id'],
])('the device id on %s is the %s', async (os, expectedId) => {
  jest.replaceProperty(Platform, 'OS', os);
  expect(await deviceInfo.getDeviceId()).toBe(expectedId);
});

test('rejects while iOS has no vendor id', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  getIosIdForVendorAsync.mockResolvedValueOnce(null);
  await expect(deviceInfo.getDeviceId()).rejects.toThrow('identifierForVendor');
});
