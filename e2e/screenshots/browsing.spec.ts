import { expect } from '@playwright/test';
import { createCategory } from '@test/factories';
import { scrollToElement, test } from './fixtures';
import { seedPersonalData } from './personalData';

test('launch: progress', async ({ app, captureScreen, page }) => {
  // A route that is never handled stays pending.
  await page.route('**/v1/lessons', () => {});
  await page.clock.install();
  await app.launch();
  await expect(app.getText('Downloading lessons…')).toBeVisible();
  await app.pauseClock();
  await app.finishAnimations();
  await captureScreen('01-launch-1-progress', 'Downloading lessons…');
});

test('launch: failure', async ({ app, captureScreen }) => {
  await app.setOffline(true);
  await app.launch();
  await captureScreen('01-launch-2-failure', 'Retry');
});

test('home: fresh', async ({ app, captureScreen }) => {
  await app.launch();
  await captureScreen('02-home-1-fresh', 'Start here');
});

test('home: returning learner', async ({ app, captureScreen, page }) => {
  await seedPersonalData(page);
  await app.launch();
  await captureScreen('02-home-2-progress', 'Continue');
  await scrollToElement(app.getText('Study paths'), 'start');
  await captureScreen('02-home-3-study-paths', 'Study paths');
  await app.pressButton(/^Python basics,/);
  await captureScreen('02-home-4-path', /^Next: /);
  await app.setOffline(true);
  await app.launch();
  await captureScreen('02-home-5-offline', /^Offline/);
});

test('home: empty server', async ({ app, captureScreen, database }) => {
  await database.query('UPDATE lessons SET published = false');
  await app.launch();
  await captureScreen('02-home-6-empty-server', 'No lessons yet.');
});

test('category: lessons', async ({ app, captureScreen, page }) => {
  await seedPersonalData(page);
  await app.launch('/category/sorting');
  await captureScreen('03-category-1-lessons', app.getLessonRows());
});

test('category: empty filter result', async ({ app, captureScreen, database }) => {
  await database.query("UPDATE lessons SET published = false WHERE difficulty = 'hard'");
  await app.launch('/category/sorting');
  await app.getControl('radio', 'Hard').tap();
  await captureScreen('03-category-2-filter-empty', 'No Hard lessons here yet.');
});

test('category: no lessons', async ({ app, captureScreen, database }) => {
  await database.insertCategories([
    createCategory({
      id: 'geometry',
      name: 'Geometry',
      description: 'Work with points and lines.',
    }),
  ]);
  await app.launch('/category/geometry');
  await captureScreen('03-category-3-no-lessons', 'No lessons here yet.');
});

test('search: first use', async ({ app, captureScreen }) => {
  await app.launch('/search');
  await captureScreen('04-search-1-first-use', 'Find any lesson.');
});

test('search: returning learner', async ({ app, captureScreen, page }) => {
  await seedPersonalData(page);
  await app.launch('/search');
  await captureScreen('04-search-2-recent', 'Recent searches');
  await app.submitSearch('sort');
  await captureScreen('04-search-3-results', app.getLessonRows());
  await app.submitSearch('quantum');
  await captureScreen('04-search-4-no-results', /^No lessons match/);
  await app.pressButton(/^Category:/);
  await captureScreen('04-search-5-category-sheet', app.getControl('radiogroup', 'Category'));
});
