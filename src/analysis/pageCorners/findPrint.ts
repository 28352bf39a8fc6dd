import { medianBy } from 'es-toolkit/math/medianBy';

import type { GrayscaleImage } from '../../domain/geometry';
import { measureStrokeContrast, TILE_SIZE, type Tile } from './tiles';

/** In gray levels: below pale, blurred text in a shadow. */
const MIN_GRADIENT = 3;

/** The ratio of `minGradient` to `maxGradient`. Wood grain, pens and shadow edges are below it. */
const MIN_ISOTROPY = 0.25;

/** The ratio of stroke contrast to `minGradient`. The corners of objects are below it. */
const MIN_STROKE_RATIO = 0.65;

/** The ratio of stroke contrast to `maxGradient`. Edges that cross wood grain are below it. */
const MIN_STROKE_TO_EDGE_RATIO = 0.55;

/** How many times stronger print is than the median tile, or than a blank tile near it. */
const MEDIAN_FACTOR = 4;
const BLANK_FACTOR = 2;

/** Those of `tiles` that appear to show text or a code, and not the texture of a table. */
export function findPrint(tiles: Tile[], image: GrayscaleImage): Tile[] {
  const medianGradient = medianBy(tiles, ({ minGradient }) => minGradient);
  const textureGradient = medianBy(tiles, ({ maxGradient }) => maxGradient);
  const findNearbyTiles = createNeighborSearch(tiles, 2, image.width);
  const candidates = tiles.filter(
    (tile) =>
      tile.minGradient > Math.max(MIN_GRADIENT, MIN_ISOTROPY * tile.maxGradient) &&
      (tile.minGradient > MEDIAN_FACTOR * medianGradient ||
        findNearbyTiles(tile).some((neighbor) => isBlankBackground(neighbor, tile))) &&
      hasStrokes(tile, image, textureGradient),
  );
  // A word spans several tiles; a crumb does not.
  const findAdjacentCandidates = createNeighborSearch(candidates, 1, image.width);
  return candidates.filter((tile) => findAdjacentCandidates(tile).length > 0);
}

/** On a textured table, print stands out only against the paper around it. */
function isBlankBackground(neighbor: Tile, tile: Tile): boolean {
  return (
    tile.minGradient > BLANK_FACTOR * neighbor.maxGradient &&
    Math.abs(neighbor.brightness - tile.brightness) < 3 * tile.maxGradient
  );
}

/** `textureGradient` is that of the table, whose own marks are no stronger. */
function hasStrokes(tile: Tile, image: GrayscaleImage, textureGradient: number): boolean {
  const minContrast = Math.max(
    MIN_STROKE_RATIO * tile.minGradient,
    MIN_STROKE_TO_EDGE_RATIO * tile.maxGradient,
    textureGradient,
  );
  return [image.width, 1].some(
    (stride) => measureStrokeContrast(image, tile, stride) > minContrast,
  );
}

/** The returned function lists the other `tiles` within `radius` rows and columns of a tile. */
function createNeighborSearch(
  tiles: Tile[],
  radius: number,
  imageWidth: number,
): (tile: Tile) => Tile[] {
  const tilesByPixelIndex = new Map(tiles.map((tile) => [tile.y * imageWidth + tile.x, tile]));
  const distance = radius * TILE_SIZE;
  return (tile) => {
    const neighbors: Tile[] = [];
    for (let y = tile.y - distance; y <= tile.y + distance; y += TILE_SIZE) {
      for (let x = tile.x - distance; x <= tile.x + distance; x += TILE_SIZE) {
        const neighbor = tilesByPixelIndex.get(y * imageWidth + x);
        if (neighbor?.x === x && neighbor !== tile) neighbors.push(neighbor);
      }
    }
    return neighbors;
  };
}
