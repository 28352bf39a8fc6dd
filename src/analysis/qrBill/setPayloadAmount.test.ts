import { createPayload } from '../__fixtures__/payloads';
import { setPayloadAmount } from './setPayloadAmount';

test('replaces only the amount line', () => {
  const billingInformation = '//S1/11/270301';
  expect(setPayloadAmount(createPayload({ billingInformation }), 123400)).toBe(
    createPayload({ billingInformation, amount: '1234.00' }),
  );
});

test('leaves the amount to the payer for null', () => {
  expect(setPayloadAmount(createPayload(), null)).toBe(createPayload({ amount: '' }));
});

test.each([
  ['a byte order mark', `\ufeff${createPayload()}`],
  ['CR separators', createPayload().replaceAll('\n', '\r')],
  ['a trailing separator', `${createPayload()}\r\n`],
  ['spaces in the IBAN', createPayload({ iban: 'CH12 3099 9000 0048 2716 5' })],
  ['spaces in the reference', createPayload({ reference: '70 00000 00482 71600 20270 30115' })],
])('removes %s', (_, payload) => {
  expect(setPayloadAmount(payload, 12050)).toBe(createPayload());
});
