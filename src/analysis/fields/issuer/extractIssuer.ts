import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { findCellAbove, getRightCell } from '../../layout/neighbors';
import { getMatchSpan, type Mention } from '../../spans';
import { getCell } from '../../text/labelCells';
import { getSentence } from '../../text/sentences';
import { hasTerm } from '../../text/terms';
import type { ParsedText } from '../../text/types';
import { selectBest } from '../selectBest';
import {
  findCreditorNames,
  findLabelledNames,
  findSignatureNames,
  getLinesBelow,
  isPartyLabel,
} from './labelledNames';
import { findCompanyNames, getNameKey, hasLegalForm, POSTAL_CODE, readLeadingName } from './names';

/** Each kind of evidence counts once for a name, however often it occurs. */
const EVIDENCE_SCORES = {
  creditor: 12,
  issuerLabel: 8,
  senderLine: 4,
  copyright: 4,
  firstName: 3,
  payee: 3,
  domain: 3,
  legalForm: 3,
  contactDetails: 2,
  signature: 2,
  organization: 1.5,
  footer: 1,
  repeated: 1,
  addressOnly: -1,
  recipient: -10,
};
type Evidence = keyof typeof EVIDENCE_SCORES;

interface Candidate extends Mention<string> {
  evidence: Evidence[];
}

const MIN_SCORE = 3;
const MAX_LETTERHEAD_Y = 0.3;
const MIN_FOOTER_Y = 0.88;
const MAX_ADDRESS_LINE_COUNT = 6;
const DOMAIN = /(?:@|www[., ]|\/\/(?!www))([a-z\d-]{3,40}) ?[.,]/g;
const COPYRIGHT = /(?:©|copyright)(?: ?©)? ?\d{4}(?:-\d{4})? /g;

/** The name with the most evidence of being the sender's. */
export function extractIssuer(content: ParsedText): Mention<string> | null {
  const addEvidence = (names: Mention<string>[], ...evidence: Evidence[]): Candidate[] =>
    names.map((name) => ({ ...name, evidence }));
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
  const otherCompanies = findCompanyNames(content).filter(({ end }) => !candidateEnds.has(end));

  const domains = Array.from(content.foldedText.matchAll(DOMAIN), ([, name = '']) =>
    getNameKey(name),
  ).slice(0, 10);
  const groups = Object.values(
    groupBy(
      [...candidates, ...addEvidence(otherCompanies)],
      ({ value }) => `name:${getNameKey(value)}`,
    ),
  );
  const bestGroup = selectBest(groups, (group) => {
    const score = scoreName(content, group, domains);
    return score >= MIN_SCORE ? score : 0;
  });
  return bestGroup?.find(({ value }) => hasLegalForm(value)) ?? bestGroup?.[0] ?? null;
}

function scoreName(content: ParsedText, occurrences: Candidate[], domains: string[]): number {
  const evidence = new Set(occurrences.flatMap((occurrence) => occurrence.evidence));
  for (const name of occurrences) {
    const key = getNameKey(name.value);
    if (hasLegalForm(name.value)) evidence.add('legalForm');
    if (hasTerm(content, name, 'organization')) evidence.add('organization');
    if (domains.some((domain) => key.includes(domain) || domain.includes(key)))
      evidence.add('domain');
    if (name.end !== occurrences[0]?.end) evidence.add('repeated');
  }
  return sumBy([...evidence], (kind) => EVIDENCE_SCORES[kind]);
}

/** The names that start a line outside running text, with the evidence of their position. */
function findLineNames(content: ParsedText): Candidate[] {
  return content.cells
    .filter((cell) => getSentence(content, cell).start === cell.start)
    .flatMap((cell) => readLeadingName(content, cell) ?? [])
    .filter((name) => !isPartyLabel(content, name))
    .map((name, index) => ({ ...name, evidence: collectPositionEvidence(content, name, index) }));
}

function collectPositionEvidence(
  content: ParsedText,
  name: Mention<string>,
  index: number,
): Evidence[] {
  const cell = getCell(content, name);
  const evidence: Evidence[] = [];
  if (index === 0 && cell.pageY <= MAX_LETTERHEAD_Y) evidence.push('firstName');
  if (cell.pageY >= MIN_FOOTER_Y) evidence.push('footer');
  if (POSTAL_CODE.test(content.text.slice(name.end, cell.end))) return [...evidence, 'senderLine'];

  const linesBelow = getLinesBelow(content, cell, MAX_ADDRESS_LINE_COUNT);
  const neighbors = [findCellAbove(content.rows, cell, 1.5), ...linesBelow.slice(0, 2)];
  const postalCodeIndex = linesBelow.findIndex((line) => POSTAL_CODE.test(line.text));
  const isAddress = postalCodeIndex >= 0 && postalCodeIndex <= 3;
  const hasHonorific = neighbors
    .slice(0, postalCodeIndex + 1)
    .some((line) => line && hasTerm(content, line, 'honorific'));
  if (isAddress && hasHonorific && index > 0) return [...evidence, 'recipient'];

  const contactLines = linesBelow.slice(0, isAddress ? postalCodeIndex + 3 : 2);
  if (contactLines.some((line) => hasTerm(content, line, 'contact')))
    evidence.push('contactDetails');
  else if (isAddress && index > 0) evidence.push('addressOnly');
  return evidence;
}

function findCopyrightHolders(content: ParsedText): Mention<string>[] {
  return Array.from(content.foldedText.matchAll(COPYRIGHT), getMatchSpan).flatMap(
    (sign) =>
      readLeadingName(content, { start: sign.end, end: getSentence(content, sign).end }) ?? [],
  );
}
