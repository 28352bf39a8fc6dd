import { screen } from '@testing-library/react-native';

import { createTestServices } from '../fakes/createTestServices';
import { createFakePdf } from '../fakes/fakeFiles';
import {
  BILL_PDF,
  enterManually,
  getField,
  installApp,
  INVOICE_PAGE,
  launchApp,
  listRows,
  pressButton,
  renderApp,
  sendSystemEvent,
} from './support';

describe('a file from another app', () => {
  test('is analyzed on a cold start', async () => {
    const services = await installApp();
    services.incomingFiles.sendFiles([BILL_PDF]);

    await renderApp(services);

    expect(getField('Amount')).toHaveDisplayValue('120.50');
  });

  test('is analyzed above an open draft, which keeps its input', async () => {
    const services = await launchApp();
    await enterManually('Other', 'Passport');

    await sendSystemEvent(() => services.incomingFiles.sendFiles([BILL_PDF]));
    await pressButton('Save');
    await pressButton('Back');

    expect(getField('Title')).toHaveDisplayValue('Passport');
  });

  test('waits until onboarding is complete', async () => {
    const services = createTestServices();
    services.incomingFiles.sendFiles([BILL_PDF]);
    await renderApp(services);

    await pressButton('Continue');
    await pressButton('Continue');

    expect(getField('Amount')).toHaveDisplayValue('120.50');
  });

  test('is reported when it cannot be copied', async () => {
    const services = await launchApp();

    await sendSystemEvent(() => services.incomingFiles.sendError(new Error('EACCES')));

    expect(screen.getByText(/^Couldn’t open that file/)).toBeVisible();
  });
});

test('PDFs that are shared together become one document each', async () => {
  const services = await launchApp();

  await sendSystemEvent(() =>
    services.incomingFiles.sendFiles([BILL_PDF, createFakePdf([INVOICE_PAGE])]),
  );
  await pressButton('Save');
  await pressButton('Save');
  await pressButton('Back');

  expect(listRows()).toEqual([
    expect.stringContaining('CHF 248.00, Due 25 Jan'),
    expect.stringContaining('CHF 120.50, Due 5 Feb'),
  ]);
});
