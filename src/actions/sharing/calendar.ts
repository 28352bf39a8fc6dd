import { createEvents, type Alarm, type DateArray, type EventAttributes } from 'ics';
import type { DateTime } from 'luxon';

import { listOpenDocuments } from '../../database/readDocuments';
import {
  addDays,
  getDayOfMonth,
  getMonthNumber,
  getYear,
  type IsoDate,
  type TimeOfDay,
} from '../../domain/dates';
import type { Document } from '../../domain/document';
import { getTarget, type Target } from '../../domain/documentStatus';
import type { Settings } from '../../domain/settings';
import { getLocale } from '../../i18n/locale';
import { getToday, type ActionContext } from '../ActionContext';
import { loadSettings } from '../loadSettings';
import { createNamedFileUri } from './namedFiles';

const MINUTES_PER_DAY = 24 * 60;

function toDateArray(date: IsoDate): DateArray {
  return [getYear(date), getMonthNumber(date), getDayOfMonth(date)];
}

/** `ics` escapes LF and CRLF, but not a lone CR, which some calendars read as a line break. */
function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}

/** An all-day event starts at midnight, so an alarm on the day itself follows the start. */
function createAlarm(description: string, offsetDays: number, notifyTime: TimeOfDay): Alarm {
  const minuteOfDay = Number(notifyTime.slice(0, 2)) * 60 + Number(notifyTime.slice(3));
  const minutesBefore = offsetDays * MINUTES_PER_DAY - minuteOfDay;
  // `ics` writes an invalid duration for zero minutes.
  const minutes = Math.abs(minutesBefore) || 1;
  return { action: 'display', description, trigger: { minutes, before: minutesBefore > 0 } };
}

function createEvent(
  document: Document,
  target: Target,
  settings: Settings,
  now: DateTime,
): EventAttributes {
  const { t, formatMoney } = getLocale(settings);
  const title = removeControlCharacters(t(`calendar.${target.kind}`, { title: document.title }));
  const payment = document.type === 'bill' ? document.details : null;
  const money =
    payment && payment.amount !== null ? formatMoney(payment.amount, payment.currency) : '';
  const descriptionLines = [document.issuer ?? '', money, t('detail.checkOriginal')];
  // Renewal moves a date without changing `updatedAt`, so the time of the export counts too.
  const revisionTime = Math.max(now.toMillis(), Date.parse(document.updatedAt));
  const ageSeconds = (revisionTime - Date.parse(document.createdAt)) / 1000;
  return {
    // With the same UID and a higher sequence, a calendar updates the event instead of adding one.
    uid: `${encodeURIComponent(document.id)}@due-dates`,
    sequence: Math.max(0, Math.ceil(ageSeconds)),
    title,
    description: descriptionLines.filter(Boolean).map(removeControlCharacters).join('\n'),
    start: toDateArray(target.date),
    end: toDateArray(addDays(target.date, 1)),
    transp: 'TRANSPARENT',
    alarms: document.reminderOffsets.map((offset) =>
      createAlarm(title, offset, settings.notifyTime),
    ),
  };
}

/** Shares the deadlines of `documents` as an .ics file. Resolves to false when none has a date. */
export async function shareDeadlines(
  context: ActionContext,
  documents: readonly Document[],
  fileTitle: string,
): Promise<boolean> {
  const settings = await loadSettings(context);
  const today = getToday(context);
  const events = documents.flatMap((document) => {
    const target = getTarget(document, today);
    return target ? createEvent(document, target, settings, context.services.clock.getNow()) : [];
  });
  if (events.length === 0) return false;

  const { error, value } = createEvents(events, { productId: '-//Due Dates//EN' });
  if (!value) throw new Error('createEvents rejected the events', { cause: error });
  const uri = await createNamedFileUri(context, fileTitle, 'ics');
  await context.services.fileSystem.writeText(uri, value);
  await context.services.sharing.shareFile(uri, 'text/calendar');
  return true;
}

export async function shareAllDeadlines(
  context: ActionContext,
  fileTitle: string,
): Promise<boolean> {
  return shareDeadlines(context, await context.database.runQuery(listOpenDocuments), fileTitle);
}
