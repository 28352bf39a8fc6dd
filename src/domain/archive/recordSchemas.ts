import * as z from 'zod';

import { ATTACHMENT_MIME_TYPES } from '../attachments';
import { getPeriodDueDate, getPeriodId, INTERVAL_MONTHS } from '../billSeries';
import {
  CONTRACT_OUTCOMES,
  DEADLINE_OUTCOMES,
  DOCUMENT_SOURCES,
  DOCUMENT_STATUSES,
  DOCUMENT_TYPES,
  MAX_NOTICE,
  NOTICE_UNITS,
  type PaymentDetails,
} from '../document';
import {
  dateSchema,
  ibanSchema,
  offsetsSchema,
  termMonthsSchema,
  titleSchema,
  warrantyMonthsSchema,
} from '../fieldSchemas';
import { CURRENCIES } from '../money';
import {
  findReferenceError,
  normalizeIban,
  normalizeReference,
  REFERENCE_TYPES,
} from '../paymentCodes';
import {
  decimalAmountSchema,
  derivedDateSchema,
  flagSchema,
  idSchema,
  nullableTextSchema,
  orNull,
  timestampSchema,
} from './valueSchemas';

const countSchema = z.int().min(0);
const periodIndexSchema = countSchema.max(9999);

const paymentFields = {
  amount: orNull(decimalAmountSchema),
  currency: z.enum(CURRENCIES),
  iban: orNull(z.string().transform(normalizeIban).pipe(ibanSchema)),
  reference: orNull(z.string().transform(normalizeReference)),
  referenceType: orNull(z.enum(REFERENCE_TYPES)),
  creditorName: nullableTextSchema,
  qrPayload: nullableTextSchema,
};

function hasValidReference({ reference, iban }: PaymentDetails): boolean {
  return !reference || findReferenceError(reference, iban) === null;
}

const documentSchema = z.object({
  id: idSchema,
  type: z.enum(DOCUMENT_TYPES),
  title: titleSchema,
  issuer: nullableTextSchema,
  docDate: orNull(dateSchema),
  notes: nullableTextSchema,
  status: z.enum(DOCUMENT_STATUSES),
  typeSuggested: orNull(z.enum(DOCUMENT_TYPES)),
  typeConfidence: orNull(z.number().min(0).max(1)),
  source: z.enum(DOCUMENT_SOURCES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  reminderOffsets: orNull(offsetsSchema),
  usesDefaultOffsets: flagSchema,
  closedDate: orNull(derivedDateSchema),
  isExpirySuspended: flagSchema,
});

const billDetailsSchema = z
  .object({
    documentId: idSchema,
    ...paymentFields,
    dueDate: dateSchema,
    paidAt: orNull(timestampSchema),
    fromQr: flagSchema,
    isPaidAutomatically: flagSchema,
    seriesId: orNull(idSchema),
    periodIndex: orNull(periodIndexSchema),
    isGenerated: flagSchema,
  })
  .refine(hasValidReference, 'reference fails its checksum')
  .refine(
    ({ documentId, seriesId, periodIndex, isGenerated }) =>
      seriesId === null
        ? periodIndex === null && !isGenerated
        : periodIndex !== null && documentId === getPeriodId(seriesId, periodIndex),
    'documentId does not follow from seriesId and periodIndex',
  );

const warrantyDetailsSchema = z.object({
  documentId: idSchema,
  purchaseDate: dateSchema,
  months: warrantyMonthsSchema,
  endDate: dateSchema,
  endOverridden: flagSchema,
});

const contractDetailsSchema = z
  .object({
    documentId: idSchema,
    startDate: dateSchema,
    minTermMonths: termMonthsSchema,
    renewalMonths: termMonthsSchema,
    noticeValue: countSchema,
    noticeUnit: z.enum(NOTICE_UNITS),
    nextEndDate: derivedDateSchema,
    cancelDeadline: derivedDateSchema,
    isHealthInsuranceCH: flagSchema,
    outcome: z.enum(CONTRACT_OUTCOMES).default('pending'),
    printedLastDay: orNull(derivedDateSchema),
    endMonths: z.array(z.int().min(1).max(12)).default([]),
    trackedSince: orNull(derivedDateSchema),
    keptDeadline: orNull(derivedDateSchema),
    contractNumber: nullableTextSchema,
    recipientAddress: nullableTextSchema,
  })
  .refine(
    ({ noticeValue, noticeUnit }) => noticeValue <= MAX_NOTICE[noticeUnit],
    'noticeValue exceeds the limit for noticeUnit',
  );

const otherDetailsSchema = z.object({ documentId: idSchema, expiryDate: orNull(dateSchema) });

const billSeriesSchema = z
  .object({
    id: idSchema,
    title: titleSchema,
    issuer: nullableTextSchema,
    notes: nullableTextSchema,
    reminderOffsets: offsetsSchema,
    usesDefaultOffsets: flagSchema,
    ...paymentFields,
    intervalMonths: z.literal(INTERVAL_MONTHS),
    anchorDate: dateSchema,
    anchorIndex: periodIndexSchema,
    templateIndex: periodIndexSchema,
    endDate: orNull(derivedDateSchema),
    trackedSince: derivedDateSchema,
    reusesPaymentSlip: flagSchema,
    isPaidAutomatically: flagSchema,
    deletedPeriodIndexes: z.array(periodIndexSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(hasValidReference, 'reference fails its checksum')
  .refine(
    (series) => derivedDateSchema.safeParse(getPeriodDueDate(series, series.templateIndex)).success,
    {
      error: 'templateIndex is too far from anchorIndex',
      when: ({ issues }) => issues.length === 0,
    },
  );

const attachmentSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  localUri: z.string().min(1),
  mime: z.enum(ATTACHMENT_MIME_TYPES),
  page: countSchema,
  width: z.number().min(0).default(0),
  height: z.number().min(0).default(0),
  bytes: countSchema,
  pageCount: orNull(countSchema),
  qrPayloads: orNull(z.array(z.string())),
  sha256: orNull(z.hash('sha256').toLowerCase()),
});

const ocrResultSchema = z.object({
  documentId: idSchema,
  text: z.string(),
  lang: nullableTextSchema,
  createdAt: timestampSchema,
});

const deadlineEventSchema = z.object({
  documentId: idSchema,
  deadlineDate: derivedDateSchema,
  outcome: z.enum(DEADLINE_OUTCOMES),
  eventDate: derivedDateSchema,
});

/** Import schedules reminders anew, so it reads only the fields that reveal a document's offsets. */
const reminderSchema = z.object({
  id: z.string(),
  documentId: idSchema,
  offsetDays: z.int(),
  state: z.string(),
});

/** The arrays of data.json. Every field that the specification lacks has a default. */
export const RECORD_SCHEMAS = {
  documents: documentSchema,
  billDetails: billDetailsSchema,
  warrantyDetails: warrantyDetailsSchema,
  contractDetails: contractDetailsSchema,
  otherDetails: otherDetailsSchema,
  billSeries: billSeriesSchema,
  attachments: attachmentSchema,
  ocrResults: ocrResultSchema,
  deadlineEvents: deadlineEventSchema,
  reminders: reminderSchema,
};

export type EntityName = keyof typeof RECORD_SCHEMAS;
export type ArchiveRecord<Name extends EntityName> = z.output<(typeof RECORD_SCHEMAS)[Name]>;
export type ArchiveRecords = { [Name in EntityName]: ArchiveRecord<Name>[] };
