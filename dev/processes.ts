// Children are started with Node directly: a signal sent to an npm or shell wrapper does not
// reliably reach the program behind it.
import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');

interface ServerProcessOptions {
  /** Added to this process's environment. */
  env: Record<string, string>;
  args?: string[];
  stdio?: StdioOptions;
}

/** Starts Node in server/, by default without standard input, which belongs to Expo. */
export function spawnInServerDirectory({
  env,
  args = [],
  stdio = ['ignore', 'inherit', 'inherit'],
}: ServerProcessOptions): ChildProcess {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are not installed: run `npm ci --prefix server`.");
  }
  return spawn(process.execPath, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    stdio,
  });
}

/** Runs one of the commands in server/src/cli from its TypeScript source. */
export function spawnServerCommand(
  command: 'migrate' | 'import' | 'serve',
  { args = [], ...options }: ServerProcessOptions
): ChildProcess {
  return spawnInServerDirectory({
    ...options,
    args: ['--import', 'tsx', `src/cli/${command}.ts`, ...args],
  });
}

/** Runs `expo start` on this terminal. Offline mode only skips requests to Expo's own services. */
export function spawnExpo(args: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...args], {
    cwd: REPOSITORY_ROOT,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
    stdio: 'inherit',
  });
}

/**
 * Waits until every child has exited. The first exit, or a termination signal to this process,
 * stops all of them. Resolves to the first child's exit code, or 1 if a signal killed it.
 */
export async function superviseProcesses(...children: ChildProcess[]): Promise<number> {
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'];
  const stopChildren = () => children.forEach(child => child.kill('SIGTERM'));
  signals.forEach(signal => process.on(signal, stopChildren));

  const exits = children.map(async child => {
    await once(child, 'exit');
    return child.exitCode ?? 1;
  });
  const exitCode = await Promise.race(exits).finally(stopChildren);
  await Promise.all(exits);
  signals.forEach(signal => process.off(signal, stopChildren));
  return exitCode;
}

/** Runs a script's body and exits with its result. A failure prints only its message. */
export function runScript(body: () => Promise<number>): void {
  body().then(
    exitCode => {
      process.exitCode = exitCode;
    },
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    }
  );
}
