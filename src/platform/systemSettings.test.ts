import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { createSystemSettings } from './systemSettings';

jest.mock('expo-application', () => ({ applicationId: 'ch.duedates.app' }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));

function createSettingsFor(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createSystemSettings();
}

test("opens the app's settings", async () => {
  await createSettingsFor('ios', '26.0').openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  ['ios', '26.0'],
  ['android', 30],
])('%s %s has no unused-app setting', (os, version) => {
  expect(createSettingsFor(os, version).openUnusedAppSettings).toBeNull();
});

test("from API level 31 the unused-app setting is on the app's details page", async () => {
  await createSettingsFor('android', 31).openUnusedAppSettings();
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.APPLICATION_DETAILS_SETTINGS', {
    data: 'package:ch.duedates.app',
  });
});
