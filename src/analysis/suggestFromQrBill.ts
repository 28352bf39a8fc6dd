import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import { locateSpan } from './layout/locateSpan';
import { getMatchSpan, type Mention, type Span } from './spans';
import { getCell } from './text/labelCells';
import { foldText } from './text/tokens';
import type { ParsedText } from './text/types';
import type { QrBill, SuggestedValues, Suggestions } from './types';

/** The longest name that the standard allows; codes are shorter. */
const MAX_SEARCH_LENGTH = 70;

/** The values of `qrBill`, each located where it is printed, on its own page if possible. */
export function suggestFromQrBill(
  content: ParsedText,
  qrBill: QrBill,
  pageIndex: number,
): Suggestions {
  const suggestField = <Field extends keyof SuggestedValues>(
    field: Field,
    value: SuggestedValues[Field] | null,
    spans: Span[],
  ): Suggestions => {
    if (value === null) return {};
    const span = spans.find((other) => getCell(content, other).pageIndex === pageIndex) ?? spans[0];
    return { [field]: { value, source: 'qr', location: span ? locateSpan(content, span) : null } };
  };

  const { creditorName, docDate, dueDate, amount, currency, iban, reference } = qrBill;
  const creditorSpans = findPrintedText(content, creditorName);
  const referenceSpans = findPrintedText(content, reference);
  return {
    ...suggestField('issuer', creditorName, creditorSpans),
    ...suggestField('creditorName', creditorName, creditorSpans),
    ...suggestField('docDate', docDate, selectByValue(content.dates, docDate)),
    ...suggestField('dueDate', dueDate, selectByValue(content.dates, dueDate)),
    ...suggestField('amount', amount, selectByValue(content.amounts, amount).reverse()),
    ...suggestField('currency', currency, selectByValue(content.currencies, currency).reverse()),
    ...suggestField('iban', iban, findPrintedText(content, iban)),
    ...suggestField('reference', reference, referenceSpans),
    ...suggestField('referenceType', qrBill.referenceType, referenceSpans),
  };
}

function selectByValue<Value>(mentions: Mention<Value>[], value: Value | null): Span[] {
  return mentions.filter((mention) => mention.value === value);
}

/** The occurrences of `text` with any spacing. */
function findPrintedText({ foldedText }: ParsedText, text: string | null): Span[] {
  if (text === null || text.length > MAX_SEARCH_LENGTH) return [];
  const characters = Array.from(foldText(text.normalize('NFC')).replace(/\s/g, ''), escapeRegExp);
  return Array.from(foldedText.matchAll(new RegExp(characters.join(' ?'), 'g')), getMatchSpan);
}
