import { DateTime } from 'luxon';

import { isBackupDue } from './backupSchedule';

const now = DateTime.fromISO('2027-02-28T08:00', { zone: 'Europe/Zurich' });

test.each([
  ['manual', null, false],
  ['weekly', null, true],
  ['weekly', '2027-02-21T22:59:00.000Z', true],
  ['weekly', '2027-02-21T23:00:00.000Z', false],
  ['monthly', '2027-01-31T12:00:00.000Z', true],
  ['monthly', '2027-02-01T12:00:00.000Z', false],
  ['monthly', '2037-01-01T12:00:00.000Z', true],
] as const)('a %s backup after %s is due on 28 February: %s', (backupMode, lastBackupAt, isDue) => {
  expect(isBackupDue({ backupMode, lastBackupAt, hasBackupFailed: false }, now)).toBe(isDue);
});
