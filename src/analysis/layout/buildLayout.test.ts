import { createPage } from '../__fixtures__/pages';
import { buildLayout } from './buildLayout';

const TABLE = createPage(`
  Arbeit              4 Std.                                  480.00
  Material und Fahrt        1                                  62.50
  Entsorgung                    2 Säcke                        18.00
  Mehrwertsteuer                      8.1 %                    45.40
  Total                                                       605.90`);

function tiltPage(page, slope) {
  const widthToHeight = page.width / page.height;
  const blocks = page.blocks.map((block) => ({
    ...block,
    y: block.y + Math.min(slope * block.x, slope * (block.x + block.width)) * widthToHeight,
    height: block.height + Math.abs(slope) * block.width * widthToHeight,
  }));
  return { ...page, blocks };
}

function readText(text) {
  return buildLayout([createPage(text)]).text;
}

test('orders blocks into rows and cells', () => {
  expect(readText('Datum    01.03.2027\nTotal    80.00')).toBe('Datum\t01.03.2027\nTotal\t80.00');
});

test.each([0.02, -0.05, 0.1])('keeps the rows of a page with slope %f', (slope) => {
  expect(buildLayout([tiltPage(TABLE, slope)]).text).toBe(buildLayout([TABLE]).text);
});

test('joins blocks that are single words', () => {
  const blocks = [
    { text: 'bis', x: 0.175, y: 0.1, width: 0.03, height: 0.012 },
    { text: 'Zahlbar', x: 0.1, y: 0.1, width: 0.07, height: 0.012 },
  ];
  expect(buildLayout([{ ...TABLE, blocks }]).text).toBe('Zahlbar bis');
});

test('joins a word that is hyphenated at the end of a line', () => {
  expect(readText('Es gilt eine Kündigungs-\nfrist von drei Monaten.')).toBe(
    'Es gilt eine Kündigungsfrist von drei Monaten.',
  );
});

test('keeps the sentences of two columns apart', () => {
  const text = readText(`
    The plan starts on the day      We may change the prices of
    that you sign.                  extras at any time.`);
  expect(text).toBe(
    'The plan starts on the day that you sign.\nWe may change the prices of extras at any time.',
  );
});

test('closes up a letter-spaced heading', () => {
  expect(readText('M A H N U N G')).toBe('MAHNUNG');
});

test('removes the dots that lead to a value', () => {
  expect(readText('Total ........ 80.00')).toBe('Total 80.00');
});
