const MAX_SEARCH_TERM_COUNT = 12;
const EXCERPT_CONTEXT_LENGTH = 24;
const EXCERPT_LENGTH = 120;

/** Letters that Unicode does not decompose, and the apostrophe that phone keyboards insert. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '’': "'",
};

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Lower case without accents. SQLite's own case folding covers ASCII only. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036fßœæøłđ’]/g, (character) => REPLACEMENTS[character] ?? '');
}

/** A document matches when it contains every term. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_TERM_COUNT);
}

/** Splits `text` into the runs that match one of `terms` and the runs between them. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  const characters = [...text];
  const normalizedCharacters = characters.map(normalizeSearchText);
  const normalizedText = normalizedCharacters.join('');
  const isMatchAt = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    let index = normalizedText.indexOf(term);
    for (; index !== -1; index = normalizedText.indexOf(term, index + term.length)) {
      isMatchAt.fill(true, index, index + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let endOffset = 0;
  characters.forEach((character, index) => {
    endOffset += normalizedCharacters[index]?.length ?? 0;
    const isMatch = isMatchAt[endOffset - 1] ?? false;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}

/** A form feed separates the text of two files. */
function splitLines(text: string, maxLineCount?: number): string[] {
  return text.replaceAll('\f', '\n').split('\n', maxLineCount);
}

/** The index in `line` of the first occurrence of `term`. */
function findMatchIndex(line: string, term: string): number {
  const normalizedLine = normalizeSearchText(line);
  if (normalizedLine.length === line.length) return normalizedLine.indexOf(term);
  // Characters such as `ß` and `…` have shifted the indexes.
  const [firstSegment] = splitByMatches(line, [term]);
  return firstSegment?.isMatch === false ? firstSegment.text.length : 0;
}

/**
 * The part of a line of `text` around the first occurrence of `term`, or null without one. A caller
 * that has stored `normalizedText` passes it, because normalizing is most of the cost.
 */
export function extractExcerpt(
  text: string,
  term: string,
  normalizedText = normalizeSearchText(text),
): string | null {
  const normalizedIndex = normalizedText.indexOf(term);
  if (normalizedIndex === -1) return null;
  const lineNumber = splitLines(normalizedText.slice(0, normalizedIndex)).length;
  const line = splitLines(text, lineNumber).at(-1) ?? '';

  const matchIndex = findMatchIndex(line, term);
  const startIndex = Math.max(0, matchIndex - EXCERPT_CONTEXT_LENGTH);
  const context = line.slice(startIndex, matchIndex);
  const prefix = startIndex > 0 ? `…${context.slice(context.indexOf(' ') + 1)}` : context;
  return (prefix + line.slice(matchIndex, matchIndex + EXCERPT_LENGTH)).replace(/\s+/g, ' ');
}
