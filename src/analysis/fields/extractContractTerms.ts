import type { IsoDate } from '../../domain/dates';
import { MAX_TERM_MONTHS } from '../../domain/document';
import { countWholeMonths } from '../calendarDate';
import { createMention, findIndexFrom, type Mention, type Span } from '../spans';
import { getClause } from '../text/clauses';
import { getContextSpans, isInContextOf } from '../text/labelCells';
import type { TermConcept } from '../text/lexicon';
import { isInRunningText } from '../text/sentences';
import { hasTerm, isPrecededBy, selectTerms } from '../text/terms';
import type { DateMention, ParsedText } from '../text/types';
import type { Classification } from './classifyDocument';
import { selectBest } from './selectBest';
import { selectMonths } from './selectMonths';

const LENGTH_RANK = { named: 3, described: 2, implied: 1, none: 0 };
const END_WORDS: TermConcept[] = ['termination', 'endDate'];

export function extractStartDate(
  content: ParsedText,
  { type }: Classification,
): DateMention | null {
  return selectBest(content.dates, (date) => {
    if (date.labels.includes('startDate')) return 2;
    const isStart = date.rangePosition === 'start' || isPrecededBy(content, date, 'from');
    if (type !== 'contract' || !isStart) return 0;
    return isInContextOf(content, date, ['contractName', 'minimumTerm', 'length']) ? 1 : 0;
  });
}

/** The stated minimum term, or else the months from `startDate` to the printed end. */
export function extractMinimumTerm(
  content: ParsedText,
  { type }: Classification,
  startDate: DateMention | null,
): Mention<number> | null {
  const minimumTerm = selectMonths(content, 'minimumTerm').find(
    (months) => type === 'contract' || !isInContextOf(content, months, ['warranty']),
  );
  if (minimumTerm) return minimumTerm;

  const length = selectBest(selectMonths(content, 'length'), (months) =>
    rankLength(content, months, type),
  );
  if (length) return length;

  const endDate = type === 'contract' && startDate && findEndDate(content, startDate);
  const monthCount = endDate && countWholeMonths(startDate.value, endDate.value);
  return monthCount && monthCount <= MAX_TERM_MONTHS ? createMention(monthCount, endDate) : null;
}

/** How surely a length is that of the contract itself. */
function rankLength(content: ParsedText, months: Span, type: Classification['type']): number {
  if (hasSubject(content, months, 'contractName')) return LENGTH_RANK.named;
  if (type !== 'warranty' && hasSubject(content, months, 'contractSubject'))
    return LENGTH_RANK.described;
  const isImplied =
    !isInRunningText(content, months) || isInContextOf(content, months, ['renewal', 'startDate']);
  return type === 'contract' && isImplied ? LENGTH_RANK.implied : LENGTH_RANK.none;
}

/** False for "for a year after the end of the contract", where the contract is not the subject. */
function hasSubject(content: ParsedText, months: Span, concept: TermConcept): boolean {
  return getContextSpans(content, months).some((span) =>
    selectTerms(content, span, [concept]).some(
      (term) =>
        !END_WORDS.some(
          (end) =>
            hasTerm(content, getClause(content, term), end) && isPrecededBy(content, term, end, 2),
        ),
    ),
  );
}

function findEndDate(content: ParsedText, startDate: DateMention): Mention<IsoDate> | undefined {
  const { dates } = content;
  if (startDate.rangePosition === 'start') return dates[findIndexFrom(dates, startDate.end)];
  return dates.find(({ labels }) => labels.includes('endDate') || labels.includes('expiryDate'));
}
