import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { DateTime } from 'luxon';

import { calculateContractPeriod } from './contractPeriods';
import {
  addDays,
  addMonths,
  advanceTimestamp,
  createLocalDateTime,
  getEarlierDate,
  toIsoDate,
  toTimestamp,
} from './dates';
import type { Bill, Contract, ContractTerms, Document, DocumentBase, Warranty } from './document';
import type { BillInput, ContractInput, DocumentInput, WarrantyInput } from './documentInput';
import { hasDatePassed, isMarkedPaid } from './documentStatus';
import { detectReferenceType } from './paymentCodes';
import { sortOffsets } from './reminderOffsets';
import type { DefaultOffsets } from './settings';
import { toPaid } from './statusTransitions';

export type DocumentOrigin = Pick<DocumentBase, 'source' | 'typeSuggested' | 'typeConfidence'>;

export const MANUAL_ORIGIN: DocumentOrigin = {
  source: 'manual',
  typeSuggested: null,
  typeConfidence: null,
};

interface BuildOptions {
  id: string;
  /** Applies to a new document only. */
  origin: DocumentOrigin;
  /** The stored document that the input replaces, or null for a new one. */
  previous: Document | null;
  defaultOffsets: DefaultOffsets;
  now: DateTime;
}

const ACTIVE = { status: 'active', closedDate: null } as const;

function buildBase(input: DocumentInput, options: BuildOptions): DocumentBase {
  const { id, origin, previous, defaultOffsets, now } = options;
  const reminderOffsets = sortOffsets(input.reminderOffsets);
  // "Done" means something else for each type, so it does not carry over to another one.
  const keepsStatus = previous && (previous.type === input.type || previous.status === 'archived');
  return {
    id,
    ...pick(input, ['title', 'issuer', 'docDate', 'notes']),
    ...pick(previous ?? origin, ['source', 'typeSuggested', 'typeConfidence']),
    ...(keepsStatus ? pick(previous, ['status', 'closedDate']) : ACTIVE),
    createdAt: previous?.createdAt ?? toTimestamp(now),
    updatedAt: previous ? advanceTimestamp(previous.updatedAt, now) : toTimestamp(now),
    reminderOffsets,
    usesDefaultOffsets: isEqual(reminderOffsets, sortOffsets(defaultOffsets[input.type])),
    isExpirySuspended: false,
  };
}

function applyPaymentStatus(bill: Bill, isPaid: boolean, paymentTime: DateTime): Bill {
  if (!isPaid) {
    const details = { ...bill.details, paidAt: null };
    return bill.status === 'done' ? { ...bill, ...ACTIVE, details } : { ...bill, details };
  }
  return isMarkedPaid(bill) ? bill : toPaid(bill, paymentTime);
}

function buildBill(input: BillInput, options: BuildOptions): Bill {
  const previous = options.previous?.type === 'bill' ? options.previous.details : null;
  const bill: Bill = {
    ...buildBase(input, options),
    type: 'bill',
    details: {
      ...pick(input, ['amount', 'currency', 'dueDate', 'iban', 'reference', 'creditorName']),
      ...pick(input, ['qrPayload', 'isPaidAutomatically']),
      referenceType:
        (input.reference ?? input.iban) ? detectReferenceType(input.reference ?? '') : null,
      fromQr: input.qrPayload !== null,
      paidAt: previous?.paidAt ?? null,
      seriesId: previous?.seriesId ?? null,
      periodIndex: previous?.periodIndex ?? null,
      isGenerated: false,
    },
  };
  // An old bill that is filed as paid belongs to its own month in History, not to this one.
  const { now } = options;
  const isOldBill = options.previous === null && input.dueDate < toIsoDate(now);
  const paymentTime = isOldBill ? createLocalDateTime(input.dueDate, '12:00', now.zone) : now;
  return applyPaymentStatus(bill, input.isPaid, paymentTime);
}

function buildWarranty(input: WarrantyInput, options: BuildOptions): Warranty {
  return {
    ...buildBase(input, options),
    type: 'warranty',
    details: {
      purchaseDate: input.purchaseDate,
      months: input.warrantyMonths,
      endDate: input.overriddenEndDate ?? addMonths(input.purchaseDate, input.warrantyMonths),
      endOverridden: input.overriddenEndDate !== null,
    },
  };
}

export function pickContractTerms(source: ContractTerms): ContractTerms {
  return {
    ...pick(source, ['startDate', 'minTermMonths', 'printedLastDay', 'renewalMonths']),
    ...pick(source, ['endMonths', 'noticeValue', 'noticeUnit', 'isHealthInsuranceCH']),
  };
}

function buildContract(input: ContractInput, options: BuildOptions): Contract {
  const base = buildBase(input, options);
  const terms = pickContractTerms(input);
  const previous = options.previous?.type === 'contract' ? options.previous.details : null;
  if (previous && isEqual(terms, pickContractTerms(previous))) {
    return { ...base, type: 'contract', details: previous };
  }

  const today = toIsoDate(options.now);
  const decisionDate = base.closedDate ?? today;
  // A cancellation can be recorded after the deadline that its notice met.
  const periodLookupDate =
    previous?.outcome === 'cancelled'
      ? getEarlierDate(decisionDate, addDays(previous.cancelDeadline, -1))
      : decisionDate;
  return {
    ...base,
    type: 'contract',
    details: {
      ...terms,
      ...calculateContractPeriod(terms, periodLookupDate),
      outcome: previous?.outcome ?? 'pending',
      trackedSince: today,
      keptDeadline: null,
      contractNumber: previous?.contractNumber ?? null,
      recipientAddress: previous?.recipientAddress ?? null,
    },
  };
}

function buildDocumentOfType(input: DocumentInput, options: BuildOptions): Document {
  switch (input.type) {
    case 'bill':
      return buildBill(input, options);
    case 'warranty':
      return buildWarranty(input, options);
    case 'contract':
      return buildContract(input, options);
    case 'other':
      return { ...buildBase(input, options), type: 'other', details: pick(input, ['expiryDate']) };
  }
}

export function buildDocument(input: DocumentInput, options: BuildOptions): Document {
  const document = buildDocumentOfType(input, options);
  const wasSuspended = options.previous?.isExpirySuspended ?? false;
  const isStillOverdue =
    document.closedDate === null && hasDatePassed(document, toIsoDate(options.now));
  return { ...document, isExpirySuspended: wasSuspended && isStillOverdue };
}
