import { IANAZone } from 'luxon';

import { calculateFireAt } from './reminder';

const ZURICH = IANAZone.create('Europe/Zurich');

describe('calculateFireAt', () => {
  test('keeps the time of day across a DST change', () => {
    expect(calculateFireAt('2027-04-01', 7, '09:00', ZURICH).toISO()).toBe(
      '2027-03-25T09:00:00.000+01:00',
    );
  });

  test('takes the first of a time that DST repeats', () => {
    expect(calculateFireAt('2027-10-31', 0, '02:30', ZURICH).toISO()).toBe(
      '2027-10-31T02:30:00.000+02:00',
    );
  });

  test('moves a time in the DST gap forward', () => {
    expect(calculateFireAt('2027-03-28', 0, '02:30', ZURICH).toISO()).toBe(
      '2027-03-28T03:30:00.000+02:00',
    );
  });
});
