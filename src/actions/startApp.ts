import { Mutex } from 'async-mutex';
import { nanoid } from 'nanoid';

import { openDatabase } from '../database/openDatabase';
import { insertSettingsIfAbsent } from '../database/settings';
import { toIsoDate } from '../domain/dates';
import { createDefaultSettings } from '../domain/settings';
import type { Services } from '../services/Services';
import type { ActionContext } from './ActionContext';
import { refreshStaleDocuments } from './documents/storeDocuments';
import { getStagingRootUri } from './files/fileLocations';

/** Does only what the first screen needs. Notifications, cleanup and backup follow it. */
export async function startApp(services: Services): Promise<ActionContext> {
  const database = await openDatabase(services.database);
  try {
    await database.runTransaction(async (session) => {
      await insertSettingsIfAbsent(session, createDefaultSettings(services.deviceInfo.getLocale()));
      await refreshStaleDocuments(session, toIsoDate(services.clock.getNow()));
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return {
    services,
    database,
    backupMutex: new Mutex(),
    fileMutex: new Mutex(),
    notificationMutex: new Mutex(),
    retainedFiles: new Set(),
    stagingDirectoryUri: `${getStagingRootUri(services.fileSystem)}/${nanoid()}`,
  };
}
