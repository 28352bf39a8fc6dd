import { pick } from 'es-toolkit/object/pick';

import { getSlipAnswer, type BillSeries, type IntervalMonths } from './billSeries';
import { getFormEndDate } from './billSeriesChanges';
import { pickContractTerms } from './buildDocument';
import { getLastNoticeDate } from './contractPeriods';
import { getDefaultCurrency, getDefaultWarrantyMonths } from './countries';
import type { IsoDate } from './dates';
import type { Bill, Contract, Document, DocumentType, NoticeUnit } from './document';
import { isMarkedPaid } from './documentStatus';
import { toDecimalString, type Currency } from './money';
import { formatIban, formatReference } from './paymentCodes';
import type { Settings } from './settings';

export const RENEWAL_MODES = ['ends', 'renews', 'continues'] as const;
type RenewalMode = (typeof RENEWAL_MODES)[number];

/** The fields of all types side by side, as typed, so that changing the type loses nothing. */
export interface FormValues {
  type: DocumentType | null;
  title: string;
  issuer: string;
  docDate: IsoDate | null;
  notes: string;
  /** Null while the offsets are the default for `type`. */
  reminderOffsets: number[] | null;
  /** True when "on the day" must not be added, as after the user has changed the offsets. */
  keepsOffsets: boolean;
  /** The last notice date that the user answered with "Kept", which needs no reminder. */
  keptNoticeDate: IsoDate | null;

  amount: string;
  currency: Currency;
  dueDate: IsoDate | null;
  creditorName: string;
  iban: string;
  reference: string;
  qrPayload: string | null;
  isPaid: boolean;
  isPaidAutomatically: boolean;
  intervalMonths: IntervalMonths | null;
  recurrenceEndDate: IsoDate | null;
  reusesPaymentSlip: boolean | null;
  appliesToLaterPeriods: boolean;

  purchaseDate: IsoDate | null;
  warrantyMonths: number;
  overriddenEndDate: IsoDate | null;

  startDate: IsoDate | null;
  minTermMonths: number | null;
  printedLastDay: IsoDate | null;
  renewalMode: RenewalMode | null;
  renewalMonths: number | null;
  endMonths: number[];
  noticeValue: number | null;
  noticeUnit: NoticeUnit;
  isHealthInsuranceCH: boolean;

  expiryDate: IsoDate | null;
}

export function createEmptyForm({ country }: Pick<Settings, 'country'>): FormValues {
  return {
    type: null,
    title: '',
    issuer: '',
    docDate: null,
    notes: '',
    reminderOffsets: null,
    keepsOffsets: false,
    keptNoticeDate: null,
    amount: '',
    currency: getDefaultCurrency(country),
    dueDate: null,
    creditorName: '',
    iban: '',
    reference: '',
    qrPayload: null,
    isPaid: false,
    isPaidAutomatically: false,
    intervalMonths: null,
    recurrenceEndDate: null,
    reusesPaymentSlip: null,
    appliesToLaterPeriods: false,
    purchaseDate: null,
    warrantyMonths: getDefaultWarrantyMonths(country),
    overriddenEndDate: null,
    startDate: null,
    minTermMonths: null,
    printedLastDay: null,
    renewalMode: null,
    renewalMonths: null,
    endMonths: [],
    noticeValue: null,
    noticeUnit: 'months',
    isHealthInsuranceCH: false,
    expiryDate: null,
  };
}

export function getRenewalMode(renewalMonths: number): RenewalMode {
  if (renewalMonths === 0) return 'ends';
  return renewalMonths === 1 ? 'continues' : 'renews';
}

export function toRenewalValues(
  renewalMonths: number,
): Pick<FormValues, 'renewalMode' | 'renewalMonths'> {
  const renewalMode = getRenewalMode(renewalMonths);
  return { renewalMode, renewalMonths: renewalMode === 'renews' ? renewalMonths : null };
}

function toBillValues(bill: Bill, series: BillSeries | null): Partial<FormValues> {
  const { amount, creditorName, iban, reference } = bill.details;
  return {
    ...pick(bill.details, ['currency', 'dueDate', 'qrPayload', 'isPaidAutomatically']),
    amount: amount === null ? '' : toDecimalString(amount),
    creditorName: creditorName ?? '',
    iban: formatIban(iban ?? ''),
    reference: formatReference(reference ?? ''),
    isPaid: isMarkedPaid(bill),
    intervalMonths: series?.intervalMonths ?? null,
    recurrenceEndDate: series && getFormEndDate(series, bill.details.dueDate),
    reusesPaymentSlip: series && getSlipAnswer(series),
  };
}

function toContractValues({ details }: Contract): Partial<FormValues> {
  // The planning aid's terms are not the user's own, so switching it off starts from empty fields.
  if (details.isHealthInsuranceCH) return pick(details, ['startDate', 'isHealthInsuranceCH']);
  return { ...pickContractTerms(details), ...toRenewalValues(details.renewalMonths) };
}

function toDetailValues(document: Document, series: BillSeries | null): Partial<FormValues> {
  switch (document.type) {
    case 'bill':
      return toBillValues(document, series);
    case 'warranty': {
      const { purchaseDate, months, endDate, endOverridden } = document.details;
      return {
        purchaseDate,
        warrantyMonths: months,
        overriddenEndDate: endOverridden ? endDate : null,
      };
    }
    case 'contract': {
      const { keptDeadline } = document.details;
      return {
        ...toContractValues(document),
        keptNoticeDate: keptDeadline && getLastNoticeDate(keptDeadline),
      };
    }
    case 'other':
      return document.details;
  }
}

/** The fields that a saved document fills. */
export function toFormValues(document: Document, series: BillSeries | null): Partial<FormValues> {
  return {
    ...pick(document, ['type', 'title', 'docDate']),
    issuer: document.issuer ?? '',
    notes: document.notes ?? '',
    reminderOffsets: document.usesDefaultOffsets ? null : document.reminderOffsets,
    ...toDetailValues(document, series),
  };
}
