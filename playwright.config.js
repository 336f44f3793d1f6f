import { defineConfig } from '@playwright/test';
import which from 'which';
import { PREVIEW_URL, WEB_SERVERS } from './e2e/support/servers';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 300_000 },
  ],
  webServer: WEB_SERVERS,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // Phones draw text without subpixel color or hinting.
      args: ['--disable-lcd-text', '--font-render-hinting=none'],
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
});
