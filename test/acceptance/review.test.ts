import { screen } from '@testing-library/react-native';

import { createBillInput } from '../factories';
import { createFakePdf } from '../fakes/fakeFiles';
import {
  createLoggedError,
  createQrBillPage,
  enterManually,
  fillField,
  focusField,
  getControl,
  getField,
  getGroupHeading,
  getRowValue,
  getSourceTag,
  getTitle,
  IBAN,
  importFile,
  INVOICE_PAGE,
  launchApp,
  listCheckedLabels,
  listErrors,
  listNotificationTimes,
  listReminders,
  listRowTitles,
  pickDate,
  pressButton,
  pressButtonTwice,
  queryControl,
  selectRadio,
  sendSystemEvent,
  toggleCheckbox,
  typeText,
} from './support';

async function enterBill(dueDate = '2027-01-19') {
  await enterManually('Bill', 'Dentist');
  await pickDate('Due date', dueDate);
}

async function reviewPage(page, installation) {
  const services = await launchApp(installation);
  await importFile(services, createFakePdf([page]));
  return services;
}

test('check 2: a manual bill due in 10 days has two reminders and is under "Next 30 days"', async () => {
  const services = await launchApp();
  await enterBill('2027-01-19');

  await pressButton('Save');
  expect(listReminders()).toEqual([
    '7 days before: Tue 12 Jan, 09:00',
    '1 day before: Mon 18 Jan, 09:00',
  ]);
  expect(listNotificationTimes(services).slice(0, 2)).toEqual([
    '2027-01-12 09:00',
    '2027-01-18 09:00',
  ]);

  await pressButton('Back');
  expect(getGroupHeading('Dentist')).toBe('Next 30 days');
});

describe('validation', () => {
  test('check 8: the IBAN "CH00 1234" blocks Save with "Invalid IBAN."', async () => {
    const services = await launchApp();
    await enterBill();
    await fillField('IBAN', 'CH00 1234');

    await pressButton('Save');

    expect(listErrors()).toEqual(['Invalid IBAN.']);
    expect(services.database.runSql('SELECT id FROM documents')).toEqual([]);
  });

  test('Save on an empty bill names each missing field', async () => {
    await launchApp();
    await enterManually('Bill', '');

    await pressButton('Save');

    expect(listErrors()).toEqual(['Enter a title.', 'Choose a date.']);
  });

  test('the amount 1.234 is reported as ambiguous', async () => {
    await launchApp();
    await enterManually('Bill', 'Dentist');

    await fillField('Amount', '1.234');

    expect(listErrors()).toEqual([expect.stringContaining('This amount is ambiguous.')]);
  });

  test('an amount is rewritten when the user leaves the field, not while typing', async () => {
    await launchApp();
    await enterManually('Bill', 'Dentist');

    await typeText('Amount', '1’234,5');
    expect(getField('Amount')).toHaveDisplayValue('1’234,5');

    await fillField('Amount', '1’234,5');
    expect(getField('Amount')).toHaveDisplayValue('1234.50');
  });

  test('a scanned reference with a failed checksum is filled in with its error', async () => {
    await reviewPage(createQrBillPage({ reference: '700000000482716002027030119' }));

    expect(getField('Reference')).toHaveDisplayValue('70 00000 00482 71600 20270 30119');
    expect(listErrors()).toEqual(['Invalid QR reference. Check all 27 digits.']);
  });
});

