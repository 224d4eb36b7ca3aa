import { scrollToElement, test } from './fixtures';
import { seedPersonalData } from './personalData';

const LONG_SUFFIX =
  ' with internationalisation, duplicate keys and a comparison function supplied by the caller';

const MISSING_ROUTES = [
  { name: '1-lesson', routePath: '/lesson/removed', message: "This lesson isn't available." },
  { name: '2-category', routePath: '/category/removed', message: "This category isn't available." },
  { name: '3-link', routePath: '/unknown/link', message: 'This link leads nowhere.' },
];

for (const { name, routePath, message } of MISSING_ROUTES) {
  test(`missing: ${name}`, async ({ app, captureScreen }) => {
    await app.launch(routePath);
    await captureScreen(`13-missing-${name}`, message);
  });
}

test('missing: 4-lesson-body', async ({ app, captureScreen, page }) => {
  await app.downloadCatalog();
  const bodyKeys = await app.getStorageKeys('catalog:body:bubble-sort:');
  await page.evaluate(keys => keys.forEach(key => localStorage.removeItem(key)), bodyKeys);
  await app.setOffline(true);
  await app.launch('/lesson/bubble-sort');
  await captureScreen('13-missing-4-lesson-body', 'This lesson needs downloading again.');
});

test('long titles', async ({ app, captureScreen, database, page }) => {
  await database.query('UPDATE lessons SET title = title || $1', [LONG_SUFFIX]);
  await database.query('UPDATE categories SET name = name || $1', [LONG_SUFFIX]);
  await seedPersonalData(page);

  await app.launch();
  await captureScreen('14-long-titles-1-home', 'Continue');
  await app.pressButton(/^Sorting and searching/);
  await captureScreen('14-long-titles-2-category', app.getControl('heading', /^Sorting/));
  await app.pressButton('Back');
  await app.pressTab('Bookmarks');
  await captureScreen('14-long-titles-3-bookmarks', app.getLessonRows());
  await app.getLessonRows().first().tap();
  await captureScreen('14-long-titles-4-lesson', app.getControl('heading', /^Binary search/));
  await scrollToElement(app.getText('Related lessons'), 'start');
  await captureScreen('14-long-titles-5-related', 'Related lessons');
  await app.pressButton('Step through');
  await captureScreen('14-long-titles-6-stepper', 'Edit input');
});

test('error boundary', async ({ app, captureScreen, database }) => {
  await database.query("UPDATE lessons SET video_id = 'crash' WHERE id = 'bubble-sort'");
  await app.launch('/lesson/bubble-sort');
  await app.pressButton('Watch explanation');
  await captureScreen('15-error-boundary', 'Something went wrong.');
});
