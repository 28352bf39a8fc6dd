import { extractExcerpt, normalizeSearchText, parseSearchTerms, splitByMatches } from './search';

function markMatches(text, terms) {
  const segments = splitByMatches(text, terms);
  return segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('');
}

test.each([
  ['ÖKK', 'okk'],
  ['Zu\u0308rich', 'zurich'],
  ['Straße', 'strasse'],
  ['L’Œuvre', "l'oeuvre"],
  ['Pﬂege', 'pflege'],
])('normalizes "%s" to "%s"', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test('splits a query at any white space', () => {
  expect(parseSearchTerms('  Strom\u00a0ZÜRICH\n')).toEqual(['strom', 'zurich']);
});

test.each([
  ['Stromrechnung', ['rechnung'], 'Strom[rechnung]'],
  ['ÖKK Zürich', ['okk', 'zu'], '[ÖKK] [Zü]rich'],
  ['Zu\u0308rich', ['zu'], '[Zu\u0308]rich'],
  ['Große 🏠 Straße', ['strasse'], 'Große 🏠 [Straße]'],
  ['Gas, Gas', ['gas'], '[Gas], [Gas]'],
])('marks in "%s" the terms %j', (text, terms, expectedText) => {
  expect(markMatches(text, terms)).toBe(expectedText);
});

test('the excerpt is the line with the first match', () => {
  expect(extractExcerpt('Strom\nZähler 4711\nZähler 4712', 'zahler')).toBe('Zähler 4711');
});

test('the excerpt ends with the text of its file', () => {
  expect(extractExcerpt('Seite 1\fZähler 4711\fSeite 3', 'zahler')).toBe('Zähler 4711');
});

test('the excerpt of a long line starts at a word shortly before the match', () => {
  const line = 'Wir danken Ihnen für den Auftrag und verrechnen für den Zähler 4711';
  expect(extractExcerpt(line, 'zahler')).toBe('…und verrechnen für den Zähler 4711');
});

test('the excerpt of a line without spaces starts shortly before the match', () => {
  expect(extractExcerpt(`${'.'.repeat(200)}Total`, 'total')).toBe(`…${'.'.repeat(24)}Total`);
});

test('the excerpt holds the match when normalization lengthens the text before it', () => {
  expect(extractExcerpt(`${'… '.repeat(60)}Total ${'und '.repeat(60)}`, 'total')).toContain(
    'Total',
  );
});

test('there is no excerpt without a match', () => {
  expect(extractExcerpt('Strom', 'gas')).toBeNull();
});
