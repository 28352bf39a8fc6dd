import type { DateTime } from 'luxon';

import { isRenewing } from './contractPeriods';
import { toIsoDate, toTimestamp, type IsoDate } from './dates';
import type { Bill, Contract, Document } from './document';
import { hasDatePassed } from './documentStatus';

export type ContractDecision = 'cancelled' | 'kept' | 'keptWithoutReminders';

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
  const outcome = decision === 'cancelled' ? 'cancelled' : 'kept';
  return { ...closeDocument(contract, 'done', now), details: { ...details, outcome } };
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
