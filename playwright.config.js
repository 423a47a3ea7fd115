import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { installedChromium } from './scripts/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  grepInvert: process.env.LONG_TESTS === '1' ? undefined : /@long/,
  workers: Math.min(availableParallelism(), 4),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: installedChromium() },
  },
});
