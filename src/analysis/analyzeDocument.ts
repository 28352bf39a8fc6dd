import { supportsQrBills } from '../domain/countries';
import { MAX_TITLE_LENGTH } from '../domain/document';
import { parseQrBill } from './qrBill/parseQrBill';
import type { AnalysisInput, AnalysisResult, QrBill, Suggestion, Suggestions } from './types';

export function analyzeDocument({ country, pages }: AnalysisInput): AnalysisResult {
  const codes = supportsQrBills(country)
    ? pages.flatMap((page, pageIndex) => page.qrPayloads.map((payload) => ({ payload, pageIndex })))
    : [];
  const slips = codes.flatMap(({ payload, pageIndex }) => {
    const qrBill = parseQrBill(payload);
    return qrBill ? [{ qrBill, pageIndex, suggestions: getQrSuggestions(qrBill) }] : [];
  });
  return {
    type: slips.length > 0 ? 'bill' : null,
    typeConfidence: slips.length > 0 ? 1 : 0,
    suggestions: slips[0]?.suggestions ?? {},
    slips,
    hasUnrecognizedCode: codes.length > 0 && slips.length === 0,
    printedDates: [],
    text: pages.flatMap((page) => page.blocks.map((block) => block.text)).join('\n'),
    language: null,
  };
}

function getQrSuggestions(qrBill: QrBill): Suggestions {
  return {
    title: suggestValue(qrBill.creditorName?.slice(0, MAX_TITLE_LENGTH) ?? null),
    issuer: suggestValue(qrBill.creditorName),
    creditorName: suggestValue(qrBill.creditorName),
    docDate: suggestValue(qrBill.docDate),
    dueDate: suggestValue(qrBill.dueDate),
    amount: suggestValue(qrBill.amount),
    currency: suggestValue(qrBill.currency),
    iban: suggestValue(qrBill.iban),
    reference: suggestValue(qrBill.reference),
    referenceType: suggestValue(qrBill.referenceType),
  };
}

function suggestValue<Value>(value: Value | null): Suggestion<Value> | undefined {
  return value === null ? undefined : { value, source: 'qr', location: null };
}
