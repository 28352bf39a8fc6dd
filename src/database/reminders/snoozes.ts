import { between, not, type SQL } from 'drizzle-orm';

import { addDays, type IsoDate } from '../../domain/dates';
import type { Snooze } from '../../domain/reminders/occurrences';
import { MAX_ZONE_SHIFT_DAYS } from '../../domain/reminders/timing';
import type { Session } from '../openDatabase';
import { snoozes } from '../schema/reminders';

function isCurrent(today: IsoDate): SQL {
  const firstDate = addDays(today, -MAX_ZONE_SHIFT_DAYS);
  return between(snoozes.fireDate, firstDate, addDays(today, 1 + MAX_ZONE_SHIFT_DAYS));
}

export function listCurrentSnoozes(session: Session, today: IsoDate): Promise<Snooze[]> {
  return session.select().from(snoozes).where(isCurrent(today));
}

/** Also deletes old snoozes. A launch does not, because its `today` can come from a wrong clock. */
export async function snoozeUntilTomorrow(
  session: Session,
  documentIds: readonly string[],
  today: IsoDate,
): Promise<void> {
  const rows = documentIds.map((documentId) => ({ documentId, fireDate: addDays(today, 1) }));
  await session.delete(snoozes).where(not(isCurrent(today)));
  await session.insert(snoozes).values(rows).onConflictDoNothing();
}
