import { findIndexFrom, selectWithin, type Span } from '../spans';
import {
  getEdgeKeys,
  getLexicon,
  type Meaning,
  type PhraseNode,
  type TermConcept,
} from './lexicon';
import type { Token } from './tokens';
import type { IndexedText } from './types';

/** An occurrence of a vocabulary phrase. */
export type Term = Span & Meaning;

const MAX_SKIPPED_WORD_COUNT = 2;

/** Every occurrence of every phrase, overlapping ones included, sorted by `start`. */
export function findTerms(tokens: Token[]): Term[] {
  const { root, linkingWords } = getLexicon();
  const keysByToken = tokens.map((token) => getEdgeKeys(token.text));
  const terms: Term[] = [];

  function followEdges(node: PhraseNode, start: number, index: number, skipCount: number): void {
    const token = tokens[index];
    if (!token) return;
    for (const key of keysByToken[index] ?? []) {
      const child = node.children.get(key);
      if (!child) continue;
      for (const { concept, value } of child.meanings) {
        terms.push({ concept, value, start, end: token.end });
      }
      if (child.children.size > 0) followEdges(child, start, index + 1, 0);
    }
    if (node !== root && skipCount < MAX_SKIPPED_WORD_COUNT && linkingWords.has(token.text)) {
      followEdges(node, start, index + 1, skipCount + 1);
    }
  }

  tokens.forEach((token, index) => {
    if (keysByToken[index]?.length) followEdges(root, token.start, index, 0);
  });
  return terms;
}

export function groupByConcept(terms: Term[]): Map<TermConcept, Term[]> {
  const groups = new Map<TermConcept, Term[]>();
  for (const term of terms) {
    const group = groups.get(term.concept);
    if (group) group.push(term);
    else groups.set(term.concept, [term]);
  }
  return groups;
}

/** The terms of `concepts` in `range`, without those that lie inside a longer one of them. */
export function selectTerms(
  { terms }: IndexedText,
  range: Span,
  concepts: readonly TermConcept[],
): Term[] {
  const matches = selectWithin(terms, range).filter(
    (term) => term.end <= range.end && concepts.includes(term.concept),
  );
  if (matches.length < 2) return matches;

  matches.sort((a, b) => a.start - b.start || b.end - a.end);
  let longest: Term | undefined;
  return matches.filter((term) => {
    if (!longest || term.end > longest.end) longest = term;
    return term.start === longest.start && term.end === longest.end;
  });
}

export function hasTerm(content: IndexedText, range: Span, concept: TermConcept): boolean {
  const terms = getTerms(content, concept);
  const term = terms[findIndexFrom(terms, range.start)];
  return term !== undefined && term.start < range.end;
}

/** All terms of `concept` in the document. */
export function getTerms({ termsByConcept }: IndexedText, concept: TermConcept): Term[] {
  return termsByConcept.get(concept) ?? [];
}

/** The number of tokens between the end of `first` and the start of `second`. */
export function countTokensBetween({ tokens }: IndexedText, first: Span, second: Span): number {
  return findIndexFrom(tokens, second.start) - findIndexFrom(tokens, first.end);
}

/** True when a term of `concept` ends at most `maxGap` tokens before `span`. */
export function isPrecededBy(
  content: IndexedText,
  span: Span,
  concept: TermConcept,
  maxGap = 0,
): boolean {
  const terms = getTerms(content, concept);
  const index = findIndexFrom(terms, span.start);
  // Phrases overlap ("bis", "bis zum"), so the last term to start is not always the last to end.
  return terms
    .slice(Math.max(0, index - 3), index)
    .some((term) => term.end <= span.start && countTokensBetween(content, term, span) <= maxGap);
}

/** True when a term of `concept` starts at most `maxGap` tokens after `span`. */
export function isFollowedBy(
  content: IndexedText,
  span: Span,
  concept: TermConcept,
  maxGap = 0,
): boolean {
  const terms = getTerms(content, concept);
  const term = terms[findIndexFrom(terms, span.end)];
  return term !== undefined && countTokensBetween(content, span, term) <= maxGap;
}
