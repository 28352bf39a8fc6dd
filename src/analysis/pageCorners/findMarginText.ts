import { range } from 'es-toolkit/math/range';

import type { GrayscaleImage } from '../../domain/geometry';
import { getSides, type Quadrilateral, type Vector } from './plane';
import { createCrossSections, type CrossSection } from './segments';

interface TextCandidate extends Vector {
  /** Relative to the brightness of the paper beside it, so that a shadow does not change it. */
  contrast: number;
}

/** In pixels outside the outline. */
const PAPER_DISTANCES = [-4, -2];
const TEXT_DISTANCES = range(3, 13);

/** In pixels: more than half the height of 10-point text. */
const TEXT_RADIUS = 2;

/** In pixels. Anything dark that is closer is the shadow of the sheet. */
const MIN_DARK_TEXT_DISTANCE = 5;

/** Relative to the paper. Text is light on a background below this, and dark otherwise. */
const MAX_BAND_BRIGHTNESS = 0.7;

/** Tables have more dark marks than light ones, such as the gaps between planks. */
const DARK_TEXT_WEIGHT = 0.7;

/** In gray levels: paper in a deep shadow. Dividing by less would amplify sensor noise. */
const MIN_PAPER_LEVEL = 90;

const MIN_CONTRAST = 0.023;

/** How many times stronger text is than the 90th percentile of the candidates. */
const TEXTURE_FACTOR = 1.7;

/**
 * Finds a line of text that runs just outside `outline`, too close or too faint for `findPrint`.
 * It shows that the side is a fold, a shadow or the start of a dark band, and not the paper's edge.
 */
export function findMarginText(image: GrayscaleImage, outline: Quadrilateral): Vector[] {
  const candidates = getSides(outline)
    .flatMap(([start, end]) => createCrossSections(image, start, end))
    .flatMap(measureCandidates);
  const contrasts = new Float32Array(candidates.map(({ contrast }) => contrast)).sort();
  const textureContrast = contrasts[Math.floor(0.9 * contrasts.length)] ?? 0;
  const threshold = MIN_CONTRAST + TEXTURE_FACTOR * textureContrast;
  return candidates.filter(({ contrast }) => contrast > threshold);
}

function measureCandidates(getSegment: CrossSection): TextCandidate[] {
  const paper = Math.max(...PAPER_DISTANCES.map((distance) => getSegment(distance).brightness));

  return TEXT_DISTANCES.map((distance) => {
    const { x, y, brightness, variation } = getSegment(distance);
    const inner = getSegment(distance - TEXT_RADIUS).brightness;
    const outer = getSegment(distance + TEXT_RADIUS).brightness;
    const isDarkBand = Math.max(inner, outer) < MAX_BAND_BRIGHTNESS * paper;
    if (!isDarkBand && distance < MIN_DARK_TEXT_DISTANCE) return { x, y, contrast: 0 };

    const lineContrast = isDarkBand
      ? brightness - Math.max(inner, outer)
      : DARK_TEXT_WEIGHT * (Math.min(inner, outer) - brightness);
    // Unlike a streak of wood grain, text varies along the segment more than its background does.
    const glyphContrast = variation - getSegment(distance + TEXT_RADIUS + 1).variation;
    if (lineContrast <= 0 || glyphContrast <= 0) return { x, y, contrast: 0 };
    const illumination = Math.max(paper, outer, MIN_PAPER_LEVEL);
    return { x, y, contrast: Math.sqrt(lineContrast * glyphContrast) / illumination };
  });
}
