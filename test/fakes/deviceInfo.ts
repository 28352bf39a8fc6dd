import { randomUUID } from 'node:crypto';

import type { DeviceInfo } from '../../src/services/system';

interface FakeDeviceInfo extends DeviceInfo {
  /** A tag such as `de-CH`. */
  setLocale(locale: string): void;
  /** A new ID means that the app's data was restored on another phone. */
  setDeviceId(deviceId: string): void;
}

export function createFakeDeviceInfo(initialLocale: string): FakeDeviceInfo {
  let currentLocale = initialLocale;
  let currentDeviceId: string = randomUUID();
  return {
    appVersion: '1.0.0',
    getLocale() {
      const [languageCode = 'en', regionCode = null] = currentLocale.split('-');
      return { languageCodes: [languageCode], regionCode };
    },
    getDeviceId: async () => currentDeviceId,

    setLocale(locale) {
      currentLocale = locale;
    },
    setDeviceId(deviceId) {
      currentDeviceId = deviceId;
    },
  };
}
