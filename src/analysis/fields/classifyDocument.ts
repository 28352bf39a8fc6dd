import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { DocumentType } from '../../domain/document';
import type { TermConcept } from '../text/lexicon';
import { isInRunningText } from '../text/sentences';
import { getTerms } from '../text/terms';
import type { DurationTopic, ParsedText } from '../text/types';
import { findPrintedDueDates } from './extractDueDate';
import { findDocumentNames, findHeading, type Heading } from './findHeading';

export interface Classification {
  /** Null below `MIN_CONFIDENCE`. */
  type: DocumentType | null;
  confidence: number;
  heading: Heading | null;
  /** A dunning letter, which quotes the dates of an earlier bill. */
  isReminder: boolean;
}

const MIN_CONFIDENCE = 0.5;
const HEADING_SCORE = 6;
/** The score that a type needs to reach `MIN_CONFIDENCE` without a rival. */
const UNCERTAINTY_SCORE = 1.5;
/** In characters. */
const MIN_LETTER_LENGTH = 150;

export function classifyDocument(content: ParsedText): Classification {
  const names = findDocumentNames(content);
  const heading = findHeading(content, names);

  const scoreName = (concept: TermConcept): number =>
    (heading?.name.concept === concept ? HEADING_SCORE : 0) +
    dampenCount(names.filter((name) => name.concept === concept).length);
  const scoreWording = (concept: TermConcept): number =>
    dampenCount(getTerms(content, concept).length) / 2;
  const scoreDuration = (topic: DurationTopic): number =>
    content.durations.some((duration) => duration.topic === topic) ? 1.5 : 0;

  const receiptScore = scoreName('receiptName') + scoreWording('checkout') * 4;
  const billScore = scoreName('billName') + scoreName('reminderName') + scoreDuration('payment');
  const totalsScore = countLabels(content, ['amountDue', 'grandTotal', 'total', 'tax']);
  const warrantyScore = scoreName('warrantyName') + scoreDuration('warranty');
  const isReceipt = receiptScore > billScore + countLabels(content, ['dueDate', 'paymentPart']) * 4;

  const scores: Record<DocumentType, number> = {
    // A receipt is paid. It is worth keeping for its warranty, and otherwise has no clear type.
    bill: isReceipt
      ? 0
      : billScore +
        totalsScore +
        countLabels(content, ['invoiceDate', 'dueDate']) * 1.5 +
        (content.amounts.length > 0 && findPrintedDueDates(content).length > 0 ? 2 : 0) +
        countLabels(content, ['paymentPart']) * HEADING_SCORE,
    warranty:
      warrantyScore + (warrantyScore > 0 ? scoreWording('defect') + (isReceipt ? 3 : 0) : 0),
    contract:
      scoreName('contractName') +
      sumBy(['contractWording', 'termination'] as const, scoreWording) +
      sumBy(['minimumTerm', 'renewal', 'notice'] as const, scoreDuration),
    other: scoreName('otherName') + (isPlainLetter(content) ? 3 : 0),
  };
  return { ...chooseType(scores), heading, isReminder: heading?.name.concept === 'reminderName' };
}

/** Each repetition of a word adds less evidence. */
function dampenCount(count: number): number {
  return Math.log2(1 + count);
}

/** How many of `concepts` occur outside running text: a contract talks about totals and tax too. */
function countLabels(content: ParsedText, concepts: TermConcept[]): number {
  return concepts.filter((concept) =>
    getTerms(content, concept).some((term) => !isInRunningText(content, term)),
  ).length;
}

/** Text without a price list, and without a period that would need a reminder. */
function isPlainLetter(content: ParsedText): boolean {
  const { text, amounts, durations } = content;
  const hasPrices = amounts.some((amount) => !isInRunningText(content, amount));
  const hasDeadline = durations.some(
    ({ topic }) => topic !== null && topic !== 'length' && topic !== 'other',
  );
  return text.length >= MIN_LETTER_LENGTH && !hasPrices && !hasDeadline;
}

function chooseType(
  scores: Record<DocumentType, number>,
): Pick<Classification, 'type' | 'confidence'> {
  const type = maxBy(['bill', 'warranty', 'contract', 'other'] as const, (name) => scores[name]);
  const [bestScore = 0, rivalScore = 0] = Object.values(scores).sort((a, b) => b - a);
  const confidence = bestScore ** 2 / (bestScore ** 2 + rivalScore ** 2 + UNCERTAINTY_SCORE ** 2);
  return { type: confidence >= MIN_CONFIDENCE ? type : null, confidence };
}
