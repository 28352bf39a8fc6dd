import { pick } from 'es-toolkit/object/pick';

import {
  getPeriodDueDate,
  type BillSeries,
  type BillTemplate,
  type IntervalMonths,
} from './billSeries';
import { addDays, type IsoDate } from './dates';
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
}

function createTemplate(bill: Bill): BillTemplate {
  return {
    ...pick(bill, ['title', 'issuer', 'notes', 'reminderOffsets', 'usesDefaultOffsets']),
    ...pick(bill.details, ['amount', 'currency', 'iban', 'creditorName']),
    ...pick(bill.details, ['reference', 'referenceType', 'qrPayload']),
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
    isPaidAutomatically: bill.details.isPaidAutomatically,
    deletedPeriodIndexes: [],
    createdAt: bill.updatedAt,
    updatedAt: bill.updatedAt,
  };
}

/** Applies an edit of one period to the later ones. Earlier periods never change. */
export function applyPeriodEdit(series: BillSeries, edit: PeriodEdit): BillSeries {
  const { periodIndex, previous, bill, recurrence, appliesToLaterPeriods } = edit;
  const { dueDate, isPaidAutomatically } = bill.details;
  const changes: Partial<BillSeries> = {};

  if (appliesToLaterPeriods || recurrence.reusesPaymentSlip !== series.reusesPaymentSlip) {
    Object.assign(changes, createTemplate(bill));
  }
  // An unchanged due date keeps the anchor: 28 February must not replace 31 January.
  const movesDueDates = appliesToLaterPeriods && dueDate !== previous.details.dueDate;
  if (movesDueDates || recurrence.intervalMonths !== series.intervalMonths) {
    changes.anchorDate = dueDate;
    changes.anchorIndex = periodIndex;
  }
  if (recurrence.intervalMonths !== series.intervalMonths) {
    // With another interval, a later index is no longer the period that the user deleted.
    changes.deletedPeriodIndexes = series.deletedPeriodIndexes.filter(
      (index) => index < periodIndex,
    );
  }
  if (isPaidAutomatically !== previous.details.isPaidAutomatically) {
    changes.isPaidAutomatically = isPaidAutomatically;
  }

  const templateIndex = Object.keys(changes).length > 0 ? periodIndex : series.templateIndex;
  return { ...series, ...recurrence, ...changes, templateIndex };
}

export function endSeriesWith(series: BillSeries, periodIndex: number): BillSeries {
  return { ...series, endDate: getPeriodDueDate(series, periodIndex) };
}

export function endSeriesBefore(series: BillSeries, periodIndex: number): BillSeries {
  return { ...series, endDate: addDays(getPeriodDueDate(series, periodIndex), -1) };
}

export function excludePeriod(series: BillSeries, periodIndex: number): BillSeries {
  return { ...series, deletedPeriodIndexes: [...series.deletedPeriodIndexes, periodIndex] };
}
