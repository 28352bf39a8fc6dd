import * as fc from 'fast-check';

import { createContractTerms, createFormValues } from '../../test/factories';
import { calculateContractPeriod, getLastNoticeDate } from './contractPeriods';
import { previewWarrantyEnd } from './formDates';

// The reference steps through a list of days, and uses neither `Date` nor the app's arithmetic.

function listDays(firstYear, lastYear) {
  const days = [];
  for (let year = firstYear; year <= lastYear; year++) {
    const monthLengths = [31, year % 4 === 0 ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
    monthLengths.forEach((length, monthIndex) => {
      for (let day = 1; day <= length; day++) {
        const month = monthIndex + 1;
        const date = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
        days.push({ date, month, day, isMonthEnd: day === length });
      }
    });
  }
  return days;
}

/** Index 0 is Monday, 1 January 2018. */
const DAYS = listDays(2018, 2050);

function stepMonths(startIndex, monthCount) {
  const step = Math.sign(monthCount);
  let index = startIndex;
  for (let remainingCount = Math.abs(monthCount); remainingCount > 0; index += step) {
    if (DAYS[index + step].month !== DAYS[index].month) remainingCount--;
  }
  index -= DAYS[index].day - 1;
  while (DAYS[index].day < DAYS[startIndex].day && !DAYS[index].isMonthEnd) index++;
  return index;
}

function findExpectedPeriod({ startIndex, printedDayCount, todayIndex, ...terms }) {
  const stepFirstTerm = (monthCount) =>
    printedDayCount === null
      ? stepMonths(startIndex, terms.minTermMonths + monthCount)
      : stepMonths(startIndex + printedDayCount + 1, monthCount);
  let renewalCount = 0;
  let renewalIndex = stepFirstTerm(0);
  for (let index = renewalIndex; ; index++) {
    if (index > renewalIndex) renewalIndex = stepFirstTerm(++renewalCount * terms.renewalMonths);
    const isEnd =
      terms.endMonths.length > 0
        ? DAYS[index].day === 1 && terms.endMonths.includes(DAYS[index - 1].month)
        : index === renewalIndex;
    if (!isEnd || index === startIndex) continue;

    const { noticeUnit, noticeValue } = terms;
    const deadlineIndex =
      noticeUnit === 'days' ? index - noticeValue : stepMonths(index, -noticeValue);
    if (deadlineIndex <= todayIndex) continue;
    return { nextEndDate: DAYS[index].date, cancelDeadline: DAYS[deadlineIndex].date };
  }
}

const FIRST_INDEX = DAYS.findIndex(({ date }) => date === '2023-01-01');
const LAST_INDEX = DAYS.findIndex(({ date }) => date === '2029-12-31');
const anyDayIndex = fc.integer({ min: FIRST_INDEX, max: LAST_INDEX });
const dayIndex = fc.oneof(
  anyDayIndex,
  anyDayIndex.filter((index) => DAYS[index].day >= 28 || DAYS[index].day === 1),
  fc.constant(DAYS.findIndex(({ date }) => date === '2024-02-29')),
);

function assertContractPeriods(arbitraries) {
  const contract = fc.record({
    startIndex: dayIndex,
    todayIndex: dayIndex,
    printedDayCount: fc.option(fc.nat(800), { freq: 2 }),
    minTermMonths: fc.nat(36),
    noticeValue: fc.nat(24),
    noticeUnit: fc.constantFrom('days', 'months'),
    ...arbitraries,
  });
  const property = fc.property(contract, (sample) => {
    const { startIndex, printedDayCount, todayIndex, ...values } = sample;
    const terms = createContractTerms({
      ...values,
      startDate: DAYS[startIndex].date,
      printedLastDay: printedDayCount === null ? null : DAYS[startIndex + printedDayCount].date,
    });
    const period = calculateContractPeriod(terms, DAYS[todayIndex].date);
    expect(period).toEqual(findExpectedPeriod(sample));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
}

test('the period of a renewing contract equals the reference', () => {
  assertContractPeriods({
    renewalMonths: fc.integer({ min: 1, max: 24 }),
    endMonths: fc.constant([]),
  });
});

test('the period of a contract with end months equals the reference', () => {
  assertContractPeriods({
    renewalMonths: fc.constant(1),
    endMonths: fc.uniqueArray(fc.integer({ min: 1, max: 12 }), { minLength: 1 }),
  });
});

test('the last notice date equals the reference', () => {
  const property = fc.property(dayIndex, (deadlineIndex) => {
    let expectedIndex = deadlineIndex - 1;
    while (expectedIndex % 7 >= 5) expectedIndex--;
    expect(getLastNoticeDate(DAYS[deadlineIndex].date)).toBe(DAYS[expectedIndex].date);
  });
  fc.assert(property, { seed: 1 });
});

test('the warranty end equals the reference', () => {
  const property = fc.property(dayIndex, fc.nat(240), (purchaseIndex, warrantyMonths) => {
    const values = createFormValues({ purchaseDate: DAYS[purchaseIndex].date, warrantyMonths });
    expect(previewWarrantyEnd(values)).toBe(DAYS[stepMonths(purchaseIndex, warrantyMonths)].date);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
