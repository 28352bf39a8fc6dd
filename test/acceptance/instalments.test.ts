import { screen } from '@testing-library/react-native';

import { createFakePdf } from '../fakes/fakeFiles';
import {
  createQrBillPage,
  getTitle,
  importFile,
  launchApp,
  listRows,
  pickDate,
  pressButton,
  toggleCheckbox,
} from './support';

describe('a letter with several slips', () => {
  async function importSlips(amounts) {
    const services = await launchApp();
    await importFile(
      services,
      createFakePdf(amounts.map((amount) => createQrBillPage({ amount }))),
    );
    return services;
  }

  test('each ticked slip becomes a bill, also when two have the same payload', async () => {
    await importSlips(['900.00', '450.00', '450.00']);

    await toggleCheckbox('CHF 900.00');
    await pressButton('Review 2 bills');
    await pressButton('Save and review the next');
    await pickDate('Due date', '2027-03-31');
    await pressButton('Save');

    expect(listRows()).toEqual([
      expect.stringContaining('CHF 450.00, Due 5 Feb'),
      expect.stringContaining('CHF 450.00, Due 31 Mar'),
    ]);
  });

  test('an instalment is not reported as a duplicate of the one before it', async () => {
    await importSlips(['450.00', '450.00']);

    await pressButton('Review 2 bills');
    await pressButton('Save and review the next');

    expect(getTitle()).toBe('Bill 2 of 2');
    expect(screen.queryByText(/^You already have this bill/)).toBeNull();
  });

  test('discarding a later instalment leaves the saved one its pages', async () => {
    const { fileSystem } = await importSlips(['450.00', '450.00']);
    await pressButton('Review 2 bills');
    await pressButton('Save and review the next');

    await pressButton('Close');
    await pressButton('Discard');

    expect(listRows()).toHaveLength(1);
    expect(fileSystem.listAllFiles(fileSystem.documentDirectoryUri)).toHaveLength(1);
  });
});
