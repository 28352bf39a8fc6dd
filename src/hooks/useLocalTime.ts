import { DateTime } from 'luxon';

import { countDaysBetween, toIsoDate, type IsoDate, type Timestamp } from '../domain/dates';
import { useLocale } from '../i18n/useLocale';
import { useServices } from '../services/Services';
import { useToday } from './appState';

interface LocalTime {
  getLocalDate: (timestamp: Timestamp) => IsoDate;
  /** "Fri 29 Jan, 09:00" */
  formatTimestamp: (timestamp: Timestamp) => string;
  /** The calendar days since `timestamp`, with the last part of their translation key. */
  getAge: (timestamp: Timestamp) => { key: 'today' | 'yesterday' | 'daysAgo'; count: number };
}

/** Reads instants in the device's current time zone. */
export function useLocalTime(): LocalTime {
  const { formatNearDate, formatTime } = useLocale();
  const { clock } = useServices();
  const today = useToday();
  const toLocalDateTime = (timestamp: Timestamp): DateTime =>
    DateTime.fromISO(timestamp, { zone: clock.getNow().zone });
  const getLocalDate = (timestamp: Timestamp): IsoDate => toIsoDate(toLocalDateTime(timestamp));

  return {
    getLocalDate,
    formatTimestamp(timestamp) {
      const local = toLocalDateTime(timestamp);
      const time = [local.hour, local.minute]
        .map((part) => String(part).padStart(2, '0'))
        .join(':');
      return `${formatNearDate(toIsoDate(local), 'shortWithWeekday', today)}, ${formatTime(time)}`;
    },
    getAge(timestamp) {
      const count = countDaysBetween(getLocalDate(timestamp), today);
      if (count <= 0) return { key: 'today', count: 0 };
      return { key: count === 1 ? 'yesterday' : 'daysAgo', count };
    },
  };
}
