import { AVERAGE_DAYS_PER_MONTH } from './dates';

export const MAX_OFFSET_DAYS = 365;
export const MAX_OFFSET_COUNT = 5;

/** Descending, which is the order in which the reminders fire. */
export function sortOffsets(offsets: readonly number[]): number[] {
  return [...offsets].sort((first, second) => second - first);
}

/** An offset that is longer than the period would fire during an earlier period. */
export function selectRepeatingOffsets(offsets: readonly number[], periodMonths: number): number[] {
  return offsets.filter((offset) => offset <= periodMonths * AVERAGE_DAYS_PER_MONTH);
}
