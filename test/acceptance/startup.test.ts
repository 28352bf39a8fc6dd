import { screen } from '@testing-library/react-native';

import { createBillInput } from '../factories';
import { createTestServices } from '../fakes/createTestServices';
import {
  BILL_PDF,
  createLoggedError,
  expectConsoleMessage,
  fillField,
  getButton,
  getRowValue,
  getTitle,
  importFile,
  installApp,
  launchApp,
  listRows,
  listRowTitles,
  openScanner,
  pressButton,
  renderApp,
  restartApp,
} from './support';

async function completeOnboarding() {
  await pressButton('Continue');
  await pressButton('Continue');
}

describe('onboarding', () => {
  test('check 1: a fresh install ends on the empty Upcoming with the Add button', async () => {
    await renderApp(createTestServices());

    await completeOnboarding();

    expect(screen.getByText('No upcoming dates')).toBeVisible();
    expect(getButton('Add a document')).toBeVisible();
  });

  test('starts with the independence and no-advice notice', async () => {
    await renderApp(createTestServices());

    expect(screen.getByText(/no authority.*no legal, tax or insurance advice/)).toBeVisible();
  });

  test('takes the language and country from the device', async () => {
    await renderApp(createTestServices({ locale: 'de-AT' }));

    await pressButton('Weiter');

    expect(getRowValue('Sprache')).toBe('Deutsch');
    expect(getRowValue('Land')).toBe('Österreich');
  });

  test('asks for the notification permission, and finishes when it is refused', async () => {
    const services = createTestServices();
    services.notificationScheduler.setPermission('undetermined', 'denied');
    await renderApp(services);

    await completeOnboarding();

    expect(services.notificationScheduler.permissionPrompts).toEqual(['denied']);
    expect(getTitle()).toBe('Upcoming');
  });
});

test('a bill that is imported after onboarding survives a restart', async () => {
  const services = createTestServices();
  await renderApp(services);
  await completeOnboarding();
  await importFile(services, BILL_PDF);
  await fillField('Title', 'Electricity');
  await pressButton('Save');

  await restartApp(services);

  expect(listRows()).toEqual(['Electricity, CHF 120.50, Due 5 Feb, in 27 days, Bill']);
});

describe('a startup failure', () => {
  async function launchWithFailure() {
    const services = await installApp({ documents: [createBillInput()] });
    jest
      .spyOn(services.database, 'openConnection')
      .mockRejectedValueOnce(createLoggedError('SQLITE_CANTOPEN'));
    await renderApp(services);
    return services;
  }

  test('replaces the splash screen with an explanation', async () => {
    const services = await launchWithFailure();

    expect(getTitle()).toBe('Due Dates couldn’t start');
    expect(services.appLifecycle.isSplashScreenVisible).toBe(false);
  });

  test('loses no document', async () => {
    await launchWithFailure();

    await pressButton('Try again');

    expect(listRowTitles()).toEqual(['Electricity']);
  });
});

test('a database of a newer version is refused and left unchanged', async () => {
  const services = await installApp({ documents: [createBillInput()] });
  services.database.runSql('PRAGMA user_version = 999');
  expectConsoleMessage('schemaVersion 999');

  await renderApp(services);

  expect(getTitle()).toBe('Please update Due Dates');
  expect(services.database.runSql('PRAGMA user_version')).toEqual([[999]]);
  expect(services.database.runSql('SELECT title FROM documents')).toEqual([['Electricity']]);
});

test('a render error shows a screen that leads back to the documents', async () => {
  const services = await launchApp({ documents: [createBillInput()] });
  services.camera.CameraView = () => {
    throw createLoggedError('CameraView failed to render');
  };

  await openScanner();
  expect(getTitle()).toBe('Something went wrong');

  await pressButton('Try again');
  expect(listRowTitles()).toEqual(['Electricity']);
});
