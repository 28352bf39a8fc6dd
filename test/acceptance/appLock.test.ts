import { screen } from '@testing-library/react-native';

import { createBillInput } from '../factories';
import { createFakeImage } from '../fakes/fakeFiles';
import {
  enterManually,
  getControl,
  getField,
  getTitle,
  installApp,
  INVOICE_PAGE,
  launchApp,
  leaveAndReturn,
  listRows,
  listRowTitles,
  openTab,
  pressButton,
  renderApp,
  sendSystemEvent,
  toggleSwitch,
} from './support';

const LOCK_TITLE = 'Due Dates is locked';
const BILL = { ...createBillInput(), id: 'bill' };

async function launchWithLock(authenticationResult) {
  const services = await installApp({ settings: { appLockOn: true }, documents: [BILL] });
  services.authenticator.setResult(authenticationResult);
  await renderApp(services);
  return services;
}

async function unlockApp({ authenticator }) {
  authenticator.setResult('success');
  await pressButton('Unlock');
}

describe('switching it on', () => {
  async function switchLockOn(authenticationResult = 'success') {
    const services = await launchApp({ documents: [BILL] });
    services.authenticator.setResult(authenticationResult);
    await openTab('Settings');
    await toggleSwitch('App lock');
    return services;
  }

  test('covers the app switcher', async () => {
    const { authenticator } = await switchLockOn();

    expect(authenticator.isAppSwitcherProtected).toBe(true);
  });

  test('removes titles and amounts from pending notifications', async () => {
    const { notificationScheduler } = await switchLockOn();

    const texts = notificationScheduler.pendingRequests.map(
      ({ title, body }) => `${title}: ${body}`,
    );
    expect(new Set(texts)).toEqual(new Set(['1 reminder: Open the app to see what is due.']));
  });

  test('is refused on a phone without a passcode', async () => {
    await switchLockOn('unavailable');

    expect(screen.getByText('Set a passcode for this phone first.')).toBeVisible();
    expect(getControl('switch', 'App lock')).not.toBeChecked();
  });
});

test('the documents are hidden at launch until the user authenticates', async () => {
  const services = await launchWithLock('failure');
  expect(getTitle()).toBe(LOCK_TITLE);
  expect(listRows()).toEqual([]);

  await unlockApp(services);

  expect(listRowTitles()).toEqual(['Electricity']);
});

test('someone who removed their passcode is not locked out', async () => {
  await launchWithLock('unavailable');

  expect(listRowTitles()).toEqual(['Electricity']);
});

test('the app locks after minutes in the background, and keeps an open draft', async () => {
  const services = await launchWithLock('success');
  await enterManually('Other', 'Passport');
  services.authenticator.setResult('failure');

  await leaveAndReturn(services, '2027-01-09T08:05');
  expect(getTitle()).toBe(LOCK_TITLE);

  await unlockApp(services);
  expect(getField('Title')).toHaveDisplayValue('Passport');
});

test('a few seconds in a picker do not lock the app', async () => {
  const services = await launchWithLock('success');
  services.authenticator.setResult('failure');

  await leaveAndReturn(services, '2027-01-09T08:00:20');

  expect(getTitle()).toBe('Upcoming');
});

test('a notification action waits until the app is unlocked', async () => {
  const services = await launchWithLock('failure');

  await sendSystemEvent(() =>
    services.notificationScheduler.sendResponse({ action: 'markPaid', documentIds: [BILL.id] }),
  );
  expect(services.database.runSql('SELECT status FROM documents')).toEqual([['active']]);

  await unlockApp(services);
  expect(screen.getByText('Paid on 9 January 2027')).toBeVisible();
});

test('a shared file waits until the app is unlocked', async () => {
  const services = await launchWithLock('failure');

  await sendSystemEvent(() => services.incomingFiles.sendFiles([createFakeImage(INVOICE_PAGE)]));
  expect(services.textRecognizer.recognizedUris).toEqual([]);

  await unlockApp(services);
  expect(getField('Amount')).toHaveDisplayValue('248.00');
});
