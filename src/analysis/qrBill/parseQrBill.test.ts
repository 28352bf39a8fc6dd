import * as fc from 'fast-check';

import { createPayload } from '../__fixtures__/payloads';
import { parseQrBill } from './parseQrBill';

test('reads the fields of a QR-bill', () => {
  const payload = createPayload({
    message: 'Strom Februar',
    billingInformation: '//S1/11/270301/40/0:20',
  });
  expect(parseQrBill(payload)).toEqual({
    payload,
    iban: 'CH1230999000004827165',
    creditorName: 'Talstrom AG',
    amount: 12050,
    currency: 'CHF',
    referenceType: 'QRR',
    reference: '700000000482716002027030115',
    message: 'Strom Februar',
    docDate: '2027-03-01',
    dueDate: '2027-03-21',
    isNotice: false,
  });
});

test.each([
  ['CRLF', createPayload().replaceAll('\n', '\r\n')],
  ['CR', createPayload().replaceAll('\n', '\r')],
  ['a byte order mark', `\ufeff${createPayload()}`],
  ['trailing separators', `${createPayload()}\n\n`],
  ['lines after the trailer', `${createPayload()}\n\neBill/B/4100\nother\nmore`],
  ['a later minor version', createPayload({ version: '0230' })],
  ['malformed billing information', createPayload({ billingInformation: '//S1/11' })],
])('accepts %s', (_, payload) => {
  expect(parseQrBill(payload)?.amount).toBe(12050);
});

test.each([
  ['a web address', 'https://example.org'],
  ['the version of the draft', createPayload({ version: '0100' })],
  ['another coding type', createPayload({ codingType: '3' })],
  ['a missing trailer', createPayload({ trailer: '' })],
  ['an extra line before the trailer', createPayload({ message: 'one\ntwo' })],
  ['a missing IBAN', createPayload({ iban: ' ' })],
  ['an unknown currency', createPayload({ currency: 'GBP' })],
  ['a non-numeric amount', createPayload({ amount: '12x.50' })],
  ['a negative amount', createPayload({ amount: '-4.00' })],
  ['an amount above the maximum', createPayload({ amount: '1000000000.00' })],
])('rejects %s', (_, payload) => {
  expect(parseQrBill(payload)).toBeNull();
});

test.each([
  ['', null],
  ['NULL', null],
  ['1 204.30', 120430],
  ['19.9', 1990],
  ['75', 7500],
])('reads the amount "%s" as %s', (amount, expected) => {
  expect(parseQrBill(createPayload({ amount }))?.amount).toBe(expected);
});

test('removes the spaces from the IBAN and the reference', () => {
  const payload = createPayload({
    iban: 'CH12 3099 9000 0048 2716 5',
    reference: '70 00000 00482 71600 20270 30115',
  });
  expect(parseQrBill(payload)).toMatchObject({
    iban: 'CH1230999000004827165',
    reference: '700000000482716002027030115',
  });
});

test('keeps an IBAN that fails its checksum', () => {
  const iban = 'CH0030999000000000001';
  expect(parseQrBill(createPayload({ iban }))?.iban).toBe(iban);
});

test('recognizes a notice that is not for payment', () => {
  const payload = createPayload({ amount: '0.00', message: 'NE PAS UTILISER POUR LE PAIEMENT' });
  expect(parseQrBill(payload)?.isNotice).toBe(true);
});

test('does not take a zero amount alone for a notice', () => {
  expect(parseQrBill(createPayload({ amount: '0.00' }))?.isNotice).toBe(false);
});

test('never throws, and returns whole minor units, for arbitrary lines', () => {
  const line = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d. ]{0,14}$/));
  const billingInformation = fc.stringMatching(/^\/\/S1\/11\/\d{6}\/40\/[\d:;./\\]{0,12}$/);
  const overrides = fc.record(
    { iban: line, amount: line, message: line, billingInformation },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(overrides, (lines) => {
      expect(Number.isInteger(parseQrBill(createPayload(lines))?.amount ?? 0)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
