import { IANAZone } from 'luxon';

import { createLocalDateTime, toIsoDate } from '../domain/dates';
import { clock } from './clock';

let mockSystemZone;

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    getTimeZoneId: () => mockSystemZone.name,
    getUtcOffsetMinutes: (epochMilliseconds) => mockSystemZone.offset(epochMilliseconds),
  }),
}));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-09T02:00:00Z') });
  mockSystemZone = IANAZone.create('Europe/Zurich');
});

test('returns the current time in the zone of the operating system', () => {
  expect(clock.getNow().toISO()).toBe('2027-01-09T03:00:00.000+01:00');
});

test('follows a zone change while the app runs', () => {
  clock.getNow();
  mockSystemZone = IANAZone.create('America/New_York');

  expect(toIsoDate(clock.getNow())).toBe('2027-01-08');
});

test('the zone has the IANA name', () => {
  expect(clock.getNow().zoneName).toBe('Europe/Zurich');
});

test('formats in the zone of the operating system', () => {
  expect(clock.getNow().toFormat('HH:mm ZZ ZZZZ')).toBe('03:00 +01:00 UTC+1');
});

test.each([
  ['2027-03-25', '09:00', '2027-03-25T09:00:00.000+01:00'],
  ['2027-04-01', '09:00', '2027-04-01T09:00:00.000+02:00'],
  ['2027-03-28', '02:30', '2027-03-28T03:30:00.000+02:00'],
])('the zone resolves %s %s around a DST change', (date, time, expectedDateTime) => {
  expect(createLocalDateTime(date, time, clock.getNow().zone).toISO()).toBe(expectedDateTime);
});
