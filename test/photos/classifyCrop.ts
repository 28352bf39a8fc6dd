import {
  containsPoint,
  getDistance,
  type Quadrilateral,
} from '../../src/analysis/pageCorners/plane';
import type { Corners } from '../../src/domain/geometry';
import type { Photo } from './generatePhoto';

export type CropOutcome = 'accurate' | 'inaccurate' | 'wholeImage' | 'contentLost';

/** As a fraction of the longer edge of the image. */
const MAX_CORNER_ERROR = 0.02;

export function classifyCrop(photo: Photo, corners: Corners | null): CropOutcome {
  if (!corners) return 'wholeImage';
  const { width, height } = photo.image;
  const crop = [corners.topLeft, corners.topRight, corners.bottomRight, corners.bottomLeft].map(
    ({ x, y }) => ({ x: x * width, y: y * height }),
  ) as Quadrilateral;

  if (!photo.contentPoints.every((point) => containsPoint(crop, point))) return 'contentLost';

  const tolerance = MAX_CORNER_ERROR * Math.max(width, height);
  const isAccurate = photo.expectedCorners.every((expected) =>
    crop.some((actual) => getDistance(expected, actual) <= tolerance),
  );
  return isAccurate ? 'accurate' : 'inaccurate';
}
