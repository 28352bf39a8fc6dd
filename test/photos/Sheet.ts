import type { Random } from './random';

const CELLS_PER_MILLIMETER = 2;

/** A sheet of paper to print on. Lengths are in millimeters; a tone of 1 is blank paper. */
export class Sheet {
  readonly tones: Float32Array;
  /** 1 for the cells of text and codes, which a crop must keep. Rules and fills are decoration. */
  readonly contentMask: Uint8Array;

  constructor(
    readonly width: number,
    readonly height: number,
    readonly inkTone: number,
    private readonly random: Random,
  ) {
    this.tones = new Float32Array(width * height * CELLS_PER_MILLIMETER ** 2).fill(1);
    this.contentMask = new Uint8Array(this.tones.length);
  }

  getCellIndex(x: number, y: number): number {
    const row = Math.floor(y * CELLS_PER_MILLIMETER);
    return row * this.width * CELLS_PER_MILLIMETER + Math.floor(x * CELLS_PER_MILLIMETER);
  }

  fillRectangle(x: number, y: number, width: number, height: number, tone = this.inkTone): void {
    this.fillCells(this.tones, x, y, width, height, tone);
  }

  strokeRectangle(x: number, y: number, width: number, height: number, thickness: number): void {
    this.fillRectangle(x, y, width, thickness);
    this.fillRectangle(x, y + height - thickness, width, thickness);
    this.fillRectangle(x, y, thickness, height);
    this.fillRectangle(x + width - thickness, y, thickness, height);
  }

  /** Words of random glyphs. A `strokeWidth` of 0.5 resembles 10-point type. */
  drawText(x: number, y: number, width: number, strokeWidth = 0.5, tone = this.inkTone): void {
    const advance = 4 * strokeWidth;
    for (let left = x; left + advance <= x + width; left += advance) {
      if (this.random.getBoolean(0.14)) continue;
      const rowCount = this.random.pickItem([4, 4, 5]);
      this.drawModules(left, y + (5 - rowCount) * strokeWidth, 3, rowCount, strokeWidth, tone);
    }
  }

  drawParagraph(x: number, y: number, width: number, height: number): void {
    for (let top = y; top + 3 <= y + height; top += 4.5) {
      this.drawText(x, top, width * this.random.getNumber(0.6, 1));
    }
  }

  drawQrCode(x: number, y: number, size: number): void {
    this.drawModules(x, y, size, size, 1, this.inkTone);
  }

  private drawModules(
    x: number,
    y: number,
    columnCount: number,
    rowCount: number,
    size: number,
    tone: number,
  ): void {
    this.fillCells(this.contentMask, x, y, columnCount * size, rowCount * size, 1);
    for (let row = 0; row < rowCount; row++) {
      for (let column = 0; column < columnCount; column++) {
        if (this.random.getBoolean(0.5)) continue;
        this.fillRectangle(x + column * size, y + row * size, size, size, tone);
      }
    }
  }

  private fillCells(
    cells: Float32Array | Uint8Array,
    x: number,
    y: number,
    width: number,
    height: number,
    value: number,
  ): void {
    for (let offset = 0; offset < height; offset += 1 / CELLS_PER_MILLIMETER) {
      cells.fill(value, this.getCellIndex(x, y + offset), this.getCellIndex(x + width, y + offset));
    }
  }
}
