import { randomUUID } from 'node:crypto';

import type { DeviceInfo } from '../../src/services/system';

interface FakeDeviceInfo extends DeviceInfo {
  /** A new ID means that the app's data was restored on another phone. */
  setDeviceId(deviceId: string): void;
}

export function createFakeDeviceInfo(languageTag: string): FakeDeviceInfo {
  let currentDeviceId: string = randomUUID();
  return {
    appVersion: '1.0.0',
    getLocale() {
      const [languageCode = 'en', regionCode = null] = languageTag.split('-');
      return { languageCodes: [languageCode], regionCode };
    },
    getDeviceId: async () => currentDeviceId,

    setDeviceId(deviceId) {
      currentDeviceId = deviceId;
    },
  };
}
