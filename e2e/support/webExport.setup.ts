import { test as setup } from '@playwright/test';
import { exportWebApp } from './webExport';

const COLD_EXPORT_TIMEOUT_MS = 15 * 60_000;

setup('export the dev entry for the web', async () => {
  setup.setTimeout(COLD_EXPORT_TIMEOUT_MS);
  await exportWebApp();
});
