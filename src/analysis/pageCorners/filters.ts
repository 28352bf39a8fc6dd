import type { GrayscaleImage } from '../../domain/geometry';

/** Averages blocks of 2 × 2 pixels. */
export function halveImage(image: GrayscaleImage): GrayscaleImage {
  const { pixels: source, width: stride } = image;
  const width = Math.floor(image.width / 2);
  const height = Math.floor(image.height / 2);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const upper = 2 * (y * stride + x);
      const lower = upper + stride;
      const upperSum = (source[upper] ?? 0) + (source[upper + 1] ?? 0);
      const lowerSum = (source[lower] ?? 0) + (source[lower + 1] ?? 0);
      pixels[y * width + x] = (upperSum + lowerSum) >> 2;
    }
  }
  return { width, height, pixels };
}

/**
 * A 3 × 3 morphological closing. It erases text, table rules, perforation lines and creases, and
 * leaves the boundary between two surfaces where it is.
 */
export function removeThinLines(image: GrayscaleImage): GrayscaleImage {
  const dilated = filterAndTranspose(filterAndTranspose(image, Math.max), Math.max);
  return filterAndTranspose(filterAndTranspose(dilated, Math.min), Math.min);
}

/** Filters each row. The result is transposed, so a second call filters the columns. */
function filterAndTranspose(
  { width, height, pixels: source }: GrayscaleImage,
  selectValue: (left: number, center: number, right: number) => number,
): GrayscaleImage {
  const pixels = new Uint8Array(source.length);
  for (let y = 0; y < height; y++) {
    let center = source[y * width] ?? 0;
    let left = center;
    for (let x = 0; x < width; x++) {
      const right = x + 1 < width ? (source[y * width + x + 1] ?? 0) : center;
      pixels[x * height + y] = selectValue(left, center, right);
      left = center;
      center = right;
    }
  }
  return { width: height, height: width, pixels };
}
