import * as z from 'zod';

import { isDateInRange } from './dates';
import { MAX_TERM_MONTHS, MAX_TITLE_LENGTH, MAX_WARRANTY_MONTHS } from './document';
import { MAX_AMOUNT, type AmountError } from './money';
import { isValidIban } from './paymentCodes';
import { MAX_OFFSET_COUNT, MAX_OFFSET_DAYS } from './reminderOffsets';

/** The message of every validation issue. Screens translate it. */
export type FieldErrorCode =
  | AmountError
  | 'currencyMismatch'
  | 'typeRequired'
  | 'titleRequired'
  | 'titleTooLong'
  | 'dateRequired'
  | 'dateOutOfRange'
  | 'ibanInvalid'
  | 'qrReferenceInvalid'
  | 'creditorReferenceInvalid'
  | 'paymentSlipAnswerRequired'
  | 'endBeforeDueDate'
  | 'warrantyMonthsInvalid'
  | 'endBeforePurchase'
  | 'termMonthsInvalid'
  | 'termRequired'
  | 'renewalRequired'
  | 'noticeRequired'
  | 'noticeTooLong'
  | 'endBeforeStart'
  | 'offsetOutOfRange'
  | 'offsetDuplicate'
  | 'tooManyOffsets';

export function withErrorCode(code: FieldErrorCode): { error: FieldErrorCode } {
  return { error: code };
}

function createCountSchema(max: number, code: FieldErrorCode): z.ZodInt {
  return z.int(withErrorCode(code)).min(0).max(max);
}

export const titleSchema = z
  .string()
  .trim()
  .min(1, withErrorCode('titleRequired'))
  .refine((title) => [...title].length <= MAX_TITLE_LENGTH, withErrorCode('titleTooLong'));

/** Blank text becomes null. */
export const optionalTextSchema = z
  .string()
  .nullable()
  .transform((text) => text?.trim() || null);

export const dateSchema = z.iso
  .date(withErrorCode('dateRequired'))
  .refine(isDateInRange, withErrorCode('dateOutOfRange'));

export const amountSchema = createCountSchema(MAX_AMOUNT, 'amountTooLarge');
export const ibanSchema = z.string().refine(isValidIban, withErrorCode('ibanInvalid'));
export const warrantyMonthsSchema = createCountSchema(MAX_WARRANTY_MONTHS, 'warrantyMonthsInvalid');
export const termMonthsSchema = createCountSchema(MAX_TERM_MONTHS, 'termMonthsInvalid');

export const offsetsSchema = z
  .array(createCountSchema(MAX_OFFSET_DAYS, 'offsetOutOfRange'))
  .max(MAX_OFFSET_COUNT, withErrorCode('tooManyOffsets'))
  .refine((offsets) => new Set(offsets).size === offsets.length, withErrorCode('offsetDuplicate'));
