// Analyzes JSON Lines from standard input. docs/recognition.md describes both formats.
import { readFileSync } from 'node:fs';

import { analyzeDocument } from '../src/analysis/analyzeDocument';
import type { AnalysisInput, AnalysisResult } from '../src/analysis/types';
import { toDecimalString } from '../src/domain/money';

const STANDARD_INPUT = 0;

function formatResult({ type, slips, suggestions }: AnalysisResult): string {
  const { amount, notice, ...otherSuggestions } = suggestions;
  const values = Object.entries(otherSuggestions).map(
    ([field, suggestion]) => [field, suggestion?.value] as const,
  );
  return JSON.stringify({
    type,
    isQrBill: slips.length > 0,
    ...Object.fromEntries(values),
    amount: amount && toDecimalString(amount.value),
    noticeValue: notice?.value.value,
    noticeUnit: notice?.value.unit,
  });
}

const lines = readFileSync(STANDARD_INPUT, 'utf8').split('\n').filter(Boolean);
const results = lines.map((line) =>
  formatResult(analyzeDocument(JSON.parse(line) as AnalysisInput)),
);
process.stdout.write(results.map((result) => `${result}\n`).join(''));
