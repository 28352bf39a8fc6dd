import { getScenario, updateScenario } from './scenario';
import { forwardBrowserEvents } from './services/appLifecycle';
import { batchSqlDriver } from './services/database';
import { DEVICE_URI, fileSystem, mountFileSystem } from './services/fileSystem';
import { useNotificationStore } from './services/notificationScheduler';
import { previewServices } from './services/previewServices';

async function eraseDevice(): Promise<void> {
  await fileSystem.deletePath(DEVICE_URI);
  useNotificationStore.setState(useNotificationStore.getInitialState());
  localStorage.clear();
}

/** Brings the browser's storage into the scenario's state before the app starts. */
export async function prepareDevice(): Promise<void> {
  const { data } = getScenario();
  if (data) await eraseDevice();
  await mountFileSystem();
  if (data === 'samples') {
    const { seedHousehold } = await import('./household/seedHousehold');
    await seedHousehold({ ...previewServices, database: batchSqlDriver });
  }
  // A reload keeps the user's changes.
  updateScenario({ data: undefined });
  forwardBrowserEvents();
}
