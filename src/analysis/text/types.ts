import type { IsoDate } from '../../domain/dates';
import type { Currency, MinorUnits } from '../../domain/money';
import type { Layout } from '../layout/types';
import type { Mention, Span } from '../spans';
import type { TermConcept } from './lexicon';
import type { Term } from './terms';
import type { Token } from './tokens';

/** A document's text with its indexes. Every list is sorted by `start`. */
export interface IndexedText extends Layout {
  foldedText: string;
  tokens: Token[];
  terms: Term[];
  termsByConcept: Map<TermConcept, Term[]>;
  /** A cell that is not part of running text is one sentence. */
  sentences: Span[];
}

export interface DateMention extends Mention<IsoDate> {
  /** What the date's label can mean: "scadenza" is a due date or an expiry date. */
  labels: TermConcept[];
  /** Set for the two dates of a period. */
  rangePosition: 'start' | 'end' | null;
}

export interface AmountMention extends Mention<MinorUnits> {
  /** The currency that is printed directly beside the number. */
  currency: Mention<Currency> | null;
  hasDecimals: boolean;
}

export interface Duration {
  count: number;
  /** Weeks are converted to days, and years to months. */
  unit: 'days' | 'months';
}

export type DurationTopic =
  'minimumTerm' | 'length' | 'renewal' | 'notice' | 'warranty' | 'payment' | 'other';

export interface DurationMention extends Mention<Duration> {
  topic: DurationTopic | null;
}

/** The input of every field extractor. */
export interface ParsedText extends IndexedText {
  dates: DateMention[];
  currencies: Mention<Currency>[];
  amounts: AmountMention[];
  durations: DurationMention[];
}
