import { decodeQrCode } from '../../../test/decodeQrCode';
import { createPayload } from '../../analysis/__fixtures__/payloads';
import { renderSwissQrCode } from './swissQrCode';

/** From the SIX Implementation Guidelines for the QR-bill. */
const MAX_PAYLOAD_LENGTH = 997;

test.each([
  ['a short payload', createPayload()],
  [
    'umlauts and accents',
    createPayload({ creditorName: 'Bäckerei Müller-Rové', message: '5 € Ș' }),
  ],
  ['the longest payload', `${createPayload()}\n`.padEnd(MAX_PAYLOAD_LENGTH, 'Text 123/')],
])('the rendered code decodes at level M with %s', async (_, payload) => {
  const result = await decodeQrCode(renderSwissQrCode(payload));
  expect(result).toMatchObject({ text: payload, ecLevel: 'M' });
});

test('the Swiss cross covers 7 mm in the centre', () => {
  expect(renderSwissQrCode(createPayload())).toContain('x="19.5" y="19.5" width="7" height="7"');
});
