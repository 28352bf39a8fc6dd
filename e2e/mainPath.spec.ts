import { expect, test } from '@playwright/test';

import { ALPENSTROM } from '../dev/samples/companies';
import { formatIban } from '../src/domain/paymentCodes';
import { AppDriver, createSampleFile } from './support/AppDriver';

async function openFreshInstall(app: AppDriver) {
  await app.openApp('data=empty');
  await app.pressControl('Continue');
  await expect(app.findText('Almost ready')).toBeVisible();
  await app.pressControl('Continue');
  await app.pressControl('Add a document');
}

test('a QR-bill PDF becomes a reminder, survives a restart and ends in History', async ({
  page,
}) => {
  const app = new AppDriver(page);
  await openFreshInstall(app);

  await app.pickFile('Import a file', await createSampleFile('electricity'));
  await expect(app.findControl('Amount', 'textbox')).toHaveValue('120.50');
  await expect(app.findControl('IBAN', 'textbox')).toHaveValue(formatIban(ALPENSTROM.qrIban));
  await expect(app.findText('from QR')).toBeVisible();
  await app.fillField('Title', 'Electricity');
  await app.pressControl('Save');

  await expect(app.findControl('Page 2 of 2')).toBeVisible();
  await expect(app.findText('Fri 29 Jan, 09:00')).toBeVisible();

  await page.reload();
  await expect(app.findText('Next 30 days')).toBeVisible();
  await app.swipeRow('Electricity');
  await app.pressControl('Mark done');
  await expect(app.findText('No upcoming dates')).toBeVisible();

  await app.selectTab('History');
  await expect(app.findControl('Electricity')).toHaveAccessibleName(/CHF\s120\.50.*Paid/);
});

test('a paper QR-bill is saved without typing, and without a request to another host', async ({
  page,
  context,
  baseURL,
}) => {
  const externalUrls: string[] = [];
  context.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(baseURL!)) externalUrls.push(url);
  });
  const app = new AppDriver(page);
  await openFreshInstall(app);

  await app.pressControl('Scan with the camera');
  await expect(app.findText('QR-bill found')).toBeVisible();
  await app.pressControl('Done');
  await app.pressControl('Save');

  await expect(app.findText('Due Friday 5 February 2027')).toBeVisible();
  expect(externalUrls).toEqual([]);
});

test('Save scrolls to the first error', async ({ page }) => {
  const app = new AppDriver(page);
  await openFreshInstall(app);
  await app.pressControl('Enter manually');
  await app.fillField('Notes', 'At the end of the form');

  await app.pressControl('Save');

  await expect(app.findText('Enter a title.')).toBeInViewport();
});
