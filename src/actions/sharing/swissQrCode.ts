import { encode } from 'uqr';

/** Millimetres, from the SIX Implementation Guidelines for the QR-bill. */
export const CODE_SIZE = 46;
const CROSS_SIZE = 7;

function renderCenteredRectangle(width: number, height: number, fill: string): string {
  const position = `x="${(CODE_SIZE - width) / 2}" y="${(CODE_SIZE - height) / 2}"`;
  return `<rect ${position} width="${width}" height="${height}" fill="${fill}"/>`;
}

/** An SVG of `payload` with error correction level M and the Swiss cross, without a quiet zone. */
export function renderSwissQrCode(payload: string): string {
  const { data: rows, size } = encode(payload, { ecc: 'M', border: 0 });
  const modules = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CODE_SIZE} ${CODE_SIZE}">`,
    `<path transform="scale(${CODE_SIZE / size})" d="${modules.join('')}" fill="#000"/>`,
    renderCenteredRectangle(CROSS_SIZE, CROSS_SIZE, '#fff'),
    renderCenteredRectangle(6, 6, '#000'),
    renderCenteredRectangle(3.9, 1.17, '#fff'),
    renderCenteredRectangle(1.17, 3.9, '#fff'),
    '</svg>',
  ].join('');
}
