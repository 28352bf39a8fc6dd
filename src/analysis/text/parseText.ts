import { buildLayout } from '../layout/buildLayout';
import type { AnalysisInput } from '../types';
import { classifyDurations } from './classifyDurations';
import { findAmounts, findCurrencies } from './findAmounts';
import { findDates } from './findDates';
import { findDurations } from './findDurations';
import { labelDates } from './labelDates';
import { splitIntoSentences } from './sentences';
import { findTerms, groupByConcept } from './terms';
import { foldText, repairDigits, splitIntoTokens } from './tokens';
import type { IndexedText, ParsedText } from './types';

/** Reads the pages once, and finds the words and values that the field extractors choose from. */
export function parseText({ pages, country, today }: AnalysisInput): ParsedText {
  const layout = buildLayout(pages);
  const foldedText = repairDigits(foldText(layout.text));
  const tokens = splitIntoTokens(foldedText);
  const terms = findTerms(tokens);
  const content: IndexedText = {
    ...layout,
    foldedText,
    tokens,
    terms,
    termsByConcept: groupByConcept(terms),
    sentences: splitIntoSentences(layout.text, foldedText, tokens),
  };
  const dates = labelDates(content, findDates(content, country, today));
  const currencies = findCurrencies(content);
  return {
    ...content,
    dates: dates.filter(({ labels }) => !labels.includes('birthDate')),
    currencies,
    amounts: findAmounts(content, currencies),
    durations: classifyDurations(content, findDurations(content)),
  };
}
