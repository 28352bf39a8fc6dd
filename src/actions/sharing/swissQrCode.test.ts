import { readFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { createPayload } from '../../analysis/__fixtures__/payloads';
import { renderSwissQrCode } from './swissQrCode';

/** From the SIX Implementation Guidelines for the QR-bill. */
const MAX_PAYLOAD_LENGTH = 997;

// Without `wasmBinary`, the library downloads its module.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

function decodeSvg(svg) {
  const page = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800">
    <svg x="80" y="80" width="640" height="640">${svg}</svg></svg>`;
  const options = { background: '#fff', font: { loadSystemFonts: false } };
  const { pixels, width, height } = new Resvg(page, options).render();
  const image = { data: new Uint8ClampedArray(pixels), width, height };
  return readBarcodes(image, { formats: ['QRCode'], textMode: 'Plain' });
}

test.each([
  ['a short payload', createPayload()],
  [
    'umlauts and accents',
    createPayload({ creditorName: 'Bäckerei Müller-Rové', message: '5 € Ș' }),
  ],
  ['the longest payload', `${createPayload()}\n`.padEnd(MAX_PAYLOAD_LENGTH, 'Text 123/')],
])('the rendered code decodes at level M with %s', async (_, payload) => {
  const [result] = await decodeSvg(renderSwissQrCode(payload));
  expect(result).toMatchObject({ text: payload, ecLevel: 'M' });
});

test('the Swiss cross covers 7 mm in the centre', () => {
  expect(renderSwissQrCode(createPayload())).toContain('x="19.5" y="19.5" width="7" height="7"');
});
