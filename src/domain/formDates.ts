import type { DateTime } from 'luxon';

import { calculateContractPeriod } from './contractPeriods';
import { addMonths, toIsoDate, type IsoDate } from './dates';
import { MAX_NOTICE, MAX_TERM_MONTHS, type ContractPeriod, type ContractTerms } from './document';
import type { FormValues } from './documentForm';
import { getContractTarget } from './documentStatus';
import { MAX_OFFSET_COUNT } from './reminderOffsets';
import { calculateFireAt } from './reminders/reminder';
import type { Settings } from './settings';
import { resolveTerms } from './validateForm';

interface ReminderChoice {
  offsets: number[];
  /** Set when every chosen offset is in the past. */
  notice: 'allPast' | 'onTheDayAdded' | null;
}

function isCountUpTo(max: number, value: number | null): value is number {
  return value !== null && value <= max;
}

/** Null while a term is missing or out of range. */
export function previewContract(
  values: FormValues,
  today: IsoDate,
): (ContractTerms & ContractPeriod) | null {
  const { startDate, minTermMonths, renewalMonths, noticeValue, ...otherTerms } =
    resolveTerms(values);
  if (
    startDate === null ||
    !isCountUpTo(MAX_TERM_MONTHS, minTermMonths) ||
    !isCountUpTo(MAX_TERM_MONTHS, renewalMonths) ||
    !isCountUpTo(MAX_NOTICE[otherTerms.noticeUnit], noticeValue)
  ) {
    return null;
  }
  const terms = { startDate, minTermMonths, renewalMonths, noticeValue, ...otherTerms };
  return { ...terms, ...calculateContractPeriod(terms, today) };
}

export function previewWarrantyEnd({
  purchaseDate,
  warrantyMonths,
  overriddenEndDate,
}: FormValues): IsoDate | null {
  return overriddenEndDate ?? (purchaseDate && addMonths(purchaseDate, warrantyMonths));
}

/** The date that the form's reminders count down to, or null while it is unknown. */
export function previewTargetDate(values: FormValues, today: IsoDate): IsoDate | null {
  switch (values.type) {
    case 'bill':
      return values.dueDate;
    case 'warranty':
      return previewWarrantyEnd(values);
    case 'contract': {
      const contract = previewContract(values, today);
      return contract && getContractTarget(contract, today).date;
    }
    case 'other':
      return values.expiryDate;
    case null:
      return null;
  }
}

/** The offsets to save. When all are past, "on the day" is added while that time is still ahead. */
export function resolveReminders(
  values: FormValues,
  { defaultOffsets, notifyTime }: Pick<Settings, 'defaultOffsets' | 'notifyTime'>,
  now: DateTime,
): ReminderChoice {
  const offsets = values.reminderOffsets ?? (values.type ? defaultOffsets[values.type] : []);
  const targetDate = previewTargetDate(values, toIsoDate(now));
  if (targetDate === null || offsets.length === 0) return { offsets, notice: null };

  const isAhead = (offset: number): boolean =>
    calculateFireAt(targetDate, offset, notifyTime, now.zone) > now;
  if (offsets.some(isAhead)) return { offsets, notice: null };
  // An automatic payment is done from the start of its due date, so it cannot remind on that day.
  const canRemindOnTheDay = isAhead(0) && !(values.type === 'bill' && values.isPaidAutomatically);
  if (values.keepsOffsets || targetDate === values.keptNoticeDate || !canRemindOnTheDay)
    return { offsets, notice: 'allPast' };
  return { offsets: [...offsets, 0].slice(-MAX_OFFSET_COUNT), notice: 'onTheDayAdded' };
}
