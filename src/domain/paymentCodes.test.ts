import {
  findReferenceError,
  formatIban,
  formatReference,
  isQrIban,
  isValidCreditorReference,
  isValidIban,
  isValidQrReference,
  normalizeIban,
  normalizeReference,
} from './paymentCodes';

const IBAN = 'CH0808999000007153026';
const QR_IBAN = 'CH1230999000004827165';
const GERMAN_IBAN = 'DE45999000000048271650';
const QR_REFERENCE = '700000000482716002027030115';
const MISTYPED_QR_REFERENCE = '700000000482716002027030116';

test.each([
  'ch08 0899 9000 0071 5302 6',
  'IBAN: CH08-0899-9000-0071-5302-6',
  '\u200eCH08\u00a00899 9000\n0071 5302 6\u200b',
])('normalizes the IBAN %j', (text) => {
  expect(normalizeIban(text)).toBe(IBAN);
});

test.each([IBAN, QR_IBAN, 'LI21088100002324013AA', GERMAN_IBAN])('accepts the IBAN %s', (iban) => {
  expect(isValidIban(iban)).toBe(true);
});

test('ignores national check digits', () => {
  expect(isValidIban('BE41539007547035')).toBe(true);
});

test.each([
  ['a wrong checksum', 'CH0908999000007153026'],
  ['too few characters', 'CH001234'],
  ['a valid checksum and 22 characters', 'CH08008999000007153026'],
])('refuses an IBAN with %s', (_, iban) => {
  expect(isValidIban(iban)).toBe(false);
});

test('recognizes a QR-IBAN by its institution id', () => {
  expect([IBAN, QR_IBAN].filter(isQrIban)).toEqual([QR_IBAN]);
});

test.each([
  [QR_REFERENCE, true],
  [MISTYPED_QR_REFERENCE, false],
  [`0${QR_REFERENCE}`, false],
  ['0'.repeat(27), false],
])('the validity of the QR reference %s is %s', (reference, expectedValidity) => {
  expect(isValidQrReference(reference)).toBe(expectedValidity);
});

test.each([
  ['RF85482716202703', true],
  ['RF274827160202703TAL0115', true],
  ['RF284827160202703TAL0115', false],
  ['RF04', false],
])('the validity of the creditor reference %s is %s', (reference, expectedValidity) => {
  expect(isValidCreditorReference(reference)).toBe(expectedValidity);
});

test.each([
  ['70 00000 00482 71600 20270 30115', QR_REFERENCE],
  ['rf85 4827 1620 2703', 'RF85482716202703'],
  ['Invoice 12 / a', 'Invoice 12 / a'],
])('normalizes the reference "%s" to "%s"', (text, expectedReference) => {
  expect(normalizeReference(text)).toBe(expectedReference);
});

test.each([
  [QR_REFERENCE, QR_IBAN, null],
  [MISTYPED_QR_REFERENCE, null, 'qrReferenceInvalid'],
  [QR_REFERENCE.slice(1), null, 'qrReferenceInvalid'],
  ['Invoice 12', QR_IBAN, 'qrReferenceInvalid'],
  ['Invoice 12', IBAN, null],
  [MISTYPED_QR_REFERENCE, GERMAN_IBAN, null],
  ['RF86482716202703', IBAN, 'creditorReferenceInvalid'],
])('the error of reference %s with IBAN %s is %s', (reference, iban, expectedError) => {
  expect(findReferenceError(reference, iban)).toBe(expectedError);
});

test('groups an IBAN in fours', () => {
  expect(formatIban(IBAN)).toBe('CH08 0899 9000 0071 5302 6');
});

test.each([
  [QR_REFERENCE, '70 00000 00482 71600 20270 30115'],
  ['RF85482716202703', 'RF85 4827 1620 2703'],
  ['Invoice 1234567', 'Invoice 1234567'],
])('formats the reference "%s" as "%s"', (reference, expectedText) => {
  expect(formatReference(reference)).toBe(expectedText);
});
