import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { DateTime } from 'luxon';

import {
  deleteSeries,
  listDetachedIndexes,
  listStoredPeriods,
  writeSeries,
} from '../../database/billSeries';
import type { Session } from '../../database/openDatabase';
import type { BillSeries, StoredPeriod } from '../../domain/billSeries';
import {
  applyPeriodEdit,
  createSeries,
  endSeriesWith,
  excludePeriods,
  type Recurrence,
} from '../../domain/billSeriesChanges';
import { advanceTimestamp, toIsoDate, type IsoDate } from '../../domain/dates';
import type { Bill, Document } from '../../domain/document';
import type { DocumentInput } from '../../domain/documentInput';
import {
  findMembership,
  refreshSeriesPeriods,
  storeSeries,
  type SeriesMembership,
} from './seriesPeriods';
import { storeDocuments } from './storeDocuments';

interface DocumentEdit {
  previous: Document | null;
  document: Document;
  input: DocumentInput;
}

function getRecurrence(input: DocumentInput): Recurrence | null {
  if (input.type !== 'bill' || input.intervalMonths === null) return null;
  return {
    intervalMonths: input.intervalMonths,
    endDate: input.recurrenceEndDate,
    // The question is only asked for a bill with a slip. Without one, no period needs a slip.
    reusesPaymentSlip: input.reusesPaymentSlip ?? true,
  };
}

/** A period that became another type of document keeps its id, and must not be overwritten. */
async function excludeDetachedPeriods(session: Session, series: BillSeries): Promise<BillSeries> {
  return excludePeriods(series, await listDetachedIndexes(session, series.id));
}

async function startSeries(
  session: Session,
  bill: Bill,
  recurrence: Recurrence,
  today: IsoDate,
): Promise<void> {
  const series = await excludeDetachedPeriods(session, createSeries(bill, recurrence, today));
  const details = { ...bill.details, seriesId: series.id, periodIndex: 0 };
  // The bill refers to its series, and the later periods depend on the bill.
  await writeSeries(session, [series]);
  await storeDocuments(session, [{ ...bill, details }], today);
  await storeSeries(session, series, today);
}

function applyEditToSeries(
  { series, period }: SeriesMembership,
  { previous, document: bill, input }: DocumentEdit,
  storedPeriods: readonly StoredPeriod[],
  today: IsoDate,
): BillSeries {
  const { periodIndex } = period;
  if (previous?.type !== 'bill' || bill.type !== 'bill' || input.type !== 'bill') {
    return excludePeriods(series, [periodIndex]);
  }
  const recurrence = getRecurrence(input);
  if (!recurrence) return endSeriesWith(series, period, today);
  const { appliesToLaterPeriods } = input;
  const edit = { periodIndex, previous, bill, recurrence, appliesToLaterPeriods, storedPeriods };
  return applyPeriodEdit(series, edit);
}

async function updateSeries(
  session: Session,
  membership: SeriesMembership,
  edit: DocumentEdit,
  now: DateTime,
): Promise<void> {
  const today = toIsoDate(now);
  const storedPeriods = await listStoredPeriods(session, membership.series.id);
  const series = applyEditToSeries(membership, edit, storedPeriods, today);
  if (isEqual(series, membership.series)) {
    await refreshSeriesPeriods(session, series, today);
  } else {
    const changed = { ...series, updatedAt: advanceTimestamp(series.updatedAt, now) };
    await storeSeries(session, await excludeDetachedPeriods(session, changed), today);
  }

  // A series that is stopped with a single period is an ordinary bill again.
  const isStopped = edit.input.type === 'bill' && edit.input.intervalMonths === null;
  if (isStopped && (await listStoredPeriods(session, series.id)).length === 1) {
    await deleteSeries(session, series.id);
  }
}

/** Writes an edited document, and starts, changes or stops the series that its input describes. */
export async function storeWithRecurrence(
  session: Session,
  edit: DocumentEdit,
  now: DateTime,
): Promise<void> {
  const today = toIsoDate(now);
  const membership = await findMembership(session, edit.previous);
  const recurrence = getRecurrence(edit.input);
  if (!membership && recurrence && edit.document.type === 'bill') {
    return startSeries(session, edit.document, recurrence, today);
  }
  await storeDocuments(session, [edit.document], today);
  if (membership) await updateSeries(session, membership, edit, now);
}
