import { defineConfig } from '@playwright/test';
import { BASE_CONFIG, EXPORT_PROJECT } from '../support/baseConfig';
import { CONTENT_DIRECTORY } from '../support/contentLessons';
import type { WorkerOptions } from '../support/fixtures';
import type { ScreenshotOptions } from './fixtures';

const DEVICES = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
];

const deviceProjects = DEVICES.flatMap(device =>
  (['light', 'dark'] as const).map(colorScheme => ({
    name: `${device.viewport.width}x${device.viewport.height}-${colorScheme}`,
    dependencies: [EXPORT_PROJECT.name],
    use: { ...device, colorScheme, deviceScaleFactor: 2 },
  }))
);

export default defineConfig<ScreenshotOptions, WorkerOptions>(BASE_CONFIG, {
  outputDir: '../../test-results/screenshots',
  // `toHaveScreenshot` writes a file once two consecutive frames match. Nothing is compared.
  updateSnapshots: 'all',
  snapshotPathTemplate: '../../screenshots/{arg}.{projectName}{ext}',
  quiet: true,
  use: { contentDirectory: CONTENT_DIRECTORY },
  projects: [EXPORT_PROJECT, ...deviceProjects],
});
