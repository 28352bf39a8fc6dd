import * as fc from 'fast-check';

import { analyzeText, createInput, createPage, suggestValues } from './__fixtures__/pages';
import { createPayload } from './__fixtures__/payloads';
import { analyzeDocument } from './analyzeDocument';
import { VOCABULARIES } from './vocabulary/vocabularies';

test('suggests nothing for an empty page', () => {
  expect(analyzeText('')).toEqual({
    type: null,
    typeConfidence: 0,
    suggestions: {},
    slips: [],
    hasUnrecognizedCode: false,
    printedDates: [],
    text: '',
    language: null,
  });
});

test('takes any document with a QR-bill for a bill', () => {
  expect(analyzeText('Mietvertrag', [createPayload()])).toMatchObject({
    type: 'bill',
    typeConfidence: 1,
  });
});

test('titles a QR-bill without text by its creditor', () => {
  expect(analyzeText('', [createPayload()]).suggestions.title).toEqual({
    value: 'Talstrom AG',
    source: 'qr',
    location: null,
  });
});

test('limits the title to 80 characters', () => {
  const payload = createPayload({ creditorName: 'A'.repeat(100) });
  expect(analyzeText('', [payload]).suggestions.title.value).toHaveLength(80);
});

test('reports a code that is not a QR-bill', () => {
  expect(analyzeText('', ['https://example.org']).hasUnrecognizedCode).toBe(true);
});

test('ignores another code beside a QR-bill', () => {
  expect(analyzeText('', ['https://example.org', createPayload()]).hasUnrecognizedCode).toBe(false);
});

test('ignores all codes in a country without QR-bills', () => {
  const input = { ...createInput(createPage('', [createPayload()])), country: 'DE' };
  expect(analyzeDocument(input)).toMatchObject({ slips: [], hasUnrecognizedCode: false });
});

test('does not take a birth date for the document date', () => {
  expect(suggestValues('Geb. 12.05.1991, Datum 09.01.2027, zahlbar bis 08.02.2027')).toMatchObject({
    docDate: '2027-01-09',
    dueDate: '2027-02-08',
  });
});

test('lists each printed date once, in reading order and without birth dates', () => {
  const { printedDates } = analyzeText(
    'Née le 04.05.1995\n\n\n\n20.03.2027\n01.03.2027\n20 mars 2027',
  );
  expect(printedDates).toEqual(['2027-03-20', '2027-03-01']);
});

describe('on arbitrary pages', () => {
  const phrases = Object.values(VOCABULARIES).flatMap((vocabulary) =>
    Object.values(vocabulary.phrases).flatMap((list) => list.split(/,\s*/).slice(0, 2)),
  );
  const values = [
    '01.03.2027',
    '31.12.2100',
    '5 mai 27',
    "1'080.50",
    '-3,00 €',
    '30 Tage',
    '999 years',
    'Talstrom AG',
    'CH08 0899 9000 0071 5302 6',
    ':',
    '.',
    'ab-',
    '(',
  ];
  const word = fc.oneof(
    fc.constantFrom(...phrases),
    fc.constantFrom(...values),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const fraction = fc.nat(20).map((step) => step / 100);
  const block = fc.record({
    text: fc.array(word, { maxLength: 6 }).map((words) => words.join(' ')),
    x: fraction,
    y: fraction,
    width: fraction,
    height: fraction,
  });
  const page = fc.record({
    width: fc.nat(2000),
    height: fc.nat(2000),
    blocks: fc.array(block, { maxLength: 25, size: 'max' }),
    qrPayloads: fc.array(
      word.map((text) => createPayload({ creditorName: text, message: text })),
      { maxLength: 1 },
    ),
  });
  const pages = fc.array(page, { maxLength: 3 });

  test('never throws, and locates every suggestion with finite numbers', () => {
    fc.assert(
      fc.property(pages, (pageContents) => {
        const { suggestions } = analyzeDocument(createInput(...pageContents));
        const coordinates = Object.values(suggestions).flatMap(({ location }) =>
          Object.values(location?.box ?? {}),
        );
        expect(coordinates.every(Number.isFinite)).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
