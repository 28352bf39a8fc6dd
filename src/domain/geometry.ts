/** Pixels, or points for a PDF page. */
export interface Size {
  width: number;
  height: number;
}

/** Fractions of the upright image from 0 to 1, with the origin at the top left. */
export interface Point {
  x: number;
  y: number;
}

/** Fractions of the upright image from 0 to 1, with the origin at the top left. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Corners {
  topLeft: Point;
  topRight: Point;
  bottomRight: Point;
  bottomLeft: Point;
}

/** A line of text, or a fragment of one. */
export interface TextBlock extends Box {
  text: string;
}

/** One byte per pixel in row-major order; 0 is black. */
export interface GrayscaleImage extends Size {
  pixels: Uint8Array;
}

/** The position of `box` on an image of `size`, enlarged by `padding` on each side. */
export function toFrame(
  box: Box,
  size: Size,
  padding: number,
): Size & { left: number; top: number } {
  return {
    left: box.x * size.width - padding,
    top: box.y * size.height - padding,
    width: box.width * size.width + 2 * padding,
    height: box.height * size.height + 2 * padding,
  };
}

/** The largest size with the proportions of `content` that fits into `container`. */
export function fitInto(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
