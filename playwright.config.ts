import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';

const PORT = 4173;
const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Set PREVIEW_URL to test a running `npm run dev` instead of a new export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    {
      name: 'dark',
      testDir: 'e2e/screenshots',
      use: { colorScheme: 'dark', deviceScaleFactor: 2 },
    },
    {
      name: 'light',
      testDir: 'e2e/screenshots',
      use: { colorScheme: 'light', deviceScaleFactor: 2 },
    },
    {
      name: 'small',
      testDir: 'e2e/screenshots',
      use: { colorScheme: 'dark', deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
    { name: 'documents', testDir: 'e2e/documents' },
    { name: 'timing', testDir: 'e2e/timing', timeout: 600_000 },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export:preview && serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${PORT}`,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
        port: PORT,
        timeout: 900_000,
      },
});
