import { screen } from '@testing-library/react-native';

import { createBillInput, createWarrantyInput } from '../factories';
import {
  BILL_PDF,
  createLoggedError,
  enterManually,
  getField,
  getRowValue,
  getTitle,
  importFile,
  installApp,
  launchApp,
  leaveAndReturn,
  listNotificationTimes,
  listRows,
  normalizeSpaces,
  openTab,
  pickDate,
  pressButton,
  renderApp,
  restartApp,
  sendSystemEvent,
} from './support';

/** Due on 5 February, with reminders on 29 January and 4 February. */
const BILL = { ...createBillInput(), id: 'bill' };

function respondToNotification(services, action, documentIds = [BILL.id]) {
  return sendSystemEvent(() =>
    services.notificationScheduler.sendResponse({ action, documentIds }),
  );
}

test('a reminder says what is due, how much and when', async () => {
  const { clock, notificationScheduler } = await launchApp({ documents: [BILL] });

  clock.setNow('2027-01-29T09:00');
  const [{ title, body }] = notificationScheduler.deliverDueRequests();

  expect(title).toBe('Electricity');
  expect(normalizeSpaces(body)).toBe('CHF 120.50 · Due in 7 days, on 5 February');
});

describe('with notifications denied', () => {
  async function launchWithoutPermission() {
    const services = await installApp();
    services.notificationScheduler.setPermission('denied');
    await renderApp(services);
    return services;
  }

  test('a banner in Upcoming leads to the system settings', async () => {
    const { systemSettings } = await launchWithoutPermission();
    expect(screen.getByText('Reminders are off')).toBeVisible();

    await pressButton('Turn on');

    expect(systemSettings.openedPages).toEqual(['app']);
  });

  test('the banner disappears on return with the permission', async () => {
    const services = await launchWithoutPermission();

    services.notificationScheduler.setPermission('granted');
    await leaveAndReturn(services);

    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  test('saving still works', async () => {
    await importFile(await launchWithoutPermission(), BILL_PDF);

    await pressButton('Save');

    expect(screen.getByText('Due Friday 5 February 2027')).toBeVisible();
  });
});

describe('a tap', () => {
  test('opens the document', async () => {
    const services = await launchApp({ documents: [BILL] });

    await respondToNotification(services, 'open');

    expect(getTitle()).toBe('Electricity');
  });

  test('opens the document from a cold start', async () => {
    const services = await installApp({ documents: [BILL] });

    await respondToNotification(services, 'open');
    await renderApp(services);

    expect(getTitle()).toBe('Electricity');
  });

  test.each([
    ['a deleted document', ['deleted']],
    ['several documents', ['bill', 'warranty']],
  ])('opens Upcoming for %s', async (_description, documentIds) => {
    const services = await launchApp({
      documents: [BILL, { ...createWarrantyInput(), id: 'warranty' }],
    });
    await openTab('History');

    await respondToNotification(services, 'open', documentIds);

    expect(getTitle()).toBe('Upcoming');
  });

  test('keeps an open draft', async () => {
    const services = await launchApp({ documents: [BILL] });
    await enterManually('Other', 'Passport');

    await respondToNotification(services, 'open');
    await pressButton('Back');

    expect(getField('Title')).toHaveDisplayValue('Passport');
  });
});

test('"Mark paid" pays the bill and cancels its other reminders', async () => {
  const services = await launchApp({ documents: [BILL] });

  await respondToNotification(services, 'markPaid');

  expect(screen.getByText('Paid on 9 January 2027')).toBeVisible();
  expect(listNotificationTimes(services)).toEqual([]);
});

test('"Remind me tomorrow" adds a reminder that survives a restart', async () => {
  const services = await launchApp({ documents: [BILL] });
  services.clock.setNow('2027-01-29T09:00');
  services.notificationScheduler.deliverDueRequests();

  await respondToNotification(services, 'snooze');
  expect(screen.getByText('We’ll remind you again tomorrow.')).toBeVisible();

  await restartApp(services);
  expect(listNotificationTimes(services)[0]).toBe('2027-01-30 09:00');
});

test('Upcoming marks a reminder that came due while the app was closed, for one visit', async () => {
  const services = await launchApp({ documents: [BILL] });

  await leaveAndReturn(services, '2027-01-30T12:00');
  expect(listRows()).toEqual([expect.stringContaining('New reminder')]);

  await leaveAndReturn(services, '2027-01-30T13:00');
  expect(listRows()).toEqual([expect.not.stringContaining('New reminder')]);
});

describe('a scheduling failure', () => {
  async function saveWhileSchedulingFails() {
    const services = await launchApp();
    const scheduling = jest
      .spyOn(services.notificationScheduler, 'scheduleNotification')
      .mockRejectedValue(createLoggedError('scheduleNotification failed'));
    await importFile(services, BILL_PDF);
    await pressButton('Save');
    await pressButton('Back');
    scheduling.mockRestore();
    return services;
  }

  test('does not fail the save, and shows in Upcoming', async () => {
    await saveWhileSchedulingFails();

    expect(listRows()).toHaveLength(1);
    expect(screen.getByText('Some reminders aren’t set')).toBeVisible();
  });

  test('is repaired on the next return to the app', async () => {
    const services = await saveWhileSchedulingFails();

    await leaveAndReturn(services);

    expect(listNotificationTimes(services)).toContain('2027-01-29 09:00');
    expect(screen.queryByText('Some reminders aren’t set')).toBeNull();
  });
});

describe('the reminder check', () => {
  async function openReminderCheck() {
    const services = await launchApp({ documents: [BILL] });
    await openTab('Settings');
    await pressButton('Reminder check');
    return services;
  }

  test('shows the permission and the next reminder', async () => {
    await openReminderCheck();

    expect(getRowValue('Permission')).toBe('This phone allows notifications.');
    expect(getRowValue('Next reminder')).toBe('Electricity · Fri 29 Jan, 09:00');
  });

  test('sends a test reminder, which a return to the app does not cancel', async () => {
    const services = await openReminderCheck();

    await pressButton('Send a test reminder');
    await leaveAndReturn(services);
    services.clock.setNow('2027-01-09T08:01');

    expect(services.notificationScheduler.deliverDueRequests()).toMatchObject([
      { title: 'Test reminder' },
    ]);
  });
});

describe('the offer to switch off "Pause app activity if unused"', () => {
  async function launchOnAndroid() {
    const services = await installApp();
    services.systemSettings.enableUnusedAppSettings();
    await renderApp(services);
    return services;
  }

  async function savePassport(expiryDate) {
    await enterManually('Other', 'Passport');
    await pickDate('Expiry date', expiryDate);
    await pressButton('Save');
  }

  test('follows a reminder more than 90 days away, and opens the setting', async () => {
    const { systemSettings } = await launchOnAndroid();

    await savePassport('2029-05-31');
    await pressButton('Open the setting');

    expect(systemSettings.openedPages).toEqual(['unusedApp']);
  });

  test('does not follow a nearer reminder', async () => {
    await launchOnAndroid();

    await savePassport('2027-03-31');

    expect(getTitle()).toBe('Passport');
  });

  test('is made once', async () => {
    const services = await launchOnAndroid();
    await savePassport('2029-05-31');
    await pressButton('Not now');
    await restartApp(services);

    await savePassport('2031-05-31');

    expect(getTitle()).toBe('Passport');
  });
});
