import { findIndexFrom, getSpanAt, type Span } from '../spans';
import { getLexicon } from './lexicon';
import type { Token } from './tokens';
import type { IndexedText } from './types';

/** The end of a cell, or punctuation before a capital letter or a section number. */
const SENTENCE_BREAK = /[\n\t]|[.!?] (?=[A-ZÀ-Ü]|\(?\d[\d.)]{1,5} [A-ZÀ-Ü])/g;
/** An initial, or a German ordinal as in "1. Februar". */
const INITIAL_OR_ORDINAL = /(?:(?:^|[\s.(])[a-z]|(?:^|[\s(:-])\d\d?)$/;
/** Bounds the work for each value in text without punctuation. In characters. */
const MAX_CONTEXT_LENGTH = 320;
/** A label with its value. In characters. */
const MAX_FIELD_LENGTH = 60;

export function splitIntoSentences(text: string, foldedText: string, tokens: Token[]): Span[] {
  const { abbreviations } = getLexicon();
  const sentences: Span[] = [];
  let start = 0;
  for (const { 0: separator, index } of text.matchAll(SENTENCE_BREAK)) {
    if (separator === '. ') {
      const precedingText = foldedText.slice(Math.max(0, index - 4), index);
      const word = tokens[findIndexFrom(tokens, index) - 1];
      const isAbbreviation = word?.end === index && abbreviations.has(word.text);
      if (isAbbreviation || INITIAL_OR_ORDINAL.test(precedingText)) continue;
    }
    sentences.push({ start, end: index });
    start = index + separator.length;
  }
  if (start < text.length) sentences.push({ start, end: text.length });
  return sentences;
}

export function getSentence({ sentences }: IndexedText, span: Span): Span {
  const first = getSpanAt(sentences, span.start);
  const last = span.end <= first.end ? first : getSpanAt(sentences, span.end - 1);
  return {
    start: Math.max(first.start, span.start - MAX_CONTEXT_LENGTH),
    end: Math.min(last.end, span.end + MAX_CONTEXT_LENGTH),
  };
}

/** The part of the sentence before `span`, from the end of `previous` if that is in it too. */
export function getLeadingSpan(content: IndexedText, span: Span, previous?: Span): Span {
  return { start: Math.max(getSentence(content, span).start, previous?.end ?? 0), end: span.start };
}

/** The part of the sentence after `span`, up to `next` if that is in it too. */
export function getTrailingSpan(content: IndexedText, span: Span, next?: Span): Span {
  return {
    start: span.end,
    end: Math.min(getSentence(content, span).end, next?.start ?? Infinity),
  };
}

export function isInRunningText(content: IndexedText, span: Span): boolean {
  const { start, end } = getSentence(content, span);
  return end - start > MAX_FIELD_LENGTH;
}
