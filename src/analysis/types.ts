import type { CountryCode } from '../domain/countries';
import type { IsoDate } from '../domain/dates';
import type { DocumentType, NoticeUnit } from '../domain/document';
import type { Box, Size, TextBlock } from '../domain/geometry';
import type { Currency, KnownCurrency, MinorUnits } from '../domain/money';
import type { ReferenceType } from '../domain/paymentCodes';
import type { Language } from '../domain/settings';

export interface PageContent extends Size {
  /** In no reliable order. */
  blocks: TextBlock[];
  qrPayloads: string[];
}

export interface AnalysisInput {
  country: CountryCode;
  today: IsoDate;
  pages: PageContent[];
}

export interface PageLocation {
  /** An index into `AnalysisInput.pages`. */
  pageIndex: number;
  box: Box;
}

export interface Suggestion<Value> {
  value: Value;
  source: 'qr' | 'text';
  /** The words that the value was read from, or null when it is not printed. */
  location: PageLocation | null;
}

export interface SuggestedValues {
  title: string;
  issuer: string;
  docDate: IsoDate;
  dueDate: IsoDate;
  amount: MinorUnits;
  currency: Currency;
  iban: string;
  reference: string;
  referenceType: ReferenceType;
  creditorName: string;
  purchaseDate: IsoDate;
  warrantyMonths: number;
  startDate: IsoDate;
  minTermMonths: number;
  renewalMonths: number;
  notice: { value: number; unit: NoticeUnit };
  expiryDate: IsoDate;
}

export type Suggestions = { [Field in keyof SuggestedValues]?: Suggestion<SuggestedValues[Field]> };

/** A Swiss QR-bill. `iban` and `reference` are normalized, and can fail their checksums. */
export interface QrBill {
  payload: string;
  iban: string;
  creditorName: string | null;
  amount: MinorUnits | null;
  currency: KnownCurrency;
  referenceType: ReferenceType | null;
  reference: string | null;
  message: string | null;
  docDate: IsoDate | null;
  dueDate: IsoDate | null;
  /** A "do not use for payment" notice: there is nothing to pay. */
  isNotice: boolean;
}

/** One payment part of a document, with the suggestions for a bill made from it. */
export interface PaymentSlip {
  qrBill: QrBill;
  pageIndex: number;
  suggestions: Suggestions;
}

export interface AnalysisResult {
  /** Null below confidence 0.5. */
  type: DocumentType | null;
  typeConfidence: number;
  /** Those of the first payment slip, when there is one. */
  suggestions: Suggestions;
  /** Every decoded QR-bill in page order. Identical payloads count separately. */
  slips: PaymentSlip[];
  /** True when QR-bills are enabled, and the pages hold a QR code but no QR-bill. */
  hasUnrecognizedCode: boolean;
  /** The distinct dates on the pages in reading order, without birth dates. */
  printedDates: IsoDate[];
  /** All recognized text in reading order. */
  text: string;
  language: Language | null;
}
