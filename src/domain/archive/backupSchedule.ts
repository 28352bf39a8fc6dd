import { DateTime } from 'luxon';

import { toTimestamp } from '../dates';
import type { Settings } from '../settings';

const INTERVALS = { weekly: { weeks: 1 }, monthly: { months: 1 } };

/** Counts calendar days, so that a backup made one Monday evening is due the next Monday morning. */
export function isBackupDue(
  settings: Pick<Settings, 'backupMode' | 'lastBackupAt' | 'hasBackupFailed'>,
  now: DateTime,
): boolean {
  const { backupMode, lastBackupAt, hasBackupFailed } = settings;
  if (backupMode === 'manual') return false;
  if (hasBackupFailed || lastBackupAt === null) return true;
  // A `lastBackupAt` in the future comes from a wrong clock.
  if (lastBackupAt > toTimestamp(now)) return true;
  const lastBackupTime = DateTime.fromISO(lastBackupAt, { zone: now.zone });
  return now >= lastBackupTime.plus(INTERVALS[backupMode]).startOf('day');
}
