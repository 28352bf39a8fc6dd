import {
  addDays,
  addMonths,
  countMonthsBetween,
  getMonthNumber,
  getMonthStart,
  isWeekend,
  type IsoDate,
} from './dates';
import type { ContractDetails, ContractPeriod, ContractTerms } from './document';

/** Swiss basic health insurance ends on 31 December with one month's notice (KVG Art. 7(2)). */
export const HEALTH_INSURANCE_TERMS: Omit<ContractTerms, 'startDate'> = {
  minTermMonths: 0,
  printedLastDay: null,
  renewalMonths: 12,
  endMonths: [12],
  noticeValue: 1,
  noticeUnit: 'months',
  isHealthInsuranceCH: true,
};

/** New premiums arrive in October, so earlier reminders would be of no use. */
export const HEALTH_INSURANCE_OFFSETS = [30, 20, 7];

export function isRenewing(terms: ContractTerms): boolean {
  return terms.renewalMonths > 0;
}

/** False for a contract that ends by itself without notice. */
export function hasNoticeDeadline(terms: ContractTerms): boolean {
  return isRenewing(terms) || terms.noticeValue > 0;
}

/** The last weekday on which notice arrives in time. */
export function getLastNoticeDate(cancelDeadline: IsoDate): IsoDate {
  let date = addDays(cancelDeadline, -1);
  while (isWeekend(date)) date = addDays(date, -1);
  return date;
}

/** The last day on which the contract runs. */
export function getLastDay(period: ContractPeriod): IsoDate {
  return addDays(period.nextEndDate, -1);
}

/** The exclusive end of the first term, extended by `monthCount`. */
function extendFirstTerm(terms: ContractTerms, monthCount: number): IsoDate {
  if (terms.printedLastDay) return addMonths(addDays(terms.printedLastDay, 1), monthCount);
  return addMonths(terms.startDate, terms.minTermMonths + monthCount);
}

function createPeriod(terms: ContractTerms, nextEndDate: IsoDate): ContractPeriod {
  const addUnits = terms.noticeUnit === 'months' ? addMonths : addDays;
  return { nextEndDate, cancelDeadline: addUnits(nextEndDate, -terms.noticeValue) };
}

function* generateRenewalDates(terms: ContractTerms, minDate: IsoDate): Generator<IsoDate> {
  const elapsedMonths = countMonthsBetween(extendFirstTerm(terms, 0), minDate);
  const firstIndex = Math.max(0, Math.floor(elapsedMonths / terms.renewalMonths));
  for (let index = firstIndex; ; index++) {
    yield extendFirstTerm(terms, index * terms.renewalMonths);
  }
}

function* generateMonthEndDates(terms: ContractTerms, minDate: IsoDate): Generator<IsoDate> {
  const firstMonthStart = getMonthStart(addDays(extendFirstTerm(terms, 0), -1));
  const firstIndex = Math.max(0, countMonthsBetween(firstMonthStart, minDate) - 1);
  for (let index = firstIndex; ; index++) {
    const monthNumber = ((getMonthNumber(firstMonthStart) - 1 + index) % 12) + 1;
    if (terms.endMonths.includes(monthNumber)) yield addMonths(firstMonthStart, index + 1);
  }
}

/** The end dates of a renewing contract that are after `afterDate`, ascending and unbounded. */
function* generateEndDates(terms: ContractTerms, afterDate: IsoDate): Generator<IsoDate> {
  const generateDates = terms.endMonths.length > 0 ? generateMonthEndDates : generateRenewalDates;
  for (const endDate of generateDates(terms, afterDate)) {
    if (endDate > afterDate && endDate > terms.startDate) yield endDate;
  }
}

/** The periods of a renewing contract for which notice is still possible on `date`. Unbounded. */
export function* generateOpenPeriods(
  terms: ContractTerms,
  date: IsoDate,
): Generator<ContractPeriod> {
  for (const endDate of generateEndDates(terms, date)) {
    const period = createPeriod(terms, endDate);
    if (period.cancelDeadline > date) yield period;
  }
}

/** The first period for which notice is still possible, or the only one without renewal. */
export function calculateContractPeriod(terms: ContractTerms, today: IsoDate): ContractPeriod {
  const [openPeriod] = isRenewing(terms) ? generateOpenPeriods(terms, today) : [];
  return openPeriod ?? createPeriod(terms, extendFirstTerm(terms, 0));
}

/** The deadlines of a renewing contract after `afterDate`, up to and including `today`. */
export function listPassedDeadlines(
  terms: ContractTerms,
  afterDate: IsoDate,
  today: IsoDate,
): IsoDate[] {
  const deadlines: IsoDate[] = [];
  for (const { cancelDeadline } of generateOpenPeriods(terms, afterDate)) {
    if (cancelDeadline > today) break;
    deadlines.push(cancelDeadline);
  }
  return deadlines;
}

/** True while notice is still possible for a deadline that the user answered with "Kept". */
export function isKeptAhead({ keptDeadline }: ContractDetails, today: IsoDate): boolean {
  return keptDeadline !== null && keptDeadline > today;
}

/**
 * The period whose deadline passed last, unless the user answered that deadline with "Kept". A
 * deadline up to `trackedSince` counts only while its period still runs.
 */
export function findMissedPeriod(details: ContractDetails, today: IsoDate): ContractPeriod | null {
  if (!isRenewing(details)) return null;
  const deadline = listPassedDeadlines(
    details,
    details.keptDeadline ?? details.startDate,
    today,
  ).at(-1);
  if (!deadline) return null;
  const period = calculateContractPeriod(details, addDays(deadline, -1));
  return deadline > details.trackedSince || period.nextEndDate > today ? period : null;
}

/** The first day of the term that runs on `today`. */
export function calculateTermStart(terms: ContractTerms, today: IsoDate): IsoDate {
  if (!isRenewing(terms)) return terms.startDate;
  const longestTermMonths = Math.max(terms.renewalMonths, 12);
  let termStart = terms.startDate;
  for (const endDate of generateEndDates(terms, addMonths(today, -longestTermMonths - 1))) {
    if (endDate > today) break;
    termStart = endDate;
  }
  return termStart;
}
