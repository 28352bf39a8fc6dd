import { classifyCrop } from './classifyCrop';
import { createRectangle } from './perspective';

const PHOTO = {
  image: { width: 100, height: 100 },
  expectedCorners: createRectangle(10, 10, { width: 80, height: 80 }),
  contentPoints: [{ x: 50, y: 11 }],
};

describe('classifyCrop', () => {
  test.each([
    { top: 0.085, expectedOutcome: 'accurate' },
    { top: 0.075, expectedOutcome: 'inaccurate' },
    { top: 0.115, expectedOutcome: 'contentLost' },
  ])('returns $expectedOutcome for a top side at $top', ({ top, expectedOutcome }) => {
    const corners = {
      topLeft: { x: 0.1, y: top },
      topRight: { x: 0.9, y: top },
      bottomRight: { x: 0.9, y: 0.9 },
      bottomLeft: { x: 0.1, y: 0.9 },
    };
    expect(classifyCrop(PHOTO, corners)).toBe(expectedOutcome);
  });
});
