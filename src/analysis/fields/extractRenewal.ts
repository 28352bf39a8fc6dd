import { createMention, type Mention, type Span } from '../spans';
import { getClause } from '../text/clauses';
import { isInContextOf } from '../text/labelCells';
import { getLeadingSpan } from '../text/sentences';
import { getTerms, hasTerm, isFollowedBy, isPrecededBy, selectTerms } from '../text/terms';
import type { ParsedText } from '../text/types';
import { selectMonths } from './selectMonths';

const NO_RENEWAL = 0;
const UNTIL_CANCELLED = 1;

export function extractRenewal(
  content: ParsedText,
  minTermMonths: number | null,
): Mention<number> | null {
  const renewal = selectMonths(content, 'renewal').find(
    (months) =>
      isInContextOf(content, months, ['contractName', 'termination']) ||
      !extendsOtherPeriod(content, months),
  );
  if (renewal) return renewal;

  const isAboutRenewal = (term: Span): boolean => isInContextOf(content, term, ['renewal']);
  const sameLength = getTerms(content, 'same')
    .filter(
      (term) => isFollowedBy(content, term, 'length') || isPrecededBy(content, term, 'length'),
    )
    .find(isAboutRenewal);
  if (sameLength) return minTermMonths === null ? null : createMention(minTermMonths, sameLength);

  const indefinite = getTerms(content, 'indefinite').find(isAboutRenewal);
  if (indefinite) return createMention(UNTIL_CANCELLED, indefinite);

  const negatedTerms = getTerms(content, 'renewal').filter((term) => isNegated(content, term));
  const noRenewal = [...getTerms(content, 'noRenewal'), ...negatedTerms].find(
    (term) => !isInContextOf(content, term, ['condition', 'otherTopic']),
  );
  return noRenewal ? createMention(NO_RENEWAL, noRenewal) : null;
}

/** Warranties and time limits are extended too. */
function extendsOtherPeriod(content: ParsedText, months: Span): boolean {
  return (
    isInContextOf(content, months, ['warranty', 'timeLimit']) ||
    hasTerm(content, getLeadingSpan(content, months), 'within')
  );
}

/** "Wird nicht verlängert", but not "verlängert sich, wird nicht gekündigt". */
function isNegated(content: ParsedText, renewal: Span): boolean {
  const clause = getClause(content, renewal);
  if (selectTerms(content, clause, ['termination', 'warranty', 'refund']).length > 0) return false;
  return (
    (isPrecededBy(content, renewal, 'negationBefore', 2) &&
      hasTerm(content, clause, 'negationBefore')) ||
    (isFollowedBy(content, renewal, 'negationAfter', 3) &&
      hasTerm(content, clause, 'negationAfter'))
  );
}
