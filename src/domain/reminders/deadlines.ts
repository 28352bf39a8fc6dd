import { generatePeriods, getPeriodId, type BillSeries } from '../billSeries';
import {
  calculateContractPeriod,
  generateOpenPeriods,
  getLastDay,
  getLastNoticeDate,
  isRenewing,
} from '../contractPeriods';
import { countMonthsBetween, getMonthNumber, MAX_DATE, type IsoDate } from '../dates';
import type { BillDetails, ContractDetails, ContractPeriod, ContractTerms } from '../document';
import type { TargetKind } from '../documentStatus';
import { selectRepeatingOffsets } from '../reminderOffsets';

type Payment = Pick<BillDetails, 'amount' | 'currency' | 'isPaidAutomatically'>;

/** One date to remind of, with the values that its notification shows. */
export interface Deadline {
  documentId: string;
  title: string;
  kind: TargetKind;
  targetDate: IsoDate;
  offsets: number[];
  /** Null unless the document is a bill. */
  payment: Payment | null;
}

/** The part of a stored document that its reminders depend on. */
export interface ReminderSource {
  /** The current target, with all of the document's offsets. */
  deadline: Deadline;
  contract: ContractDetails | null;
  /** The interval of the series that generated the bill. Null once the user has changed the bill. */
  intervalMonths: number | null;
}

export interface SeriesSource {
  series: BillSeries;
  /** At least those from `getFirstUpcomingIndex` on. */
  storedPeriodIndexes: number[];
}

function getPeriodMonths(terms: ContractTerms, period: ContractPeriod): number {
  if (terms.endMonths.length === 0) return terms.renewalMonths;
  const lastMonth = getMonthNumber(getLastDay(period));
  return Math.min(...terms.endMonths.map((month) => (lastMonth - month + 12) % 12 || 12));
}

function selectRenewalOffsets(contract: ContractDetails, offsets: number[]): number[] {
  const repeatingOffsets = selectRepeatingOffsets(offsets, getPeriodMonths(contract, contract));
  if (repeatingOffsets.length === offsets.length) return offsets;
  const firstPeriod = calculateContractPeriod(contract, contract.trackedSince);
  return contract.cancelDeadline <= firstPeriod.cancelDeadline ? offsets : repeatingOffsets;
}

/** The current target and, before the notice deadline of a contract that ends, its last day. */
export function listCurrentDeadlines(source: ReminderSource): Deadline[] {
  const { deadline, contract, intervalMonths } = source;
  if (intervalMonths !== null) {
    return [{ ...deadline, offsets: selectRepeatingOffsets(deadline.offsets, intervalMonths) }];
  }
  if (!contract || deadline.kind === 'contractEnd') return [deadline];
  if (isRenewing(contract)) {
    return [{ ...deadline, offsets: selectRenewalOffsets(contract, deadline.offsets) }];
  }
  return [deadline, { ...deadline, kind: 'contractEnd', targetDate: getLastDay(contract) }];
}

/** The notice deadlines after the current one, ascending. Empty unless the contract renews. */
export function* generateLaterContractDeadlines(source: ReminderSource): Generator<Deadline> {
  const { deadline, contract } = source;
  if (!contract || !isRenewing(contract)) return;
  for (const period of generateOpenPeriods(contract, contract.cancelDeadline)) {
    if (period.cancelDeadline > MAX_DATE) return;
    yield {
      ...deadline,
      targetDate: getLastNoticeDate(period.cancelDeadline),
      offsets: selectRepeatingOffsets(deadline.offsets, getPeriodMonths(contract, period)),
    };
  }
}

/** No generated period with a lower index is due on `today` or later. */
export function getFirstUpcomingIndex(series: BillSeries, today: IsoDate): number {
  const periodCount = countMonthsBetween(series.anchorDate, today) / series.intervalMonths;
  return Math.max(series.templateIndex + 1, series.anchorIndex + Math.ceil(periodCount));
}

/** The periods that are not stored yet, ascending, with the ids that they will have. */
export function* generateLaterBillDeadlines(
  { series, storedPeriodIndexes }: SeriesSource,
  today: IsoDate,
): Generator<Deadline> {
  const { title, amount, currency, isPaidAutomatically } = series;
  const offsets = selectRepeatingOffsets(series.reminderOffsets, series.intervalMonths);
  const periods = generatePeriods(series, getFirstUpcomingIndex(series, today) - 1);
  for (const { periodIndex, dueDate } of periods) {
    if (dueDate < today || storedPeriodIndexes.includes(periodIndex)) continue;
    yield {
      documentId: getPeriodId(series.id, periodIndex),
      title,
      kind: 'due',
      targetDate: dueDate,
      offsets,
      payment: { currency, amount, isPaidAutomatically },
    };
  }
}
