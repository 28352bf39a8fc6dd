import type { IsoDate } from '../../domain/dates';
import type { PlanSummary } from '../../domain/reminders/planSummary';
import { upsertRows } from '../bulkStatements';
import type { Session } from '../openDatabase';
import { planSummary } from '../schema/reminders';

export const LATEST_ROW_ID = 1;
const BEFORE_REWIND_ROW_ID = 2;

/** Before the first run, `reconciledDate` is `today`. */
export async function getPlanSummary(session: Session, today: IsoDate): Promise<PlanSummary> {
  const rows = await session.select().from(planSummary);
  const latest = rows.find(({ id }) => id === LATEST_ROW_ID);
  return {
    reconciledDate: latest?.reconciledDate ?? today,
    dateBeforeRewind: rows.find(({ id }) => id === BEFORE_REWIND_ROW_ID)?.reconciledDate ?? null,
    nextReminder: latest?.nextReminder ?? null,
  };
}

export function writePlanSummary(session: Session, summary: PlanSummary): Promise<void> {
  const { dateBeforeRewind, ...latest } = summary;
  const rows = [{ id: LATEST_ROW_ID, ...latest }];
  if (dateBeforeRewind) {
    rows.push({ id: BEFORE_REWIND_ROW_ID, reconciledDate: dateBeforeRewind, nextReminder: null });
  }
  return upsertRows(session, planSummary, [planSummary.id], rows);
}
