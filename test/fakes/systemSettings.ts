import type { SystemSettings } from '../../src/services/system';

type SettingsPage = 'app' | 'unusedApp';

/** Behaves like iOS until `enableUnusedAppSettings` is called. */
interface FakeSystemSettings extends SystemSettings {
  openedPages: SettingsPage[];
  enableUnusedAppSettings(): void;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const openedPages: SettingsPage[] = [];
  const systemSettings: FakeSystemSettings = {
    openAppSettings: async () => void openedPages.push('app'),
    openUnusedAppSettings: null,

    openedPages,
    enableUnusedAppSettings() {
      systemSettings.openUnusedAppSettings = async () => void openedPages.push('unusedApp');
    },
  };
  return systemSettings;
}
