import { createPage } from '../__fixtures__/pages';
import { buildLayout } from './buildLayout';
import { locateSpan } from './locateSpan';

test("narrows a block's box to the words of the span", () => {
  const blocks = [{ text: 'Total 1.50', x: 0.25, y: 0.5, width: 0.5, height: 0.125 }];
  const layout = buildLayout([{ ...createPage(''), blocks }]);
  expect(locateSpan(layout, { start: 6, end: 10 }).box).toEqual({
    x: expect.closeTo(0.55),
    y: 0.5,
    width: expect.closeTo(0.2),
    height: 0.125,
  });
});

test('covers both lines of a wrapped span', () => {
  const page = createPage('Please pay this bill within thirty\ndays.');
  const layout = buildLayout([page]);
  const { box } = locateSpan(layout, {
    start: layout.text.indexOf('thirty'),
    end: layout.text.length,
  });
  expect(box.height).toBeGreaterThan(page.blocks[0].height * 2);
});

test('names the page of the span', () => {
  const layout = buildLayout([createPage('One'), createPage(''), createPage('Two')]);
  expect(locateSpan(layout, { start: 4, end: 7 }).pageIndex).toBe(2);
});
