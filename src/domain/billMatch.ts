import { minBy } from 'es-toolkit/array/minBy';

import { countDaysBetween, type IsoDate } from './dates';
import type { Bill } from './document';
import { isOpen } from './documentStatus';

/** A saved bill that a new one may be: the same bill again, or a period that awaits its slip. */
export interface BillMatch {
  kind: 'duplicate' | 'period';
  bill: Bill;
}

/** `relatedBills` have the new bill's IBAN, and either its reference or none. */
export function selectBillMatch(
  relatedBills: readonly Bill[],
  dueDate: IsoDate | null,
  today: IsoDate,
): BillMatch | null {
  const sameReference = relatedBills.filter(({ details }) => details.reference !== null);
  const candidates = sameReference.length > 0 ? sameReference : relatedBills.filter(isOpen);
  const preferred = [
    candidates.filter(({ details }) => details.dueDate === dueDate),
    // A dunning letter repeats the reference of an overdue bill with a later date.
    sameReference.filter(({ status }) => status === 'expired'),
    // Without a due date to compare, a slip more likely belongs to an open period than a paid one.
    dueDate === null ? candidates.filter(isOpen) : [],
  ].find((bills) => bills.length > 0);
  const bill = minBy(preferred ?? candidates, ({ details }) =>
    Math.abs(countDaysBetween(details.dueDate, dueDate ?? today)),
  );
  if (!bill) return null;

  const awaitsSlip = isOpen(bill) && (bill.details.isGenerated || bill.details.reference === null);
  return { kind: awaitsSlip ? 'period' : 'duplicate', bill };
}
