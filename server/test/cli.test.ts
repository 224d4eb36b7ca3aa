import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { LESSON_PATH, writeContentDirectory } from './support/contentFiles.js';
import {
  createContentDatabase,
  createTemporaryDatabase,
  generateDatabaseUrl,
  insertLesson,
  waitUntilBlocking,
} from './support/database.js';

function spawnCommand(command: string, databaseUrl: string, args: string[] = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', `src/cli/${command}.ts`, ...args], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: '' },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, result };
}

describe('serve', () => {
  async function spawnServer(databaseUrl: string) {
    const { child, output, result } = spawnCommand('serve', databaseUrl);
    await expect.poll(() => output.stdout).toContain('listening');
    return {
      result,
      lessonsUrl: `http://127.0.0.1:${JSON.parse(output.stdout).port}/v1/lessons`,
      async sendSigterm() {
        child.kill('SIGTERM');
        await expect.poll(() => output.stdout).toContain('shutting down');
      },
    };
  }

  test('exits with one line when the configuration is invalid', async () => {
    expect(await spawnCommand('serve', '').result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^DATABASE_URL: must be set.*\n$/),
    });
  });

  test('SIGTERM finishes a request that is waiting for the database', async () => {
    const { databaseUrl, editor } = await createContentDatabase();
    await insertLesson(editor);
    const server = await spawnServer(databaseUrl);
    await editor.query('BEGIN; LOCK TABLE content_clock');
    const pendingResponse = fetch(server.lessonsUrl);
    await waitUntilBlocking(editor);

    await server.sendSigterm();
    await editor.query('COMMIT');

    expect(await (await pendingResponse).json()).toMatchObject({ items: [{ id: 'bubble-sort' }] });
    expect(await server.result).toMatchObject({ exitCode: 0 });
  });

  test('SIGTERM finishes a slow download that exceeds the socket buffers', async () => {
    const { databaseUrl, editor } = await createContentDatabase();
    await editor.query(`
      INSERT INTO lessons (id, category_id, title, algorithm, python, published)
      SELECT 'lesson-' || number, 'sorting', 'Title', repeat('a', 20000), repeat('p', 20000), true
      FROM generate_series(1, 400) AS number`);
    const server = await spawnServer(databaseUrl);
    const [unreadResponse] = await once(get(server.lessonsUrl), 'response');

    await server.sendSigterm();

    expect(await json(unreadResponse)).toHaveProperty('items.length', 400);
    expect(await server.result).toMatchObject({ exitCode: 0 });
  });
});

describe('migrate and import', () => {
  test('load content into a new database', async () => {
    const databaseUrl = await createTemporaryDatabase();
    await spawnCommand('migrate', databaseUrl).result;

    const result = await spawnCommand('import', databaseUrl, [writeContentDirectory()]).result;

    expect(result.exitCode).toBe(0);
    expect(result.stdout).toContain('Lessons: 1 added, 0 overwritten, 0 already present.');
  });

  test('import --overwrite reports the replaced rows', async () => {
    const { databaseUrl, editor } = await createContentDatabase();
    await insertLesson(editor, { id: 'reverse' });
    const args = [writeContentDirectory(), '--overwrite'];

    const { stdout } = await spawnCommand('import', databaseUrl, args).result;

    expect(stdout).toContain('Lessons: 0 added, 1 overwritten, 0 already present.');
  });

  test('import exits with 1 and names a bad file', async () => {
    const directory = writeContentDirectory({ [LESSON_PATH]: 'title: Incomplete' });

    expect(await spawnCommand('import', generateDatabaseUrl(), [directory]).result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('reverse.yaml: python: a value is required'),
    });
  });
});
