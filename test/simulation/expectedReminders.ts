// The reminder rules, written a second time and by brute force. Only types come from src/.
import { range } from 'es-toolkit/math/range';

import type { BillInput, ContractInput, DocumentInput } from '../../src/domain/documentInput';
import { getPreviousWeekday, shiftDays, shiftMonths } from './calendar';

/** Covers the oldest start date and the longest run. */
const CONTRACT_MONTH_COUNT = 240;

export const NO_END = '9999-12-31';

export interface ModelDocument {
  id: string;
  input: DocumentInput;
  /** Marked done or archived by the user. */
  isClosed: boolean;
  usesDefaultOffsets: boolean;
  /** The day on which a contract's terms were saved, or on which it was restored. */
  trackedSince: string;
  keptDeadline?: string;
  period?: { seriesId: string; index: number };
  /** A period of a recurring bill that the user has not changed. */
  isGenerated: boolean;
}

export interface ExpectedReminder {
  documentId: string;
  date: string;
  /** The first day on which the reminder is pointless, because its deadline has passed. */
  obsoleteFrom: string;
}

type Schedule = Omit<ExpectedReminder, 'documentId'>[];

function createSchedule(target: string, offsets: number[], obsoleteFrom = shiftDays(target, 1)) {
  return offsets.map((offset) => ({ date: shiftDays(target, -offset), obsoleteFrom }));
}

function limitOffsets(offsets: number[], monthCount: number) {
  return offsets.filter((offset) => offset <= Math.floor((monthCount * 365) / 12));
}

function scheduleBill(bill: BillInput, isGenerated: boolean): Schedule {
  const offsets = isGenerated
    ? limitOffsets(bill.reminderOffsets, bill.intervalMonths!)
    : bill.reminderOffsets;
  if (bill.isPaidAutomatically) {
    return createSchedule(bill.dueDate, offsets, bill.dueDate).filter(
      ({ date }) => date < bill.dueDate,
    );
  }
  const followUpOffsets = bill.amount === 0 ? [] : [-1, -8, -15];
  return createSchedule(bill.dueDate, [...offsets, ...followUpOffsets], NO_END);
}

function subtractNotice({ noticeUnit, noticeValue }: ContractInput, endDate: string) {
  return (noticeUnit === 'days' ? shiftDays : shiftMonths)(endDate, -noticeValue);
}

/** Every period of a renewing contract. Notice is too late from `deadline` on. */
export function listContractPeriods(contract: ContractInput) {
  const { startDate, minTermMonths, renewalMonths, endMonths } = contract;
  if (endMonths.length === 0) {
    return range(minTermMonths, CONTRACT_MONTH_COUNT, renewalMonths).map((monthCount) => ({
      deadline: subtractNotice(contract, shiftMonths(startDate, monthCount)),
      monthCount: renewalMonths,
    }));
  }
  const isEndMonth = (index: number) => endMonths.includes(((index + 12) % 12) + 1);
  const getEndDate = (index: number) => shiftMonths(`${startDate.slice(0, 4)}-02-01`, index);
  return range(CONTRACT_MONTH_COUNT)
    .filter(
      (index) => isEndMonth(index) && getEndDate(index) >= shiftMonths(startDate, minTermMonths),
    )
    .map((index) => ({
      deadline: subtractNotice(contract, getEndDate(index)),
      monthCount: range(1, 13).find((distance) => isEndMonth(index - distance))!,
    }));
}

function scheduleContract(contract: ContractInput, document: ModelDocument): Schedule {
  const offsets = contract.reminderOffsets;
  if (contract.renewalMonths === 0) {
    const endDate = shiftMonths(contract.startDate, contract.minTermMonths);
    const deadline = subtractNotice(contract, endDate);
    return [
      ...(contract.noticeValue > 0
        ? createSchedule(getPreviousWeekday(deadline), offsets, deadline)
        : []),
      ...createSchedule(shiftDays(endDate, -1), offsets),
    ];
  }
  return listContractPeriods(contract)
    .filter(({ deadline }) => deadline > document.trackedSince)
    .flatMap(({ deadline, monthCount }, index) => {
      if (deadline <= (document.keptDeadline ?? '')) return [];
      const periodOffsets = index === 0 ? offsets : limitOffsets(offsets, monthCount);
      return createSchedule(getPreviousWeekday(deadline), periodOffsets, deadline);
    });
}

function scheduleDocument(document: ModelDocument): Schedule {
  const { input } = document;
  switch (input.type) {
    case 'bill':
      return scheduleBill(input, document.isGenerated);
    case 'warranty':
      return createSchedule(
        shiftMonths(input.purchaseDate, input.warrantyMonths),
        input.reminderOffsets,
      );
    case 'contract':
      return scheduleContract(input, document);
    case 'other':
      return input.expiryDate ? createSchedule(input.expiryDate, input.reminderOffsets) : [];
  }
}

/** Every reminder in the document's life, follow-ups included. */
export function listExpectedReminders(document: ModelDocument): ExpectedReminder[] {
  return scheduleDocument(document).map((entry) => ({ ...entry, documentId: document.id }));
}
