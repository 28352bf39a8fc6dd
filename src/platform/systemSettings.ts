import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '../services/system';

/** Android 12 introduced app hibernation, which cancels the alarms of an unused app. */
const HIBERNATION_API_LEVEL = 31;

/** The switch is on the app's details page. Resolves when the user returns. */
async function openUnusedAppSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
    data: `package:${applicationId}`,
  });
}

export function createSystemSettings(): SystemSettings {
  const hasHibernation = Platform.OS === 'android' && Platform.Version >= HIBERNATION_API_LEVEL;
  return {
    openAppSettings: () => Linking.openSettings(),
    openUnusedAppSettings: hasHibernation ? openUnusedAppSettings : null,
  };
}
