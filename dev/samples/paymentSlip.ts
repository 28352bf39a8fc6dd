import { range } from 'es-toolkit/math/range';

import { countDaysBetween, type IsoDate } from '../../src/domain/dates';
import { type MinorUnits, toDecimalString } from '../../src/domain/money';
import { formatIban, formatReference, isValidQrReference } from '../../src/domain/paymentCodes';
import type { Creditor } from './companies';
import { createText, formatAmount, type PageElement } from './pageElements';

export interface Payment {
  creditor: Creditor;
  amount: MinorUnits;
  invoiceNumber: string;
  message: string;
  docDate: IsoDate;
  dueDate: IsoDate;
}

// The measures of the Swiss QR-bill style guide, in millimetres.
const SLIP_TOP = 192;
const RECEIPT_WIDTH = 62;
const QR_CODE = { x: 67, y: SLIP_TOP + 17, size: 46 };

const EMPTY_ADDRESS = Array<string>(7).fill('');

export function createQrReference({ invoiceNumber, dueDate }: Payment): string {
  const digits = `730482${dueDate}${invoiceNumber}`.replace(/\D/g, '').padEnd(26, '0');
  const checkDigit = range(10).find((digit) => isValidQrReference(`${digits}${digit}`));
  return `${digits}${checkDigit}`;
}

/** Swico S1: tag 10 is the invoice number, 11 its date and 40 the payment term. */
function createBillingInformation({ invoiceNumber, docDate, dueDate }: Payment): string {
  const shortDate = docDate.slice(2).replaceAll('-', '');
  return `//S1/10/${invoiceNumber}/11/${shortDate}/40/0:${countDaysBetween(docDate, dueDate)}`;
}

export function createQrPayload(payment: Payment): string {
  const { qrIban, name, street, buildingNumber, postalCode, town } = payment.creditor;
  return [
    ['SPC', '0200', '1', qrIban],
    ['S', name, street, buildingNumber, postalCode, town, 'CH'],
    EMPTY_ADDRESS,
    [toDecimalString(payment.amount), 'CHF'],
    EMPTY_ADDRESS,
    ['QRR', createQrReference(payment)],
    [payment.message, 'EPD', createBillingInformation(payment)],
  ]
    .flat()
    .join('\n');
}

function createSwissCross(): PageElement[] {
  return [
    { width: 7, height: 7, color: '#ffffff' },
    { width: 6, height: 6, color: '#000000' },
    { width: 3.9, height: 1.2, color: '#ffffff' },
    { width: 1.2, height: 3.9, color: '#ffffff' },
  ].map((rectangle) => ({
    kind: 'rectangle',
    x: QR_CODE.x + (QR_CODE.size - rectangle.width) / 2,
    y: QR_CODE.y + (QR_CODE.size - rectangle.height) / 2,
    ...rectangle,
  }));
}

/** `y` counts from the top of the slip. */
function createField(x: number, y: number, heading: string, lines: string[]): PageElement[] {
  const fontSize = x < RECEIPT_WIDTH ? 8 : 10;
  return [
    createText(heading, x, SLIP_TOP + y, { fontSize: fontSize - 2, isBold: true }),
    ...lines.map((line, lineIndex) =>
      createText(line, x, SLIP_TOP + y + (lineIndex + 1) * fontSize * 0.44, { fontSize }),
    ),
  ];
}

/** The receipt and payment part at the bottom of a page, with no debtor. */
export function createPaymentSlip(payment: Payment): PageElement[] {
  const { qrIban, name, street, buildingNumber, postalCode, town } = payment.creditor;
  const account = [
    formatIban(qrIban),
    name,
    `${street} ${buildingNumber}`,
    `${postalCode} ${town}`,
  ];
  const reference = formatReference(createQrReference(payment));
  const amount = formatAmount(payment.amount, ' ');
  return [
    { kind: 'perforation', x: 0, y: SLIP_TOP, width: 210, height: 0 },
    { kind: 'perforation', x: RECEIPT_WIDTH, y: SLIP_TOP, width: 0, height: 105 },

    createText('Empfangsschein', 5, SLIP_TOP + 9, { isBold: true }),
    ...createField(5, 16, 'Konto / Zahlbar an', account),
    ...createField(5, 37, 'Referenz', [reference]),
    ...createField(5, 71, 'Währung', ['CHF']),
    ...createField(22, 71, 'Betrag', [amount]),
    ...createField(41, 85, 'Annahmestelle', []),

    createText('Zahlteil', QR_CODE.x, SLIP_TOP + 9, { isBold: true }),
    { kind: 'qrCode', ...QR_CODE, payload: createQrPayload(payment) },
    ...createSwissCross(),
    ...createField(QR_CODE.x, 71, 'Währung', ['CHF']),
    ...createField(88, 71, 'Betrag', [amount]),
    ...createField(120, 9, 'Konto / Zahlbar an', account),
    ...createField(120, 35, 'Referenz', [reference]),
    ...createField(120, 48, 'Zusätzliche Informationen', [
      payment.message,
      createBillingInformation(payment),
    ]),
  ];
}
