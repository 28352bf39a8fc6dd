import type { Mutex } from 'async-mutex';

import type { Database } from '../database/openDatabase';
import type { AttachmentFile } from '../domain/attachments';
import { toIsoDate, type IsoDate } from '../domain/dates';
import type { Services } from '../services/Services';

/**
 * The first parameter of every action. `startApp` creates one for each launch. Nested locks are
 * acquired in this order: `backupMutex`, `fileMutex`, `notificationMutex`, then the database.
 */
export interface ActionContext {
  services: Services;
  database: Database;
  /** Held during a backup: the app can return to the foreground while one still runs. */
  backupMutex: Mutex;
  /** Held while attachment files are changed, exported or cleaned up. */
  fileMutex: Mutex;
  /** Held while notifications are reconciled. */
  notificationMutex: Mutex;
  /** Holds this launch's drafts and temporary files. The next launch deletes it. */
  stagingDirectoryUri: string;
  /** The files of each open draft, which must outlive the records that refer to them. */
  retainedFiles: Set<readonly AttachmentFile[]>;
}

export function getToday({ services }: ActionContext): IsoDate {
  return toIsoDate(services.clock.getNow());
}
