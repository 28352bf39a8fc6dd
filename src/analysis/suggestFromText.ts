import type { IsoDate } from '../domain/dates';
import { detectReferenceType } from '../domain/paymentCodes';
import type { Classification } from './fields/classifyDocument';
import { extractAmount } from './fields/extractAmount';
import { extractMinimumTerm, extractStartDate } from './fields/extractContractTerms';
import { extractDocumentDate } from './fields/extractDocumentDate';
import { extractDueDate } from './fields/extractDueDate';
import { extractExpiryDate } from './fields/extractExpiryDate';
import { extractNotice } from './fields/extractNotice';
import { extractIban, extractReference } from './fields/extractPaymentCodes';
import { extractRenewal } from './fields/extractRenewal';
import { extractTitle } from './fields/extractTitle';
import { extractPurchaseDate, extractWarrantyMonths } from './fields/extractWarranty';
import { findMainCurrency } from './fields/findMainCurrency';
import { extractIssuer } from './fields/issuer/extractIssuer';
import { findCreditorNames } from './fields/issuer/labelledNames';
import { locateSpan } from './layout/locateSpan';
import { createMention, type Mention } from './spans';
import type { ParsedText } from './text/types';
import type { SuggestedValues, Suggestion, Suggestions } from './types';

type Mentions = { [Field in keyof SuggestedValues]: Mention<SuggestedValues[Field]> | null };

/** Extracts the fields of every type, because the user can change the type. */
export function suggestFromText(
  content: ParsedText,
  classification: Classification,
  today: IsoDate,
): Suggestions {
  const issuer = extractIssuer(content);
  const docDate = extractDocumentDate(content, classification, today);
  const amount = extractAmount(content);
  const reference = extractReference(content);
  const referenceType = reference && detectReferenceType(reference.value);
  const purchaseDate = extractPurchaseDate(content, classification, docDate);
  const startDate = extractStartDate(content, classification);
  const minTermMonths = extractMinimumTerm(content, classification, startDate);

  const mentions: Mentions = {
    title: extractTitle(content, classification),
    issuer,
    docDate,
    dueDate: extractDueDate(content, classification, docDate?.value ?? null),
    amount,
    currency: amount?.currency ?? findMainCurrency(content),
    iban: extractIban(content),
    reference,
    referenceType: referenceType && createMention(referenceType, reference),
    creditorName: findCreditorNames(content)[0] ?? null,
    purchaseDate,
    warrantyMonths: extractWarrantyMonths(content, classification, purchaseDate?.value ?? null),
    startDate,
    minTermMonths,
    renewalMonths: extractRenewal(content, minTermMonths?.value ?? null),
    notice: extractNotice(content),
    expiryDate: extractExpiryDate(content, classification),
  };
  return Object.fromEntries(
    Object.entries<Mention<unknown> | null>(mentions).flatMap(([field, mention]) =>
      mention ? [[field, createTextSuggestion(content, mention)]] : [],
    ),
  );
}

export function createTextSuggestion<Value>(
  content: ParsedText,
  mention: Mention<Value>,
): Suggestion<Value> {
  return { value: mention.value, source: 'text', location: locateSpan(content, mention) };
}
