import { defineConfig } from '@playwright/test';
import { BASE_CONFIG, EXPORT_PROJECT } from './support/baseConfig';

export default defineConfig(BASE_CONFIG, {
  outputDir: '../test-results/e2e',
  projects: [
    EXPORT_PROJECT,
    { name: 'app', testDir: 'app', dependencies: [EXPORT_PROJECT.name] },
    // Runs the app's sync code under Node, without a browser.
    { name: 'sync', testDir: 'sync' },
  ],
});
