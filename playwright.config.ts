import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './tools/web/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serveApp.ts',
  outputDir: `${process.env.E2E_DIR ?? 'dist/e2e'}-results`,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // Flicks are played in real time, which a crowded or stalled machine distorts.
  workers: 1,
  retries: 1,
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
