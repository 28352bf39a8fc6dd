import { screen } from '@testing-library/react-native';

import { createFakePdf } from '../fakes/fakeFiles';
import {
  BILL_PDF,
  chooseCommand,
  chooseOption,
  closeApp,
  createQrBillInput,
  createQrBillPage,
  fillField,
  getRowValue,
  importFile,
  launchApp,
  leaveAndReturn,
  listErrors,
  listRows,
  pressButton,
  readHistory,
  REFERENCE,
  renderApp,
  restartApp,
  swipeRow,
  toggleSwitch,
} from './support';

const MONTHLY_RENT = {
  title: 'Rent',
  dueDate: '2027-01-20',
  intervalMonths: 1,
  reusesPaymentSlip: true,
};

function launchWithRent(overrides = {}) {
  return launchApp({ documents: [createQrBillInput({ ...MONTHLY_RENT, ...overrides })] });
}

/** The date in the label of each row in Upcoming. */
function listDueDates() {
  return listRows().map((label) => /\d+ [A-Z][a-z]{2}/.exec(label)?.[0]);
}

describe('in Review', () => {
  async function reviewQuarterlyBill() {
    await importFile(await launchApp(), BILL_PDF);
    await fillField('Title', 'Electricity');
    await chooseOption('Repeats', 'Quarterly');
  }

  test('"Same payment slip every time?" needs an answer', async () => {
    await reviewQuarterlyBill();

    await pressButton('Save');

    expect(listErrors()).toEqual(['Choose Yes or No.']);
  });

  test('a quarterly bill is followed by one that is due three months later', async () => {
    await reviewQuarterlyBill();
    await chooseOption('Same payment slip every time?', 'Yes');
    await pressButton('Save');
    await pressButton('Back');

    await swipeRow('Electricity', 'Mark done');

    expect(listRows()).toEqual([expect.stringContaining('CHF 120.50, Due 5 May · quarterly')]);
  });
});

describe('the next period', () => {
  test('appears although the last one is unpaid', async () => {
    const services = await launchWithRent();

    await leaveAndReturn(services, '2027-01-25T08:00');

    expect(listDueDates()).toEqual(['20 Jan', '20 Feb']);
  });

  test('reminds although the app stays closed, and its notification opens it', async () => {
    const services = await launchWithRent();
    await closeApp();

    services.clock.setNow('2027-04-13T09:00');
    const { body, documentIds } = services.notificationScheduler.deliverDueRequests().at(-1);
    expect(body).toContain('Due in 7 days, on 20 April');

    services.notificationScheduler.sendResponse({ action: 'open', documentIds });
    await renderApp(services);
    expect(screen.getByText('Due Tuesday 20 April 2027')).toBeVisible();
  });

  test('does not appear after the end date', async () => {
    await launchWithRent({ recurrenceEndDate: '2027-02-28' });

    await swipeRow(/Due 20 Jan/, 'Mark done');
    await swipeRow(/Due 20 Feb/, 'Mark done');

    expect(listRows()).toEqual([]);
  });

  test('is not duplicated by Undo', async () => {
    await launchWithRent();
    await swipeRow('Rent', 'Mark done');

    await pressButton('Undo');
    await swipeRow(/Due 20 Jan/, 'Mark done');

    expect(listDueDates()).toEqual(['20 Feb']);
  });
});

describe('an edit of one period', () => {
  async function editAmount() {
    await launchWithRent();
    await pressButton('Rent');
    await pressButton('Edit');
    await fillField('Amount', '150');
  }

  async function saveAndMarkDone() {
    await pressButton('Save');
    await pressButton('Mark done');
    await pressButton('Back');
  }

  test('leaves the later ones unchanged', async () => {
    await editAmount();

    await saveAndMarkDone();

    expect(listRows()).toEqual([expect.stringContaining('CHF 120.50, Due 20 Feb')]);
  });

  test('applies to the later ones on request', async () => {
    await editAmount();

    await toggleSwitch('Change later bills too');
    await saveAndMarkDone();

    expect(listRows()).toEqual([expect.stringContaining('CHF 150.00, Due 20 Feb')]);
  });
});

describe('the payment slip', () => {
  async function paySecondPeriod(reusesPaymentSlip) {
    const services = await launchWithRent({ reusesPaymentSlip });
    await swipeRow(/^Rent.*20 Jan/, 'Mark done');
    await pressButton('Rent');
    await pressButton('Pay');
    return services;
  }

  const FEBRUARY_SLIP = createFakePdf([
    createQrBillPage({ reference: '700000000482716002027030120', billingInformation: '' }),
  ]);
  const FEBRUARY_REFERENCE = '70 00000 00482 71600 20270 30120';

  test('that is the same every time gives each period its reference', async () => {
    const { clipboard } = await paySecondPeriod(true);

    await pressButton('Copy reference');

    expect(clipboard.copiedTexts).toEqual([REFERENCE]);
  });

  test('that changes is requested by Pay, and fills in the period', async () => {
    const { filePicker } = await paySecondPeriod(false);
    expect(screen.getByText('This bill needs its own slip')).toBeVisible();

    filePicker.queueDocuments([FEBRUARY_SLIP]);
    await pressButton('Add the payment slip');
    await pressButton('Import a file');
    await pressButton('Save');

    expect(getRowValue('QR reference')).toBe(FEBRUARY_REFERENCE);
  });

  test('that pays into another account is pointed out in Review', async () => {
    const { filePicker } = await paySecondPeriod(false);

    filePicker.queueDocuments([
      createFakePdf([createQrBillPage({ iban: 'CH7731742000058204417' })]),
    ]);
    await pressButton('Add the payment slip');
    await pressButton('Import a file');

    expect(screen.getByText(/pays into another account/)).toBeVisible();
  });

  test('that is added as a new document offers to fill in its period', async () => {
    const services = await launchWithRent({ reusesPaymentSlip: false });
    await importFile(services, FEBRUARY_SLIP);
    expect(screen.getByText('Is this the slip for 20 February?')).toBeVisible();

    await pressButton('Fill it in');
    await pressButton('Save');
    expect(getRowValue('QR reference')).toBe(FEBRUARY_REFERENCE);

    await pressButton('Back');
    expect(listDueDates()).toEqual(['20 Jan', '20 Feb', '20 Mar']);
  });
});

test('"Paid automatically" marks each period paid on its date', async () => {
  const services = await launchWithRent({ isPaidAutomatically: true });

  await leaveAndReturn(services, '2027-02-20T08:00');

  expect(listDueDates()).toEqual(['20 Mar']);
  expect(await readHistory()).toEqual([
    expect.stringMatching(/20 Feb, Paid, Bill$/),
    expect.stringMatching(/20 Jan, Paid, Bill$/),
  ]);
});

test.each([
  ['Delete only this bill', ['20 Mar']],
  ['Delete and stop repeating', []],
])('"%s" on February leaves %j after a restart on another day', async (answer, expectedDates) => {
  const services = await launchWithRent();
  await swipeRow('Rent', 'Mark done');
  await pressButton(/Due 20 Feb/);

  await chooseCommand('Delete');
  await pressButton(answer);
  services.clock.setNow('2027-02-10T08:00');
  await restartApp(services);

  expect(listDueDates()).toEqual(expectedDates);
});
