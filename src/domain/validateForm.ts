import { HEALTH_INSURANCE_TERMS } from './contractPeriods';
import type { ContractTerms } from './document';
import type { FormValues } from './documentForm';
import { documentInputSchema, type DocumentInput } from './documentInput';
import type { FieldErrorCode } from './fieldSchemas';
import { findNamedCurrency, parseAmount, type MinorUnits } from './money';

type FormErrors = Partial<Record<keyof FormValues, FieldErrorCode>>;

type IncompleteTerms = Pick<FormValues, keyof ContractTerms>;

/** Applies the health-insurance aid and the renewal mode. A missing term is null. */
export function resolveTerms(values: FormValues): IncompleteTerms {
  const { startDate, printedLastDay, renewalMode, noticeValue, noticeUnit } = values;
  if (values.isHealthInsuranceCH) return { ...HEALTH_INSURANCE_TERMS, startDate };
  const renewalMonthsByMode = { ends: 0, renews: values.renewalMonths || null, continues: 1 };
  return {
    startDate,
    printedLastDay,
    minTermMonths: printedLastDay ? 0 : values.minTermMonths,
    renewalMonths: renewalMode && renewalMonthsByMode[renewalMode],
    endMonths: renewalMode === 'continues' ? values.endMonths : [],
    // A contract that ends by itself needs no notice.
    noticeValue: noticeValue ?? (renewalMode === 'ends' ? 0 : null),
    noticeUnit,
    isHealthInsuranceCH: false,
  };
}

function parseAmountField({
  type,
  amount,
  currency,
}: FormValues): { amount: MinorUnits | null } | { error: FieldErrorCode } {
  if (type !== 'bill' || amount.trim() === '') return { amount: null };
  const result = parseAmount(amount);
  const isOtherCurrency = (findNamedCurrency(amount) ?? currency) !== currency;
  return 'amount' in result && isOtherCurrency ? { error: 'currencyMismatch' } : result;
}

/** `input` is null unless `errors` is empty. */
export function validateForm(
  values: FormValues,
  reminderOffsets: number[],
): { input: DocumentInput | null; errors: FormErrors } {
  const errors: FormErrors = {};
  const parsedAmount = parseAmountField(values);
  if ('error' in parsedAmount) errors.amount = parsedAmount.error;

  const result = documentInputSchema.safeParse({
    ...values,
    ...resolveTerms(values),
    amount: 'amount' in parsedAmount ? parsedAmount.amount : null,
    reminderOffsets,
  });
  for (const { path, message } of result.error?.issues ?? []) {
    const field = path[0] === 'renewalMonths' && !values.renewalMode ? 'renewalMode' : path[0];
    errors[field as keyof FormValues] ??= message as FieldErrorCode;
  }
  return { input: result.success && !errors.amount ? result.data : null, errors };
}
