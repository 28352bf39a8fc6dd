import { createInput, createPage } from '../__fixtures__/pages';
import { parseText } from './parseText';

function readDates(text, country = 'CH') {
  return parseText({ ...createInput(createPage(text)), country }).dates.map(({ value }) => value);
}

test.each([
  '01.03.2027',
  '1.3.27',
  '1. 3. 2027',
  '01,03.2027',
  'O1.O3.2027',
  '01/03/2027',
  '01-03-2027',
  '2027-03-01',
  '01 03 2027',
  '1. März 2027',
  '1er mars 2027',
  '1° marzo 2027',
  '1st of March 2027',
  'March 1, 2027',
  '01-MAR-27',
  '01 MAR/MARS 2027',
])('reads "%s"', (text) => {
  expect(readDates(text)).toEqual(['2027-03-01']);
});

test.each(['30.02.2027', '756.12.03.27', '01.03.27.88', '044 01 03 2027', '3 Boxen 2027'])(
  'finds no date in "%s"',
  (text) => {
    expect(readDates(text)).toEqual([]);
  },
);

test('puts the month first in the United States', () => {
  expect(readDates('01/03/2027', 'US')).toEqual(['2027-01-03']);
});

test('takes the order of day and month from an unambiguous date', () => {
  expect(readDates('01/03/2027\n01/28/2027')).toEqual(['2027-01-03', '2027-01-28']);
});

test('reads both dates of a period', () => {
  expect(readDates('01.01.2027-31.03.2027')).toEqual(['2027-01-01', '2027-03-31']);
});
