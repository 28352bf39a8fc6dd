import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';

import type { Concept, Vocabulary } from '../vocabulary/types';
import { VOCABULARIES } from '../vocabulary/vocabularies';
import { foldText } from './tokens';

/** The concepts of the vocabularies' phrase lists, and of their lists with values. */
export type TermConcept = Concept | 'number' | 'period' | 'dayPeriod' | 'frequency';

export interface Meaning {
  concept: TermConcept;
  /** The number, or the length of a period or frequency. 0 for other concepts. */
  value: number;
}

/** A node of a trie with one word on each edge. */
export interface PhraseNode {
  children: Map<string, PhraseNode>;
  meanings: Meaning[];
}

interface Lexicon {
  root: PhraseNode;
  exactWords: Set<string>;
  /** Words with a wildcard, by the first or last `STEM_LENGTH` letters of their stem. */
  wildcardWords: Map<string, Set<string>>;
  linkingWords: Set<string>;
  abbreviations: Set<string>;
  monthNumbers: Map<string, number>;
}

const STEM_LENGTH = 4;
const PHRASE_WORD = /\*?[a-zß]+\*?|\d+|[@€$£¥₹]/g;
/** Written-out umlauts, and letters that text recognition confuses. */
const EQUIVALENT_SPELLINGS: Record<string, string> = {
  ae: 'a',
  oe: 'o',
  ue: 'u',
  ß: 'ss',
  l: 'i',
  rn: 'm',
};
/** A final "rn" stays, so that `verlänger*` matches "verlängern". */
const VARIANT_SPELLING = /[aou]e|ß|l|rn(?!$)/g;

/** Built on first use, so that the app starts without this work. */
export const getLexicon = once((): Lexicon => {
  const vocabularies = Object.values(VOCABULARIES);
  const joinLists = (name: Exclude<keyof Vocabulary, 'phrases'>): string =>
    vocabularies.map((vocabulary) => vocabulary[name]).join();

  const lexicon: Lexicon = {
    root: createNode(),
    exactWords: new Set(),
    wildcardWords: new Map(),
    linkingWords: new Set(parsePhraseList(joinLists('linkingWords'))),
    abbreviations: new Set(parsePhraseList(joinLists('abbreviations'))),
    monthNumbers: parseValueList(joinLists('monthNames')),
  };
  for (const concept of Object.keys(VOCABULARIES.en.phrases) as Concept[]) {
    const list = vocabularies.map(({ phrases }) => phrases[concept]).join();
    for (const phrase of parsePhraseList(list)) addPhrase(lexicon, phrase, { concept, value: 0 });
  }
  for (const [concept, list] of [
    ['number', joinLists('numbers')],
    ['period', joinLists('periods')],
    ['dayPeriod', joinLists('dayPeriods')],
    ['frequency', joinLists('frequencies')],
  ] as const) {
    parseValueList(list).forEach((value, phrase) => addPhrase(lexicon, phrase, { concept, value }));
  }
  return lexicon;
});

export function parsePhraseList(list: string): string[] {
  return foldText(list).split(/,\s*/).filter(Boolean);
}

/** The trie edges that a folded word of a document can follow: itself and its wildcard forms. */
export const getEdgeKeys = memoize((word: string): string[] => {
  const { exactWords, wildcardWords } = getLexicon();
  const spelling = unifySpelling(word);
  const keys = exactWords.has(spelling) ? [spelling] : [];
  if (word.length < STEM_LENGTH) return keys;

  wildcardWords.get(`${spelling.slice(0, STEM_LENGTH)}*`)?.forEach((key) => {
    if (spelling.startsWith(key.slice(0, -1))) keys.push(key);
  });
  wildcardWords.get(`*${spelling.slice(-STEM_LENGTH)}`)?.forEach((key) => {
    if (spelling.endsWith(key.slice(1))) keys.push(key);
  });
  return keys;
});

function parseValueList(list: string): Map<string, number> {
  const entries = parsePhraseList(list).map((entry) => entry.split('='));
  return new Map(entries.map(([phrase = '', value]) => [phrase, Number(value)]));
}

function createNode(): PhraseNode {
  return { children: new Map(), meanings: [] };
}

/** Short words keep their spelling: "due" must not become "du". */
function unifySpelling(word: string): string {
  if (word.length < STEM_LENGTH) return word;
  return word.replace(VARIANT_SPELLING, (variant) => EQUIVALENT_SPELLINGS[variant] ?? variant);
}

function addPhrase(lexicon: Lexicon, phrase: string, meaning: Meaning): void {
  const words = phrase.match(PHRASE_WORD) ?? [];
  let node = lexicon.root;
  words.forEach((word, index) => {
    if (index > 0 && index < words.length - 1 && lexicon.linkingWords.has(word)) return;
    const key = unifySpelling(word);
    if (key.includes('*')) addWildcardWord(lexicon, key);
    else lexicon.exactWords.add(key);
    const child = node.children.get(key) ?? createNode();
    node.children.set(key, child);
    node = child;
  });
  if (node.meanings.every(({ concept }) => concept !== meaning.concept)) {
    node.meanings.push(meaning);
  }
}

function addWildcardWord({ wildcardWords }: Lexicon, key: string): void {
  const shortKey = key.endsWith('*')
    ? `${key.slice(0, STEM_LENGTH)}*`
    : `*${key.slice(-STEM_LENGTH)}`;
  wildcardWords.set(shortKey, (wildcardWords.get(shortKey) ?? new Set<string>()).add(key));
}
