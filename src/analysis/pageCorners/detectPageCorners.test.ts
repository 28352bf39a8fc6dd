import * as fc from 'fast-check';

import { classifyCrop } from '../../../test/photos/classifyCrop';
import { generatePhoto } from '../../../test/photos/generatePhoto';
import { Random } from '../../../test/photos/random';
import { createImage, createWord, HEIGHT, WIDTH } from '../../../test/photos/rectangles';
import { detectPageCorners } from './detectPageCorners';

const DARK_TABLE = 70;
const PAPER = 220;
const INK = 30;
const PAGE = { x: 44, y: 60, width: 212, height: 280, level: PAPER };

function createSpeckles(level) {
  const random = new Random(1);
  return Array.from({ length: 8000 }, () => ({
    x: Math.floor(random.getNumber(0, WIDTH - 1)),
    y: Math.floor(random.getNumber(0, HEIGHT - 1)),
    width: 2,
    height: 2,
    level,
  }));
}

function matchRectangle({ x, y, width, height }) {
  const cropMargin = 2;
  const left = expect.closeTo((x - cropMargin) / WIDTH);
  const right = expect.closeTo((x + width + cropMargin) / WIDTH);
  const top = expect.closeTo((y - cropMargin) / HEIGHT);
  const bottom = expect.closeTo((y + height + cropMargin) / HEIGHT);
  return {
    topLeft: { x: left, y: top },
    topRight: { x: right, y: top },
    bottomRight: { x: right, y: bottom },
    bottomLeft: { x: left, y: bottom },
  };
}

describe('detectPageCorners', () => {
  test('returns the corners as fractions of the image, with a margin', () => {
    expect(detectPageCorners(createImage(DARK_TABLE, [PAGE]))).toEqual(matchRectangle(PAGE));
  });

  test('finds a page that is darker than the table', () => {
    expect(detectPageCorners(createImage(235, [PAGE]))).toEqual(matchRectangle(PAGE));
  });

  test('includes a dark header band that reaches the edges of the page', () => {
    const band = { ...PAGE, height: 40, level: INK };
    const image = createImage(DARK_TABLE, [PAGE, band, ...createWord(70, 78, PAPER)]);
    expect(detectPageCorners(image)).toEqual(matchRectangle(PAGE));
  });

  test('includes the part of the page in a hard shadow', () => {
    const shadedTable = { x: 0, y: 280, width: WIDTH, height: 120, level: DARK_TABLE / 2 };
    const shadedPaper = { ...PAGE, y: 280, height: 60, level: PAPER / 2 };
    const image = createImage(DARK_TABLE, [PAGE, shadedTable, shadedPaper]);
    expect(detectPageCorners(image)).toEqual(matchRectangle(PAGE));
  });

  test('excludes a pen beside the page', () => {
    const pen = { x: 272, y: 100, width: 9, height: 150, level: 180 };
    expect(detectPageCorners(createImage(DARK_TABLE, [PAGE, pen]))).toEqual(matchRectangle(PAGE));
  });

  test('returns null when a word lies outside the outline', () => {
    const image = createImage(DARK_TABLE, [PAGE, ...createWord(70, 30, PAPER)]);
    expect(detectPageCorners(image)).toBeNull();
  });

  test('returns null when a shadow dims the text of a footer band on a textured table', () => {
    const shadedTableAndBand = { x: 0, y: 280, width: WIDTH, height: 120, level: 28 };
    const shadedPaper = { ...PAGE, y: 280, height: 60, level: 88 };
    const rectangles = [...createSpeckles(DARK_TABLE + 4), PAGE, shadedTableAndBand, shadedPaper];
    expect(detectPageCorners(createImage(DARK_TABLE, rectangles))).toEqual(matchRectangle(PAGE));

    const image = createImage(DARK_TABLE, [...rectangles, ...createWord(70, 346, 35)]);
    expect(detectPageCorners(image)).toBeNull();
  });

  test('returns null for a tinted box on a scanned page', () => {
    expect(detectPageCorners(createImage(255, [PAGE, ...createWord(70, 90, INK)]))).toBeNull();
  });

  test('returns null when the page leaves the frame past a fold', () => {
    const lowerPanel = { ...PAGE, y: 340, height: 60, level: 180 };
    expect(detectPageCorners(createImage(DARK_TABLE, [PAGE, lowerPanel]))).toBeNull();
  });

  test('returns null for a rectangle too small to be the page', () => {
    expect(
      detectPageCorners(createImage(DARK_TABLE, [{ ...PAGE, width: 60, height: 60 }])),
    ).toBeNull();
  });

  test('returns null for a uniform image', () => {
    expect(detectPageCorners(createImage(PAPER, []))).toBeNull();
  });

  test('returns null for any image of a few pixels', () => {
    const dimension = fc.integer({ min: 0, max: 20 });
    const bytes = fc.uint8Array({ minLength: 400, maxLength: 400 });
    fc.assert(
      fc.property(dimension, dimension, bytes, (width, height, pixels) => {
        const image = { width, height, pixels: pixels.slice(0, width * height) };
        expect(detectPageCorners(image)).toBeNull();
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('detectPageCorners on generated photos', () => {
  test.each(['lightTable', 'texturedTable'])('finds the page in the scene %s', (sceneName) => {
    const photo = generatePhoto(sceneName, 1);
    expect(classifyCrop(photo, detectPageCorners(photo.image))).toBe('accurate');
  });

  test.each([
    ['on a footer band that resembles the table', 'darkTable', 270],
    ['below a fold that meets the edge of a shadow', 'recycledPaper', 100098],
    ['between a table rule and the border of the image', 'partlyOutside', 1032],
  ])('keeps the text %s', (_description, sceneName, seed) => {
    const photo = generatePhoto(sceneName, seed);
    expect(classifyCrop(photo, detectPageCorners(photo.image))).not.toBe('contentLost');
  });

  test('returns null for two sheets side by side', () => {
    expect(detectPageCorners(generatePhoto('twoSheets', 1).image)).toBeNull();
  });
});
