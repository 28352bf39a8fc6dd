/** A value for each position in the image, in pixels. */
export type Field = (x: number, y: number) => number;

const LATTICE_SIZE = 64;

/** A seeded pseudorandom generator (Mulberry32). */
export class Random {
  constructor(private state: number) {}

  getNumber(min: number, max: number): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  getBoolean(probability: number): boolean {
    return this.getNumber(0, 1) < probability;
  }

  pickItem<T>(items: readonly T[]): T {
    return items[Math.floor(this.getNumber(0, items.length))] as T;
  }

  /** Value noise from -1 to 1 whose features have the given size in pixels. */
  createNoise(featureWidth: number, featureHeight = featureWidth): Field {
    const lattice = new Float32Array(LATTICE_SIZE ** 2).map(() => this.getNumber(-1, 1));
    const getValue = (column: number, row: number): number =>
      lattice[(row * LATTICE_SIZE + column) & (lattice.length - 1)] ?? 0;
    return (x, y) => {
      const column = Math.floor(x / featureWidth);
      const row = Math.floor(y / featureHeight);
      const weight = x / featureWidth - column;
      const upper = interpolate(getValue(column, row), getValue(column + 1, row), weight);
      const lower = interpolate(getValue(column, row + 1), getValue(column + 1, row + 1), weight);
      return interpolate(upper, lower, y / featureHeight - row);
    };
  }
}

export function interpolate(start: number, end: number, weight: number): number {
  return start + (end - start) * weight;
}

/** Moves the origin of `field` to `origin` and rotates it by `angle` radians. */
export function transformField(field: Field, angle: number, origin = { x: 0, y: 0 }): Field {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return (x, y) =>
    field(
      (x - origin.x) * cosine + (y - origin.y) * sine,
      (y - origin.y) * cosine - (x - origin.x) * sine,
    );
}
