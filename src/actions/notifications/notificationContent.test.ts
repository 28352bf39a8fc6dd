import { createDeadline } from '../../../test/factories';
import type { Deadline } from '../../domain/reminders/deadlines';
import { createContent } from './notificationContent';

const SETTINGS = { language: 'en', country: 'CH', appLockOn: false } as const;
const PAYMENT = { amount: 12050, currency: 'CHF', isPaidAutomatically: false } as const;
const BILL = createDeadline({
  title: 'Electricity',
  kind: 'due',
  targetDate: '2027-02-05',
  payment: PAYMENT,
});
const AUTOMATIC_BILL = { ...BILL, payment: { ...PAYMENT, isPaidAutomatically: true } };

function formatBody(deadlines: Deadline[], fireDate: string, settings = {}) {
  return createContent(deadlines, fireDate, { ...SETTINGS, ...settings }).body.replaceAll(
    '\u00a0',
    ' ',
  );
}

describe('createContent', () => {
  test("uses a single document's title", () => {
    expect(createContent([BILL], '2027-02-04', SETTINGS).title).toBe('Electricity');
  });

  test.each([
    ['2026-12-31', 'CHF 120.50 · Due in 36 days, on 5 February 2027'],
    ['2027-02-04', 'CHF 120.50 · Due tomorrow, on 5 February'],
    ['2027-02-05', 'CHF 120.50 · Due today, on 5 February'],
    ['2027-02-06', 'CHF 120.50 · Was due on 5 February. Have you paid it?'],
  ])('describes a bill as seen on %s', (fireDate, expectedBody) => {
    expect(formatBody([BILL], fireDate)).toBe(expectedBody);
  });

  test.each([
    ['de', 'CHF 120.50 · Fällig in 7 Tagen, am 5. Februar'],
    ['fr', '120.50 CHF · À payer dans 7 jours, le 5 février'],
    ['it', 'CHF 120.50 · Scade tra 7 giorni (5 febbraio)'],
  ])('writes in language %s', (language, expectedBody) => {
    expect(formatBody([BILL], '2027-01-29', { language })).toBe(expectedBody);
  });

  test('says when a bill is paid automatically', () => {
    expect(formatBody([AUTOMATIC_BILL], '2027-02-04')).toBe(
      'CHF 120.50 · Paid automatically tomorrow, on 5 February',
    );
  });

  test('lists several documents, one a line', () => {
    const warranty = createDeadline({
      title: 'Laptop',
      kind: 'warrantyEnd',
      targetDate: '2027-03-06',
    });
    expect(formatBody([BILL, warranty], '2027-02-04').split('\n')).toEqual([
      'Electricity · CHF 120.50 · Due tomorrow, on 5 February',
      'Laptop · Warranty ends in 30 days, on 6 March',
    ]);
  });

  test('counts the documents that do not fit in four lines', () => {
    expect(formatBody(Array(6).fill(BILL), '2027-02-04').split('\n').slice(3)).toEqual([
      'and 3 more',
    ]);
  });

  test('offers Mark paid for a single bill', () => {
    expect(createContent([BILL], '2027-02-04', SETTINGS).category).toBe('bill');
  });

  test.each([
    ['several bills', [BILL, BILL], SETTINGS],
    ['an automatic payment', [AUTOMATIC_BILL], SETTINGS],
    ['another type', [createDeadline()], SETTINGS],
    ['a bill that the app lock hides', [BILL], { ...SETTINGS, appLockOn: true }],
  ])('offers only the snooze for %s', (_name, deadlines, settings) => {
    expect(createContent(deadlines, '2027-02-04', settings).category).toBe('reminder');
  });
});
