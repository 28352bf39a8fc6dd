import { addDays, addMonths, getMonthStart, type IsoDate } from '../../src/domain/dates';
import type { BillInput } from '../../src/domain/documentInput';
import type { MinorUnits } from '../../src/domain/money';
import {
  ALPENSTROM,
  type Creditor,
  DENTAL_PRACTICE,
  FIRNSCHUTZ,
  GIPFELNET,
  HEALTH_INSURER,
} from '../samples/companies';
import { createInvoice, createInvoicePage } from '../samples/invoice';
import type { LineItem } from '../samples/pageElements';
import { createQrPayload, createQrReference } from '../samples/paymentSlip';
import type { EntryFields, HouseholdEntry } from './HouseholdEntry';
import type { TitleKey } from './titles';

type BillEntry = HouseholdEntry & { fields: EntryFields<BillInput> };

const DAYS_ADDED_BEFORE_DUE = 28;
const DAYS_PAID_BEFORE_DUE = 2;

function createBill(
  titleKey: TitleKey,
  issuer: string,
  dueDate: IsoDate,
  amount: MinorUnits,
): BillEntry {
  return {
    titleKey,
    issuer,
    addedDate: addDays(dueDate, -DAYS_ADDED_BEFORE_DUE),
    fields: {
      type: 'bill',
      amount,
      currency: 'CHF',
      dueDate,
      iban: null,
      reference: null,
      creditorName: null,
      qrPayload: null,
      isPaid: false,
      isPaidAutomatically: false,
      intervalMonths: null,
      recurrenceEndDate: null,
      reusesPaymentSlip: null,
      appliesToLaterPeriods: false,
    },
  };
}

function overrideFields(bill: BillEntry, fields: Partial<BillInput>): BillEntry {
  return { ...bill, fields: { ...bill.fields, ...fields } };
}

function createQrBill(
  titleKey: TitleKey,
  creditor: Creditor,
  dueDate: IsoDate,
  items: LineItem[],
): BillEntry {
  const invoice = createInvoice(creditor, dueDate, items);
  const bill = overrideFields(createBill(titleKey, creditor.name, dueDate, invoice.amount), {
    docDate: invoice.docDate,
    iban: creditor.qrIban,
    reference: createQrReference(invoice),
    creditorName: creditor.name,
    qrPayload: createQrPayload(invoice),
  });
  return { ...bill, pages: [createInvoicePage(invoice)] };
}

function listOpenBills(today: IsoDate): BillEntry[] {
  return [
    createQrBill('dentist', DENTAL_PRACTICE, addDays(today, -3), [
      ['Dentalhygiene, 30 Minuten', 7650],
      ['Fluoridierung', 750],
    ]),
    createQrBill('internet', GIPFELNET, addDays(today, 6), [
      ['Internet, Glasfaser', 5490],
      ['Miete Router', 500],
    ]),
    overrideFields(createBill('holidayFlat', 'Casa Ulivo Blu', addDays(today, 17), 34_000), {
      currency: 'EUR',
    }),
    createQrBill('homeInsurance', FIRNSCHUTZ, addDays(today, 26), [
      ['Hausratversicherung', 18_640],
      ['Privathaftpflicht', 9800],
    ]),
  ];
}

function listPaidBills(today: IsoDate): BillEntry[] {
  return [
    createBill('internet', GIPFELNET.name, addDays(today, -25), 5990),
    createBill('musicLessons', 'Musikschule Lindenwil', addDays(today, -33), 78_000),
    // The current electricity bill is not saved yet: it lies in front of the camera.
    createQrBill('electricity', ALPENSTROM, addDays(today, -65), [
      ['Strom, 344 kWh', 5160],
      ['Netznutzung und Abgaben', 4525],
    ]),
    createBill('glasses', 'Optik Weitblick', addDays(today, -112), 64_500),
    createBill('childcare', 'Verein Waldzeit', addDays(today, -170), 32_000),
    createBill('heating', 'Limmat Wohnen AG', addDays(today, -205), 91_235),
    createBill('bicycleService', 'Velowerk Speiche', addDays(today, -262), 18_900),
    createBill('taxes', 'Steueramt Lindenwil', addDays(today, -290), 124_600),
    createBill('travelPass', 'Seetal Mobil', addDays(today, -325), 48_500),
  ].map((bill) => ({ ...bill, doneDates: [addDays(bill.fields.dueDate, -DAYS_PAID_BEFORE_DUE)] }));
}

function listRecurringBills(today: IsoDate): BillEntry[] {
  const rent = createBill(
    'rent',
    'Limmat Wohnen AG',
    addMonths(getMonthStart(today), -11),
    184_000,
  );
  const firstPremiumDate = addMonths(addDays(today, 3), -5);
  const premium = createQrBill('healthPremium', HEALTH_INSURER, firstPremiumDate, [
    ['Grundversicherung, Monatsprämie', 38_840],
    ['Unfalldeckung', 2420],
  ]);
  return [
    overrideFields(rent, { intervalMonths: 1, isPaidAutomatically: true }),
    {
      ...overrideFields(premium, { intervalMonths: 1, reusesPaymentSlip: true }),
      doneDates: [0, 1, 2, 3, 4].map((periodIndex) => addMonths(firstPremiumDate, periodIndex)),
    },
  ];
}

export function listBills(today: IsoDate): HouseholdEntry[] {
  return [...listOpenBills(today), ...listPaidBills(today), ...listRecurringBills(today)];
}
