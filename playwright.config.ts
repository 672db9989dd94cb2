import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/server/chromium';
import { PHONE_VIEWPORT } from './e2e/support/captureScreen';
import type { PhoneOptions } from './e2e/support/fixtures';

export default defineConfig<PhoneOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  workers: 1,
  timeout: 600_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  reportSlowTests: null,
  use: {
    // The global setup sets this before a worker loads the configuration.
    baseURL: process.env.PREVIEW_URL,
    // Without a graphics card, Chromium would emulate one on the CPU.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    actionTimeout: 30_000,
    viewport: PHONE_VIEWPORT,
    colorScheme: 'dark',
    timezoneId: 'Europe/Paris',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
        startTime: '2027-06-12T09:30:00+02:00',
      },
    },
  ],
});
