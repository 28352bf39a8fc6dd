import type { DateTime } from 'luxon';

import { calculateContractPeriod, findMissedPeriod, isRenewing } from './contractPeriods';
import { toIsoDate, toTimestamp, type IsoDate } from './dates';
import type { Bill, Contract, Document } from './document';
import { hasDatePassed } from './documentStatus';

/** `cancelledEarlier`: notice was given before a deadline that the app has since counted as missed. */
export type ContractDecision = 'cancelled' | 'cancelledEarlier' | 'kept' | 'keptWithoutReminders';

function closeDocument<Closed extends Document>(
  document: Closed,
  status: 'done' | 'archived',
  now: DateTime,
): Closed {
  return { ...document, status, closedDate: toIsoDate(now), isExpirySuspended: false };
}

export function toPaid(bill: Bill, now: DateTime): Bill {
  const details = { ...bill.details, paidAt: toTimestamp(now) };
  return closeDocument({ ...bill, details }, 'done', now);
}

export function toDone(document: Document, now: DateTime): Document {
  return document.type === 'bill' ? toPaid(document, now) : closeDocument(document, 'done', now);
}

export function toDecided(contract: Contract, decision: ContractDecision, now: DateTime): Contract {
  const { details } = contract;
  if (decision === 'kept' && isRenewing(details)) {
    return { ...contract, details: { ...details, keptDeadline: details.cancelDeadline } };
  }
  const done = closeDocument(contract, 'done', now);
  if (decision === 'kept' || decision === 'keptWithoutReminders') {
    return { ...done, details: { ...details, outcome: 'kept' } };
  }
  const today = toIsoDate(now);
  const missedPeriod = decision === 'cancelledEarlier' ? findMissedPeriod(details, today) : null;
  const period = missedPeriod ?? calculateContractPeriod(details, today);
  return { ...done, details: { ...details, ...period, outcome: 'cancelled', keptDeadline: null } };
}

export function toArchived(document: Document, now: DateTime): Document {
  return closeDocument(document, 'archived', now);
}

function clearOutcome(document: Document, today: IsoDate): Document {
  if (document.type === 'bill') {
    // Otherwise the automatic payment would mark the bill as done again at once.
    const isPaidAutomatically =
      document.details.isPaidAutomatically && document.details.dueDate > today;
    return { ...document, details: { ...document.details, paidAt: null, isPaidAutomatically } };
  }
  if (document.type === 'contract') {
    return {
      ...document,
      details: { ...document.details, outcome: 'pending', trackedSince: today },
    };
  }
  return document;
}

export function toRestored(document: Document, now: DateTime): Document {
  const today = toIsoDate(now);
  const restored = clearOutcome({ ...document, status: 'active', closedDate: null }, today);
  return { ...restored, isExpirySuspended: hasDatePassed(restored, today) };
}
