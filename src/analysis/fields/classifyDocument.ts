import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { DocumentType } from '../../domain/document';
import { selectWithin } from '../spans';
import { isInContextOf } from '../text/labelCells';
import type { TermConcept } from '../text/lexicon';
import { getSentence, isInRunningText } from '../text/sentences';
import { getTerms, type Term } from '../text/terms';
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

/** What a document calls itself in its heading, and which documents it names anywhere. */
interface Naming {
  heading: Heading | null;
  names: Term[];
}

const MIN_CONFIDENCE = 0.5;
const SCORES = {
  heading: 6,
  paymentPart: 6,
  plainLetter: 3,
  warrantyOnReceipt: 3,
  paymentDeadline: 2,
  checkoutWord: 2,
  dateLabel: 1.5,
  duration: 1.5,
  typicalWord: 0.5,
  /** The score that reaches `MIN_CONFIDENCE` when every other type scores 0. */
  uncertainty: 1.5,
};
const SENTENCE_END = / [a-zß-ÿ]{2,20} (?:\S{1,20} ){0,3}\S{3,25}\.(?:\s|$)/;
const UNRELATED_TOPICS: (DurationTopic | null)[] = [null, 'length', 'other'];

export function classifyDocument(content: ParsedText): Classification {
  const names = findDocumentNames(content);
  const heading = findHeading(content, names);
  const naming = { heading, names };
  // A receipt is paid. It is worth keeping for its warranty, and otherwise has no clear type.
  const isReceipt = isTillReceipt(content, naming);

  const { type, confidence } = chooseType({
    bill: isReceipt ? 0 : scoreBill(content, naming),
    warranty: scoreWarranty(content, naming, isReceipt),
    contract: scoreContract(content, naming),
    other: scoreName(naming, 'otherName') + (isPlainLetter(content) ? SCORES.plainLetter : 0),
  });
  const isReminder =
    heading?.name.concept === 'reminderName' || (type === 'bill' && hasDunningWording(content));
  return { type, confidence, heading, isReminder };
}

/** In a condition, the same words are the small print of an ordinary bill. */
function hasDunningWording(content: ParsedText): boolean {
  return getTerms(content, 'dunningWording').some(
    (term) => !isInContextOf(content, term, ['condition']),
  );
}

function isTillReceipt(content: ParsedText, naming: Naming): boolean {
  const checkoutScore = dampenCount(getTerms(content, 'checkout').length) * SCORES.checkoutWord;
  return scoreName(naming, 'receiptName') + checkoutScore > scorePaymentRequest(content, naming);
}

function scoreBill(content: ParsedText, naming: Naming): number {
  const totalCount = countLabels(content, ['amountDue', 'grandTotal', 'total', 'tax']);
  return scorePaymentRequest(content, naming) + totalCount;
}

/** What a bill has and a receipt lacks. */
function scorePaymentRequest(content: ParsedText, naming: Naming): number {
  const hasDeadline = content.amounts.length > 0 && findPrintedDueDates(content).length > 0;
  return (
    scoreName(naming, 'billName') +
    scoreName(naming, 'reminderName') +
    scoreDurations(content, ['payment']) +
    countLabels(content, ['invoiceDate', 'dueDate']) * SCORES.dateLabel +
    countLabels(content, ['paymentPart']) * SCORES.paymentPart +
    (hasDeadline ? SCORES.paymentDeadline : 0)
  );
}

function scoreWarranty(content: ParsedText, naming: Naming, isReceipt: boolean): number {
  const score = scoreName(naming, 'warrantyName') + scoreDurations(content, ['warranty']);
  if (score === 0) return 0;
  return score + scoreWording(content, ['defect']) + (isReceipt ? SCORES.warrantyOnReceipt : 0);
}

function scoreContract(content: ParsedText, naming: Naming): number {
  return (
    scoreName(naming, 'contractName') +
    scoreWording(content, ['contractWording', 'termination']) +
    scoreDurations(content, ['minimumTerm', 'renewal', 'notice'])
  );
}

function scoreName({ heading, names }: Naming, concept: TermConcept): number {
  const count = names.filter((name) => name.concept === concept).length;
  return dampenCount(count) + (heading?.name.concept === concept ? SCORES.heading : 0);
}

function scoreWording(content: ParsedText, concepts: TermConcept[]): number {
  return (
    sumBy(concepts, (concept) => dampenCount(getTerms(content, concept).length)) *
    SCORES.typicalWord
  );
}

function scoreDurations({ durations }: ParsedText, topics: DurationTopic[]): number {
  const statedTopics = topics.filter((topic) => durations.some((other) => other.topic === topic));
  return statedTopics.length * SCORES.duration;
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

/** Running text without a price list, a request to pay or a period that needs a reminder. */
function isPlainLetter(content: ParsedText): boolean {
  return (
    SENTENCE_END.test(content.text) &&
    content.amounts.every((amount) => isInRunningText(content, amount)) &&
    findPrintedDueDates(content).every(
      (date) => selectWithin(content.amounts, getSentence(content, date)).length === 0,
    ) &&
    content.durations.every(({ topic }) => UNRELATED_TOPICS.includes(topic))
  );
}

function chooseType(
  scores: Record<DocumentType, number>,
): Pick<Classification, 'type' | 'confidence'> {
  const type = maxBy(['bill', 'warranty', 'contract', 'other'] as const, (name) => scores[name]);
  const [bestScore = 0, secondScore = 0] = Object.values(scores).sort((a, b) => b - a);
  const confidence = bestScore ** 2 / (bestScore ** 2 + secondScore ** 2 + SCORES.uncertainty ** 2);
  return { type: confidence >= MIN_CONFIDENCE ? type : null, confidence };
}
