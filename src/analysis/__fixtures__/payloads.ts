import { LINE_INDEX } from '../qrBill/payloadLines';

type LineName = keyof typeof LINE_INDEX;

const DEFAULT_LINES = {
  qrType: 'SPC',
  version: '0200',
  codingType: '1',
  iban: 'CH1230999000004827165',
  creditorName: 'Talstrom AG',
  amount: '120.50',
  currency: 'CHF',
  referenceType: 'QRR',
  reference: '700000000482716002027030115',
  trailer: 'EPD',
};

export function createPayload(overrides: Partial<Record<LineName, string>> = {}): string {
  const lines: string[] = [];
  for (const [name, value] of Object.entries({ ...DEFAULT_LINES, ...overrides })) {
    lines[LINE_INDEX[name as LineName]] = value;
  }
  return lines.join('\n');
}
