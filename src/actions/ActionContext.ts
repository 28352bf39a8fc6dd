import type { Mutex } from 'async-mutex';

import type { Database } from '../database/openDatabase';
import { toIsoDate, type IsoDate } from '../domain/dates';
import type { Services } from '../services/Services';

/** The first parameter of every action. `startApp` creates one for each launch. */
export interface ActionContext {
  services: Services;
  database: Database;
  /** Held while attachment files are changed, exported or cleaned up. Acquire it first. */
  fileMutex: Mutex;
  /** Held while notifications are reconciled. */
  notificationMutex: Mutex;
  /** Holds this launch's drafts and temporary files. The next launch deletes it. */
  stagingDirectoryUri: string;
}

export function getToday({ services }: ActionContext): IsoDate {
  return toIsoDate(services.clock.getNow());
}
