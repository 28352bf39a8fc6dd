import { maxBy } from 'es-toolkit/array/maxBy';
import { union } from 'es-toolkit/array/union';
import { pick } from 'es-toolkit/object/pick';

import {
  getPeriodDueDate,
  getSlipAnswer,
  hasPaymentSlip,
  isManagedPeriod,
  type BillSeries,
  type BillTemplate,
  type IntervalMonths,
  type ScheduledPeriod,
  type StoredPeriod,
} from './billSeries';
import {
  addMonths,
  AVERAGE_DAYS_PER_MONTH,
  countDaysBetween,
  countMonthsBetween,
  getLaterDate,
  type IsoDate,
} from './dates';
import type { Bill } from './document';

export interface Recurrence {
  intervalMonths: IntervalMonths;
  endDate: IsoDate | null;
  reusesPaymentSlip: boolean;
}

interface PeriodEdit {
  periodIndex: number;
  previous: Bill;
  bill: Bill;
  recurrence: Recurrence;
  appliesToLaterPeriods: boolean;
  /** All periods of the series, after `bill` was stored. */
  storedPeriods: readonly StoredPeriod[];
}

const SLIP_FIELDS = ['iban', 'creditorName', 'reference', 'referenceType', 'qrPayload'] as const;

function createTemplate(bill: Bill): BillTemplate {
  return {
    ...pick(bill, ['title', 'issuer', 'notes', 'reminderOffsets', 'usesDefaultOffsets']),
    ...pick(bill.details, ['amount', 'currency', 'isPaidAutomatically', ...SLIP_FIELDS]),
  };
}

/** A series with `bill` as period 0. */
export function createSeries(bill: Bill, recurrence: Recurrence, today: IsoDate): BillSeries {
  return {
    ...createTemplate(bill),
    ...recurrence,
    id: bill.id,
    anchorDate: bill.details.dueDate,
    anchorIndex: 0,
    templateIndex: 0,
    trackedSince: today,
    deletedPeriodIndexes: [],
    createdAt: bill.updatedAt,
    updatedAt: bill.updatedAt,
  };
}

/** The end date in the form of a period, which can be due after its series has ended. */
export function getFormEndDate(series: BillSeries, dueDate: IsoDate): IsoDate | null {
  return series.endDate && getLaterDate(series.endDate, dueDate);
}

/** A change to the series leaves this period and earlier ones alone, like those paid by hand. */
function findLastAutomaticPayment(periods: readonly StoredPeriod[]): StoredPeriod | undefined {
  const paidPeriods = periods.filter(({ isGenerated, status }) => isGenerated && status === 'done');
  return maxBy(paidPeriods, ({ periodIndex }) => periodIndex);
}

/** The new interval counts from the edited bill, and starts after the last period that stays. */
function changeInterval(series: BillSeries, edit: PeriodEdit): Partial<BillSeries> {
  const { dueDate } = edit.bill.details;
  const { intervalMonths } = edit.recurrence;
  const fixedPeriods = edit.storedPeriods.filter(
    (period) => !isManagedPeriod(series, period) || period.status === 'done',
  );
  const last = maxBy(fixedPeriods, ({ periodIndex }) => periodIndex) ?? { ...edit, dueDate };
  const monthCount = Math.max(0, countMonthsBetween(dueDate, last.dueDate));
  return {
    anchorDate: addMonths(dueDate, monthCount - (monthCount % intervalMonths)),
    anchorIndex: last.periodIndex,
    // With another interval, a later index is no longer the period that the user deleted.
    deletedPeriodIndexes: series.deletedPeriodIndexes.filter((index) => index < last.periodIndex),
  };
}

