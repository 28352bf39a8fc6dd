import { screen } from '@testing-library/react-native';

import { createFakePdf } from '../fakes/fakeFiles';
import {
  BILL_PDF,
  createQrBillInput,
  createQrBillPage,
  getButton,
  getField,
  importFile,
  launchApp,
  leaveAndReturn,
  listRows,
  pressButton,
  restartApp,
  swipeRow,
} from './support';

describe('a dunning letter', () => {
  async function importDunningLetter(services) {
    const page = createQrBillPage({
      amount: '140.50',
      billingInformation: '//S1/11/270109/40/0:10',
    });
    await importFile(services, createFakePdf([page]));
  }

  async function reviewForUnpaidBill() {
    const unpaidBill = { ...createQrBillInput({ dueDate: '2027-01-02' }), files: [BILL_PDF] };
    const services = await launchApp({ documents: [unpaidBill] });
    await importDunningLetter(services);
  }

  test('for a paid bill says when it was paid', async () => {
    const services = await launchApp({ now: '2027-01-03T10:00', documents: [createQrBillInput()] });
    await swipeRow('Electricity', 'Mark done');
    await leaveAndReturn(services, '2027-01-09T10:00');

    await importDunningLetter(services);

    expect(screen.getByText('You paid this on 3 January')).toBeVisible();
  });

  test('"Open it" shows the saved bill above the draft', async () => {
    await reviewForUnpaidBill();

    await pressButton('Open it');
    expect(screen.getByText('Was due Saturday 2 January 2027')).toBeVisible();

    await pressButton('Back');
    expect(getField('Amount')).toHaveDisplayValue('140.50');
  });

  test('"Update it" gives the saved bill the new amount, date and page', async () => {
    await reviewForUnpaidBill();

    await pressButton('Update it');
    await pressButton('Save');
    expect(getButton('Page 2 of 2')).toBeVisible();

    await pressButton('Back');
    expect(listRows()).toEqual(['Electricity, CHF 140.50, Due 19 Jan, in 10 days, Bill']);
  });

  test('"Update it" reopens a paid bill for the new amount', async () => {
    await importDunningLetter(
      await launchApp({ documents: [createQrBillInput({ isPaid: true })] }),
    );

    await pressButton('Update it');
    await pressButton('Save');
    await pressButton('Back');

    expect(listRows()).toEqual(['Electricity, CHF 140.50, Due 19 Jan, in 10 days, Bill']);
  });

  test('"Update it" reopens an archived bill', async () => {
    const services = await launchApp({ documents: [createQrBillInput()] });
    await pressButton('Electricity');
    await pressButton('More actions');
    await pressButton('Archive');
    await restartApp(services);
    await importDunningLetter(services);

    await pressButton('Update it');
    await pressButton('Save');

    expect(getButton('Pay')).toBeVisible();
  });

  test('"Update it" asks to pay a bill whose automatic payment failed', async () => {
    const bill = createQrBillInput({
      dueDate: '2027-01-02',
      intervalMonths: 12,
      reusesPaymentSlip: false,
      isPaidAutomatically: true,
    });
    await importDunningLetter(await launchApp({ documents: [bill] }));

    await pressButton('Update it');
    await pressButton('Save');

    expect(getButton('Pay')).toBeVisible();
  });

  test('Save without a choice adds a second bill', async () => {
    await reviewForUnpaidBill();

    await pressButton('Save');
    await pressButton('Back');

    expect(listRows()).toEqual([
      expect.stringContaining('CHF 120.50'),
      expect.stringContaining('CHF 140.50'),
    ]);
  });
});
