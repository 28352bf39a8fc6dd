import { createContractTerms } from '../../test/factories';
import {
  calculateContractPeriod,
  calculateTermStart,
  getLastNoticeDate,
  HEALTH_INSURANCE_TERMS,
  listPassedDeadlines,
} from './contractPeriods';

const YEARLY = createContractTerms({ startDate: '2023-01-01' });
const MONTHLY = createContractTerms({ minTermMonths: 1, renewalMonths: 1, noticeValue: 0 });
const LEASE = createContractTerms({ renewalMonths: 1, endMonths: [3, 6, 9] });
const HEALTH_INSURANCE = createContractTerms(HEALTH_INSURANCE_TERMS);

test('the deadline is the next end minus the notice period', () => {
  expect(calculateContractPeriod(YEARLY, '2024-06-01')).toEqual({
    nextEndDate: '2025-01-01',
    cancelDeadline: '2024-10-01',
  });
});

test('notice can be counted in days', () => {
  const terms = { ...YEARLY, noticeValue: 30, noticeUnit: 'days' };
  expect(calculateContractPeriod(terms, '2024-06-01').cancelDeadline).toBe('2024-12-02');
});

test('the period stays until the day before its deadline', () => {
  expect(calculateContractPeriod(YEARLY, '2024-09-30').nextEndDate).toBe('2025-01-01');
});

test('the next period applies from the deadline on', () => {
  expect(calculateContractPeriod(YEARLY, '2024-10-01').nextEndDate).toBe('2026-01-01');
});

test('without renewal the end does not move', () => {
  const terms = { ...YEARLY, renewalMonths: 0 };
  expect(calculateContractPeriod(terms, '2030-01-01').nextEndDate).toBe('2024-01-01');
});

test.each([
  ['2027-02-01', '2027-02-28'],
  ['2027-03-01', '2027-03-31'],
])('monthly from 31 January, the next end on %s is %s', (today, expectedEndDate) => {
  const terms = { ...MONTHLY, startDate: '2027-01-31' };
  expect(calculateContractPeriod(terms, today).nextEndDate).toBe(expectedEndDate);
});

test('no period ends before the contract has run', () => {
  const terms = { ...MONTHLY, startDate: '2027-08-01', minTermMonths: 0 };
  expect(calculateContractPeriod(terms, '2027-06-10').nextEndDate).toBe('2027-09-01');
});

test('later periods count from the printed last day', () => {
  const terms = { ...YEARLY, printedLastDay: '2026-02-28' };
  expect(calculateContractPeriod(terms, '2027-06-01').nextEndDate).toBe('2028-03-01');
});

test('a lease ends with the first end month for which notice is still possible', () => {
  expect(calculateContractPeriod(LEASE, '2027-01-09')).toEqual({
    nextEndDate: '2027-07-01',
    cancelDeadline: '2027-04-01',
  });
});

test('a lease does not end within its minimum term', () => {
  const terms = { ...LEASE, startDate: '2026-10-15' };
  expect(calculateContractPeriod(terms, '2027-01-09').nextEndDate).toBe('2028-04-01');
});

test.each([
  ['2027-11-30', { nextEndDate: '2028-01-01', cancelDeadline: '2027-12-01' }],
  ['2027-12-01', { nextEndDate: '2029-01-01', cancelDeadline: '2028-12-01' }],
])('the health-insurance period on %s is %j', (today, expectedPeriod) => {
  expect(calculateContractPeriod(HEALTH_INSURANCE, today)).toEqual(expectedPeriod);
});

test.each([
  ['2027-12-01', '2027-11-30'],
  ['2030-12-01', '2030-11-29'],
  ['2031-12-01', '2031-11-28'],
])('the last weekday for notice before %s is %s', (cancelDeadline, expectedDate) => {
  expect(getLastNoticeDate(cancelDeadline)).toBe(expectedDate);
});

test('passed deadlines exclude the first day and include today', () => {
  const deadlines = listPassedDeadlines(YEARLY, '2024-10-01', '2026-10-01');
  expect(deadlines).toEqual(['2025-10-01', '2026-10-01']);
});

test.each([
  ['2023-06-01', '2023-01-01'],
  ['2026-12-31', '2026-01-01'],
  ['2027-01-01', '2027-01-01'],
])('the term that runs on %s started on %s', (today, expectedDate) => {
  expect(calculateTermStart(YEARLY, today)).toBe(expectedDate);
});
