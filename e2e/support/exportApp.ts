import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

interface ExportOptions {
  projectDirectory: string;
  outputDirectory: string;
  args: string[];
  env?: Record<string, string>;
}

/** Runs `expo export`. On failure, the error has Expo's output. */
export async function exportApp({
  projectDirectory,
  outputDirectory,
  args,
  env,
}: ExportOptions): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--output-dir', outputDirectory, ...args],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    }
  );
}
