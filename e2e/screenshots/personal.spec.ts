import { scrollToElement, test } from './fixtures';
import { seedPersonalData } from './personalData';

test('bookmarks: swipe', async ({ app, captureScreen, page }) => {
  await seedPersonalData(page);
  await page.clock.install();
  await app.launch('/bookmarks');
  await captureScreen('09-bookmarks-1-full', app.getLessonRows());
  const endSwipe = await app.startSwipeLeft(app.getLessonRows().nth(1), 140);
  await captureScreen('09-bookmarks-2-mid-swipe', app.getLessonRows());
  await app.pauseClock();
  await endSwipe();
  await app.finishAnimations();
  await captureScreen('09-bookmarks-3-undo', 'Undo');
});

test('bookmarks: empty', async ({ app, captureScreen }) => {
  await app.launch('/bookmarks');
  await captureScreen('09-bookmarks-4-empty', 'Bookmark lessons to find them here.');
});

test('settings: sections', async ({ app, captureScreen }) => {
  await app.launch('/settings');
  await captureScreen('10-settings-1-top', 'Theme');
  await scrollToElement(app.getText('About'), 'start');
  await captureScreen('10-settings-2-about', 'About');
  await app.pressButton('Clear personal data');
  await captureScreen('10-settings-3-confirmation', 'Confirm');
});

test('settings: failed sync', async ({ app, captureScreen, page }) => {
  await page.clock.install();
  await app.launch('/settings');
  await scrollToElement(app.getText('Sync now'));
  await app.setOffline(true);
  await app.pauseClock();
  await app.pressButton(/^Sync now/);
  await app.expectToast("Couldn't sync. Check your connection.");
  await captureScreen('10-settings-4-sync-failed', /^Couldn't sync/);
});
