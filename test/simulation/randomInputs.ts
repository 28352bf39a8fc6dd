import type { DocumentType } from '../../src/domain/document';
import type { BillInput, DocumentInput } from '../../src/domain/documentInput';
import type { DefaultOffsets, Settings } from '../../src/domain/settings';
import {
  createBillInput,
  createContractInput,
  createOtherInput,
  createWarrantyInput,
} from '../factories';
import type { Random } from '../photos/random';
import { shiftDays } from './calendar';

const TYPES: DocumentType[] = ['bill', 'bill', 'bill', 'warranty', 'contract', 'other'];

/** 02:30 is skipped or repeated by DST, and a late 23:45 arrives after midnight. */
const NOTIFY_TIMES = ['00:00', '02:30', '07:15', '09:00', '12:00', '18:00', '23:45'];

export function pickInteger(random: Random, min: number, max: number) {
  return Math.floor(random.getNumber(min, max + 1));
}

function pickOffsets(random: Random) {
  return [365, 90, 60, 30, 14, 7, 3, 1, 0].filter(() => random.getBoolean(0.3)).slice(-5);
}

function generateFields(random: Random, type: DocumentType, today: string): DocumentInput {
  const pickDate = (min: number, max: number) => shiftDays(today, pickInteger(random, min, max));
  switch (type) {
    case 'bill':
      return createBillInput({
        dueDate: pickDate(-10, 60),
        amount: random.pickItem([0, null, 4500, 12050, 184000]),
        isPaidAutomatically: random.getBoolean(0.15),
        intervalMonths: random.getBoolean(0.15) ? random.pickItem([1, 1, 3, 6, 12] as const) : null,
        recurrenceEndDate: random.getBoolean(0.4) ? pickDate(90, 900) : null,
      });
    case 'warranty':
      return createWarrantyInput({
        purchaseDate: pickDate(-400, 0),
        warrantyMonths: random.pickItem([6, 12, 24, 36]),
      });
    case 'contract': {
      const renewalMonths = random.pickItem([0, 0, 1, 3, 12, 12]);
      return createContractInput({
        startDate: pickDate(-700, 30),
        minTermMonths: random.pickItem([1, 12, 24]),
        renewalMonths,
        endMonths: renewalMonths === 1 ? random.pickItem([[], [3, 6, 9], [12]]) : [],
        ...random.pickItem([
          { noticeValue: 0, noticeUnit: 'days' },
          { noticeValue: 30, noticeUnit: 'days' },
          { noticeValue: 1, noticeUnit: 'months' },
          { noticeValue: 3, noticeUnit: 'months' },
        ] as const),
      });
    }
    case 'other':
      return createOtherInput({ expiryDate: pickDate(0, 900) });
  }
}

export function generateInput(random: Random, today: string): DocumentInput {
  const input = generateFields(random, random.pickItem(TYPES), today);
  return random.getBoolean(0.5) ? input : { ...input, reminderOffsets: pickOffsets(random) };
}

function generateBillEdit(random: Random, bill: BillInput): BillInput {
  return {
    ...bill,
    dueDate: shiftDays(bill.dueDate, random.pickItem([0, 0, -3, 1, 6])),
    amount: random.pickItem([bill.amount, 9900]),
    reminderOffsets: random.pickItem([bill.reminderOffsets, pickOffsets(random)]),
    appliesToLaterPeriods: bill.intervalMonths !== null && random.getBoolean(0.5),
  };
}

export function generateEdit(random: Random, input: DocumentInput, today: string): DocumentInput {
  if (input.type === 'bill') return generateBillEdit(random, input);
  if (random.getBoolean(0.5)) return { ...input, reminderOffsets: pickOffsets(random) };
  return generateFields(random, random.pickItem([input.type, input.type, 'warranty']), today);
}

export function generateSettingsChange(random: Random, defaultOffsets: DefaultOffsets) {
  return random.pickItem<Partial<Settings>>([
    { notifyTime: random.pickItem(NOTIFY_TIMES) },
    { notifyTime: random.pickItem(NOTIFY_TIMES) },
    { notificationsOn: random.getBoolean(0.7) },
    { followUpsOn: random.getBoolean(0.7) },
    { appLockOn: random.getBoolean(0.3) },
    { language: random.pickItem(['en', 'de', 'fr', 'it'] as const) },
    { defaultOffsets: { ...defaultOffsets, [random.pickItem(TYPES)]: pickOffsets(random) } },
  ]);
}
