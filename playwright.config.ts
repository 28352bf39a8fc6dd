import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { env } from 'node:process';

import { defineConfig } from '@playwright/test';

const PORT = 8393;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = env as Record<string, string | undefined>;
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH names a file that does not exist: ${CHROMIUM_PATH}`);
  }
  const executablePath = CHROMIUM_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory: string) => join(directory, name)),
  ).find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(
    `PATH has none of ${CHROMIUM_NAMES.join(', ')}. ` +
      'Install Chromium, or set CHROMIUM_PATH to its executable.',
  );
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(env.CI),
  // Text recognition runs in WebAssembly and takes several seconds per page.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  webServer: {
    command: `npx expo serve --port ${PORT}`,
    cwd: 'dev',
    port: PORT,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Zurich',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
});
