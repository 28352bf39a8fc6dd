import type { Span } from '../spans';
import { getSentence } from './sentences';
import { hasTerm, selectTerms } from './terms';
import type { IndexedText } from './types';

/** The start of `range`, up to the first comma or conjunction. */
export function getFirstClause(content: IndexedText, range: Span): Span {
  const [conjunction] = selectTerms(content, range, ['conjunction', 'condition']);
  const end = conjunction?.start ?? range.end;
  const punctuationIndex = content.text.slice(range.start, end).search(/[,;] /);
  return { start: range.start, end: punctuationIndex < 0 ? end : range.start + punctuationIndex };
}

/** The part of the sentence between the commas around `span`. */
export function getClause(content: IndexedText, span: Span): Span {
  return getSentencePart(content, span, ', ');
}

/** The part of the sentence between the semicolons around `span`. */
export function getStatement(content: IndexedText, span: Span): Span {
  return getSentencePart(content, span, '; ');
}

/** True when `term` is in a clause such as "unless …," that ends before `value`. */
export function isInClosedCondition(content: IndexedText, term: Span, value: Span): boolean {
  const { start, end } = getClause(content, term);
  return end < value.start && hasTerm(content, { start, end: term.start }, 'condition');
}

function getSentencePart(content: IndexedText, span: Span, separator: string): Span {
  const { start, end } = getSentence(content, span);
  const nextIndex = content.text.slice(span.end, end).indexOf(separator);
  return {
    start: start + content.text.slice(start, span.start).lastIndexOf(separator) + 1,
    end: nextIndex < 0 ? end : span.end + nextIndex,
  };
}
