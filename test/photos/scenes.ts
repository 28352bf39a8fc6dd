import type { Quadrilateral } from '../../src/analysis/pageCorners/plane';
import type { Size } from '../../src/domain/geometry';
import { createBill, createPaymentSlip, createReceipt } from './documents';
import { addShadow, createRoomLight } from './lighting';
import { createRectangle, projectSheet, type Pose } from './perspective';
import type { Field, Random } from './random';
import { Sheet } from './Sheet';
import { addClutter, createPlainTable, createTexturedTable } from './tables';

export interface Layer {
  sheet: Sheet;
  corners: Quadrilateral;
  paperTone: number;
  /** The number of panels between horizontal folds; 1 for a sheet that was never folded. */
  panelCount: number;
  /** How far the edges bend between the corners, in millimeters. */
  curl: number;
  /** The opacity of the shadow that the sheet casts on the table. */
  shadowStrength: number;
}

export interface Scene {
  frame: Size;
  table: Field;
  /** From bottom to top. The first is the page whose corners are expected. */
  layers: [Layer, ...Layer[]];
  light: Field;
  /** The weight of each neighbor in the blur kernel, from 0 to 1/3. */
  blur: number;
  /** The amplitude of the sensor noise in gray levels. */
  noise: number;
}

const PORTRAIT = { width: 300, height: 400 };
const LANDSCAPE = { width: 400, height: 300 };
const FLAT_PAPER = { paperTone: 1, panelCount: 1, curl: 0, shadowStrength: 0 };

/** Scenes with one sheet whose four edges are visible: its corners are expected. */
export const VISIBLE_EDGE_SCENES = {
  darkTable: (random) => createScene(random, createPlainTable(random, 0.06, 0.45)),
  lightTable: (random) => createScene(random, createPlainTable(random, 0.7, 0.93)),
  texturedTable: (random) => createScene(random, createTexturedTable(random)),
  recycledPaper: (random) => {
    const scene = createScene(random, createPlainTable(random, 0.98, 1));
    return { ...scene, layers: [{ ...scene.layers[0], paperTone: random.getNumber(0.8, 0.9) }] };
  },
  hardShadow: (random) => addHardShadow(createScene(random), random),
  clutter: (random) => {
    const scene = createScene(random);
    const objectCount = random.pickItem([1, 2, 3]);
    for (let index = 0; index < objectCount; index++) {
      scene.table = addClutter(scene.table, scene.frame, random);
    }
    return scene;
  },
  receipt: (random) => createScene(random, createTable(random), createReceipt(random)),
} satisfies Record<string, (random: Random) => Scene>;

/** Scenes without one clear outline: any result that keeps all content is acceptable. */
export const AMBIGUOUS_SCENES = {
  whiteTable: (random) => createScene(random, createPlainTable(random, 0.95, 1.03)),
  fillsFrame: (random) => {
    const pose = { fill: random.getNumber(1.05, 1.35), maxRotationDegrees: 3, maxTiltDegrees: 6 };
    const scene = createScene(random, createTable(random), createBill(random), pose);
    return random.getBoolean(0.5) ? addHardShadow(scene, random) : scene;
  },
  partlyOutside: (random) => {
    const scene = createScene(random);
    const angle = random.getNumber(0, 2 * Math.PI);
    scene.layers[0] = moveLayer(scene.layers[0], 90 * Math.cos(angle), 120 * Math.sin(angle));
    return random.getBoolean(0.5) ? addHardShadow(scene, random) : scene;
  },
  twoSheets: createTwoSheetScene,
  flatbedScan: (random) => {
    const pose = { fill: random.getNumber(0.97, 1.02), maxRotationDegrees: 1, maxTiltDegrees: 0 };
    const frame = { width: 283, height: 400 };
    const layer = createLayer(createBill(random), frame, pose, random);
    const lidTone = random.pickItem([0.1, 0.9, 1]);
    return { frame, table: () => lidTone, layers: [layer], light: () => 0.98, blur: 0, noise: 1 };
  },
  screenshot: createScreenshotScene,
} satisfies Record<string, (random: Random) => Scene>;

function createTable(random: Random): Field {
  return random.getBoolean(0.4) ? createTexturedTable(random) : createPlainTable(random, 0.06, 0.9);
}

function createScene(
  random: Random,
  table = createTable(random),
  sheet = random.getBoolean(0.9) ? createBill(random) : createPaymentSlip(random),
  pose: Pose = {
    fill: random.getNumber(0.62, 0.95),
    maxRotationDegrees: random.pickItem([5, 15, 45]),
    maxTiltDegrees: 28,
  },
): Scene {
  return {
    frame: PORTRAIT,
    table,
    layers: [createLayer(sheet, PORTRAIT, pose, random)],
    light: createRoomLight(PORTRAIT, random),
    blur: random.getNumber(0, 0.3),
    noise: random.getNumber(1, 6),
  };
}

function createLayer(sheet: Sheet, frame: Size, pose: Pose, random: Random): Layer {
  return {
    sheet,
    corners: projectSheet(sheet, frame, pose, random),
    paperTone: 1,
    panelCount: random.pickItem([1, 2, 3]),
    curl: random.getNumber(-2.5, 2.5),
    shadowStrength: random.getNumber(0, 0.3),
  };
}

function moveLayer(layer: Layer, offsetX: number, offsetY: number): Layer {
  const corners = layer.corners.map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY }));
  return { ...layer, corners: corners as Quadrilateral };
}

function addHardShadow(scene: Scene, random: Random): Scene {
  return { ...scene, light: addShadow(scene.light, random.getNumber(1, 5), scene.frame, random) };
}

/** Side by side, with a gap or an overlap. */
function createTwoSheetScene(random: Random): Scene {
  const halfFrame = { width: LANDSCAPE.width / 2, height: LANDSCAPE.height };
  const pose = { fill: random.getNumber(0.8, 0.98), maxRotationDegrees: 8, maxTiltDegrees: 8 };
  const secondSheet = random.pickItem([createBill, createPaymentSlip, createReceipt])(random);
  const left = createLayer(createBill(random), halfFrame, pose, random);
  const right = createLayer(secondSheet, halfFrame, pose, random);
  const scene: Scene = {
    ...createScene(random),
    frame: LANDSCAPE,
    layers: [left, moveLayer(right, random.getNumber(140, 220), 0)],
    light: createRoomLight(LANDSCAPE, random),
  };
  return random.getBoolean(0.3) ? addHardShadow(scene, random) : scene;
}

/** A white card on the background of an app, with a caption above or below the card. */
function createScreenshotScene(random: Random): Scene {
  const frame = { width: 185, height: 400 };
  const backgroundTone = random.pickItem([0.1, 0.3, 0.85, 0.94]);
  const screen = new Sheet(111, 240, backgroundTone < 0.5 ? 0.9 : 0.2, random);
  screen.fillRectangle(0, 0, screen.width, screen.height, backgroundTone);
  screen.drawText(8, random.pickItem([12, 36, 205]), random.getNumber(14, 90));
  const cardCorners = createRectangle(10, 80, { width: 165, height: 233 });
  return {
    frame,
    table: () => backgroundTone,
    layers: [
      { ...FLAT_PAPER, sheet: screen, corners: createRectangle(0, 0, frame) },
      { ...FLAT_PAPER, sheet: createBill(random), corners: cardCorners },
    ],
    light: () => 1,
    blur: 0,
    noise: 0,
  };
}
