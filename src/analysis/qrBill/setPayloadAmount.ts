import { type MinorUnits, toDecimalString } from '../../domain/money';
import { normalizePaymentCode } from '../../domain/paymentCodes';
import { LINE_INDEX, splitPayloadLines } from './payloadLines';

/**
 * The same QR-bill with another amount. `payload` is one that `parseQrBill` accepts. Banks are
 * stricter than that parser, so the result also loses the deviations that it tolerates.
 */
export function setPayloadAmount(payload: string, amount: MinorUnits | null): string {
  const lines = splitPayloadLines(payload);
  lines[LINE_INDEX.amount] = amount === null ? '' : toDecimalString(amount);
  for (const index of [LINE_INDEX.iban, LINE_INDEX.reference]) {
    lines[index] = normalizePaymentCode(lines[index] ?? '');
  }
  return lines.join('\n');
}
