import { createBillInput, createOtherInput } from '../factories';
import { createFakePdf } from '../fakes/fakeFiles';
import {
  chooseCommand,
  enterManually,
  fillField,
  getButton,
  getControl,
  getField,
  getRowValue,
  INVOICE_PAGE,
  launchApp,
  listNotificationTimes,
  listReminders,
  listRows,
  openTab,
  pickDate,
  pressButton,
  restartApp,
} from './support';

describe('a warranty', () => {
  async function enterWarranty() {
    const services = await launchApp({ now: '2024-06-01T08:00' });
    await enterManually('Warranty', 'Espresso machine');
    await pickDate('Purchase date', '2024-03-15');
    return services;
  }

  test('check 5: bought 2024-03-15 with 24 months, it ends 2026-03-15 and reminds 30 days before', async () => {
    const services = await enterWarranty();
    expect(getRowValue('Length')).toBe('24 months');
    expect(getRowValue('End date')).toBe('15 Mar 2026');

    await pressButton('Save');

    expect(listReminders()).toEqual(['30 days before: Fri 13 Feb 2026, 09:00']);
    expect(listNotificationTimes(services)).toEqual(['2026-02-13 09:00']);
  });

  test('the end date follows a typed length', async () => {
    await enterWarranty();

    await pressButton('Length');
    await fillField('Number of months', '25');
    await pressButton('Done');

    expect(getRowValue('End date')).toBe('15 Apr 2026');
  });

  test('an overridden end date moves the reminder', async () => {
    await enterWarranty();

    await pickDate('End date', '2026-12-31');
    await pressButton('Save');

    expect(listReminders()).toEqual(['30 days before: Tue 1 Dec 2026, 09:00']);
  });

  test('Reset returns to the computed end date', async () => {
    await enterWarranty();
    await pickDate('End date', '2026-12-31');

    await pressButton('Reset: End date');

    expect(getRowValue('End date')).toBe('15 Mar 2026');
  });
});

describe('a bill that is also a receipt', () => {
  const RECEIPT_PDF = createFakePdf([INVOICE_PAGE]);

  async function startWarranty() {
    const bill = createBillInput({ title: 'Bicycle', issuer: 'Velowerk', docDate: '2027-01-04' });
    const services = await launchApp({ documents: [{ ...bill, files: [RECEIPT_PDF] }] });
    await pressButton('Bicycle');
    await chooseCommand('Add warranty');
    return services;
  }

  test('"Add warranty" starts with its issuer, date and pages', async () => {
    await startWarranty();

    expect(getControl('radio', 'Warranty')).toBeChecked();
    expect(getField('Issuer')).toHaveDisplayValue('Velowerk');
    expect(getRowValue('Purchase date')).toBe('4 Jan 2027');
    expect(getButton('Page 1 of 1')).toBeVisible();
  });

  test.each([
    ['Bill', 'Warranty'],
    ['Warranty', 'Bill'],
  ])('deleting the %s leaves the pages of the %s', async (deletedType, remainingType) => {
    const services = await startWarranty();
    await pressButton('Save');
    await restartApp(services);

    await pressButton(new RegExp(`^Bicycle, .*, ${deletedType}$`));
    await chooseCommand('Delete');
    await pressButton('Delete');
    await pressButton(new RegExp(`^Bicycle, .*, ${remainingType}$`));
    await pressButton('Share the original');

    expect(services.sharing.sharedFiles).toMatchObject([{ bytes: RECEIPT_PDF.bytes }]);
  });
});

describe('a passport', () => {
  test('with an expiry date reminds 90 and 30 days before', async () => {
    const services = await launchApp();
    await enterManually('Other', 'Passport');

    await pickDate('Expiry date', '2027-08-31');
    await pressButton('Save');

    expect(listNotificationTimes(services)).toEqual(['2027-06-02 09:00', '2027-08-01 09:00']);
  });

  test('without an expiry date is in its folder and not in Upcoming', async () => {
    await launchApp({ documents: [createOtherInput({ expiryDate: null })] });
    expect(listRows()).toEqual([]);

    await openTab('Folders');
    await pressButton('Others');

    expect(listRows()).toEqual(['Passport, No date, Other']);
  });
});
