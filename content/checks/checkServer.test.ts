import { once } from 'node:events';
import { createServer } from 'node:http';

import { checkServer } from './checkServer';
import { PythonRuntime } from './python/PythonRuntime';

const items = [
  { id: 'equal', algorithm: 'OUTPUT 7 DIV 2', python: 'print(7 // 2)' },
  { id: 'different', algorithm: 'OUTPUT 7 DIV 2', python: 'print(7 / 2)' },
  { id: 'prose', algorithm: 'halve the number', python: 'print(7 // 2)' },
  { id: 'interactive', algorithm: 'INPUT name', python: 'name = input()' },
];

const python = new PythonRuntime();
const server = createServer((request, response) => {
  if (request.url !== '/v1/lessons') response.writeHead(302, { Location: '/v1/lessons' });
  response.end(JSON.stringify({ items }));
});
let serverUrl;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}/`;
});
afterAll(() => {
  server.close();
  python.close();
});

test('only a lesson whose views disagree fails', async () => {
  const { failures } = await checkServer(serverUrl, [], python);

  expect(failures).toEqual([expect.stringMatching(/^different: the views print different/)]);
});

test('lessons that cannot run unattended are listed as skipped', async () => {
  const { skippedLessons } = await checkServer(serverUrl, [], python);

  expect(skippedLessons).toEqual([
    expect.stringMatching(/^prose: /),
    'interactive: it needs INPUT',
  ]);
});

test('lesson IDs select among the published lessons', async () => {
  expect(await checkServer(serverUrl, ['equal', 'absent'], python)).toMatchObject({
    checkedCount: 1,
    failures: ['absent: the server publishes no lesson with this ID'],
  });
});

test('a redirect is reported, not followed', async () => {
  await expect(checkServer(`${serverUrl}wrong`, [], python)).rejects.toThrow('status 302');
});

test('an address without a scheme is reported with the option', async () => {
  await expect(checkServer('lessons', [], python)).rejects.toThrow('--url must be the address');
});
