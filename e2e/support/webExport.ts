import path from 'node:path';
import { REPOSITORY_ROOT } from '../../dev/processes';
import { exportApp } from './exportApp';

const DEV_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev');
export const WEB_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Exports the dev entry to `WEB_EXPORT_DIRECTORY`. */
export function exportWebApp(): Promise<void> {
  return exportApp({
    projectDirectory: DEV_DIRECTORY,
    outputDirectory: WEB_EXPORT_DIRECTORY,
    args: ['--platform', 'web'],
  });
}
