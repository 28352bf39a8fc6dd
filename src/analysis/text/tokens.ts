import { memoize } from 'es-toolkit/function/memoize';

import type { Span } from '../spans';

/** A word, a run of digits, or a sign that carries meaning or ends a phrase. */
export interface Token extends Span {
  text: string;
}

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;
const LETTER_IN_NUMBER = /[ol](?<![a-z].)(?:(?=\d|[.,/]\d\d(?!\d))|(?<=[.,]\do)\b)/g;

const foldCharacter = memoize((character: string): string => {
  if ('’‘´′ʼ'.includes(character)) return "'";
  if ('‐‑–—−'.includes(character)) return '-';
  return character.normalize('NFD').charAt(0);
});

/** Lower case without accents. The length stays the same, so offsets hold for both texts. */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

/** Text recognition reads 0 as "O" and 1 as "l" in dates and amounts. */
export function repairDigits(foldedText: string): string {
  return foldedText.replace(LETTER_IN_NUMBER, (letter) => (letter === 'o' ? '0' : '1'));
}

export function splitIntoTokens(foldedText: string): Token[] {
  const pattern = /[a-zß]+|\d+|[\n\t,;:%@€$£¥₹]/g;
  const tokens: Token[] = [];
  for (let match = pattern.exec(foldedText); match; match = pattern.exec(foldedText)) {
    tokens.push({ text: match[0], start: match.index, end: pattern.lastIndex });
  }
  return tokens;
}
