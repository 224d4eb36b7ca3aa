import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { configureContext } from './browserContext';
import type { RunningServer } from './httpServer';
import { startStaticHost } from './staticHost';
import type { TestDatabase } from './TestDatabase';
import { startTestServer, type TestServer } from './testServer';
import { WEB_EXPORT_DIRECTORY } from './webExport';

export interface WorkerOptions {
  /** Imported into the server's database, which is otherwise empty. */
  contentDirectory: string | undefined;
  exportDirectory: string;
}

interface WorkerFixtures extends WorkerOptions {
  server: TestServer;
  staticHost: RunningServer;
}

interface TestFixtures {
  /** The server's database. Changes are reverted after the test. */
  database: TestDatabase;
  /** A fresh install, not yet launched. An uncaught exception in it fails the test. */
  app: AppDriver;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  contentDirectory: [undefined, { scope: 'worker', option: true }],
  exportDirectory: [WEB_EXPORT_DIRECTORY, { scope: 'worker', option: true }],

  server: [
    async ({ contentDirectory }, provide) => {
      const server = await startTestServer(contentDirectory);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  staticHost: [
    async ({ exportDirectory }, provide) => {
      const staticHost = await startStaticHost(exportDirectory);
      await provide(staticHost);
      await staticHost.stop();
    },
    { scope: 'worker' },
  ],

  database: async ({ server: { database } }, provide) => {
    const backup = await database.createBackup();
    await provide(database);
    await database.restoreBackup(backup);
  },

  app: async ({ context, page, server, staticHost }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await configureContext(context, server.url);
    await provide(new AppDriver(page, staticHost.url));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors).toEqual([]);
  },
});
