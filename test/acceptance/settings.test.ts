import { screen } from '@testing-library/react-native';

import { DARK_THEME } from '../../src/theme/colors';
import { createBillInput, createOtherInput } from '../factories';
import { createFakePdf } from '../fakes/fakeFiles';
import {
  chooseOption,
  createQrPayload,
  enterManually,
  getField,
  getRowValue,
  getSourceTag,
  getTitle,
  importFile,
  INVOICE_PAGE,
  launchApp,
  listNotificationTimes,
  openTab,
  pickDate,
  pressButton,
  queryControl,
  selectRadio,
  toggleCheckbox,
  toggleSwitch,
  typeText,
} from './support';

/** Its bill is due on 5 February, with reminders on 29 January and 4 February. */
async function openSettings(documents = [createBillInput()]) {
  const services = await launchApp({ documents });
  await openTab('Settings');
  return services;
}

describe('without a restart', () => {
  test('the language applies to the screens and to pending notifications', async () => {
    const { notificationScheduler } = await openSettings();

    await chooseOption('Language', 'Deutsch');

    expect(getTitle()).toBe('Einstellungen');
    expect(notificationScheduler.pendingRequests[0].body).toMatch(/5\.\sFebruar/);
  });

  test('the theme applies to the screens and to system views', async () => {
    const { appLifecycle } = await openSettings();

    await chooseOption('Theme', 'Dark');

    expect(screen.getByText('Theme')).toHaveStyle({ color: DARK_THEME.colors.text });
    expect(appLifecycle.colorScheme).toBe('dark');
  });

  test('the time of day moves pending notifications', async () => {
    const services = await openSettings();

    await pickDate('Time of day', '18:30');

    expect(listNotificationTimes(services)[0]).toBe('2027-01-29 18:30');
  });

  test('the reminder switch cancels and restores all notifications', async () => {
    const services = await openSettings();

    await toggleSwitch('Reminders');
    expect(listNotificationTimes(services)).toEqual([]);

    await toggleSwitch('Reminders');
    expect(listNotificationTimes(services)).toContain('2027-01-29 09:00');
  });

  test('the follow-up switch cancels the follow-ups', async () => {
    const services = await openSettings();
    expect(listNotificationTimes(services)).toContain('2027-02-06 09:00');

    await toggleSwitch('Follow up on unpaid bills');

    expect(listNotificationTimes(services)).toEqual(['2027-01-29 09:00', '2027-02-04 09:00']);
  });

  test('a default reminder applies to the documents that have none of their own', async () => {
    const services = await openSettings([
      createOtherInput({ expiryDate: '2027-08-31' }),
      createOtherInput({ expiryDate: '2027-12-31', reminderOffsets: [7] }),
    ]);

    await pressButton('Default reminders');
    await toggleCheckbox('180 days before');

    expect(listNotificationTimes(services)).toEqual([
      '2027-03-04 09:00',
      '2027-06-02 09:00',
      '2027-08-01 09:00',
      '2027-12-24 09:00',
    ]);
  });
});

describe('a country outside Switzerland', () => {
  async function moveToGermany() {
    const services = await openSettings([]);
    await pressButton('Country');
    await typeText('Search countries', 'germ');
    await selectRadio('Germany');
    await openTab('Upcoming');
    return services;
  }

  test('switches off the health-insurance aid', async () => {
    await moveToGermany();

    await enterManually('Contract', 'Insurance');

    expect(queryControl('switch', 'Health insurance (CH)')).toBeNull();
  });

  test('switches off QR-bills', async () => {
    const services = await moveToGermany();

    await importFile(
      services,
      createFakePdf([{ ...INVOICE_PAGE, qrPayloads: [createQrPayload()] }]),
    );

    expect(getSourceTag('Amount')).toBe('from text');
    expect(getField('IBAN')).toHaveDisplayValue('');
  });
});

test('About has the disclaimer and says what happens to data', async () => {
  await openSettings();

  await pressButton('About');

  expect(getRowValue('Independent')).toContain('no legal, tax or insurance advice');
  expect(getRowValue('It stays on this phone')).toContain('no data is collected');
});
