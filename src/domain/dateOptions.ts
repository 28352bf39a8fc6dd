import { addDays, type IsoDate } from './dates';

/** The payment terms that are usual in Switzerland. */
const COMMON_TERM_DAYS = [30, 10];
const MAX_PRINTED_DATE_COUNT = 4;

/** A date that Review offers as a chip and never fills in by itself. */
export interface DateOption {
  date: IsoDate;
  /** Set for a guess: the payment term that leads to `date`. */
  termDays: number | null;
}

/** The other dates on the pages that are after `afterDate`, if given. */
export function listPrintedOptions(
  printedDates: readonly IsoDate[],
  excludedDates: readonly (IsoDate | null)[],
  afterDate: IsoDate | null,
): DateOption[] {
  return printedDates
    .filter((date) => !excludedDates.includes(date) && date > (afterDate ?? ''))
    .slice(0, MAX_PRINTED_DATE_COUNT)
    .map((date) => ({ date, termDays: null }));
}

/** The usual payment terms, counted from `startDate`. */
export function listTermOptions(startDate: IsoDate): DateOption[] {
  return COMMON_TERM_DAYS.map((termDays) => ({ date: addDays(startDate, termDays), termDays }));
}
