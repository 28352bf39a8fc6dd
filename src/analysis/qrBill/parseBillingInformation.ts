import { addDays, type IsoDate } from '../../domain/dates';
import { createCalendarDate } from '../calendarDate';
import type { QrBill } from '../types';

const S1_PREFIX = '//S1';
const INVOICE_DATE_TAG = '11';
const CONDITIONS_TAG = '40';

/** `/tag/value`. A backslash escapes a slash or a backslash inside the value. */
const TAG_AND_VALUE = /\/([^/]*)\/((?:\\[\\/]|[^/])*)/g;
/** YYMMDD. Some generators append the time as HHmm or HHmmss. */
const INVOICE_DATE = /^(\d\d)(\d\d)(\d\d)(?:\d{4}|\d{6})?$/;
/** The entry without a discount in a list of `percent:days`, such as `2:10;0:30`. */
const NET_CONDITION = /(?:^|;)0(?:\.0+)?:(\d{1,3})(?:;|$)/;

/** Reads the dates of a line in Swico's S1 syntax. A malformed line gives no dates. */
export function parseBillingInformation(line: string): Pick<QrBill, 'docDate' | 'dueDate'> {
  const values = parseTagValues(line);
  const docDate = parseInvoiceDate(values.get(INVOICE_DATE_TAG) ?? '');
  const netDays = NET_CONDITION.exec(values.get(CONDITIONS_TAG) ?? '')?.[1];
  return { docDate, dueDate: docDate && netDays ? addDays(docDate, Number(netDays)) : null };
}

function parseTagValues(line: string): Map<string, string> {
  if (!line.startsWith(`${S1_PREFIX}/`)) return new Map();
  const matches = line.slice(S1_PREFIX.length).matchAll(TAG_AND_VALUE);
  return new Map(Array.from(matches, ([, tag = '', value = '']) => [tag, value]));
}

function parseInvoiceDate(value: string): IsoDate | null {
  const match = INVOICE_DATE.exec(value);
  if (!match) return null;
  return createCalendarDate(2000 + Number(match[1]), Number(match[2]), Number(match[3]));
}
