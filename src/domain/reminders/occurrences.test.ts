import { createDeadline } from '../../../test/factories';
import { listDeadlineOccurrences } from './occurrences';

function listBillFireDates(offsets: number[], paymentOverrides = {}) {
  const payment = {
    amount: 12050,
    currency: 'CHF',
    isPaidAutomatically: false,
    ...paymentOverrides,
  } as const;
  const deadline = createDeadline({ kind: 'due', targetDate: '2027-02-05', offsets, payment });
  return listDeadlineOccurrences(deadline, true).map(({ fireDate }) => fireDate);
}

describe('listDeadlineOccurrences', () => {
  test('follows up on the day after the due date and then weekly, three times', () => {
    expect(listBillFireDates([])).toEqual(['2027-02-06', '2027-02-13', '2027-02-20']);
  });

  test('follows up on a bill without an amount', () => {
    expect(listBillFireDates([], { amount: null })).toHaveLength(3);
  });

  test.each([{ amount: 0 }, { isPaidAutomatically: true }])(
    'does not follow up with %j',
    (payment) => {
      expect(listBillFireDates([1], payment)).toEqual(['2027-02-04']);
    },
  );

  test('does not follow up on other types', () => {
    expect(listDeadlineOccurrences(createDeadline({ offsets: [] }), true)).toEqual([]);
  });

  test('skips the due date of an automatic payment, on which the bill is done', () => {
    expect(listBillFireDates([0], { isPaidAutomatically: true })).toEqual([]);
  });
});
