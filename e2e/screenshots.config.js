import { defineConfig } from '@playwright/test';
import tests from '../playwright.config.js';

export default defineConfig({
  ...tests,
  testDir: 'tours',
  testMatch: '*.js',
  timeout: 600_000,
  expect: { timeout: 60_000 },
  use: { ...tests.use, actionTimeout: 60_000 },
  outputDir: '../test-results',
});
