import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { DateTime } from 'luxon';

import { deleteSeries, listStoredPeriods, writeSeries } from '../../database/billSeries';
import type { Session } from '../../database/openDatabase';
import type { BillSeries } from '../../domain/billSeries';
import {
  applyPeriodEdit,
  createSeries,
  endSeriesWith,
  excludePeriod,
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

async function startSeries(
  session: Session,
  bill: Bill,
  recurrence: Recurrence,
  today: IsoDate,
): Promise<void> {
  const series = createSeries(bill, recurrence, today);
  const details = { ...bill.details, seriesId: series.id, periodIndex: 0 };
  await writeSeries(session, [series]);
  await storeDocuments(session, [{ ...bill, details }], today);
  await refreshSeriesPeriods(session, series, today);
}

function applyEditToSeries(
  { series, periodIndex }: SeriesMembership,
  edit: DocumentEdit,
): BillSeries {
  const { previous, document: bill, input } = edit;
  if (previous?.type !== 'bill' || bill.type !== 'bill' || input.type !== 'bill') {
    return excludePeriod(series, periodIndex);
  }
  const recurrence = getRecurrence(input);
  if (!recurrence) return endSeriesWith(series, periodIndex);
  const { appliesToLaterPeriods } = input;
  return applyPeriodEdit(series, {
    periodIndex,
    previous,
    bill,
    recurrence,
    appliesToLaterPeriods,
  });
}

async function updateSeries(
  session: Session,
  membership: SeriesMembership,
  edit: DocumentEdit,
  now: DateTime,
): Promise<void> {
  const today = toIsoDate(now);
  const series = applyEditToSeries(membership, edit);
  if (isEqual(series, membership.series)) await refreshSeriesPeriods(session, series, today);
  else
    await storeSeries(
      session,
      { ...series, updatedAt: advanceTimestamp(series.updatedAt, now) },
      today,
    );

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
