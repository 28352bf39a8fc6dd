import { screen } from '@testing-library/react-native';

import { createBillInput, createContractInput, createWarrantyInput } from '../factories';
import { createFakePdf } from '../fakes/fakeFiles';
import {
  advanceTimers,
  chooseCommand,
  expectConsoleMessage,
  getButton,
  getGroupHeading,
  INVOICE_PAGE,
  launchApp,
  leaveAndReturn,
  listNotificationTimes,
  listRows,
  listRowTitles,
  openTab,
  pressButton,
  readHistory,
  restartApp,
  swipeRow,
} from './support';

function launchWithBill(overrides) {
  return launchApp({ documents: [createBillInput(overrides)] });
}

describe('Mark done', () => {
  test('check 7: moves a bill to History as paid and cancels its notifications', async () => {
    const services = await launchWithBill();
    expect(listNotificationTimes(services)).not.toEqual([]);

    await swipeRow('Electricity', 'Mark done');

    expect(listRows()).toEqual([]);
    expect(await readHistory()).toEqual(['Electricity, CHF 120.50, 9 Jan, Paid, Bill']);
    expect(listNotificationTimes(services)).toEqual([]);
  });

  test('Undo brings the bill back with its notifications', async () => {
    const services = await launchWithBill();
    const expectedTimes = listNotificationTimes(services);
    await swipeRow('Electricity', 'Mark done');

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(['Electricity']);
    expect(listNotificationTimes(services)).toEqual(expectedTimes);
  });

  test('a failure is reported and changes nothing', async () => {
    const { database } = await launchWithBill();
    database.runSql('PRAGMA query_only = ON');
    expectConsoleMessage('readonly database');

    await swipeRow('Electricity', 'Mark done');

    expect(screen.getByText(/^That didn’t work/)).toBeVisible();
    expect(listRowTitles()).toEqual(['Electricity']);
  });
});

test('Archive moves a document to History and cancels its notifications', async () => {
  const services = await launchWithBill();
  await pressButton('Electricity');

  await chooseCommand('Archive');
  await pressButton('Back');

  expect(await readHistory()).toEqual([expect.stringMatching(/, Archived, Bill$/)]);
  expect(listNotificationTimes(services)).toEqual([]);
});

describe('Restore', () => {
  test('returns a paid bill to Upcoming with its reminders', async () => {
    const services = await launchWithBill({ isPaid: true });
    await openTab('History');

    await swipeRow('Electricity', 'Restore');
    await openTab('Upcoming');

    expect(listRowTitles()).toEqual(['Electricity']);
    expect(listNotificationTimes(services)).toContain('2027-01-29 09:00');
  });

  test('keeps an expired warranty under Overdue on the following days', async () => {
    const services = await launchApp({ documents: [createWarrantyInput({ warrantyMonths: 6 })] });
    await openTab('History');

    await swipeRow('Espresso machine', 'Restore');
    await openTab('Upcoming');
    await leaveAndReturn(services, '2027-01-11T08:00');

    expect(getGroupHeading('Espresso machine')).toBe('Overdue');
  });
});

describe('Delete', () => {
  async function requestDeletion() {
    const services = await launchApp({
      documents: [{ ...createBillInput(), files: [createFakePdf([INVOICE_PAGE])] }],
    });
    await pressButton('Electricity');
    await chooseCommand('Delete');
    return services;
  }

  test('check 12: removes the document from all lists, and no notification fires for it', async () => {
    const services = await requestDeletion();

    await pressButton('Delete');

    expect(screen.getByText('No upcoming dates')).toBeVisible();
    expect(await readHistory()).toEqual([]);
    await openTab('Folders');
    expect(getButton(/^Bills, .*, 0 documents$/)).toBeVisible();
    services.clock.setNow('2027-12-31T09:00');
    expect(services.notificationScheduler.deliverDueRequests()).toEqual([]);
  });

  test('removes its files and its recognized text', async () => {
    const { fileSystem, database } = await requestDeletion();

    await pressButton('Delete');

    expect(fileSystem.listAllFiles()).toEqual([]);
    expect(database.runSql('SELECT * FROM ocr_results')).toEqual([]);
  });

  test('does nothing without confirmation', async () => {
    await requestDeletion();

    await pressButton('Cancel');
    await pressButton('Back');

    expect(listRowTitles()).toEqual(['Electricity']);
  });

  test('is also offered in History', async () => {
    await launchWithBill({ isPaid: true });
    await openTab('History');

    await swipeRow('Electricity', 'Delete');
    await pressButton('Delete');

    expect(screen.getByText('Nothing here yet')).toBeVisible();
  });
});

describe('a date that passes', () => {
  function launchOnLastDay() {
    return launchApp({
      now: '2027-01-09T23:59',
      documents: [createWarrantyInput({ overriddenEndDate: '2027-01-09' })],
    });
  }

  test.each([
    ['at launch', restartApp],
    ['on return to the foreground', leaveAndReturn],
    ['at midnight', () => advanceTimers(60_000)],
  ])('expires a warranty %s', async (_occasion, triggerRefresh) => {
    const services = await launchOnLastDay();
    expect(listRowTitles()).toEqual(['Espresso machine']);

    services.clock.setNow('2027-01-10T00:00');
    await triggerRefresh(services);

    expect(listRows()).toEqual([]);
    expect(await readHistory()).toEqual([expect.stringMatching(/, Expired, Warranty$/)]);
  });

  test('leaves an unpaid bill under Overdue, and in History as "Unpaid"', async () => {
    const services = await launchWithBill();

    await leaveAndReturn(services, '2027-02-08T08:00');

    expect(getGroupHeading('Electricity')).toBe('Overdue');
    expect(await readHistory()).toEqual([expect.stringMatching(/, Unpaid, Bill$/)]);
  });

  test('leaves no trace when a wrong clock is corrected', async () => {
    const services = await launchApp({ documents: [createWarrantyInput(), createContractInput()] });
    await leaveAndReturn(services, '2037-01-09T08:00');

    await leaveAndReturn(services, '2027-01-09T08:05');

    expect(listRowTitles()).toEqual(['Gym membership', 'Espresso machine']);
    expect(await readHistory()).toEqual([]);
  });
});
