import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'screenshots.capture.ts',
  webServer: { ...baseConfig.webServer, cwd: '../dev' },
  use: { ...baseConfig.use, deviceScaleFactor: 2, actionTimeout: 45_000 },
});
