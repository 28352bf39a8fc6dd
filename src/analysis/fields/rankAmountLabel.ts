import { maxBy } from 'es-toolkit/array/maxBy';

import { findCellBelow } from '../layout/neighbors';
import { findIndexFrom, selectWithin, type Span } from '../spans';
import { CURRENCY_CONCEPTS } from '../text/findAmounts';
import {
  findHeaderCell,
  getCell,
  getColumnOverlap,
  getLeftLabelCells,
  hasWords,
} from '../text/labelCells';
import type { TermConcept } from '../text/lexicon';
import { getLeadingSpan, getSentence } from '../text/sentences';
import { hasTerm, isFollowedBy, selectTerms } from '../text/terms';
import type { ParsedText } from '../text/types';

/** How surely a label names the amount to pay. */
export const AMOUNT_RANK = {
  paymentPart: 7,
  amountDue: 6,
  grandTotal: 5,
  total: 4,
  /** A bare "amount" or a column header. */
  possibleTotal: 3,
  netTotal: 2,
  unlabelled: 1,
  /** Tax, a discount, a deposit or another part of the total. */
  excluded: 0,
};

const TOTAL_NAMES: TermConcept[] = ['amountDue', 'grandTotal', 'total', 'amount', 'cardPayment'];
const PART_NAMES: TermConcept[] = ['tax', 'otherAmount'];
const LABEL_CONCEPTS: TermConcept[] = [
  ...TOTAL_NAMES,
  ...PART_NAMES,
  'including',
  'withTax',
  'withoutTax',
  'discount',
  'withoutDiscount',
];
const MAX_LABEL_TOKEN_COUNT = 12;
/** In line heights. */
const MAX_ROW_GAP = 3;

/** Ranks the label that stands before `amount`, to its left or over it. */
export function rankAmountLabel(content: ParsedText, amount: Span, previous?: Span): number {
  const leadingSpan = getLeadingSpan(content, amount, previous);
  if (hasLabelWords(content, leadingSpan)) {
    const rank = rankLabel(content, leadingSpan);
    const isRequested =
      hasTerm(content, getSentence(content, amount), 'payment') &&
      !hasTerm(content, leadingSpan, 'atMost');
    // "Bitte überweisen Sie den Betrag von …".
    return rank === AMOUNT_RANK.possibleTotal && isRequested ? AMOUNT_RANK.total : rank;
  }
  const rowRank = getLeftLabelCells(content, amount)
    .filter((cell) => hasLabelWords(content, cell))
    .slice(0, 2)
    .map((cell) => rankLabel(content, cell))
    .find((rank) => rank !== AMOUNT_RANK.unlabelled);
  const headerRank = rankHeader(content, amount);
  return headerRank === AMOUNT_RANK.paymentPart ? headerRank : (rowRank ?? headerRank);
}

function hasLabelWords(content: ParsedText, span: Span): boolean {
  if (!hasWords(content, span)) return false;
  const [currency] = selectTerms(content, span, CURRENCY_CONCEPTS);
  return (
    !currency ||
    hasWords(content, { start: span.start, end: currency.start }) ||
    hasWords(content, { start: currency.end, end: span.end })
  );
}

function rankLabel(content: ParsedText, { start, end }: Span): number {
  const firstToken = content.tokens[findIndexFrom(content.tokens, end) - MAX_LABEL_TOKEN_COUNT];
  const label = { start: Math.max(start, firstToken?.start ?? 0), end };
  const concepts = selectTerms(content, label, LABEL_CONCEPTS).map((term) => term.concept);
  const includingIndex = concepts.indexOf('including');
  // What follows "including" is contained in the amount, and does not name it.
  const names = includingIndex > 0 ? concepts.slice(0, includingIndex) : concepts;
  const isNet = names.includes('withoutTax');

  if (concepts.includes('discount') || names.includes('otherAmount')) return AMOUNT_RANK.excluded;
  if (names.includes('tax') && !isNet) {
    // "Tax payable" is the whole amount on a tax bill.
    return names.includes('amountDue') ? AMOUNT_RANK.possibleTotal : AMOUNT_RANK.excluded;
  }
  if (!names.some((concept) => TOTAL_NAMES.includes(concept))) {
    // The cash that was handed over is the total plus the change.
    if (hasTerm(content, label, 'checkout')) return AMOUNT_RANK.excluded;
    const includesTax = includingIndex > 0 && concepts.includes('tax');
    return includesTax ? AMOUNT_RANK.possibleTotal : AMOUNT_RANK.unlabelled;
  }
  if (names.includes('amountDue')) return AMOUNT_RANK.amountDue;
  if (isNet) return AMOUNT_RANK.netTotal;
  const isGross = concepts.includes('withTax') || concepts.includes('tax');
  if (names.includes('grandTotal') || isGross) return AMOUNT_RANK.grandTotal;
  return names.includes('total') ? AMOUNT_RANK.total : AMOUNT_RANK.possibleTotal;
}

function rankHeader(content: ParsedText, amount: Span): number {
  const header = findHeaderCell(content, amount);
  if (!header || selectWithin(content.amounts, header).length > 0) return AMOUNT_RANK.unlabelled;
  const names = selectTerms(content, header, [...TOTAL_NAMES, ...PART_NAMES]);
  const name = maxBy(names, (term) => getColumnOverlap(content, term, amount));
  if (!name) return AMOUNT_RANK.unlabelled;
  if (PART_NAMES.includes(name.concept)) return AMOUNT_RANK.excluded;
  if (isTopOfColumn(content, amount)) return AMOUNT_RANK.unlabelled;
  if (name.concept === 'amountDue' || isFollowedBy(content, name, 'amountDue'))
    return AMOUNT_RANK.amountDue;
  if (name.concept === 'grandTotal') return AMOUNT_RANK.total;

  const isBesideCurrency = [header, ...getLeftLabelCells(content, header).slice(0, 1)].some(
    (cell) => hasTerm(content, cell, 'currencyLabel'),
  );
  const isPaymentPart = isBesideCurrency && content.termsByConcept.has('creditorHeading');
  return isPaymentPart ? AMOUNT_RANK.paymentPart : AMOUNT_RANK.possibleTotal;
}

function isTopOfColumn(content: ParsedText, amount: Span): boolean {
  const below = findCellBelow(content.rows, getCell(content, amount), MAX_ROW_GAP);
  return below !== undefined && selectWithin(content.amounts, below).length > 0;
}
