import { getUpcomingGroup, sumGroup, summarizePayments } from './upcoming';

const TODAY = '2027-01-09';

function createTotal(dueDate, amount, currency = 'CHF') {
  return { dueDate, amount, currency, billCount: 1, withoutAmountCount: amount === null ? 1 : 0 };
}

test.each([
  ['2027-01-08', 'overdue'],
  ['2027-01-09', 'next7Days'],
  ['2027-01-16', 'next7Days'],
  ['2027-01-17', 'next30Days'],
  ['2027-02-08', 'next30Days'],
  ['2027-02-09', 'later'],
])('%s is in the group %s', (date, expectedGroup) => {
  expect(getUpcomingGroup(date, TODAY)).toBe(expectedGroup);
});

test('a subtotal covers only its group', () => {
  const totals = [
    createTotal('2027-01-08', 1),
    createTotal(TODAY, 2),
    createTotal('2027-01-16', 4),
  ];
  expect(sumGroup(totals, 'next7Days', TODAY)).toEqual({ CHF: 6 });
});

test('the summary covers everything overdue and the next 30 days', () => {
  const totals = [
    createTotal('2025-01-01', 1),
    createTotal('2027-02-08', 2),
    createTotal('2027-02-09', 4),
  ];
  expect(summarizePayments(totals, 'CHF', TODAY)).toMatchObject({
    endDate: '2027-02-08',
    totals: { CHF: 3 },
    billCount: 2,
    overdueCount: 1,
  });
});

test('the summary counts the bills that its totals leave out', () => {
  const totals = [createTotal(TODAY, null), createTotal(TODAY, 5, 'other')];
  expect(summarizePayments(totals, 'CHF', TODAY)).toMatchObject({
    withoutAmountCount: 1,
    otherCurrencyCount: 1,
  });
});

test('the chart adds overdue bills to today', () => {
  const totals = [
    createTotal('2026-12-01', 1),
    createTotal(TODAY, 2),
    createTotal('2027-01-11', 4),
  ];
  expect(summarizePayments(totals, 'CHF', TODAY).dailyAmounts.slice(0, 3)).toEqual([3, 0, 4]);
});

test('the chart never adds EUR to CHF', () => {
  const totals = [createTotal(TODAY, 1), createTotal(TODAY, 2, 'EUR')];
  expect(summarizePayments(totals, 'CHF', TODAY).dailyAmounts[0]).toBe(1);
});

test('the summary shows EUR when no bill is in CHF', () => {
  expect(summarizePayments([createTotal(TODAY, 2, 'EUR')], 'CHF', TODAY).currency).toBe('EUR');
});
