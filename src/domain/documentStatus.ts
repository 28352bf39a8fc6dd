import {
  calculateContractPeriod,
  getLastDay,
  getLastNoticeDate,
  isRenewing,
} from './contractPeriods';
import { addDays, getLaterDate, type IsoDate } from './dates';
import type { Bill, Contract, ContractPeriod, ContractTerms, Document } from './document';

export type TargetKind = 'due' | 'warrantyEnd' | 'cancelDeadline' | 'contractEnd' | 'expiry';

/** The date that lists, countdowns and reminders count down to. */
export interface Target {
  kind: TargetKind;
  date: IsoDate;
}

/** A contract that does not renew counts down to its last day once notice is no longer possible. */
export function getContractTarget(
  contract: ContractTerms & ContractPeriod,
  today: IsoDate,
): Target {
  const canGiveNotice = contract.noticeValue > 0 && today < contract.cancelDeadline;
  return isRenewing(contract) || canGiveNotice
    ? { kind: 'cancelDeadline', date: getLastNoticeDate(contract.cancelDeadline) }
    : { kind: 'contractEnd', date: getLastDay(contract) };
}

/** Null for a document without a date. */
export function getTarget(document: Document, today: IsoDate): Target | null {
  switch (document.type) {
    case 'bill':
      return { kind: 'due', date: document.details.dueDate };
    case 'warranty':
      return { kind: 'warrantyEnd', date: document.details.endDate };
    case 'contract':
      return getContractTarget(document.details, document.closedDate ?? today);
    case 'other':
      return document.details.expiryDate
        ? { kind: 'expiry', date: document.details.expiryDate }
        : null;
  }
}

/** An open document still needs the user's attention. An unpaid bill stays open when it expires. */
export function isOpen({ type, status }: Pick<Document, 'type' | 'status'>): boolean {
  return status === 'active' || (type === 'bill' && status === 'expired');
}

/** True when the user marked the bill as paid. An automatic payment does not count. */
export function isMarkedPaid(bill: Bill): boolean {
  return bill.status === 'done' && bill.closedDate !== null;
}

/** True when the document's final date is before `today`. A notice deadline is never final. */
export function hasDatePassed(document: Document, today: IsoDate): boolean {
  const target = getTarget(document, today);
  return target !== null && target.kind !== 'cancelDeadline' && target.date < today;
}

function refreshAutomaticBill(bill: Bill, today: IsoDate): Bill {
  const { dueDate } = bill.details;
  const isPaid = dueDate <= today;
  const paidAt = isPaid ? `${dueDate}T12:00:00.000Z` : null;
  return { ...bill, status: isPaid ? 'done' : 'active', details: { ...bill.details, paidAt } };
}

function refreshContractPeriod(contract: Contract, today: IsoDate): Contract {
  const { details } = contract;
  const period = calculateContractPeriod(
    details,
    getLaterDate(today, details.keptDeadline ?? today),
  );
  return { ...contract, details: { ...details, ...period } };
}

/**
 * Derives expiry, renewal and automatic payment from `today` and the user's input alone. It reads
 * no earlier result, so correcting a wrong clock undoes everything that the clock caused.
 */
export function refreshDocument(document: Document, today: IsoDate): Document {
  if (document.closedDate !== null) return document;
  if (document.type === 'bill' && document.details.isPaidAutomatically) {
    return refreshAutomaticBill(document, today);
  }
  const current = document.type === 'contract' ? refreshContractPeriod(document, today) : document;
  const isExpired = !current.isExpirySuspended && hasDatePassed(current, today);
  return { ...current, status: isExpired ? 'expired' : 'active' };
}

/** The first day after `today` on which `refreshDocument` or `getTarget` can change. */
export function getNextRefreshDate(document: Document, today: IsoDate): IsoDate | null {
  const target = getTarget(document, today);
  if (document.closedDate !== null || target === null) return null;
  const changeDates =
    document.type === 'contract'
      ? [document.details.cancelDeadline, document.details.nextEndDate]
      : [target.date, addDays(target.date, 1)];
  return changeDates.find((date) => date > today) ?? null;
}

/** The day under which History lists the document, or null while it is active. */
export function getHistoryDate(document: Document, today: IsoDate): IsoDate | null {
  if (document.status === 'active') return null;
  return document.closedDate ?? getTarget(document, today)?.date ?? null;
}
