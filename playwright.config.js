import { defineConfig } from '@playwright/test';
import { DEFAULT_CONTEXT_OPTIONS, getLaunchOptions } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...DEFAULT_CONTEXT_OPTIONS,
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
