import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';

import { createMention, getMatchSpan, type Mention, selectWithin } from '../../spans';
import { getSentence } from '../../text/sentences';
import { hasTerm } from '../../text/terms';
import type { ParsedText } from '../../text/types';
import { selectBest } from '../selectBest';
import { type Candidate, type Evidence, EVIDENCE_SCORES } from './evidence';
import { findCreditorNames, findLabelledNames, findSignatureNames } from './labelledNames';
import { findLineNames } from './lineNames';
import { findCompanyNames, getNameKey, hasLegalForm, readLeadingName } from './names';

const MIN_SCORE = 3;
const MAX_DOMAIN_COUNT = 10;
/** Captures the name after "@", "www." or "//", or else the one before a top-level domain. */
const DOMAIN =
  /(?:@|www[., ]|\/\/(?!www))([a-z\d-]{3,40}) ?[.,]|\.(?=(?:ch|li|de|at|fr|it|eu|com?|net|org)\b)(?<=\s([a-z\d-]{3,40})\.)/g;
const COPYRIGHT = /(?:©|copyright)(?: ?©)? ?\d{4}(?:-\d{4})? /g;

/** The name with the most evidence of being the sender's. */
export function extractIssuer(content: ParsedText): Mention<string> | null {
  const domains = findDomains(content);
  const candidates = findCandidates(content, domains);
  const groups = Object.values(groupBy(candidates, ({ value }) => getNameKey(value)));
  const names = groups.flatMap((occurrences) => {
    const name = occurrences.find(({ value }) => hasLegalForm(value)) ?? occurrences[0];
    if (!name) return [];
    const score = sumBy(
      collectEvidence(content, name, occurrences, domains),
      (kind) => EVIDENCE_SCORES[kind],
    );
    return score >= MIN_SCORE ? { ...name, score } : [];
  });
  const best = selectBest(names, ({ score }) => score);
  if (!best || hasLegalForm(best.value)) return best;

  // A logo shows the brand, and the small print the company's full name.
  const brandKey = getNameKey(best.value);
  return (
    names.find(({ value }) => hasLegalForm(value) && getNameKey(value).includes(brandKey)) ?? best
  );
}

function findCandidates(content: ParsedText, domains: string[]): Candidate[] {
  const candidates = [
    ...addEvidence(findCreditorNames(content), 'creditor'),
    ...addEvidence(findLabelledNames(content, 'issuerLabel'), 'issuerLabel'),
    ...findLineNames(content),
    ...addEvidence(findLabelledNames(content, 'payeeLabel'), 'payee'),
    ...addEvidence(findLabelledNames(content, 'recipientLabel'), 'recipient'),
    ...addEvidence(findSignatureNames(content), 'signature'),
    ...addEvidence(findCopyrightHolders(content), 'copyright'),
  ];
  const candidateEnds = new Set(candidates.map(({ end }) => end));
  const namesInText = [...findCompanyNames(content), ...findBrandNames(content, domains)];
  return [...candidates, ...addEvidence(namesInText.filter(({ end }) => !candidateEnds.has(end)))];
}

function addEvidence(names: Mention<string>[], ...evidence: Evidence[]): Candidate[] {
  return names.map((name) => ({ ...name, evidence }));
}

function collectEvidence(
  content: ParsedText,
  name: Mention<string>,
  occurrences: Candidate[],
  domains: string[],
): Evidence[] {
  const evidence = uniq(occurrences.flatMap((occurrence) => occurrence.evidence));
  if (hasLegalForm(name.value)) evidence.push('legalForm');
  if (occurrences.some(({ end }) => end !== name.end)) evidence.push('repeated');
  if (hasTerm(content, name, 'organization')) evidence.push('organization');
  if (hasTerm(content, name, 'bank') && !evidence.includes('firstName')) evidence.push('bank');

  const key = getNameKey(name.value);
  const longWords = selectWithin(content.tokens, name).filter(({ text }) => text.length >= 5);
  if (domains.some((domain) => key.includes(domain) || domain.startsWith(key))) {
    evidence.push('domain');
  } else if (longWords.some(({ text }) => domains.some((domain) => domain.includes(text)))) {
    evidence.push('wordOfDomain');
  }
  return evidence;
}

function findDomains({ foldedText }: ParsedText): string[] {
  const names = Array.from(foldedText.matchAll(DOMAIN), (match) =>
    getNameKey(match[1] ?? match[2] ?? ''),
  );
  return uniq(names.filter(Boolean)).slice(0, MAX_DOMAIN_COUNT);
}

/** Capitalized words that are also the name of a domain. */
function findBrandNames({ text, tokens }: ParsedText, domains: string[]): Mention<string>[] {
  return tokens
    .filter((token) => domains.includes(token.text))
    .map((token) => createMention(text.slice(token.start, token.end), token))
    .filter(({ value }) => /^[A-ZÀ-Ü]/.test(value));
}

function findCopyrightHolders(content: ParsedText): Mention<string>[] {
  return Array.from(content.foldedText.matchAll(COPYRIGHT), getMatchSpan).flatMap(
    (sign) =>
      readLeadingName(content, { start: sign.end, end: getSentence(content, sign).end }) ?? [],
  );
}
