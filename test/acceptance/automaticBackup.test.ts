import { screen } from '@testing-library/react-native';

import { createBillInput } from '../factories';
import {
  getRowValue,
  launchApp,
  listCheckedLabels,
  openTab,
  pressButton,
  restartApp,
  selectRadio,
} from './support';

describe('a weekly backup', () => {
  async function selectWeeklyBackup() {
    await openTab('Settings');
    await pressButton('No backup yet');
    await selectRadio('Weekly');
  }

  test('runs when it is chosen, and again at app open a week later', async () => {
    const services = await launchApp({ documents: [createBillInput()] });

    await selectWeeklyBackup();
    expect(services.backupDirectory.getFiles().size).toBe(1);

    services.clock.setNow('2027-01-17T08:00');
    await restartApp(services);
    expect(services.backupDirectory.getFiles().size).toBe(2);
  });

  test('runs when it is chosen right after an export', async () => {
    const services = await launchApp({ documents: [createBillInput()] });
    await openTab('Settings');
    await pressButton('Export');
    await pressButton('Save to a folder');

    await pressButton('Backed up today');
    await selectRadio('Weekly');

    expect(services.backupDirectory.getFiles().size).toBe(1);
  });

  test('to an unavailable directory warns in Upcoming and Settings, and keeps the last date', async () => {
    const services = await launchApp({ documents: [createBillInput()] });
    await selectWeeklyBackup();
    services.backupDirectory.setAvailable(false);

    services.clock.setNow('2027-01-17T08:00');
    await restartApp(services);
    expect(screen.getByText('The backup didn’t work')).toBeVisible();

    await openTab('Settings');
    expect(getRowValue('The backup didn’t work')).toBe('Last successful backup: 8 days ago');
  });

  test('is not switched on with a directory that cannot be written', async () => {
    const services = await launchApp();
    services.backupDirectory.setAvailable(false);

    await selectWeeklyBackup();

    expect(screen.getByText(/^Couldn’t write to that folder/)).toBeVisible();
    expect(listCheckedLabels('radio')).toEqual(['Manual only']);
  });
});
