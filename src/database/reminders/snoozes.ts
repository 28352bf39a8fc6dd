import { between } from 'drizzle-orm';

import { addDays, type IsoDate } from '../../domain/dates';
import type { Snooze } from '../../domain/reminders/occurrences';
import { MAX_ZONE_SHIFT_DAYS } from '../../domain/reminders/timing';
import type { Session } from '../openDatabase';
import { snoozes } from '../schema/reminders';

/** Other rows are ignored and not deleted, because `today` can come from a wrong clock. */
export function listCurrentSnoozes(session: Session, today: IsoDate): Promise<Snooze[]> {
  const firstDate = addDays(today, -MAX_ZONE_SHIFT_DAYS);
  const lastDate = addDays(today, 1 + MAX_ZONE_SHIFT_DAYS);
  return session
    .select()
    .from(snoozes)
    .where(between(snoozes.fireDate, firstDate, lastDate));
}

export async function insertSnoozes(session: Session, newSnoozes: Snooze[]): Promise<void> {
  await session.insert(snoozes).values(newSnoozes).onConflictDoNothing();
}
