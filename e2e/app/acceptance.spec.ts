import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { BUBBLE_SORT, seedCatalog } from '../support/seedCatalog';

test.beforeEach(({ database }) => seedCatalog(database));

test('1. First run shows progress, then six categories with counts', async ({ app, page }) => {
  // The response is held until the progress screen has been seen.
  await page.route('**/v1/lessons', async route => {
    await expect(app.getText('Downloading lessons…')).toBeVisible();
    await route.continue();
  });

  await app.launch();

  await expect(app.getControl('button', /, \d+ lessons, 0 complete$/)).toHaveCount(6);
  await expect(app.getControl('button', /^Sorting and searching,/)).toContainText('2 lessons');
});

test('2. First run offline shows the error, and Retry loads Home', async ({ app }) => {
  await app.setOffline(true);
  await app.launch();
  await expect(app.getText("Couldn't load lessons. Check your connection.")).toBeVisible();

  await app.setOffline(false);
  await app.pressButton('Retry');

  await expect(app.getText('Categories')).toBeVisible();
});

test('3. Offline reading shows both views and the banner after a restart', async ({ app }) => {
  await app.downloadCatalog();
  await app.setOffline(true);
  await app.launch();

  await app.pressButton('Open Bubble sort');
  await expect(app.getText('OUTPUT items')).toBeVisible();
  await app.pressTab('Python');

  await expect(app.getText('print(items)')).toBeVisible();
  await expect(app.getText('Offline — showing saved lessons.')).toBeVisible();
});

test('4. Dual view switches to Python, and the next lesson opens on it', async ({ app }) => {
  await app.launch('/lesson/bubble-sort');
  await expect(app.getText('OUTPUT items')).toBeVisible();

  await app.pressTab('Python');
  await expect(app.getText('print(items)')).toBeVisible();
  await expect(app.getText('OUTPUT items')).toBeHidden();

  await app.pressButton('Next: Heap sort');
  await expect(app.getText('heap_sort.py')).toBeVisible();
  await expect(app.getControl('tab', 'Python')).toHaveAttribute('aria-selected', 'true');
});

test('5. Copy shows the toast and copies the python field exactly', async ({ app, page }) => {
  await page.clock.install();
  await app.launch('/lesson/bubble-sort');
  await app.pressTab('Python');
  await app.pauseClock();

  await app.pressButton('Copy');

  await app.expectToast('Copied');
  expect(await app.readClipboard()).toBe(BUBBLE_SORT.python);
});

test('6. Difficulty filter lists matching lessons, or the empty message', async ({ app }) => {
  await app.launch('/category/sorting');
  await expect(app.getLessonRows()).toHaveText([/Bubble sort/, /Heap sort/]);

  await app.getControl('radio', 'Hard').tap();
  await expect(app.getLessonRows()).toHaveText([/Heap sort/]);

  await app.getControl('radio', 'Medium').tap();
  await expect(app.getText('No Medium lessons here yet.')).toBeVisible();
});

test('7. Search ranks the title first, and one character shows recent searches', async ({
  app,
}) => {
  await app.launch('/search');

  await app.submitSearch('bubble');
  await expect(app.getLessonRows()).toHaveText([/Bubble sort/, /Heap sort/]);

  await app.typeText('Search lessons', 'b');
  await expect(app.getControl('button', 'Search for bubble')).toBeVisible();
  await expect(app.getLessonRows()).toHaveCount(0);
});

test('8. Video offline says that it needs internet and ignores a tap', async ({ app }) => {
  await app.downloadCatalog();
  await app.setOffline(true);
  await app.pressButton('Open Bubble sort');

  await app.getText('Watch explanation').tap();

  await expect(app.getText('Video needs internet')).toBeVisible();
  await expect(app.getText(/Fake player/)).toBeHidden();
});

test('9. Delta sync removes an unpublished lesson and returns it bookmarked', async ({
  app,
  database,
}) => {
  await app.launch('/lesson/bubble-sort');
  await app.getControl('checkbox', 'Bookmark Bubble sort').tap();
  await app.pressButton('Back');

  await database.query("UPDATE lessons SET published = false WHERE id = 'bubble-sort'");
  await app.syncFromSettings();
  await app.pressTab('Bookmarks');
  await expect(app.getText('Bookmark lessons to find them here.')).toBeVisible();
  await app.pressTab('Home');
  await app.pressButton(/^Sorting and searching,/);
  await expect(app.getLessonRows()).toHaveText([/Heap sort/]);
  await app.pressButton('Back');

  await database.query("UPDATE lessons SET published = true WHERE id = 'bubble-sort'");
  await app.syncFromSettings();
  await app.pressTab('Bookmarks');
  await expect(app.getLessonRows()).toHaveText([/Bubble sort/]);
});

test('10. Notes persist, and clearing the text deletes the record', async ({ app }) => {
  await app.launch('/lesson/bubble-sort');
  await app.typeText('My note', 'Stop early.');
  await app.pressButton('Back');

  await app.pressButton('Open Bubble sort');
  await expect(app.getControl('textbox', 'My note')).toHaveValue('Stop early.');
  expect(await app.getStorageKeys('personal:note')).toEqual(['personal:note:bubble-sort']);

  await app.typeText('My note', '');
  await expect.poll(() => app.getStorageKeys('personal:note')).toEqual([]);
});

test('11. Clear data empties Bookmarks and keeps the lessons', async ({ app }) => {
  await app.launch('/lesson/bubble-sort');
  await app.getControl('checkbox', 'Bookmark Bubble sort').tap();
  await app.typeText('My note', 'Stop early.');
  await app.pressButton('Back');
  await app.pressTab('Bookmarks');
  await expect(app.getLessonRows()).toHaveCount(1);

  await app.pressTab('Settings');
  await app.pressButton('Clear personal data');
  await app.pressButton('Confirm');

  await app.pressTab('Bookmarks');
  await expect(app.getText('Bookmark lessons to find them here.')).toBeVisible();
  await app.pressTab('Home');
  await app.pressButton(/^Sorting and searching,/);
  await expect(app.getLessonRows()).toHaveText([/Bubble sort/, /Heap sort/]);
});