describe('suggestions', () => {
  test('editing a field removes its "from QR" tag and no other', async () => {
    await reviewPage(createQrBillPage());

    await typeText('Amount', '125.50');

    expect(getSourceTag('Amount')).toBeNull();
    expect(getSourceTag('IBAN')).toBe('from QR');
  });

  test('the words of the focused field are marked on the page', async () => {
    await reviewPage(INVOICE_PAGE);

    await focusField('Amount');
    expect(screen.getByTestId('page-mark')).toBeVisible();

    await focusField('Notes');
    expect(screen.queryByTestId('page-mark')).toBeNull();
  });

  test('a guessed due date is a chip that counts from the document date', async () => {
    await reviewPage(createQrBillPage({ billingInformation: '//S1/11/270106' }));
    expect(getRowValue('Due date')).toBe('Choose');

    await selectRadio('30 days · 5 Feb');

    expect(getRowValue('Due date')).toBe('Fri 5 Feb 2027');
  });

  test('a known sender gets the title and reminders of last time', async () => {
    const lastBill = createBillInput({ iban: IBAN, reminderOffsets: [14, 3] });

    await reviewPage(createQrBillPage(), { documents: [lastBill] });

    expect(getField('Title')).toHaveDisplayValue('Electricity');
    expect(getSourceTag('Title')).toBe('as last time');
    expect(listCheckedLabels('checkbox')).toEqual(['14 days before', '3 days before']);
  });

  test('a "do not use for payment" notice has nothing to pay and no reminders', async () => {
    await reviewPage(createQrBillPage({ amount: '0.00', message: 'NICHT ZUR ZAHLUNG VERWENDEN' }));

    expect(screen.getByText('There is nothing to pay')).toBeVisible();
    expect(listCheckedLabels('checkbox')).toEqual([]);
  });
});

describe('reminder chips', () => {
  test('the selected chips become the reminders', async () => {
    await launchApp();
    await enterBill('2027-01-19');

    await toggleCheckbox('7 days before');
    await toggleCheckbox('On the day');
    await pressButton('Save');

    expect(listReminders()).toEqual([
      '1 day before: Mon 18 Jan, 09:00',
      'On the day: Tue 19 Jan, 09:00',
    ]);
  });

  test('no more than five can be selected', async () => {
    await launchApp({ documents: [createBillInput({ reminderOffsets: [21, 14, 7, 3] })] });
    await pressButton('Electricity');
    await pressButton('Edit');

    await toggleCheckbox('1 day before');

    expect(getControl('checkbox', 'On the day')).toBeDisabled();
  });

  test('"On the day" is selected when every other reminder is already past', async () => {
    await launchApp({ now: '2027-01-09T12:00' });

    await enterBill('2027-01-10');

    expect(screen.getByText('These reminders are already past')).toBeVisible();
    expect(getControl('checkbox', 'On the day')).toBeChecked();
  });
});

describe('typed input', () => {
  test('survives a change of type', async () => {
    await launchApp();
    await enterBill('2027-01-19');
    await fillField('Amount', '80.00');

    await selectRadio('Warranty');
    await selectRadio('Bill');

    expect(getField('Title')).toHaveDisplayValue('Dentist');
    expect(getField('Amount')).toHaveDisplayValue('80.00');
    expect(getRowValue('Due date')).toBe('Tue 19 Jan 2027');
  });

  test('survives a failed save, which can be repeated', async () => {
    const services = await reviewPage(createQrBillPage());
    await fillField('Title', 'Electricity');
    jest.spyOn(services.fileSystem, 'copyFile').mockRejectedValueOnce(createLoggedError('ENOSPC'));

    await pressButton('Save');
    expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
    expect(getField('Title')).toHaveDisplayValue('Electricity');

    await pressButton('Save');
    expect(getTitle()).toBe('Electricity');
    expect(screen.queryByText(/^Couldn’t save/)).toBeNull();
  });

  test('is saved once after a double tap', async () => {
    await launchApp();
    await enterBill();

    await pressButtonTwice('Save');
    await pressButton('Back');

    expect(listRowTitles()).toEqual(['Dentist']);
  });
});

describe('closing', () => {
  test('an untouched form closes without a question', async () => {
    await launchApp();
    await enterManually('Bill', '');

    await pressButton('Close');

    expect(getTitle()).toBe('Upcoming');
  });

  test('"Keep editing" returns to the input', async () => {
    await launchApp();
    await enterManually('Other', 'Passport');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getField('Title')).toHaveDisplayValue('Passport');
  });

  test('"Discard" saves nothing', async () => {
    await launchApp();
    await enterBill();

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('No upcoming dates')).toBeVisible();
  });

  test('Android Back closes a sheet and leaves the form under it open', async () => {
    const services = await launchApp();
    await enterManually('Bill', 'Dentist');
    await pressButton('Repeats');

    await sendSystemEvent(() => services.appLifecycle.pressBack());

    expect(queryControl('radio', 'Monthly')).toBeNull();
    expect(getField('Title')).toHaveDisplayValue('Dentist');
  });
});
