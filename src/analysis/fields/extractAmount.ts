import { maxBy } from 'es-toolkit/array/maxBy';

import type { Currency } from '../../domain/money';
import { selectWithin } from '../spans';
import { getContextSpans, isInContextOf } from '../text/labelCells';
import { isInRunningText } from '../text/sentences';
import type { AmountMention, ParsedText } from '../text/types';
import { findMainCurrency } from './findMainCurrency';
import { AMOUNT_RANK, rankAmountLabel } from './rankAmountLabel';

interface RankedAmount extends AmountMention {
  rank: number;
}

/** Fees, credits and rounding between a total and the total that follows from it. */
const MAX_ADJUSTMENT_COUNT = 4;
const MAX_TAX_RATE = 0.28;

/** The amount to pay. Null for a credit, and when nothing is left to pay. */
export function extractAmount(content: ParsedText): AmountMention | null {
  const prices = content.amounts.filter(({ hasDecimals }) => hasDecimals);
  const highestPrice = maxBy(prices, ({ value }) => value)?.value ?? 0;
  const amounts = content.amounts
    .map((amount, index) => ({
      ...amount,
      rank: rankAmountLabel(content, amount, content.amounts[index - 1]),
    }))
    // A total without decimals that is below a line item has lost digits.
    .filter(({ value, hasDecimals }) => hasDecimals || value >= highestPrice);
  const total =
    findLabelledTotal(content, amounts) ??
    findLargestTotal(amounts) ??
    findRequestedAmount(content, amounts);
  const finalTotal = total && findAdjustedTotal(content, amounts, total);
  if (!finalTotal || finalTotal.value <= 0) return null;
  return isOverpaid(content, amounts, finalTotal) ? null : finalTotal;
}

/** True for a statement such as "total 100, prepayments 120, your credit 20". */
function isOverpaid(content: ParsedText, amounts: RankedAmount[], total: RankedAmount): boolean {
  const [prepayment, balance] = amounts.slice(amounts.indexOf(total) + 1);
  if (!prepayment || !balance) return false;
  return (
    Math.abs(prepayment.value) - total.value === Math.abs(balance.value) &&
    isInContextOf(content, balance, ['creditBalance'])
  );
}

/** The largest of the best-labelled amounts; the others are the totals of sections. */
function findLabelledTotal(content: ParsedText, amounts: RankedAmount[]): RankedAmount | undefined {
  const first = maxBy(amounts, ({ rank }) => rank);
  if (!first || first.rank < AMOUNT_RANK.total) return undefined;
  if (first.rank === AMOUNT_RANK.paymentPart) return first;

  const mainCurrency = findMainCurrency(content);
  const getCurrency = (amount: RankedAmount): Currency | undefined => {
    const [inLabel] = getContextSpans(content, amount).flatMap((span) =>
      selectWithin(content.currencies, span),
    );
    return (amount.currency ?? inLabel ?? mainCurrency)?.value;
  };
  const totals = amounts.filter(
    // Swiss receipts repeat the total in euros.
    (amount) => amount.rank === first.rank && getCurrency(amount) === getCurrency(first),
  );
  return maxBy(totals, ({ value }) => Math.abs(value));
}

/** The largest amount on the pages, if its label or the arithmetic suggests a total. */
function findLargestTotal(amounts: RankedAmount[]): RankedAmount | undefined {
  const candidates = amounts.filter(({ rank }) => rank !== AMOUNT_RANK.excluded);
  const largest = maxBy(candidates, ({ value }) => value);
  if (!largest) return undefined;

  // A net total is the amount to pay only when no tax follows it.
  const last = amounts.findLast(({ value, hasDecimals }) => value > 0 && hasDecimals);
  const labelled = candidates.find(
    (amount) =>
      amount.value === largest.value &&
      (amount.rank === AMOUNT_RANK.possibleTotal ||
        (amount.rank === AMOUNT_RANK.netTotal && amount === last)),
  );
  if (labelled) return labelled;

  const values = new Set(amounts.map(({ value }) => value));
  const isNetPlusTax = amounts.some(({ value: tax }) => {
    const net = largest.value - tax;
    return tax > 0 && tax <= net * MAX_TAX_RATE && values.has(net);
  });
  // Line items add up by chance, and then further items follow.
  const next = amounts[amounts.findLastIndex(({ value }) => value === largest.value) + 1];
  return isNetPlusTax && next?.rank !== AMOUNT_RANK.unlabelled ? largest : undefined;
}

/** The only price that a sentence of a letter bills or asks for. */
function findRequestedAmount(
  content: ParsedText,
  amounts: RankedAmount[],
): RankedAmount | undefined {
  const prices = amounts.filter(
    (amount) =>
      amount.currency &&
      amount.rank !== AMOUNT_RANK.excluded &&
      isInRunningText(content, amount) &&
      isInContextOf(content, amount, ['billName', 'payment', 'fallsDue']) &&
      !isInContextOf(content, amount, ['condition', 'otherTopic', 'next']),
  );
  const [price] = prices;
  if (!price || prices.length > 1) return undefined;
  const isRequest =
    content.termsByConcept.has('billName') ||
    content.termsByConcept.has('reminderName') ||
    isInContextOf(content, price, ['until', 'within']);
  return isRequest ? price : undefined;
}

/** Follows sums such as "invoice total 100, dunning fee 20, total 120" to their end. */
function findAdjustedTotal(
  content: ParsedText,
  amounts: RankedAmount[],
  firstTotal: RankedAmount,
): RankedAmount {
  let total = firstTotal;
  let adjustments: RankedAmount[] = [];
  for (const amount of amounts.slice(amounts.indexOf(firstTotal) + 1)) {
    if (adjustments.length > MAX_ADJUSTMENT_COUNT) break;
    // After a fee or deposit the result needs no known label. After tax it could be the net total.
    const areNamed = adjustments.every((other) => isInContextOf(content, other, ['otherAmount']));
    const isResult =
      amount.rank >= (areNamed ? AMOUNT_RANK.unlabelled : AMOUNT_RANK.possibleTotal) &&
      amount.value !== total.value &&
      calculateSignedSums(adjustments).includes(amount.value - total.value);
    if (isResult) total = amount;
    adjustments = isResult ? [] : [...adjustments, amount];
  }
  return total;
}

/** Every sum in which each value is added or subtracted, since bills often omit the minus sign. */
function calculateSignedSums(amounts: AmountMention[]): number[] {
  return amounts.reduce(
    (sums, { value }) => sums.flatMap((sum) => [sum + value, sum - value]),
    [0],
  );
}
