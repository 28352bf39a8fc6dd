import type { IsoDate, Timestamp } from './dates';
import type { Currency, MinorUnits } from './money';
import type { ReferenceType } from './paymentCodes';

export const DOCUMENT_TYPES = ['bill', 'warranty', 'contract', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_STATUSES = ['active', 'done', 'archived', 'expired'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const DOCUMENT_SOURCES = ['scan', 'import', 'manual'] as const;
export type DocumentSource = (typeof DOCUMENT_SOURCES)[number];

export const NOTICE_UNITS = ['days', 'months'] as const;
export type NoticeUnit = (typeof NOTICE_UNITS)[number];

export const CONTRACT_OUTCOMES = ['pending', 'cancelled', 'kept'] as const;
export type ContractOutcome = (typeof CONTRACT_OUTCOMES)[number];

export const DEADLINE_OUTCOMES = ['missed', 'kept'] as const;
export type DeadlineOutcome = (typeof DEADLINE_OUTCOMES)[number];

export const MAX_TITLE_LENGTH = 80;
export const MAX_WARRANTY_MONTHS = 240;
export const MAX_TERM_MONTHS = 600;
export const MAX_NOTICE: Record<NoticeUnit, number> = { days: 730, months: 24 };

export interface DocumentBase {
  id: string;
  title: string;
  issuer: string | null;
  docDate: IsoDate | null;
  notes: string | null;
  status: DocumentStatus;
  typeSuggested: DocumentType | null;
  typeConfidence: number | null;
  source: DocumentSource;
  createdAt: Timestamp;
  /** Only user actions change it, so that an automatic change never wins a merge. */
  updatedAt: Timestamp;
  /** Days before the target date, descending. */
  reminderOffsets: number[];
  /** True when `reminderOffsets` follows the default in Settings. */
  usesDefaultOffsets: boolean;
  /** The day of Mark done or Archive. While it is null, `status` follows from today's date. */
  closedDate: IsoDate | null;
  /** True for a document that was restored after its date: it stays active until the user acts. */
  isExpirySuspended: boolean;
}

export interface PaymentDetails {
  amount: MinorUnits | null;
  currency: Currency;
  iban: string | null;
  reference: string | null;
  referenceType: ReferenceType | null;
  creditorName: string | null;
  /** The QR-bill as it was decoded. The other fields can have been edited since. */
  qrPayload: string | null;
}

export interface BillDetails extends PaymentDetails {
  dueDate: IsoDate;
  paidAt: Timestamp | null;
  fromQr: boolean;
  /** A standing order or direct debit: the bill is done from `dueDate` on. */
  isPaidAutomatically: boolean;
  seriesId: string | null;
  periodIndex: number | null;
  /** True for a period that its series created and the user has not changed. */
  isGenerated: boolean;
}

interface WarrantyDetails {
  purchaseDate: IsoDate;
  months: number;
  endDate: IsoDate;
  endOverridden: boolean;
}

/** The user's input from which all end dates and deadlines of a contract follow. */
export interface ContractTerms {
  startDate: IsoDate;
  minTermMonths: number;
  /** Replaces `startDate` plus `minTermMonths` as the last day of the first term. */
  printedLastDay: IsoDate | null;
  /** 0: the contract ends. 1: it continues until cancelled. */
  renewalMonths: number;
  /** The months (1 to 12) at whose end the contract can end. Empty: no such restriction. */
  endMonths: number[];
  noticeValue: number;
  noticeUnit: NoticeUnit;
  isHealthInsuranceCH: boolean;
}

export interface ContractPeriod {
  /** Exclusive: the first day after the period. */
  nextEndDate: IsoDate;
  /** Exclusive: the first day on which notice is too late. */
  cancelDeadline: IsoDate;
}

export interface ContractDetails extends ContractTerms, ContractPeriod {
  outcome: ContractOutcome;
  /** Deadlines up to this day passed before the app knew the terms, and do not count as missed. */
  trackedSince: IsoDate;
  /** The latest `cancelDeadline` that the user answered with "Kept". */
  keptDeadline: IsoDate | null;
  contractNumber: string | null;
  recipientAddress: string | null;
}

interface OtherDetails {
  expiryDate: IsoDate | null;
}

export type Bill = DocumentBase & { type: 'bill'; details: BillDetails };
export type Warranty = DocumentBase & { type: 'warranty'; details: WarrantyDetails };
export type Contract = DocumentBase & { type: 'contract'; details: ContractDetails };
type OtherDocument = DocumentBase & { type: 'other'; details: OtherDetails };
export type Document = Bill | Warranty | Contract | OtherDocument;

/** A cancellation deadline of a renewing contract that passed, or that the user answered. */
export interface DeadlineEvent {
  documentId: string;
  /** The period's `cancelDeadline`. */
  deadlineDate: IsoDate;
  outcome: DeadlineOutcome;
  /** The day under which History lists the event. */
  eventDate: IsoDate;
}

export interface OcrResult {
  documentId: string;
  text: string;
  lang: string | null;
  createdAt: Timestamp;
}
