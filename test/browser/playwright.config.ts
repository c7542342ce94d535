import { defineConfig } from '@playwright/test';
import { buildLaunchOptions } from '../../dev/chromium';

const PORT = 5199;
// Set PREVIEW_URL to test a preview that is already running.
const baseURL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PORT}`;

export default defineConfig({
  outputDir: '../../test-results',
  reporter: 'list',
  // Audio tests run in real time and need a free core.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 780 },
    launchOptions: buildLaunchOptions(),
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run dev -- --host 127.0.0.1 --port ${PORT} --strictPort`,
        cwd: '../..',
        url: baseURL,
      },
});
