import { supportsQrBills } from '../domain/countries';
import { MAX_TITLE_LENGTH } from '../domain/document';
import { createPaymentSlips, type DecodedSlip } from './createPaymentSlips';
import { type Classification, classifyDocument } from './fields/classifyDocument';
import { parseQrBill } from './qrBill/parseQrBill';
import { suggestFromText } from './suggestFromText';
import { detectLanguage } from './text/detectLanguage';
import { parseText } from './text/parseText';
import type { AnalysisInput, AnalysisResult, PageContent, Suggestions } from './types';
import { uniq } from 'es-toolkit/array/uniq';

/** Suggests a type and field values from the recognized text and QR codes of a document's pages. */
export function analyzeDocument(input: AnalysisInput): AnalysisResult {
  const pagesWithCodes = supportsQrBills(input.country) ? input.pages : [];
  const decodedSlips = pagesWithCodes.flatMap(decodeSlips);
  const isQrBill = decodedSlips.length > 0;

  const content = parseText(input);
  const classification: Classification = {
    ...classifyDocument(content),
    ...(isQrBill && { type: 'bill', confidence: 1 }),
  };
  const textSuggestions = suggestFromText(content, classification, input.today);
  const slips = createPaymentSlips({
    input,
    content,
    classification,
    textSuggestions,
    decodedSlips,
  }).map((slip) => ({ ...slip, suggestions: addFallbackTitle(slip.suggestions) }));

  return {
    type: classification.type,
    typeConfidence: classification.confidence,
    suggestions: slips[0]?.suggestions ?? addFallbackTitle(textSuggestions),
    slips,
    hasUnrecognizedCode: !isQrBill && pagesWithCodes.some((page) => page.qrPayloads.length > 0),
    printedDates: uniq(content.dates.map(({ value }) => value)),
    text: content.text,
    language: detectLanguage(content),
  };
}

function decodeSlips({ qrPayloads }: PageContent, pageIndex: number): DecodedSlip[] {
  return qrPayloads.flatMap((payload) => {
    const qrBill = parseQrBill(payload);
    return qrBill ? { qrBill, pageIndex } : [];
  });
}

/** A document without a subject line is listed under its issuer. */
function addFallbackTitle(suggestions: Suggestions): Suggestions {
  const { title, issuer } = suggestions;
  if (title || !issuer) return suggestions;
  const value = issuer.value.slice(0, MAX_TITLE_LENGTH).trimEnd();
  return { ...suggestions, title: { ...issuer, value } };
}
