import { DateTime } from 'luxon';

import { createContractFormValues, createFormValues } from '../../test/factories';
import { previewContract, previewTargetDate, resolveReminders } from './formDates';
import { createDefaultSettings } from './settings';

const SETTINGS = createDefaultSettings({ languageCodes: [], regionCode: 'CH' });
const CONTRACT = createContractFormValues();

function resolveBillReminders(changes, time = '08:00') {
  const now = DateTime.fromISO(`2027-01-09T${time}`, { zone: 'Europe/Zurich' });
  return resolveReminders(createFormValues({ type: 'bill', ...changes }), SETTINGS, now);
}

test.each([
  [{ type: 'warranty', purchaseDate: '2024-03-15' }, '2026-03-15'],
  [{ type: 'warranty', purchaseDate: '2024-03-15', overriddenEndDate: '2029-01-01' }, '2029-01-01'],
  [{ type: 'warranty' }, null],
  [{ type: 'other', expiryDate: '2030-05-01', dueDate: '2027-02-05' }, '2030-05-01'],
])('the target date of %j is %s', (changes, expectedDate) => {
  expect(previewTargetDate(createFormValues(changes), '2024-06-01')).toBe(expectedDate);
});

test('the target date of a contract is its last notice date', () => {
  expect(previewTargetDate(CONTRACT, '2024-06-01')).toBe('2024-09-30');
});

test.each([
  { startDate: null },
  { renewalMode: null },
  { noticeValue: null },
  { noticeValue: 25 },
  { minTermMonths: 99_999_999 },
])('a contract with %j has no preview', (changes) => {
  expect(previewContract({ ...CONTRACT, ...changes }, '2024-06-01')).toBeNull();
});

test('keeps a past offset while another one is ahead', () => {
  expect(resolveBillReminders({ dueDate: '2027-01-12' })).toEqual({
    offsets: [7, 1],
    notice: null,
  });
});

test('adds "on the day" when every offset is past', () => {
  expect(resolveBillReminders({ dueDate: '2027-01-09' })).toEqual({
    offsets: [7, 1, 0],
    notice: 'onTheDayAdded',
  });
});

test('stays within five offsets when it adds "on the day"', () => {
  const changes = { dueDate: '2027-01-09', reminderOffsets: [5, 4, 3, 2, 1] };
  expect(resolveBillReminders(changes).offsets).toEqual([4, 3, 2, 1, 0]);
});

test('adds nothing after the notification time on the due date', () => {
  expect(resolveBillReminders({ dueDate: '2027-01-09' }, '09:01')).toEqual({
    offsets: [7, 1],
    notice: 'allPast',
  });
});

test('adds nothing to offsets that the user has edited', () => {
  const changes = { dueDate: '2027-01-09', reminderOffsets: [3], keepsOffsets: true };
  expect(resolveBillReminders(changes)).toEqual({ offsets: [3], notice: 'allPast' });
});

test('adds nothing to a bill that is paid automatically', () => {
  const changes = { dueDate: '2027-01-09', isPaidAutomatically: true };
  expect(resolveBillReminders(changes)).toEqual({ offsets: [7, 1], notice: 'allPast' });
});
