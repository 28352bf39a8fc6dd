import { countDaysBetween, type IsoDate } from '../../domain/dates';
import type { Deadline } from '../../domain/reminders/deadlines';
import { needsPayment } from '../../domain/reminders/occurrences';
import type { Settings } from '../../domain/settings';
import { getLocale, type Locale } from '../../i18n/locale';
import { formatCountdown } from '../../i18n/phrases';
import type { NotificationLabels, NotificationRequest } from '../../services/notifications';

/** iOS shows four lines of a notification until the user expands it. */
const MAX_LINE_COUNT = 4;

type ContentSettings = Pick<Settings, 'language' | 'country' | 'appLockOn'>;
type NotificationContent = Pick<NotificationRequest, 'title' | 'body' | 'category'>;

function formatTarget(
  { kind, targetDate, payment }: Deadline,
  fireDate: IsoDate,
  locale: Locale,
): string {
  const { t } = locale;
  const dayCount = countDaysBetween(fireDate, targetDate);
  const date = locale.formatNearDate(targetDate, 'long', fireDate);
  const key = payment?.isPaidAutomatically ? 'automaticPayment' : kind;
  if (dayCount < 0) return t(`notification.past.${key}`, { date });
  return t(`notification.upcoming.${key}`, { date, countdown: formatCountdown(t, dayCount) });
}

function formatDeadline(deadline: Deadline, fireDate: IsoDate, locale: Locale): string {
  const { payment } = deadline;
  const target = formatTarget(deadline, fireDate, locale);
  if (payment === null || payment.amount === null) return target;
  return `${locale.formatMoney(payment.amount, payment.currency)} · ${target}`;
}

function formatDeadlineList(
  deadlines: readonly Deadline[],
  fireDate: IsoDate,
  locale: Locale,
): string {
  const listedCount = deadlines.length > MAX_LINE_COUNT ? MAX_LINE_COUNT - 1 : deadlines.length;
  const lines = deadlines
    .slice(0, listedCount)
    .map((deadline) => `${deadline.title} · ${formatDeadline(deadline, fireDate, locale)}`);
  if (listedCount < deadlines.length) {
    lines.push(locale.t('notification.more', { count: deadlines.length - listedCount }));
  }
  return lines.join('\n');
}

/** The text as it reads on `fireDate`. Without `deadlines` it asks the user to open the app. */
export function createContent(
  deadlines: readonly Deadline[],
  fireDate: IsoDate,
  settings: ContentSettings,
): NotificationContent {
  const locale = getLocale(settings);
  const { t } = locale;
  const [deadline] = deadlines;
  if (!deadline) {
    return {
      title: t('notification.openAppTitle'),
      body: t('notification.openAppBody'),
      category: null,
    };
  }
  if (settings.appLockOn || deadlines.length > 1) {
    return {
      title: t('notification.reminders', { count: deadlines.length }),
      body: settings.appLockOn
        ? t('notification.lockedBody')
        : formatDeadlineList(deadlines, fireDate, locale),
      category: 'reminder',
    };
  }
  return {
    title: deadline.title,
    body: formatDeadline(deadline, fireDate, locale),
    category: needsPayment(deadline) ? 'bill' : 'reminder',
  };
}

/** Holds every input of `createContent`, so that an unchanged request needs no formatting. */
export function getContentKey(deadlines: readonly Deadline[], settings: ContentSettings): string {
  const values = deadlines.map(({ documentId, title, kind, targetDate, payment }) => [
    [documentId, title, kind, targetDate],
    [payment?.amount, payment?.currency, payment?.isPaidAutomatically],
  ]);
  return JSON.stringify([settings.language, settings.country, settings.appLockOn, values]);
}

export function createLabels({ t }: Locale): NotificationLabels {
  return {
    channelName: t('notification.channelName'),
    markPaid: t('notification.markPaid'),
    snooze: t('notification.snooze'),
  };
}
