import { formatCountdown } from './phrases';
import { getTranslator } from './translator';

test.each([
  [-3, '3 days late'],
  [-1, '1 day late'],
  [0, 'today'],
  [1, 'tomorrow'],
  [365, 'in 365 days'],
  [729, 'in 23 months'],
  [1100, 'in 3 years'],
])('a countdown of %i days is "%s"', (dayCount, expectedText) => {
  expect(formatCountdown(getTranslator('en'), dayCount)).toBe(expectedText);
});
