import {
  containsPoint,
  expandQuadrilateral,
  type Quadrilateral,
  type Vector,
} from '../../src/analysis/pageCorners/plane';
import type { GrayscaleImage, Size } from '../../src/domain/geometry';
import { createUnprojection } from './perspective';
import { Random } from './random';
import { AMBIGUOUS_SCENES, VISIBLE_EDGE_SCENES, type Layer } from './scenes';

const SCENES = { ...VISIBLE_EDGE_SCENES, ...AMBIGUOUS_SCENES };

export type SceneName = keyof typeof SCENES;

export interface Photo {
  image: GrayscaleImage;
  expectedCorners: Quadrilateral;
  /** The centers of the pixels that show text or a code. */
  contentPoints: Vector[];
}

interface Canvas extends Size {
  tones: Float32Array;
  contentMask: Uint8Array;
}

const SAMPLE_OFFSETS = [
  { x: 0.375, y: 0.125 },
  { x: 0.875, y: 0.375 },
  { x: 0.625, y: 0.875 },
  { x: 0.125, y: 0.625 },
];

/** In pixels, down and to the right. */
const SHADOW_OFFSET = 1.5;

/** In pixels: more than a curled edge and its shadow extend past the corners of a layer. */
const LAYER_MARGIN = 12;

/** The same `sceneName` and `seed` always give the same photo. */
export function generatePhoto(sceneName: SceneName, seed: number): Photo {
  const sceneNames = Object.keys(SCENES);
  const random = new Random(seed * sceneNames.length + sceneNames.indexOf(sceneName));
  const { frame, table, layers, light, blur, noise } = SCENES[sceneName](random);
  const { width, height } = frame;

  const tones = new Float32Array(width * height);
  const canvas = { width, height, tones, contentMask: new Uint8Array(tones.length) };
  forEachPixel(frame, (x, y, index) => {
    tones[index] = table(x, y);
  });
  layers.forEach((layer) => drawLayer(canvas, layer));

  const blurredTones = blurTones(blurTones(tones, 1, blur), width, blur);
  const levels = new Float32Array(tones.length);
  const contentPoints: Vector[] = [];
  forEachPixel(frame, (x, y, index) => {
    levels[index] =
      255 * (blurredTones[index] ?? 0) * light(x, y) + random.getNumber(-noise, noise);
    if (canvas.contentMask[index]) contentPoints.push({ x: x + 0.5, y: y + 0.5 });
  });
  return {
    image: { width, height, pixels: new Uint8Array(new Uint8ClampedArray(levels)) },
    expectedCorners: layers[0].corners,
    contentPoints,
  };
}

function forEachPixel(
  { width, height }: Size,
  visitPixel: (x: number, y: number, index: number) => void,
): void {
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) visitPixel(x, y, y * width + x);
  }
}

function drawLayer(canvas: Canvas, layer: Layer): void {
  const { tones, contentMask } = canvas;
  const { sheet } = layer;
  const findSheetPoint = createSheetMapping(layer);
  const bounds = expandQuadrilateral(layer.corners, LAYER_MARGIN);
  forEachPixel(canvas, (x, y, index) => {
    if (!containsPoint(bounds, { x, y })) return;
    const background = tones[index] ?? 0;
    let toneSum = 0;
    let contentSampleCount = 0;
    for (const offset of SAMPLE_OFFSETS) {
      const point = findSheetPoint(x + offset.x, y + offset.y);
      if (point) {
        const cellIndex = sheet.getCellIndex(point.x, point.y);
        toneSum += (sheet.tones[cellIndex] ?? 1) * layer.paperTone * getFoldShading(layer, point.y);
        contentSampleCount += sheet.contentMask[cellIndex] ?? 0;
      } else {
        const isShaded = findSheetPoint(x + offset.x - SHADOW_OFFSET, y + offset.y - SHADOW_OFFSET);
        toneSum += isShaded ? background * (1 - layer.shadowStrength) : background;
        contentSampleCount += contentMask[index] ?? 0;
      }
    }
    tones[index] = toneSum / SAMPLE_OFFSETS.length;
    contentMask[index] = contentSampleCount > 0 ? 1 : 0;
  });
}

/** Maps a position in the image to millimeters on the sheet, or to null beside the sheet. */
function createSheetMapping(layer: Layer): (x: number, y: number) => Vector | null {
  const { sheet, curl } = layer;
  const unprojectPoint = createUnprojection(layer.corners);
  return (imageX, imageY) => {
    const { x: u, y: v } = unprojectPoint(imageX, imageY);
    const x = u * sheet.width + 4 * curl * v * (1 - v);
    const y = v * sheet.height + 2 * curl * u * (1 - u);
    return x >= 0 && x < sheet.width && y >= 0 && y < sheet.height ? { x, y } : null;
  };
}

/** A crease is a dark line, and every second panel faces away from the light. */
function getFoldShading({ sheet, panelCount }: Layer, y: number): number {
  const panelHeight = sheet.height / panelCount;
  const panelIndex = Math.floor(y / panelHeight);
  const foldDistance = y - panelIndex * panelHeight;
  if (panelIndex > 0 && foldDistance < 1) return 0.8;
  return panelIndex % 2 === 0 ? 1 : 0.93 + (0.07 * foldDistance) / panelHeight;
}

function blurTones(tones: Float32Array, stride: number, weight: number): Float32Array {
  const blurredTones = new Float32Array(tones.length);
  for (let index = 0; index < tones.length; index++) {
    const tone = tones[index] ?? 0;
    const previous = tones[index >= stride ? index - stride : index] ?? 0;
    const next = tones[index + stride < tones.length ? index + stride : index] ?? 0;
    blurredTones[index] = weight * (previous + next) + (1 - 2 * weight) * tone;
  }
  return blurredTones;
}
