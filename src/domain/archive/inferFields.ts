import { uniq } from 'es-toolkit/array/uniq';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { calculateContractPeriod, getLastDay, HEALTH_INSURANCE_TERMS } from '../contractPeriods';
import { addDays, type IsoDate } from '../dates';
import type { BillDetails, ContractDetails, DocumentBase } from '../document';
import { MAX_OFFSET_COUNT, MAX_OFFSET_DAYS, sortOffsets } from '../reminderOffsets';
import type { ArchiveRecord } from './recordSchemas';

// An archive can have only the specification's fields. These functions infer the app's other fields.

type UntrackedContract = Omit<ContractDetails, 'trackedSince'>;

export function inferOffsets(
  reminders: readonly ArchiveRecord<'reminders'>[],
  defaultOffsets: readonly number[],
): Pick<DocumentBase, 'reminderOffsets' | 'usesDefaultOffsets'> {
  const usedOffsets = reminders
    .filter(({ state }) => state !== 'cancelled')
    .map(({ offsetDays }) => offsetDays)
    .filter((offset) => offset >= 0 && offset <= MAX_OFFSET_DAYS);
  const offsets = sortOffsets(uniq(usedOffsets)).slice(-MAX_OFFSET_COUNT);
  const defaults = sortOffsets(defaultOffsets);
  // An offset whose time was already past has no reminder, so the longest ones can be absent.
  const usesDefaultOffsets =
    offsets.length === 0 || isEqual(offsets, defaults.slice(-offsets.length));
  return { reminderOffsets: usesDefaultOffsets ? defaults : offsets, usesDefaultOffsets };
}

/** Without a `closedDate`, the next refresh would make a done or archived document active. */
export function inferClosedDate(
  { status, closedDate, updatedAt }: ArchiveRecord<'documents'>,
  bill: BillDetails | undefined,
): IsoDate | null {
  if (status === 'active' || status === 'expired') return null;
  if (status === 'done' && bill?.isPaidAutomatically) return closedDate;
  return closedDate ?? (bill?.paidAt ?? updatedAt).slice(0, 10);
}

function hasPlanningAidDates(contract: UntrackedContract): boolean {
  return contract.isHealthInsuranceCH && /-(11-30|12-01)$/.test(contract.cancelDeadline);
}

/** The app calculates a contract's dates from its terms, so the terms must yield the stored end. */
export function inferContractTerms(contract: UntrackedContract): UntrackedContract {
  if (hasPlanningAidDates(contract)) {
    const terms = { ...contract, ...HEALTH_INSURANCE_TERMS };
    return { ...terms, ...calculateContractPeriod(terms, addDays(contract.cancelDeadline, -1)) };
  }
  const lastDay = getLastDay(contract);
  const { nextEndDate } = calculateContractPeriod({ ...contract, noticeValue: 0 }, lastDay);
  if (nextEndDate === contract.nextEndDate || lastDay < contract.startDate) return contract;
  return { ...contract, printedLastDay: lastDay };
}
