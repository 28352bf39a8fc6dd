import { memoize } from 'es-toolkit/function/memoize';

import type { Span } from '../spans';

/** A word, a run of digits, or a sign that carries meaning or ends a phrase. */
export interface Token extends Span {
  text: string;
}

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;

const foldCharacter = memoize((character: string): string => {
  if ('’‘´′ʼ'.includes(character)) return "'";
  if ('‐‑–—−'.includes(character)) return '-';
  return character.normalize('NFD').charAt(0);
});

/** Lower case without accents. The length stays the same, so offsets hold for both texts. */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

export function splitIntoTokens(foldedText: string): Token[] {
  const pattern = /[a-zß]+|\d+|[\n\t,;:%@€$£¥₹]/g;
  const tokens: Token[] = [];
  for (let match = pattern.exec(foldedText); match; match = pattern.exec(foldedText)) {
    tokens.push({ text: match[0], start: match.index, end: pattern.lastIndex });
  }
  return tokens;
}
