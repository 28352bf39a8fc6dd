import { createInput, createPage } from '../__fixtures__/pages';
import { parseText } from './parseText';

function readDurations(text) {
  return parseText(createInput(createPage(text))).durations.map(({ value }) => value);
}

test.each([
  ['30 Tage', 30, 'days'],
  ['sechs Wochen', 42, 'days'],
  ['dreimonatige', 3, 'months'],
  ['zwei weitere Jahre', 24, 'months'],
  ['quatre-vingt-dix jours', 90, 'days'],
  ['un (1) an', 12, 'months'],
  ['anni cinque', 60, 'months'],
  ['24 (ventiquattro) mesi', 24, 'months'],
  ['twenty-four months', 24, 'months'],
  ['vierwöchige', 28, 'days'],
  ['Net 45', 45, 'days'],
])('reads "%s"', (text, count, unit) => {
  expect(readDurations(text)).toEqual([{ count, unit }]);
});

test.each(['1.5 years', 'twenty-seven days', 'Net 45.00', '10 jours ouvrés'])(
  'finds no duration in "%s"',
  (text) => {
    expect(readDurations(text)).toEqual([]);
  },
);

test('starts a duration at the first spelling of a repeated number', () => {
  const { text, durations } = parseText(createInput(createPage('within ninety (90) days')));
  expect(text.slice(durations[0].start)).toBe('ninety (90) days');
});
