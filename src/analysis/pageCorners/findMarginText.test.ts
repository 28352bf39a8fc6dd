import { createRectangle } from '../../../test/photos/perspective';
import { createImage, createWord } from '../../../test/photos/rectangles';
import { findMarginText } from './findMarginText';

const PAGE = { x: 44, y: 60, width: 212, height: 280, level: 220 };
const OUTLINE = createRectangle(PAGE.x, PAGE.y, PAGE);

describe('findMarginText', () => {
  test('finds a faint light word on a dark background', () => {
    const image = createImage(70, [PAGE, ...createWord(70, 346, 85)]);
    expect(findMarginText(image, OUTLINE)).toContainEqual(expect.objectContaining({ y: 347 }));
  });

  test('finds a faint dark word on a light background', () => {
    const image = createImage(200, [PAGE, ...createWord(70, 346, 185)]);
    expect(findMarginText(image, OUTLINE)).toContainEqual(expect.objectContaining({ y: 347 }));
  });

  test('ignores a streak parallel to a side', () => {
    const streak = { x: 0, y: 346, width: 300, height: 2, level: 110 };
    expect(findMarginText(createImage(70, [PAGE, streak]), OUTLINE)).toEqual([]);
  });
});
