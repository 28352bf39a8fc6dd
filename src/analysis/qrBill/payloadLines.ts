/** Zero-based line indexes, from chapter 4 of SIX's Implementation Guidelines for the QR-bill. */
export const LINE_INDEX = {
  qrType: 0,
  version: 1,
  codingType: 2,
  iban: 3,
  creditorName: 5,
  amount: 18,
  currency: 19,
  referenceType: 27,
  reference: 28,
  message: 29,
  trailer: 30,
  billingInformation: 31,
} as const;

/** The standard allows LF and CRLF; real bills also use CR. `trim` removes a byte order mark. */
export function splitPayloadLines(payload: string): string[] {
  return payload
    .trim()
    .split(/\r\n|\r|\n/)
    .map((line) => line.trim());
}
