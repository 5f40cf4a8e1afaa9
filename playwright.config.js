import { defineConfig } from '@playwright/test';
import { PORTS } from './dev/addresses.js';
import { launchOptions, PHONE } from './e2e/support/browser.js';

// A zone where it is early afternoon, so that no run crosses midnight. Workers inherit the choice.
const hoursWest = new Date().getUTCHours() - 13;
process.env.TZ = process.env.E2E_ZONE ??= `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;

const baseURL = `http://localhost:${PORTS.app}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL,
    launchOptions,
    timezoneId: process.env.TZ,
    screenshot: 'only-on-failure',
    actionTimeout: 15_000,
  },
  webServer: {
    command: 'node e2e/support/serveExport.js',
    cwd: import.meta.dirname,
    url: baseURL,
    reuseExistingServer: true,
    timeout: 600_000,
  },
});
