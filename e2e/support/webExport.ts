import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { REPOSITORY_ROOT } from '../../dev/processes';

export const WEB_EXPORT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev', 'dist');

/** Exports the dev entry to `WEB_EXPORT_DIRECTORY`. On failure, the error has Expo's output. */
export async function exportWebApp(): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '-p', 'web', '--output-dir', 'dist', 'dev'],
    { cwd: REPOSITORY_ROOT, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } }
  );
}
