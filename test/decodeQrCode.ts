import { Resvg } from '@resvg/resvg-js';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const IMAGE_WIDTH = 600;

// Without `wasmBinary`, zxing-wasm downloads its decoder.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/** Rasterizes the first SVG in `markup`, and reads it with a decoder that the app does not use. */
export async function decodeQrCode(markup: string) {
  const svg = markup.slice(markup.indexOf('<svg'), markup.indexOf('</svg>') + '</svg>'.length);
  const image = new Resvg(svg, {
    background: 'white',
    fitTo: { mode: 'width', value: IMAGE_WIDTH },
    font: { loadSystemFonts: false },
  }).render();
  const [code] = await readBarcodes(new Uint8Array(image.asPng()), {
    formats: ['QRCode'],
    textMode: 'Plain',
  });
  return code;
}
