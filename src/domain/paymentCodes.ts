import { isQRIBAN, validateIBAN, ValidationErrorsIBAN } from 'ibantools';

export const REFERENCE_TYPES = ['QRR', 'SCOR', 'NON'] as const;
export type ReferenceType = (typeof REFERENCE_TYPES)[number];

const MOD10_CARRIES = '0946827135';

/** The stored form of an IBAN or reference: upper case, without spacing. */
export function normalizePaymentCode(text: string): string {
  // Text copied from a PDF or web page can hold zero-width and direction characters.
  return text.replace(/[\s\p{Cf}]/gu, '').toUpperCase();
}

/** Also removes the hyphens and the `IBAN` label that people paste with the number. */
export function normalizeIban(text: string): string {
  return normalizePaymentCode(text).replace(/^IBAN:?|[-.]/g, '');
}

/** Checks the country's length and format, and mod 97. `iban` is normalized. */
export function isValidIban(iban: string): boolean {
  // National check digits do not count: a rule that the library has wrong would block Save.
  return validateIBAN(iban).errorCodes.every(
    (code) => code === ValidationErrorsIBAN.WrongAccountBankBranchChecksum,
  );
}

/** A QR-IBAN has an institution id from 30000 to 31999 and requires a QR reference. */
export function isQrIban(iban: string): boolean {
  return isQRIBAN(iban);
}

/** 27 digits, not all zero, that end in a recursive mod-10 check digit. */
export function isValidQrReference(reference: string): boolean {
  if (!/^\d{27}$/.test(reference) || /^0+$/.test(reference)) return false;
  let carry = 0;
  for (const digit of reference) carry = Number(MOD10_CARRIES[(carry + Number(digit)) % 10]);
  return carry === 0;
}

/** ISO 11649: `RF`, two mod-97 check digits and 1 to 21 letters or digits. */
export function isValidCreditorReference(reference: string): boolean {
  if (!/^RF\d{2}[A-Z\d]{1,21}$/.test(reference)) return false;
  let remainder = 0;
  for (const character of reference.slice(4) + reference.slice(0, 4)) {
    remainder = Number(`${remainder}${parseInt(character, 36)}`) % 97;
  }
  return remainder === 1;
}

/** The type that a normalized reference claims by its form, or null for free text. */
export function detectReferenceType(reference: string): ReferenceType | null {
  if (reference === '') return 'NON';
  if (/^RF\d{2}/.test(reference)) return 'SCOR';
  // 26 or 28 digits are a QR reference with a typing error, not an invoice number.
  return /^\d{26,28}$/.test(reference) ? 'QRR' : null;
}

/** A structured reference loses its spacing. Free text, such as an invoice number, stays as typed. */
export function normalizeReference(text: string): string {
  const code = normalizePaymentCode(text);
  return detectReferenceType(code) === null ? text : code;
}

export function findReferenceError(
  reference: string,
  iban: string | null,
): 'qrReferenceInvalid' | 'creditorReferenceInvalid' | null {
  const referenceType = detectReferenceType(reference);
  const isForeignAccount = iban !== null && !/^(CH|LI)/.test(iban);
  if ((referenceType === 'QRR' && !isForeignAccount) || (iban !== null && isQrIban(iban))) {
    return isValidQrReference(reference) ? null : 'qrReferenceInvalid';
  }
  if (referenceType !== 'SCOR') return null;
  return isValidCreditorReference(reference) ? null : 'creditorReferenceInvalid';
}

export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?!$)/g, '$& ');
}

/** A QR reference in groups of five from the right, a creditor reference in groups of four. */
export function formatReference(reference: string): string {
  switch (detectReferenceType(reference)) {
    case 'QRR':
      return reference.replace(/\B(?=(\d{5})+$)/g, ' ');
    case 'SCOR':
      return formatIban(reference);
    default:
      return reference;
  }
}
