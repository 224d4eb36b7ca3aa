import type { PlaywrightTestConfig } from '@playwright/test';
import { findChromium } from './chromium';

/** Browser projects depend on this one. Playwright's `--no-deps` reuses the previous export. */
export const EXPORT_PROJECT = {
  name: 'export',
  testDir: __dirname,
  testMatch: 'webExport.setup.ts',
};

export const BASE_CONFIG: PlaywrightTestConfig = {
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The timeouts only end a hung test, so they allow for a heavily loaded machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    // Chromium treats a page that was loaded offline, through a route, as remote from the server.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    screenshot: 'only-on-failure',
  },
};
