import { maxBy } from 'es-toolkit/array/maxBy';
import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';

import { type Language, LANGUAGES } from '../../domain/settings';
import { VOCABULARIES } from '../vocabulary/vocabularies';
import { parsePhraseList } from './lexicon';
import type { IndexedText } from './types';

const MIN_WORD_COUNT = 2;

const getFunctionWords = memoize((language: Language): string[] =>
  parsePhraseList(VOCABULARIES[language].functionWords),
);

const getAllFunctionWords = once(
  () => new Set(LANGUAGES.flatMap((language) => getFunctionWords(language))),
);

/** The language with the most distinct function words in the text. */
export function detectLanguage({ tokens }: IndexedText): Language | null {
  const words = new Set(tokens.map((token) => token.text));
  const countWords = (language: Language): number =>
    getFunctionWords(language).filter((word) => words.has(word)).length;
  const language = maxBy(LANGUAGES, countWords);
  return countWords(language) >= MIN_WORD_COUNT ? language : null;
}

export function isFunctionWord(foldedWord: string): boolean {
  return getAllFunctionWords().has(foldedWord);
}
