import { addDays, countDaysBetween, getYear, type IsoDate } from '../../src/domain/dates';
import type { Creditor } from './companies';
import {
  createLetterhead,
  createParagraph,
  createPriceTable,
  createText,
  formatDate,
  LEFT_MARGIN,
  type LineItem,
  type SamplePage,
  sumLineItems,
} from './pageElements';
import { createPaymentSlip, type Payment } from './paymentSlip';

const PAYMENT_TERM_DAYS = 30;

export interface Invoice extends Payment {
  items: LineItem[];
}

export function createInvoice(creditor: Creditor, dueDate: IsoDate, items: LineItem[]): Invoice {
  const docDate = addDays(dueDate, -PAYMENT_TERM_DAYS);
  const year = getYear(docDate);
  const invoiceNumber = `${year}-00${413 + countDaysBetween(`${year}-01-01`, docDate)}`;
  const message = `Rechnung ${invoiceNumber}`;
  return { creditor, amount: sumLineItems(items), invoiceNumber, message, docDate, dueDate, items };
}

export function createInvoicePage(invoice: Invoice): SamplePage {
  return [
    ...createLetterhead(invoice.creditor, `Rechnung Nr. ${invoice.invoiceNumber}`),
    createText(`Rechnungsdatum ${formatDate(invoice.docDate)}`, LEFT_MARGIN, 65),
    createText(`Zahlbar bis ${formatDate(invoice.dueDate)}`, 90, 65, { isBold: true }),
    ...createPriceTable(76, invoice.items),
    ...createParagraph(150, ['Besten Dank für Ihr Vertrauen.']),
    ...createPaymentSlip(invoice),
  ];
}
