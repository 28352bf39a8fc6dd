import * as z from 'zod';

import { INTERVAL_MONTHS } from './billSeries';
import { addMonths, isDateInRange } from './dates';
import { MAX_NOTICE, NOTICE_UNITS } from './document';
import {
  amountSchema,
  dateSchema,
  ibanSchema,
  offsetsSchema,
  optionalTextSchema,
  termMonthsSchema,
  titleSchema,
  warrantyMonthsSchema,
  withErrorCode,
  type FieldErrorCode,
} from './fieldSchemas';
import { CURRENCIES } from './money';
import { findReferenceError, normalizeIban, normalizeReference } from './paymentCodes';

function addFieldError(context: z.RefinementCtx, field: string, code: FieldErrorCode): void {
  context.addIssue({ code: 'custom', path: [field], message: code });
}

const commonFields = {
  title: titleSchema,
  issuer: optionalTextSchema,
  docDate: dateSchema.nullable(),
  notes: optionalTextSchema,
  reminderOffsets: offsetsSchema,
};

const billInputSchema = z
  .object({
    ...commonFields,
    type: z.literal('bill'),
    amount: amountSchema.nullable(),
    currency: z.enum(CURRENCIES),
    dueDate: dateSchema,
    iban: optionalTextSchema
      .transform((iban) => iban && normalizeIban(iban))
      .pipe(ibanSchema.nullable()),
    reference: optionalTextSchema.transform(
      (reference) => reference && normalizeReference(reference),
    ),
    creditorName: optionalTextSchema,
    qrPayload: z.string().nullable(),
    isPaid: z.boolean(),
    isPaidAutomatically: z.boolean(),
    /** Null for a bill that does not repeat. */
    intervalMonths: z.literal(INTERVAL_MONTHS).nullable(),
    recurrenceEndDate: dateSchema.nullable(),
    /** Null until the user has answered. */
    reusesPaymentSlip: z.boolean().nullable(),
    appliesToLaterPeriods: z.boolean(),
  })
  .superRefine(
    (bill, context) => {
      const referenceError = bill.reference && findReferenceError(bill.reference, bill.iban);
      if (referenceError) addFieldError(context, 'reference', referenceError);
      if (bill.intervalMonths === null) return;
      if (bill.reusesPaymentSlip === null && (bill.reference ?? bill.qrPayload) !== null) {
        addFieldError(context, 'reusesPaymentSlip', 'paymentSlipAnswerRequired');
      }
      if (bill.recurrenceEndDate !== null && bill.recurrenceEndDate < bill.dueDate) {
        addFieldError(context, 'recurrenceEndDate', 'endBeforeDueDate');
      }
    },
    // Also while other fields are invalid, so that a failed checksum shows before a date is chosen.
    { when: () => true },
  );

const warrantyInputSchema = z
  .object({
    ...commonFields,
    type: z.literal('warranty'),
    purchaseDate: dateSchema,
    warrantyMonths: warrantyMonthsSchema,
    /** Null when the end date follows from `purchaseDate` and `warrantyMonths`. */
    overriddenEndDate: dateSchema.nullable(),
  })
  .superRefine(({ purchaseDate, warrantyMonths, overriddenEndDate }, context) => {
    if (context.issues.length > 0) return;
    const endDate = overriddenEndDate ?? addMonths(purchaseDate, warrantyMonths);
    if (endDate < purchaseDate) addFieldError(context, 'overriddenEndDate', 'endBeforePurchase');
    if (!isDateInRange(endDate)) addFieldError(context, 'overriddenEndDate', 'dateOutOfRange');
  });

const contractInputSchema = z
  .object({
    ...commonFields,
    type: z.literal('contract'),
    startDate: dateSchema,
    minTermMonths: z.number(withErrorCode('termRequired')).pipe(termMonthsSchema),
    printedLastDay: dateSchema.nullable(),
    renewalMonths: z.number(withErrorCode('renewalRequired')).pipe(termMonthsSchema),
    endMonths: z.array(z.int().min(1).max(12)),
    noticeValue: z.int(withErrorCode('noticeRequired')).min(0),
    noticeUnit: z.enum(NOTICE_UNITS),
    isHealthInsuranceCH: z.boolean(),
  })
  .superRefine((terms, context) => {
    if (terms.noticeValue > MAX_NOTICE[terms.noticeUnit]) {
      addFieldError(context, 'noticeValue', 'noticeTooLong');
    }
    if (terms.printedLastDay !== null && terms.printedLastDay < terms.startDate) {
      addFieldError(context, 'printedLastDay', 'endBeforeStart');
    }
    if (terms.renewalMonths === 0 && terms.minTermMonths === 0 && terms.printedLastDay === null) {
      addFieldError(context, 'minTermMonths', 'termRequired');
    }
  });

/** What the user confirms in Review. */
export const documentInputSchema = z.discriminatedUnion(
  'type',
  [
    billInputSchema,
    warrantyInputSchema,
    contractInputSchema,
    z.object({ ...commonFields, type: z.literal('other'), expiryDate: dateSchema.nullable() }),
  ],
  withErrorCode('typeRequired'),
);

export type DocumentInput = z.output<typeof documentInputSchema>;
export type BillInput = z.output<typeof billInputSchema>;
export type WarrantyInput = z.output<typeof warrantyInputSchema>;
export type ContractInput = z.output<typeof contractInputSchema>;
