import { defineConfig } from '@playwright/test';
import which from 'which';

import { apiUrl, previewUrl, webServers } from './e2e/support/stack';

const chromiumArguments = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
];

export default defineConfig({
  expect: { timeout: 20_000 },
  forbidOnly: true,
  fullyParallel: true,
  outputDir: `build/e2e/${new URL(previewUrl).port}`,
  reporter: 'list',
  testDir: 'e2e',
  timeout: 180_000,
  workers: '50%',
  use: {
    actionTimeout: 30_000,
    baseURL: apiUrl,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      args: chromiumArguments,
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/New_York',
    viewport: { width: 1280, height: 900 },
  },
  projects: [
    { name: 'tests', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.screenshots.ts', timeout: 600_000 },
    { name: 'benchmarks', testMatch: '**/*.benchmark.ts', timeout: 600_000 },
  ],
  webServer: webServers,
});
