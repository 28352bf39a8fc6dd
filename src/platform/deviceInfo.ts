import { getAndroidId, getIosIdForVendorAsync, nativeApplicationVersion } from 'expo-application';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from '../services/system';

export const deviceInfo: DeviceInfo = {
  appVersion: nativeApplicationVersion ?? 'unknown',

  getLocale() {
    const locales = getLocales();
    return {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      regionCode: locales[0].regionCode,
    };
  },

  async getDeviceId() {
    if (Platform.OS === 'android') return getAndroidId();

    const vendorId = await getIosIdForVendorAsync();
    if (vendorId === null) throw new Error('identifierForVendor is null before the first unlock');
    return vendorId;
  },
};
