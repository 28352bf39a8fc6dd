import { countDaysBetween, type IsoDate } from '../../domain/dates';
import { isOpen } from '../../domain/documentStatus';
import type { DocumentSummary } from '../../domain/listEntries';
import { SOON_DAY_COUNT } from '../../domain/upcoming';
import type { Locale } from '../../i18n/locale';
import { formatCountdown } from '../../i18n/phrases';
import type { StatusLabel } from './DocumentRow';

type StatusFields = Pick<DocumentSummary, 'type' | 'status' | 'outcome' | 'targetDate'>;

export function joinParts(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function describeCountdown({ t }: Locale, date: IsoDate, today: IsoDate): StatusLabel {
  const dayCount = countDaysBetween(today, date);
  const label = formatCountdown(t, dayCount);
  if (dayCount < 0) return { label, tone: 'danger' };
  return { label, tone: dayCount <= SOON_DAY_COUNT ? 'warning' : 'neutral' };
}

/** How a document that is no longer active ended. */
export function describeOutcome(
  { t }: Locale,
  { type, status, outcome }: StatusFields,
): StatusLabel {
  if (status === 'archived') return { label: t('lists.status.archived'), tone: 'neutral' };
  if (status === 'expired') {
    return type === 'bill'
      ? { label: t('lists.status.unpaid'), tone: 'danger' }
      : { label: t('lists.status.expired'), tone: 'neutral' };
  }
  if (outcome === 'cancelled') return { label: t('lists.status.cancelled'), tone: 'contract' };
  if (outcome === 'kept') return { label: t('lists.status.kept'), tone: 'success' };
  return { label: t(type === 'bill' ? 'lists.status.paid' : 'lists.status.done'), tone: 'success' };
}

/** The countdown of an open document, or the outcome of a closed one. */
export function describeStatus(
  locale: Locale,
  document: StatusFields,
  today: IsoDate,
): StatusLabel | null {
  if (!isOpen(document)) return describeOutcome(locale, document);
  return document.targetDate ? describeCountdown(locale, document.targetDate, today) : null;
}

export function describeIssuerAndDate(
  locale: Locale,
  document: DocumentSummary,
  today: IsoDate,
  date: IsoDate | null = document.historyDate ?? document.targetDate,
): string {
  const dateText = date && locale.formatNearDate(date, 'short', today).replaceAll(' ', '\u00a0');
  return joinParts(document.issuer, dateText) || locale.t('lists.noDate');
}
