import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';

import {
  createBillInput,
  createContractInput,
  createOtherInput,
  createWarrantyInput,
} from '../factories';
import { createTestServices } from '../fakes/createTestServices';
import { createFakeImage, createTextFile } from '../fakes/fakeFiles';
import {
  closeApp,
  enterManually,
  getTitle,
  launchApp,
  leaveAndReturn,
  listNotificationTimes,
  listRows,
  listRowTitles,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  selectRadio,
  sendSystemEvent,
  swipeRow,
} from './support';

const DOCUMENTS = [createContractInput(), createBillInput(), createWarrantyInput()].map(
  (input) => ({ ...input, files: [createFakeImage({ lines: [input.title] })] }),
);
const TITLES = DOCUMENTS.map(({ title }) => title);

async function exportArchive({ sharing }) {
  await openTab('Settings');
  await pressButton('Export');
  await pressButton('Save to a folder');
  return sharing.savedFiles.at(-1);
}

async function exportFromOldPhone(installation = { documents: DOCUMENTS }) {
  const oldPhone = await launchApp(installation);
  const archive = await exportArchive(oldPhone);
  await closeApp();
  return { oldPhone, archive };
}

async function pickArchive({ filePicker }, archive) {
  filePicker.queueArchive(archive);
  await openTab('Settings');
  await pressButton('Import');
}

async function readUpcomingTitles() {
  await openTab('Upcoming');
  return listRowTitles();
}

function readStoredFiles({ fileSystem }) {
  const uris = fileSystem.listAllFiles(fileSystem.documentDirectoryUri);
  return uris.map((uri) => Buffer.from(fileSystem.readBytes(uri)).toString('latin1')).sort();
}

describe('export', () => {
  test('Settings shows the age of the last backup', async () => {
    const services = await launchApp({ documents: [createBillInput()] });
    await exportArchive(services);

    await leaveAndReturn(services, '2027-01-12T08:00');

    expect(screen.getByText('Backed up 3 days ago')).toBeVisible();
  });

  test('a cancelled save dialog does not count as a backup', async () => {
    const services = await launchApp({ documents: [createBillInput()] });
    services.sharing.setSaveResult(false);

    await exportArchive(services);

    expect(screen.getByText('No backup yet')).toBeVisible();
  });

  test('Cancel while zipping offers no archive and leaves no file', async () => {
    const { zipArchiver, fileSystem } = await launchApp({ documents: [createBillInput()] });
    const { createArchive } = zipArchiver;
    const zipping = Promise.withResolvers();
    zipArchiver.createArchive = (...uris) => zipping.promise.then(() => createArchive(...uris));
    await openTab('Settings');
    await pressButton('Export');

    await pressButton('Cancel');
    await sendSystemEvent(zipping.resolve);

    expect(getTitle()).toBe('Settings');
    expect(fileSystem.listAllFiles()).toEqual([]);
  });
});

describe('import on a new phone', () => {
  test('check 10: "Replace all" returns three documents with their images and reminders', async () => {
    const { oldPhone, archive } = await exportFromOldPhone();
    const newPhone = await launchApp();

    await pickArchive(newPhone, archive);
    await selectRadio('Replace all');
    await pressButton('Import');

    expect(await readUpcomingTitles()).toEqual(TITLES);
    expect(readStoredFiles(newPhone)).toHaveLength(3);
    expect(readStoredFiles(newPhone)).toEqual(readStoredFiles(oldPhone));
    expect(listNotificationTimes(newPhone)).toContain('2027-01-29 09:00');
    expect(listNotificationTimes(newPhone)).toEqual(listNotificationTimes(oldPhone));
  });

  async function restoreDuringOnboarding() {
    const { archive } = await exportFromOldPhone();
    const newPhone = createTestServices();
    newPhone.notificationScheduler.setPermission('undetermined');
    newPhone.filePicker.queueArchive(archive);
    await renderApp(newPhone);
    await pressButton('Restore from a backup');
    await pressButton('Import');
    return newPhone;
  }

  test('"Restore from a backup" replaces onboarding', async () => {
    await restoreDuringOnboarding();

    expect(listRowTitles()).toEqual(TITLES);
  });

  test('"Restore from a backup" asks for the notification permission', async () => {
    const { notificationScheduler } = await restoreDuringOnboarding();

    expect(notificationScheduler.permissionPrompts).toEqual(['granted']);
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  test('an archive that another app opens goes to the import summary', async () => {
    const { archive } = await exportFromOldPhone();
    const newPhone = createTestServices();

    newPhone.incomingFiles.sendFiles([archive]);
    await renderApp(newPhone);

    expect(getTitle()).toBe('3 documents');
    expect(screen.getByText(/^Exported 9 January 2027/)).toBeVisible();
  });
});

describe('import on a phone with documents', () => {
  function launchWithOwnBill() {
    return launchApp({ documents: [createBillInput({ title: 'Dentist', dueDate: '2027-01-20' })] });
  }

  async function openSummary() {
    const { archive } = await exportFromOldPhone({ documents: [createBillInput()] });
    const services = await launchWithOwnBill();
    await pickArchive(services, archive);
    return services;
  }

  test('check 11: a file that is not an archive gets an error and changes nothing', async () => {
    const services = await launchWithOwnBill();

    await pickArchive(services, createTextFile('notes.txt', 'Not an archive'));
    expect(screen.getByText(/^It isn’t a backup/)).toBeVisible();

    await sendSystemEvent(() => services.appLifecycle.pressBack());
    expect(await readUpcomingTitles()).toEqual(['Dentist']);
  });

  test('Merge adds what it announced', async () => {
    await openSummary();

    await selectRadio('Merge, Adds 1 and updates 0.');
    await pressButton('Import');

    expect(await readUpcomingTitles()).toEqual(['Dentist', 'Electricity']);
  });

  test('Merge of an older archive neither reopens nor duplicates a recurring bill', async () => {
    const services = await launchApp({ documents: [createBillInput({ intervalMonths: 1 })] });
    const archive = await exportArchive(services);
    await openTab('Upcoming');
    await swipeRow('Electricity', 'Mark done');

    await pickArchive(services, archive);
    await pressButton('Import');
    await openTab('Upcoming');

    expect(listRows()).toEqual([expect.stringContaining('Due 5 Mar')]);
  });

  test('"Replace all" deletes them after a confirmation', async () => {
    await openSummary();
    await selectRadio('Replace all');

    await pressButton('Import');
    expect(getTitle()).toBe('Replace everything?');

    await pressButton('Replace all');
    expect(await readUpcomingTitles()).toEqual(['Electricity']);
  });

  test('Cancel changes nothing and leaves no file', async () => {
    const { fileSystem } = await openSummary();

    await pressButton('Cancel');

    expect(await readUpcomingTitles()).toEqual(['Dentist']);
    expect(fileSystem.listAllFiles()).toEqual([]);
  });
});

test('Upcoming suggests a backup at the tenth document, once', async () => {
  const suggestion = 'Keep a copy somewhere safe';
  const services = await launchApp({ documents: range(9).map(() => createOtherInput()) });
  expect(screen.queryByText(suggestion)).toBeNull();

  await enterManually('Other', 'Voucher');
  await pressButton('Save');
  await pressButton('Back');
  expect(screen.getByText(suggestion)).toBeVisible();

  await pressButton('Not now');
  await restartApp(services);
  expect(screen.queryByText(suggestion)).toBeNull();
});
