import { maxBy } from 'es-toolkit/array/maxBy';
import { range } from 'es-toolkit/math/range';

import type { Size } from '../../domain/geometry';
import type { EdgePoint } from './findEdgePoints';
import { createUnitVector, type Line, type Vector } from './plane';

/** The lines of one direction. */
interface AngleBin {
  index: number;
  normal: Vector;
  points: EdgePoint[];
  /** Indexed by the offset of the line plus `maxOffset`. */
  votes: number[];
  /** The cached maximum of `votes`. */
  maxVotes: number | null;
  peakCount: number;
}

const BIN_COUNT = 90;

/** How many bins the direction of a point may differ from that of a line it votes for. */
const BIN_TOLERANCE = 5;

const MIN_VOTES = 40;

/** Keeps wood grain or rows of text from displacing the page edges that run across them. */
const MAX_PEAKS_PER_DIRECTION = 16;

/** Counts, for each line through the image, the weight of the edge points that lie along it. */
export class HoughAccumulator {
  private readonly maxOffset: number;
  private readonly bins: AngleBin[];
  /** For each bin, the bins within `BIN_TOLERANCE` of it. */
  private readonly neighborhoods: AngleBin[][];
  private readonly removedPoints = new Set<EdgePoint>();

  constructor(points: EdgePoint[], { width, height }: Size) {
    this.maxOffset = Math.ceil(Math.hypot(width, height));
    this.bins = range(BIN_COUNT).map((index) => ({
      index,
      normal: createUnitVector((index * Math.PI) / BIN_COUNT),
      points: [],
      votes: new Array<number>(2 * this.maxOffset + 1).fill(0),
      maxVotes: null,
      peakCount: 0,
    }));
    const wrappedBins = [...this.bins.slice(-BIN_TOLERANCE), ...this.bins, ...this.bins];
    this.neighborhoods = range(BIN_COUNT).map((index) =>
      wrappedBins.slice(index, index + 2 * BIN_TOLERANCE + 1),
    );
    for (const point of points) {
      this.bins[getBinIndex(point)]?.points.push(point);
      this.addVotes(point, point.weight);
    }
  }

  /** The line with the most votes, and all points of about its direction. */
  takePeak(): { line: Line; parallelPoints: EdgePoint[] } | null {
    const openBins = this.bins.filter(({ peakCount }) => peakCount < MAX_PEAKS_PER_DIRECTION);
    const bin = maxBy(openBins, getMaxVotes);
    if (!bin || getMaxVotes(bin) < MIN_VOTES) return null;
    const neighborhood = this.neighborhoods[bin.index] ?? [];
    neighborhood.forEach((neighbor) => neighbor.peakCount++);
    return {
      line: { normal: bin.normal, offset: bin.votes.indexOf(getMaxVotes(bin)) - this.maxOffset },
      parallelPoints: neighborhood.flatMap(({ points }) => points),
    };
  }

  removeVotes(points: EdgePoint[]): void {
    for (const point of points) {
      if (this.removedPoints.has(point)) continue;
      this.removedPoints.add(point);
      this.addVotes(point, -point.weight);
    }
  }

  private addVotes(point: EdgePoint, weight: number): void {
    const { x, y } = point;
    for (const bin of this.neighborhoods[getBinIndex(point)] ?? []) {
      const { normal, votes } = bin;
      const index = Math.round(normal.x * x + normal.y * y) + this.maxOffset;
      votes[index] = (votes[index] ?? 0) + weight;
      bin.maxVotes = null;
    }
  }
}

function getBinIndex({ angle }: EdgePoint): number {
  return Math.round((angle / Math.PI) * BIN_COUNT) % BIN_COUNT;
}

function getMaxVotes(bin: AngleBin): number {
  bin.maxVotes ??= Math.max(...bin.votes);
  return bin.maxVotes;
}
