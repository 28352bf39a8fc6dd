import { DateTime } from 'luxon';

import { toTimestamp } from '../dates';
import type { Settings } from '../settings';

const INTERVALS = { weekly: { weeks: 1 }, monthly: { months: 1 } };

/** Counts calendar days, so that a backup made one Monday evening is due the next Monday morning. */
export function isBackupDue(
  { backupMode, lastBackupAt }: Pick<Settings, 'backupMode' | 'lastBackupAt'>,
  now: DateTime,
): boolean {
  if (backupMode === 'manual') return false;
  // A `lastBackupAt` in the future comes from a wrong clock.
  if (lastBackupAt === null || lastBackupAt > toTimestamp(now)) return true;
  const lastBackupTime = DateTime.fromISO(lastBackupAt, { zone: now.zone });
  return now >= lastBackupTime.plus(INTERVALS[backupMode]).startOf('day');
}
