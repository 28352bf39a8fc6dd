import { createRectangle } from '../../../test/photos/perspective';
import { createImage } from '../../../test/photos/rectangles';
import { hasUnreliableSide } from './hasUnreliableSide';

const PAGE = { x: 44, y: 60, width: 212, height: 280, level: 220 };
const OUTLINE = createRectangle(PAGE.x, PAGE.y, PAGE);

describe('hasUnreliableSide', () => {
  test('is false for the edges of the paper', () => {
    expect(hasUnreliableSide(createImage(70, [PAGE]), OUTLINE)).toBe(false);
  });

  test('is true for a side that diverges from the edge into a footer band', () => {
    const [topLeft, topRight, bottomRight, { x, y }] = OUTLINE;
    const outline = [topLeft, topRight, bottomRight, { x, y: y + 8 }];
    expect(hasUnreliableSide(createImage(70, [PAGE]), outline)).toBe(true);
  });

  test('is true for a side at the border of the image', () => {
    const page = { ...PAGE, y: 5 };
    const outline = createRectangle(page.x, page.y, page);
    expect(hasUnreliableSide(createImage(70, [page]), outline)).toBe(true);
  });
});
