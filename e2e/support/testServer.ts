import assert from 'node:assert';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createDatabase, dropDatabase } from '../../dev/database';
import { spawnServerCommand } from '../../dev/processes';
import { LOOPBACK_ADDRESS, type RunningServer } from './httpServer';
import { TestDatabase } from './TestDatabase';

const SERVER_ENVIRONMENT = {
  NODE_ENV: 'test',
  HOST: LOOPBACK_ADDRESS,
  PORT: '0',
  LOG_LEVEL: 'info',
  // The convergence test syncs in a tight loop.
  RATE_LIMIT_PER_MINUTE: '1000000',
};

export interface TestServer extends RunningServer {
  database: TestDatabase;
}

/** Reads the port from the server's log, and keeps consuming the log so that the pipe never fills. */
function waitForPort(child: ChildProcess): Promise<number> {
  return new Promise((resolve, reject) => {
    assert(child.stdout, 'child.stdout must be a pipe');
    createInterface({ input: child.stdout }).on('line', line => {
      const entry = JSON.parse(line);
      if (entry.msg === 'listening') resolve(entry.port);
    });
    child.once('exit', code =>
      reject(new Error(`Server exited with code ${code} before listening`))
    );
  });
}

/**
 * Runs the real server on a free port and a new, migrated database, which `stop` drops.
 * The database is empty unless `contentDirectory` is given.
 */
export async function startTestServer(contentDirectory?: string): Promise<TestServer> {
  const database = new TestDatabase(await createDatabase());
  let child: ChildProcess | undefined;

  async function stop(): Promise<void> {
    if (child?.kill('SIGTERM')) await once(child, 'exit');
    await database.end();
    await dropDatabase(database.url);
  }

  try {
    await database.connect();
    await database.applyMigrations();
    if (contentDirectory) await database.importContent(contentDirectory);
    child = spawnServerCommand('serve', {
      env: { ...SERVER_ENVIRONMENT, DATABASE_URL: database.url },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    return { url: `http://${LOOPBACK_ADDRESS}:${await waitForPort(child)}`, database, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
