import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterManually,
  getControl,
  getRowValue,
  getTitle,
  GYM_CONTRACT,
  launchApp,
  leaveAndReturn,
  listCheckedLabels,
  listErrors,
  listNotificationTimes,
  listRows,
  pickDate,
  pressButton,
  readHistory,
  swipeRow,
  toggleCheckbox,
  toggleSwitch,
} from './support';

describe('terms', () => {
  async function enterContract() {
    await launchApp({ now: '2024-06-01T08:00' });
    await enterManually('Contract', 'Gym membership');
    await pickDate('Start date', '2023-01-01');
    await chooseOption('Minimum term', '12 months');
    await chooseOption('Notice', '3 months');
  }

  test('check 6: from 2023-01-01, yearly, with 3 months of notice, it ends 2025-01-01 with the deadline 2024-10-01', async () => {
    await enterContract();

    await chooseOption('After that', 'Renews');
    await chooseOption('Renews every', '12 months');
    expect(getRowValue('Next end')).toBe('1 Jan 2025');
    expect(getRowValue('Cancellation deadline')).toBe('before 1 Oct 2024');
    expect(screen.getByText('Your notice must arrive by 30 September.')).toBeVisible();

    await pressButton('Save');
    expect(screen.getByText('Check the original document.')).toBeVisible();
    expect(getRowValue('Next end')).toBe('1 Jan 2025');
    expect(getRowValue('Cancellation deadline')).toBe('before 1 Oct 2024');
  });

  test('what follows the minimum term is not pre-selected', async () => {
    await enterContract();

    await pressButton('Save');

    expect(listErrors()).toEqual(['Choose what follows the minimum term.']);
  });

  test('a lease that ends in March, June or September runs until 30 June, with notice by 31 March', async () => {
    await launchApp({ now: '2027-01-09T08:00' });
    await enterManually('Contract', 'Flat');
    await pickDate('Start date', '2022-04-01');
    await chooseOption('Minimum term', 'None');
    await chooseOption('After that', 'Continues until cancelled');
    await chooseOption('Notice', '3 months');

    await pressButton('Can end');
    for (const month of ['March', 'June', 'September']) await toggleCheckbox(month);
    await pressButton('Done');
    expect(screen.getByText('The last day is then 30 June 2027.')).toBeVisible();

    await pressButton('Save');
    await pressButton('Back');
    expect(listRows()).toEqual([expect.stringContaining('Notice must arrive by 31 Mar')]);
  });

  test('a phone plan can end at the end of any month', async () => {
    await launchApp({ now: '2027-01-09T08:00' });
    await enterManually('Contract', 'Phone plan');
    await pickDate('Start date', '2025-05-17');
    await chooseOption('Minimum term', 'None');
    await chooseOption('After that', 'Continues until cancelled');
    await chooseOption('Notice', '2 months');

    await chooseOption('Can end', 'End of any month');
    await pressButton('Done');

    expect(screen.getByText('The last day is then 31 March 2027.')).toBeVisible();
  });

  test('Detail says when a weekend moves the last notice date', async () => {
    await launchApp({ documents: [GYM_CONTRACT] });

    await pressButton('Gym membership, Notice must arrive by 29 Jan');

    expect(screen.getByText('31 January is a Sunday')).toBeVisible();
  });
});

describe('the health-insurance aid', () => {
  async function requestAid() {
    await launchApp();
    await enterManually('Contract', 'Basic insurance');
    await toggleSwitch('Health insurance (CH)');
  }

  test('once confirmed, proposes 30 November for 31 December as a planning aid', async () => {
    await requestAid();

    await pressButton('Use 30 November');
    expect(listCheckedLabels('checkbox')).toEqual([
      '30 days before',
      '20 days before',
      '7 days before',
    ]);

    await pressButton('Save');
    expect(getTitle()).toBe('Basic insurance');
    expect(getRowValue('Next end')).toBe('31 Dec 2027');
    expect(getRowValue('Cancellation deadline')).toBe('30 Nov 2027');
    expect(screen.getByText(/planning aid — check your contract/)).toBeVisible();
  });

  test('is not applied without confirmation', async () => {
    await requestAid();

    await pressButton('Cancel');

    expect(getControl('switch', 'Health insurance (CH)')).not.toBeChecked();
    expect(screen.queryByText('Cancellation deadline')).toBeNull();
  });
});

describe('the deadline', () => {
  async function decideContract(decision) {
    const services = await launchApp({ documents: [GYM_CONTRACT] });
    await swipeRow('Gym membership', 'Mark done');
    await pressButton(decision);
    return services;
  }

  test.each([
    ['Cancelled', /, Cancelled, Contract$/],
    ['Kept, stop reminding me', /, Kept, Contract$/],
  ])('"%s" moves the contract to History without reminders', async (decision, expectedLabel) => {
    const services = await decideContract(decision);

    expect(listRows()).toEqual([]);
    expect(await readHistory()).toEqual([expect.stringMatching(expectedLabel)]);
    expect(listNotificationTimes(services)).toEqual([]);
  });

  test('"Kept" is recorded in History, and the contract moves to its next deadline', async () => {
    await decideContract('Kept, Remind me before the next deadline.');

    expect(listRows()).toEqual([expect.stringContaining('Notice must arrive by 31 Jan 2028')]);
    expect(await readHistory()).toEqual([expect.stringMatching(/, Kept, Contract$/)]);
  });

  test('"Decide again" withdraws "Kept" while notice is still possible', async () => {
    await decideContract('Kept, Remind me before the next deadline.');

    await pressButton('Gym membership');
    await pressButton('Decide again');
    await pressButton('Back');

    expect(listRows()).toEqual([expect.stringContaining('Notice must arrive by 29 Jan')]);
    expect(await readHistory()).toEqual([]);
  });

  test('Undo after "Kept" restores the deadline and removes the record', async () => {
    await decideContract('Kept, Remind me before the next deadline.');

    await pressButton('Undo');

    expect(listRows()).toEqual([expect.stringContaining('Notice must arrive by 29 Jan')]);
    expect(await readHistory()).toEqual([]);
  });

  test('a missed one is recorded in History, and the contract moves to the next', async () => {
    const services = await launchApp({ documents: [GYM_CONTRACT] });

    await leaveAndReturn(services, '2027-02-01T08:00');

    expect(listRows()).toEqual([expect.stringContaining('Notice must arrive by 31 Jan 2028')]);
    expect(await readHistory()).toEqual([expect.stringMatching(/, Deadline missed, Contract$/)]);
  });
});
