import { expect, test } from '@playwright/test';

import { AppDriver } from './support/AppDriver';

test('an exported household is restored on a fresh install, with its pages', async ({ page }) => {
  const app = new AppDriver(page);
  await app.openApp('data=samples');
  await app.selectTab('Settings');
  await app.pressControl('Export');
  const downloading = page.waitForEvent('download');
  await app.pressControl('Save to a folder');
  const archivePath = await (await downloading).path();

  await app.openApp('data=empty');
  await app.pickFile('Restore from a backup', archivePath);
  await app.pressControl('Import');
  await expect(app.findText('Backup imported')).toBeVisible();
  await app.openSample('espresso');

  await expect(app.findControl('Page 1 of 1').locator('img')).toHaveJSProperty(
    'naturalHeight',
    400,
  );
});
