import { uniqBy } from 'es-toolkit/array/uniqBy';
import { omit } from 'es-toolkit/object/omit';

import type { IsoDate } from '../domain/dates';
import type { Classification } from './fields/classifyDocument';
import { extractDueDate, findPrintedDueDates, selectNetDeadline } from './fields/extractDueDate';
import type { Mention } from './spans';
import { suggestFromQrBill } from './suggestFromQrBill';
import { createTextSuggestion } from './suggestFromText';
import { getCell } from './text/labelCells';
import { parseText } from './text/parseText';
import type { ParsedText } from './text/types';
import type { AnalysisInput, PaymentSlip, Suggestion, Suggestions } from './types';

export type DecodedSlip = Omit<PaymentSlip, 'suggestions'>;

interface SlipContext {
  input: AnalysisInput;
  content: ParsedText;
  classification: Classification;
  textSuggestions: Suggestions;
  decodedSlips: DecodedSlip[];
}

/** Completes the values of each QR-bill with those of the text. */
export function createPaymentSlips(context: SlipContext): PaymentSlip[] {
  const { content, textSuggestions, decodedSlips } = context;
  // A code without a reference or an amount states that there is none.
  const sharedSuggestions = omit(textSuggestions, [
    'dueDate',
    'amount',
    'reference',
    'referenceType',
  ]);
  return decodedSlips.map((slip) => {
    const dueDate = suggestDueDate(context, slip);
    const amount = suggestOpenAmount(context, slip);
    const suggestions = {
      ...sharedSuggestions,
      ...(dueDate && { dueDate }),
      ...(amount && { amount }),
      ...suggestFromQrBill(content, slip.qrBill, slip.pageIndex),
    };
    return { ...slip, suggestions };
  });
}

/** The printed total fills in an empty amount, unless it can be the sum of several slips. */
function suggestOpenAmount(
  { textSuggestions, decodedSlips }: SlipContext,
  { qrBill }: DecodedSlip,
): Suggestions['amount'] {
  const currency = textSuggestions.currency?.value ?? qrBill.currency;
  return decodedSlips.length === 1 && currency === qrBill.currency
    ? textSuggestions.amount
    : undefined;
}

function suggestDueDate(context: SlipContext, slip: DecodedSlip): Suggestion<IsoDate> | null {
  const messageDate = findMessageDueDate(context.input, slip.qrBill.message ?? '');
  if (messageDate) return { value: messageDate, source: 'qr', location: null };
  const printedDate = findPrintedDueDate(context, slip);
  return printedDate && createTextSuggestion(context.content, printedDate);
}

/** "Zahlbar bis 31.03.2027" or "2. Rate 30.06.2027". */
function findMessageDueDate(input: AnalysisInput, message: string): IsoDate | null {
  const blocks = [{ text: message, x: 0, y: 0, width: 1, height: 1 }];
  const content = parseText({ ...input, pages: [{ width: 1, height: 1, blocks, qrPayloads: [] }] });
  const dueDate = selectNetDeadline(content, findPrintedDueDates(content));
  return dueDate?.value ?? null;
}

function findPrintedDueDate(
  { content, classification, textSuggestions, decodedSlips }: SlipContext,
  slip: DecodedSlip,
): Mention<IsoDate> | null {
  const docDate = slip.qrBill.docDate ?? textSuggestions.docDate?.value ?? null;
  if (decodedSlips.length === 1) return extractDueDate(content, classification, docDate);

  // The codes of one page come in no reliable order, so its dates cannot be assigned to them.
  const slipPages = decodedSlips.map(({ pageIndex }) => pageIndex);
  if (slipPages.filter((pageIndex) => pageIndex === slip.pageIndex).length > 1) return null;

  const dueDates = findPrintedDueDates(content);
  const ownDates = dueDates.filter((date) => getCell(content, date).pageIndex === slip.pageIndex);
  const ownDate = selectNetDeadline(content, ownDates);
  if (ownDate) return ownDate;

  // A covering letter lists one date for each instalment.
  const schedule = uniqBy(dueDates, ({ value }) => value);
  const slipIndex = decodedSlips.indexOf(slip);
  if (schedule.length === decodedSlips.length) return schedule[slipIndex] ?? null;

  // A single deadline in the covering letter is that of the first slip.
  const deadline = slipIndex === 0 ? extractDueDate(content, classification, docDate) : null;
  const isOfLaterSlip =
    deadline && slipPages.slice(1).includes(getCell(content, deadline).pageIndex);
  return isOfLaterSlip ? null : deadline;
}
