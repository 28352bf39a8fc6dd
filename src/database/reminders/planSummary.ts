import { upsertRows } from '../bulkStatements';
import type { Session } from '../openDatabase';
import { planSummary } from '../schema/reminders';

const ROW_ID = 1;

export type PlanSummary = Omit<typeof planSummary.$inferSelect, 'id'>;

/** Null before the first reconciliation. */
export async function findPlanSummary(session: Session): Promise<PlanSummary | null> {
  const [summary] = await session
    .select({ reconciledDate: planSummary.reconciledDate, nextReminder: planSummary.nextReminder })
    .from(planSummary);
  return summary ?? null;
}

export function writePlanSummary(session: Session, summary: PlanSummary): Promise<void> {
  return upsertRows(session, planSummary, [planSummary.id], [{ id: ROW_ID, ...summary }]);
}
