import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { seedCatalog } from '../support/seedCatalog';

test.beforeEach(async ({ app, database, page }) => {
  await seedCatalog(database);
  await page.clock.install();
  await app.launch('/category/sorting');
  await app.getControl('checkbox', 'Bookmark Bubble sort').tap();
  await app.getControl('checkbox', 'Bookmark Heap sort').tap();
  await app.pressButton('Back');
  await app.pressTab('Bookmarks');
  await expect(app.getLessonRows()).toHaveText([/Heap sort/, /Bubble sort/]);

  const endSwipe = await app.startSwipeLeft(app.getLessonRows().last(), 200);
  await app.pauseClock();
  await endSwipe();
  await app.finishAnimations();
});

test('a swipe removes only the swiped bookmark', async ({ app }) => {
  await expect(app.getLessonRows()).toHaveText([/Heap sort/]);
  expect(await app.getStorageKeys('personal:bookmark')).toEqual(['personal:bookmark:heap-sort']);
});

test('Undo returns the bookmark to its position', async ({ app }) => {
  await app.pressButton('Undo');

  await expect(app.getLessonRows()).toHaveText([/Heap sort/, /Bubble sort/]);
  await expect(app.getLessonRows().last()).toBeInViewport({ ratio: 1 });
});
