import { expect } from '@playwright/test';
import { THUMBNAIL_URL_PATTERN } from '../support/browserContext';
import { readContentLesson } from '../support/contentLessons';
import { scrollToElement, test } from './fixtures';

const LESSON_PATH = '/lesson/bubble-sort';

test('lesson: code', async ({ app, captureScreen }) => {
  await app.launch(LESSON_PATH);
  await captureScreen('05-lesson-01-algorithm', 'pseudocode');
  await app.pressTab('Python');
  await captureScreen('05-lesson-02-python', 'bubble_sort.py');
  await app.pressTab('Algorithm');
  await app.getText('SWAP').tap();
  await scrollToElement(app.getText(/^In Python, line/));
  await captureScreen('05-lesson-03-linked-line', /^In Python, line/);
  await app.pressButton('Notation guide');
  await captureScreen('05-lesson-04-notation-guide', 'Reading pseudocode');
});

test('lesson: toast', async ({ app, captureScreen, page }) => {
  await page.clock.install();
  await app.launch(LESSON_PATH);
  await app.pressTab('Python');
  await app.pauseClock();
  await app.pressButton('Copy');
  await app.expectToast('Copied');
  await captureScreen('05-lesson-05-toast', 'Copied');
});

test('lesson: pinned switch', async ({ app, captureScreen, page }) => {
  await app.launch('/lesson/merge-sort');
  await scrollToElement(page.getByTestId('algorithm-view'), 'start');
  await captureScreen('05-lesson-06-pinned-switch', page.getByTestId('pinned-view-switch'));
});

test('lesson: pseudocode that does not run', async ({ app, captureScreen, database }) => {
  await database.query("UPDATE lessons SET algorithm = $1 WHERE id = 'bubble-sort'", [
    'WHILE the list is not in order DO\n  swap each unordered pair of neighbours\nEND\n',
  ]);
  await app.launch(LESSON_PATH);
  await captureScreen('05-lesson-07-not-runnable', 'pseudocode');
  await app.launch('/stepper/bubble-sort');
  await captureScreen('11-stepper-9-not-runnable', /can't be stepped through/);
});

test('lesson: details', async ({ app, captureScreen }) => {
  await app.launch(LESSON_PATH);
  await scrollToElement(app.getText('How it works'), 'start');
  await captureScreen('05-lesson-08-explanation', 'How it works');
  await scrollToElement(app.getText('Related lessons'), 'start');
  await captureScreen('05-lesson-09-related', 'Related lessons');
  await app.setOffline(true);
  await app.launch(LESSON_PATH);
  await captureScreen('05-lesson-10-offline', /^Offline/);
});

test('video: playback', async ({ app, captureScreen, page }) => {
  await page.clock.install();
  await Promise.all([page.waitForResponse(THUMBNAIL_URL_PATTERN), app.launch(LESSON_PATH)]);
  await scrollToElement(app.getControl('button', 'Watch explanation'));
  await captureScreen('06-video-1-thumbnail', 'YouTube');
  await app.pauseClock();
  await app.pressButton('Watch explanation');
  // The real player is transparent while it loads; the fake one would cover the indicator.
  const player = app.getText(/^Fake player/).locator('..');
  await player.evaluate(node => node.style.setProperty('opacity', '0'));
  await captureScreen('06-video-2-loading', page.getByLabel('Loading video'));
  await player.evaluate(node => node.style.removeProperty('opacity'));
  await page.clock.resume();
  await expect(page.getByLabel('Loading video')).toBeHidden();
  await captureScreen('06-video-3-playing', /^Fake player/);
  await app.setOffline(true);
  await captureScreen('06-video-4-offline', 'Video needs internet');
});

test('video: removed', async ({ app, captureScreen, database, page }) => {
  await database.query("UPDATE lessons SET video_id = 'removed' WHERE id = 'bubble-sort'");
  await page.route(THUMBNAIL_URL_PATTERN, route => route.abort());
  await app.launch(LESSON_PATH);
  await scrollToElement(app.getControl('button', 'Watch explanation'));
  await expect(page.locator('img[src*="ytimg"]')).toHaveCount(0);
  await captureScreen('06-video-5-thumbnail-failed', 'YouTube');
  await app.pressButton('Watch explanation');
  await captureScreen('06-video-6-unavailable', 'Video unavailable.');
});

test('quiz: one missed question', async ({ app, captureScreen }) => {
  const { questions } = readContentLesson('bubble-sort');
  async function captureQuiz(name: string, expectedText: string | RegExp): Promise<void> {
    await expect(app.getText(expectedText)).toBeVisible();
    await scrollToElement(app.getText('Quiz').locator('../../..'));
    await captureScreen(name, expectedText);
  }

  await app.launch(LESSON_PATH);
  await captureQuiz('07-quiz-1-question', /^Question 1 of/);
  for (const [index, { correctAnswer, incorrectAnswers }] of questions.entries()) {
    await app.chooseAnswer(index === 0 ? String(incorrectAnswers[0]) : correctAnswer);
    if (index === 0) await captureQuiz('07-quiz-2-incorrect', 'Not quite.');
    if (index === 1) await captureQuiz('07-quiz-3-correct', 'Correct.');
    await app.pressButton(/^(Next question|See result)$/);
  }
  await captureQuiz('07-quiz-4-result', 'Try it again');
  await app.pressButton('Try it again');
  await captureQuiz('07-quiz-5-retry', 'Question 1 of 1');
  await app.completeQuiz(questions.slice(0, 1));
  await scrollToElement(app.getText('Lesson complete'));
  await captureScreen('07-quiz-6-complete', 'Lesson complete');
});

test('quiz: last lesson, without questions', async ({ app, captureScreen, database }) => {
  await database.query("UPDATE lessons SET questions = '[]', published = (id = 'bubble-sort')");
  await app.launch(LESSON_PATH);
  await scrollToElement(app.getText('Mark complete'));
  await captureScreen('07-quiz-7-no-questions', 'Mark complete');
  await app.pressButton('Mark complete');
  await scrollToElement(app.getText('Lesson complete'));
  await captureScreen('07-quiz-8-last-lesson', 'Browse lessons');
});

test('note: saved and failed', async ({ app, captureScreen, page }) => {
  await app.launch(LESSON_PATH);
  await app.typeText('My note', 'Stop early if a pass swaps nothing.');
  await scrollToElement(app.getControl('textbox', 'My note'));
  await captureScreen('08-note-1-saved', /^Saved/);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await app.typeText('My note', 'Stop early if a pass swaps nothing. Best case: one pass.');
  await captureScreen('08-note-2-failed', /^Not saved/);
});
