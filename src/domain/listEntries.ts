import type { IntervalMonths } from './billSeries';
import type { IsoDate, IsoMonth, Timestamp } from './dates';
import type { ContractOutcome, DeadlineOutcome, DocumentStatus, DocumentType } from './document';
import type { TargetKind } from './documentStatus';
import type { Currency, MinorUnits } from './money';

/** What a list row shows of a document. */
export interface DocumentSummary {
  id: string;
  type: DocumentType;
  title: string;
  issuer: string | null;
  status: DocumentStatus;
  createdAt: Timestamp;
  targetKind: TargetKind | null;
  targetDate: IsoDate | null;
  historyDate: IsoDate | null;
  amount: MinorUnits | null;
  currency: Currency | null;
  intervalMonths: IntervalMonths | null;
  outcome: ContractOutcome | null;
}

/** A document that is no longer active, or a deadline event of a contract. */
export interface HistoryEntry {
  key: string;
  date: IsoDate;
  document: DocumentSummary;
  /** `count` is the number of consecutive missed deadlines that share the row. */
  event: { outcome: DeadlineOutcome; count: number } | null;
}

export interface MonthlyTotal {
  month: IsoMonth;
  currency: Currency;
  amount: MinorUnits | null;
}

export interface FolderStatistics {
  documentCount: number;
  overdueCount: number;
  /** The earliest target date of an open document, from today on. */
  nextDate: IsoDate | null;
}

export interface SearchResult {
  document: DocumentSummary;
  /** The text around a match that is not in the title or issuer. */
  excerpt: string | null;
}
