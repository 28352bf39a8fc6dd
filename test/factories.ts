import { DateTime } from 'luxon';

import type { ContractTerms } from '../src/domain/document';
import { createEmptyForm, type FormValues } from '../src/domain/documentForm';
import type {
  BillInput,
  ContractInput,
  DocumentInput,
  WarrantyInput,
} from '../src/domain/documentInput';
import type { Deadline } from '../src/domain/reminders/deadlines';
import { createTiming } from '../src/domain/reminders/timing';

type OtherInput = Extract<DocumentInput, { type: 'other' }>;

const EMPTY_FIELDS = { issuer: null, docDate: null, notes: null };

export function createBillInput(overrides: Partial<BillInput> = {}): BillInput {
  return {
    ...EMPTY_FIELDS,
    type: 'bill',
    title: 'Electricity',
    reminderOffsets: [7, 1],
    amount: 12050,
    currency: 'CHF',
    dueDate: '2027-02-05',
    iban: null,
    reference: null,
    creditorName: null,
    qrPayload: null,
    isPaid: false,
    isPaidAutomatically: false,
    intervalMonths: null,
    recurrenceEndDate: null,
    reusesPaymentSlip: null,
    appliesToLaterPeriods: false,
    ...overrides,
  };
}

export function createWarrantyInput(overrides: Partial<WarrantyInput> = {}): WarrantyInput {
  return {
    ...EMPTY_FIELDS,
    type: 'warranty',
    title: 'Espresso machine',
    reminderOffsets: [30],
    purchaseDate: '2026-03-15',
    warrantyMonths: 24,
    overriddenEndDate: null,
    ...overrides,
  };
}

export function createContractTerms(overrides: Partial<ContractTerms> = {}): ContractTerms {
  return {
    startDate: '2024-05-01',
    minTermMonths: 12,
    printedLastDay: null,
    renewalMonths: 12,
    endMonths: [],
    noticeValue: 3,
    noticeUnit: 'months',
    isHealthInsuranceCH: false,
    ...overrides,
  };
}

export function createContractInput(overrides: Partial<ContractInput> = {}): ContractInput {
  return {
    ...EMPTY_FIELDS,
    ...createContractTerms(),
    type: 'contract',
    title: 'Gym membership',
    reminderOffsets: [60, 14],
    ...overrides,
  };
}

export function createOtherInput(overrides: Partial<OtherInput> = {}): OtherInput {
  return {
    ...EMPTY_FIELDS,
    type: 'other',
    title: 'Passport',
    reminderOffsets: [90, 30],
    expiryDate: null,
    ...overrides,
  };
}

export function createFormValues(overrides: Partial<FormValues> = {}): FormValues {
  return { ...createEmptyForm({ country: 'CH' }), title: 'Title', ...overrides };
}

export function createContractFormValues(): FormValues {
  return createFormValues({
    type: 'contract',
    startDate: '2023-01-01',
    minTermMonths: 12,
    renewalMode: 'renews',
    renewalMonths: 12,
    noticeValue: 3,
  });
}

export function createDeadline(overrides: Partial<Deadline> = {}): Deadline {
  return {
    documentId: 'passport',
    title: 'Passport',
    kind: 'expiry',
    targetDate: '2027-02-05',
    offsets: [0],
    payment: null,
    ...overrides,
  };
}

/** With 09:00 as the time of day. */
export function createTimingAt(localTime: string, zone = 'Europe/Zurich') {
  return createTiming(DateTime.fromISO(localTime, { zone }), '09:00');
}
