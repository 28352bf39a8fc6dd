import { MAX_AMOUNT, parseDecimalString, type MinorUnits } from '../../domain/money';
import { normalizePaymentCode, REFERENCE_TYPES } from '../../domain/paymentCodes';
import type { QrBill } from '../types';
import { parseBillingInformation } from './parseBillingInformation';
import { LINE_INDEX, splitPayloadLines } from './payloadLines';

/** Readers ignore the minor version. `0100` is the draft of 2017, which has another layout. */
const SUPPORTED_VERSION = /^02\d\d$/;
/** Some generators serialize a missing amount as `null`. */
const EMPTY_AMOUNT = /^(?:null)?$/i;
const DECIMAL_AMOUNT = /^(?:\d{1,12}(?:\.\d{0,2})?|\.\d{1,2})$/;
const NOTICE_MESSAGES = [
  'NICHT ZUR ZAHLUNG VERWENDEN',
  'NE PAS UTILISER POUR LE PAIEMENT',
  'NON UTILIZZARE PER IL PAGAMENTO',
  'DO NOT USE FOR PAYMENT',
  'BETG DUVRAR PER IL PAJAMENT',
];

/** Null when `payload` is not a Swiss QR-bill. A failed checksum is left for the form to report. */
export function parseQrBill(payload: string): QrBill | null {
  const lines = splitPayloadLines(payload);
  const getLine = (name: keyof typeof LINE_INDEX): string => lines[LINE_INDEX[name]] ?? '';

  if (getLine('qrType') !== 'SPC' || getLine('trailer') !== 'EPD') return null;
  if (!SUPPORTED_VERSION.test(getLine('version')) || getLine('codingType') !== '1') return null;

  const iban = normalizePaymentCode(getLine('iban'));
  if (iban === '') return null;

  const currency = getLine('currency');
  if (currency !== 'CHF' && currency !== 'EUR') return null;

  const amount = parsePayloadAmount(getLine('amount'));
  if (amount === 'invalid') return null;

  const message = getLine('message');
  return {
    payload,
    iban,
    creditorName: getLine('creditorName') || null,
    amount,
    currency,
    referenceType: REFERENCE_TYPES.find((type) => type === getLine('referenceType')) ?? null,
    reference: normalizePaymentCode(getLine('reference')) || null,
    message: message || null,
    ...parseBillingInformation(getLine('billingInformation')),
    isNotice: amount === 0 && NOTICE_MESSAGES.some((text) => message.toUpperCase().includes(text)),
  };
}

function parsePayloadAmount(line: string): MinorUnits | null | 'invalid' {
  const text = line.replace(/\s/g, '');
  if (EMPTY_AMOUNT.test(text)) return null;
  if (!DECIMAL_AMOUNT.test(text)) return 'invalid';
  const amount = parseDecimalString(text);
  return amount > MAX_AMOUNT ? 'invalid' : amount;
}
