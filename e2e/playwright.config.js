import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './support/chromium.js';

export default defineConfig({
  globalSetup: './support/buildBundle.js',
  outputDir: process.env.TEST_OUTPUT_DIRECTORY ?? '../test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // West of Greenwich, where a calendar date parsed as UTC would display as the day before.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    launchOptions: chromiumLaunchOptions,
  },
  projects: [
    { name: 'acceptance', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.js',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
