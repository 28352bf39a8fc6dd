import { addDays, addMonths, MAX_DATE, type IsoDate, type Timestamp } from './dates';
import type { Bill, DocumentStatus, PaymentDetails } from './document';
import { selectRepeatingOffsets } from './reminderOffsets';
import { SUMMARY_DAY_COUNT } from './upcoming';

export const INTERVAL_MONTHS = [1, 3, 6, 12] as const;
export type IntervalMonths = (typeof INTERVAL_MONTHS)[number];

/** The values that a series gives to each new period. */
export interface BillTemplate extends PaymentDetails {
  title: string;
  issuer: string | null;
  notes: string | null;
  reminderOffsets: number[];
  usesDefaultOffsets: boolean;
  isPaidAutomatically: boolean;
}

/** A recurring bill. Each period is a bill of its own. */
export interface BillSeries extends BillTemplate {
  /** The id of the bill that started the series, which is period 0. */
  id: string;
  intervalMonths: IntervalMonths;
  /** The due date of period `anchorIndex`, from which later due dates count. */
  anchorDate: IsoDate;
  anchorIndex: number;
  /** The period at which the series was last changed. Only later periods are generated. */
  templateIndex: number;
  /** No period is due after this day. */
  endDate: IsoDate | null;
  /** The day on which the series was created. Periods due before it are not generated. */
  trackedSince: IsoDate;
  reusesPaymentSlip: boolean;
  deletedPeriodIndexes: number[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface ScheduledPeriod {
  periodIndex: number;
  dueDate: IsoDate;
}

export interface StoredPeriod extends ScheduledPeriod {
  status: DocumentStatus;
  isGenerated: boolean;
}

/** Deterministic, so that Undo and Merge never create a period twice. */
export function getPeriodId(seriesId: string, periodIndex: number): string {
  return periodIndex === 0 ? seriesId : `${seriesId}_${periodIndex}`;
}

export function hasPaymentSlip({ reference, qrPayload }: PaymentDetails): boolean {
  return reference !== null || qrPayload !== null;
}

/** The answer to "Same payment slip every time?". Null until the series has had a slip to ask about. */
export function getSlipAnswer(series: BillSeries): boolean | null {
  return series.reusesPaymentSlip && !hasPaymentSlip(series) ? null : series.reusesPaymentSlip;
}

export function getPeriodDueDate(series: BillSeries, periodIndex: number): IsoDate {
  return addMonths(series.anchorDate, (periodIndex - series.anchorIndex) * series.intervalMonths);
}

/** The periods after `afterIndex` that the user has not deleted, up to the end of the series. */
export function* generatePeriods(
  series: BillSeries,
  afterIndex: number,
): Generator<ScheduledPeriod> {
  for (let periodIndex = afterIndex + 1; ; periodIndex++) {
    const dueDate = getPeriodDueDate(series, periodIndex);
    if (dueDate > (series.endDate ?? MAX_DATE)) return;
    if (!series.deletedPeriodIndexes.includes(periodIndex)) yield { periodIndex, dueDate };
  }
}

/** A period appears this many days before it is due, for the summary and its first reminder. */
function getLeadDayCount(series: BillSeries): number {
  const offsets = selectRepeatingOffsets(series.reminderOffsets, series.intervalMonths);
  return Math.max(SUMMARY_DAY_COUNT, ...offsets);
}

/**
 * The generated periods that exist on `today`: all that are due, in the summary or about to remind,
 * and at least one that is still ahead.
 */
export function listExpectedPeriods(
  series: BillSeries,
  storedPeriods: readonly StoredPeriod[],
  today: IsoDate,
): ScheduledPeriod[] {
  const horizon = addDays(today, getLeadDayCount(series));
  const fixedPeriods = storedPeriods.filter((period) => !isManagedPeriod(series, period));
  const fixedIndexes = new Set(fixedPeriods.map(({ periodIndex }) => periodIndex));
  // A series with changing slips always has a period that the next slip can fill in.
  let hasPeriodAhead =
    series.reusesPaymentSlip &&
    fixedPeriods.some(({ status, dueDate }) => status === 'active' && dueDate > today);

  const expectedPeriods: ScheduledPeriod[] = [];
  for (const period of generatePeriods(series, series.templateIndex)) {
    if (hasPeriodAhead && period.dueDate > horizon) break;
    // A `trackedSince` after `today` comes from a wrong clock and must not hide any period.
    const isBeforeCreation = period.dueDate < series.trackedSince && series.trackedSince <= today;
    if (isBeforeCreation || fixedIndexes.has(period.periodIndex)) continue;
    expectedPeriods.push(period);
    hasPeriodAhead ||= period.dueDate > today;
  }
  return expectedPeriods;
}

/** The first day after `today` on which `listExpectedPeriods` can change. */
export function getNextGenerationDate(
  series: BillSeries,
  storedPeriods: readonly StoredPeriod[],
  today: IsoDate,
): IsoDate | null {
  const leadDayCount = getLeadDayCount(series);
  const changeDates = [series.trackedSince, ...storedPeriods.map(({ dueDate }) => dueDate)];
  for (const { dueDate } of generatePeriods(series, series.templateIndex)) {
    if (dueDate <= today) continue;
    const appearanceDate = addDays(dueDate, -leadDayCount);
    changeDates.push(appearanceDate, dueDate);
    if (appearanceDate > today) break;
  }
  return changeDates.filter((date) => date > today).sort()[0] ?? null;
}

/** True for a period that the series may rewrite or remove. */
export function isManagedPeriod(series: BillSeries, period: StoredPeriod): boolean {
  return period.isGenerated && period.periodIndex > series.templateIndex;
}

/** The generated periods that must not exist: they are after the end, or not expected yet. */
export function listObsoletePeriods(
  series: BillSeries,
  storedPeriods: readonly StoredPeriod[],
  expectedPeriods: readonly ScheduledPeriod[],
): StoredPeriod[] {
  const expectedIndexes = new Set(expectedPeriods.map(({ periodIndex }) => periodIndex));
  return storedPeriods.filter((period) =>
    isManagedPeriod(series, period)
      ? !expectedIndexes.has(period.periodIndex)
      : period.isGenerated && period.dueDate > (series.endDate ?? MAX_DATE),
  );
}

export function createPeriodBill(series: BillSeries, period: ScheduledPeriod): Bill {
  const paymentSlip = series.reusesPaymentSlip ? series : null;
  return {
    id: getPeriodId(series.id, period.periodIndex),
    type: 'bill',
    title: series.title,
    issuer: series.issuer,
    docDate: null,
    notes: series.notes,
    status: 'active',
    typeSuggested: null,
    typeConfidence: null,
    source: 'manual',
    createdAt: series.createdAt,
    // The oldest possible value, so that any user action on another phone wins a merge.
    updatedAt: series.createdAt,
    reminderOffsets: series.reminderOffsets,
    usesDefaultOffsets: series.usesDefaultOffsets,
    closedDate: null,
    isExpirySuspended: false,
    details: {
      amount: series.amount,
      currency: series.currency,
      dueDate: period.dueDate,
      iban: series.iban,
      creditorName: series.creditorName,
      reference: paymentSlip?.reference ?? null,
      referenceType: paymentSlip?.referenceType ?? null,
      qrPayload: paymentSlip?.qrPayload ?? null,
      fromQr: Boolean(paymentSlip?.qrPayload),
      paidAt: null,
      isPaidAutomatically: series.isPaidAutomatically,
      seriesId: series.id,
      periodIndex: period.periodIndex,
      isGenerated: true,
    },
  };
}