/** Later due dates count from the edited bill, unless the interval was changed after it. */
function moveDueDates(series: BillSeries, edit: PeriodEdit): Partial<BillSeries> {
  const { periodIndex, previous, bill } = edit;
  const { dueDate } = bill.details;
  // Rounding ignores a move into the next month, such as from 27 June to 3 July.
  const monthsToAnchor = Math.round(
    countDaysBetween(previous.details.dueDate, series.anchorDate) / AVERAGE_DAYS_PER_MONTH,
  );
  const periodsToAnchor = series.anchorIndex - periodIndex;
  const hasLaterIntervalChange =
    periodsToAnchor > 0 && monthsToAnchor !== periodsToAnchor * series.intervalMonths;
  return hasLaterIntervalChange
    ? { anchorDate: addMonths(dueDate, monthsToAnchor) }
    : { anchorDate: dueDate, anchorIndex: periodIndex };
}

function getScheduleChanges(series: BillSeries, edit: PeriodEdit): Partial<BillSeries> {
  const { previous, bill, recurrence, appliesToLaterPeriods } = edit;
  const { dueDate } = bill.details;
  if (recurrence.intervalMonths !== series.intervalMonths) return changeInterval(series, edit);
  // An unchanged due date keeps the anchor: 28 February must not replace 31 January.
  if (!appliesToLaterPeriods || dueDate === previous.details.dueDate) return {};
  return moveDueDates(series, edit);
}

function getTemplateChanges(series: BillSeries, edit: PeriodEdit): Partial<BillTemplate> {
  const { previous, bill, recurrence, appliesToLaterPeriods } = edit;
  if (appliesToLaterPeriods) return createTemplate(bill);
  const { isPaidAutomatically } = bill.details;
  const isFirstAnswer = getSlipAnswer(series) === null && hasPaymentSlip(bill.details);
  const changesSlipAnswer =
    isFirstAnswer || recurrence.reusesPaymentSlip !== series.reusesPaymentSlip;
  return {
    ...(changesSlipAnswer && pick(bill.details, SLIP_FIELDS)),
    ...(isPaidAutomatically !== previous.details.isPaidAutomatically && { isPaidAutomatically }),
  };
}

/** Applies an edit of one period to the later ones. Earlier and paid periods never change. */
export function applyPeriodEdit(series: BillSeries, edit: PeriodEdit): BillSeries {
  const { periodIndex, previous, recurrence, appliesToLaterPeriods, storedPeriods } = edit;
  const keepsEndDate = recurrence.endDate === getFormEndDate(series, previous.details.dueDate);
  const endDate = keepsEndDate ? series.endDate : recurrence.endDate;
  const changes = { ...getScheduleChanges(series, edit), ...getTemplateChanges(series, edit) };
  const changed = { ...series, ...recurrence, endDate, ...changes };
  if (Object.keys(changes).length === 0) return changed;

  // A standing order that starts now has not paid the periods that are overdue.
  const startsAutomaticPayment = changed.isPaidAutomatically && !series.isPaidAutomatically;
  const overduePeriods = startsAutomaticPayment
    ? storedPeriods.filter(({ status }) => status === 'expired')
    : [];
  const templateIndex = Math.max(
    periodIndex,
    ...overduePeriods.map((period) => period.periodIndex),
    changed.anchorIndex,
    findLastAutomaticPayment(storedPeriods)?.periodIndex ?? 0,
    // The values that stay in the template were never meant for the periods before it.
    appliesToLaterPeriods ? 0 : series.templateIndex,
  );
  return { ...changed, templateIndex };
}

/** The due date before the user moved it. The series does not know those before its anchor. */
function getScheduledDate(series: BillSeries, { periodIndex, dueDate }: ScheduledPeriod): IsoDate {
  return periodIndex < series.anchorIndex ? dueDate : getPeriodDueDate(series, periodIndex);
}

/**
 * Later periods that are due already stay, so that no unpaid bill drops out of sight. Never extends
 * a series that ends earlier.
 */
export function endSeriesWith(
  series: BillSeries,
  period: ScheduledPeriod,
  today: IsoDate,
): BillSeries {
  const endDate = getLaterDate(getScheduledDate(series, period), today);
  return series.endDate !== null && series.endDate < endDate ? series : { ...series, endDate };
}

export function excludePeriods(series: BillSeries, periodIndexes: readonly number[]): BillSeries {
  return { ...series, deletedPeriodIndexes: union(series.deletedPeriodIndexes, periodIndexes) };
}
