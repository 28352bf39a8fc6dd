import { useEffect, useState } from 'react';

import { getToday, type ActionContext } from '../actions/ActionContext';
import { runAutomaticBackup } from '../actions/backup/runAutomaticBackup';
import { refreshDocuments } from '../actions/documents/refreshDocuments';
import { cleanUpFiles } from '../actions/files/cleanUpFiles';
import { markRemindersSeen } from '../actions/notifications/markRemindersSeen';
import type { IsoDate } from '../domain/dates';
import { useAppStateListener } from '../hooks/useAppStateListener';

/** Polling also notices a clock that is changed, which a timer set for midnight would not. */
const CLOCK_CHECK_MILLISECONDS = 1000;

async function refreshAndBackUp(context: ActionContext): Promise<void> {
  await refreshDocuments(context).catch(console.warn);
  await runAutomaticBackup(context);
}

/**
 * Runs the work that follows the first screen, a return to the foreground, a new day and a new time
 * zone. A failed run is repeated on the next of these. Returns today's date.
 */
export function useMaintenance(context: ActionContext): IsoDate {
  const { clock } = context.services;
  const [today, setToday] = useState(() => getToday(context));
  const [utcOffset, setUtcOffset] = useState(() => clock.getNow().offset);
  const [foregroundCount, setForegroundCount] = useState(0);

  useEffect(() => {
    const interval = setInterval(() => {
      if (getToday(context) !== today) setToday(getToday(context));
      if (clock.getNow().offset !== utcOffset) setUtcOffset(clock.getNow().offset);
    }, CLOCK_CHECK_MILLISECONDS);
    return () => clearInterval(interval);
  }, [clock, context, today, utcOffset]);

  useAppStateListener((state) => {
    if (state === 'background') markRemindersSeen(context).catch(console.warn);
    if (state !== 'active') return;
    setToday(getToday(context));
    setForegroundCount((count) => count + 1);
  });

  useEffect(() => void cleanUpFiles(context).catch(console.warn), [context]);
  useEffect(() => void refreshAndBackUp(context), [context, today, utcOffset, foregroundCount]);

  return today;
}
