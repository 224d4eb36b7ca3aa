import { expect, type Request } from '@playwright/test';
import { createCategory, createLesson } from '@test/factories';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { QUESTIONS, seedCatalog } from '../support/seedCatalog';

const PERSONAL_TEXT = 'confidential';
const DRAFT_TEXT = 'Embargoed';
/** The headers that Chromium adds by itself. */
const BROWSER_HEADER_PATTERN =
  /^(accept(-encoding|-language)?|cache-control|connection|host|origin|pragma|referer|sec-.+|upgrade-insecure-requests|user-agent)$/;

/** Visits every screen and creates every kind of personal data. Ends on Settings. */
async function tourApp(app: AppDriver): Promise<void> {
  await app.launch();
  await app.pressButton(/^Exam revision,/);
  await app.pressButton('Back');
  await app.pressButton(/^Sorting and searching,/);
  await app.pressButton('Bubble sort, Easy');
  await app.getControl('checkbox', 'Bookmark Bubble sort').tap();
  await app.pressTab('Python');
  await app.pressButton('Step through');
  await app.pressButton('Next step');
  await app.pressButton('Close');
  await app.pressButton('Copy');
  await app.pressButton('Watch explanation');
  await expect(app.getText('Fake player: abc123')).toBeVisible();
  await app.completeQuiz(QUESTIONS);
  await app.typeText('My note', `A ${PERSONAL_TEXT} note`);

  await app.launch();
  await app.pressTab('Search');
  await app.submitSearch(PERSONAL_TEXT);
  await expect(app.getText(`No lessons match '${PERSONAL_TEXT}'.`)).toBeVisible();
  await app.pressTab('Bookmarks');
  await app.syncFromSettings();
}

async function clearPersonalData(app: AppDriver): Promise<void> {
  await app.pressButton('Clear personal data');
  await app.pressButton('Confirm');
  await expect(app.getText('Clear personal data?')).toBeHidden();
}

test.beforeEach(async ({ database }) => {
  await seedCatalog(database);
  await database.query("UPDATE lessons SET tags = '{exam}'");
});

test('a full tour sends only anonymous content and thumbnail reads', async ({
  app,
  context,
  database,
  page,
  server,
  staticHost,
}) => {
  const requests: Request[] = [];
  const webSocketUrls: string[] = [];
  context.on('request', request => requests.push(request));
  page.on('websocket', webSocket => webSocketUrls.push(webSocket.url()));

  await tourApp(app);
  await clearPersonalData(app);

  const { rows } = await database.query('SELECT updated_at FROM content_clock');
  const cursor = rows[0].updated_at.toISOString();
  const remoteUrls = requests
    .map(request => decodeURIComponent(request.url()))
    .filter(url => new URL(url).origin !== staticHost.url);
  expect(new Set([...remoteUrls, ...webSocketUrls])).toEqual(
    new Set([
      `${server.url}/v1/categories`,
      `${server.url}/v1/lessons`,
      `${server.url}/v1/categories?since=${cursor}`,
      `${server.url}/v1/lessons?since=${cursor}`,
      'https://i.ytimg.com/vi/abc123/hqdefault.jpg',
    ])
  );
  for (const request of requests) {
    const headers = await request.allHeaders();
    expect(request.method()).toBe('GET');
    expect(Object.keys(headers).filter(name => !BROWSER_HEADER_PATTERN.test(name))).toEqual([]);
    expect(JSON.stringify([request.url(), headers])).not.toContain(PERSONAL_TEXT);
  }
  expect(await context.cookies()).toEqual([]);
});

test('Clear personal data leaves only catalog and settings keys', async ({ app }) => {
  await tourApp(app);
  expect(await app.getStorageKeys('personal:')).toEqual([
    'personal:bookmark:bubble-sort',
    'personal:history:bubble-sort',
    'personal:note:bubble-sort',
    'personal:progress:bubble-sort',
    `personal:search:${PERSONAL_TEXT}`,
  ]);

  await clearPersonalData(app);

  const keys = await app.getStorageKeys();
  expect(keys.filter(key => !/^(catalog|settings):/.test(key))).toEqual([]);
});

test('no response contains the content of a draft', async ({ app, database, page, server }) => {
  const responseBodies: string[] = [];
  await page.route(`${server.url}/**`, async route => {
    const response = await route.fetch();
    responseBodies.push(await response.text());
    await route.fulfill({ response });
  });
  const draft = { id: 'draft', published: false };
  await database.insertCategories([createCategory({ ...draft, name: DRAFT_TEXT })]);
  await database.insertLessons([createLesson({ ...draft, title: DRAFT_TEXT })]);

  await app.downloadCatalog();
  await database.query("UPDATE categories SET description = $1 WHERE id = 'draft'", [DRAFT_TEXT]);
  await database.query(
    "UPDATE lessons SET published = false, python = $1 WHERE id IN ('draft', 'heap-sort')",
    [DRAFT_TEXT]
  );
  await app.syncFromSettings();

  // Both deltas hold the draft's tombstone.
  expect(responseBodies.filter(body => body.includes('"id":"draft"'))).toHaveLength(2);
  expect(responseBodies.join()).not.toContain(DRAFT_TEXT);
});
