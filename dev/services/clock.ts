import { once } from 'es-toolkit/function/once';
import { DateTime } from 'luxon';

import { type IsoDate, toIsoDate } from '../../src/domain/dates';
import type { Clock } from '../../src/services/system';
import { getScenario } from '../scenario';

const getOffsetMilliseconds = once(() => {
  const { today } = getScenario();
  if (!today) return 0;
  return DateTime.fromISO(today.includes('T') ? today : `${today}T08:00`).toMillis() - Date.now();
});

/** Starts at the scenario's time on each page load, and keeps running. */
export const clock: Clock = { getNow: () => DateTime.now().plus(getOffsetMilliseconds()) };

export function getToday(): IsoDate {
  return toIsoDate(clock.getNow());
}
