import { createInput, createPage } from '../__fixtures__/pages';
import { parseText } from './parseText';

function readAmounts(text) {
  return parseText(createInput(createPage(text))).amounts.map(({ value }) => value);
}

test.each([
  "2'480.00",
  '2’480.–',
  '2 480,00',
  '2.480,00',
  '2,480.00',
  '2,480,00',
  '£2,480',
  '2480 CHF',
])('reads "%s"', (text) => {
  expect(readAmounts(text)).toEqual([248000]);
});

test.each(['-35.00', '35.00-', '£35.00 CR'])('reads "%s" as a credit', (text) => {
  expect(readAmounts(text)).toEqual([-3500]);
});

test.each(['2480', '8.10 %', '12.03.2027', 'CHE-111.222.333', '09,00', 'Mo-Fr 8'])(
  'finds no amount in "%s"',
  (text) => {
    expect(readAmounts(text)).toEqual([]);
  },
);
