import { expect } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { readContentLesson } from '../support/contentLessons';
import { test } from '../support/fixtures';

const bubbleSort = readContentLesson('bubble-sort');

async function browseToBubbleSort(app: AppDriver): Promise<void> {
  await app.pressButton(/^Sorting and searching,/);
  await app.pressButton('Bubble sort, Easy');
}

async function expectBothViewsToCopy(app: AppDriver): Promise<void> {
  await app.pressTab('Algorithm');
  await expect(app.getText('ALGORITHM BubbleSort(items)')).toBeVisible();
  await app.pressButton('Copy');
  await expect.poll(() => app.readClipboard()).toBe(bubbleSort.algorithm);

  await app.pressTab('Python');
  await expect(app.getText('def bubble_sort(items):')).toBeVisible();
  await app.pressButton('Copy');
  await expect.poll(() => app.readClipboard()).toBe(bubbleSort.python);
}

test.beforeEach(async ({ app, database }) => {
  await database.importContent();
  await app.downloadCatalog();
});

test('Bubble sort is read and copied online, then offline after a restart', async ({ app }) => {
  await browseToBubbleSort(app);
  await expectBothViewsToCopy(app);

  await app.setOffline(true);
  await app.launch();

  await expect(app.getText('Offline — showing saved lessons.')).toBeVisible();
  await browseToBubbleSort(app);
  await expectBothViewsToCopy(app);
});

test('the stepper runs edited input offline, with both views on the same line', async ({
  app,
  page,
}) => {
  await app.setOffline(true);
  await browseToBubbleSort(app);
  await app.pressButton('Step through');
  await app.pressButton('Edit input');
  await app.typeText('numbers', '9 7');
  await app.pressButton('Run');

  for (const stepNumber of [2, 3, 4, 5, 6]) {
    await app.pressButton('Next step');
    await expect(app.getText(new RegExp(`^Step ${stepNumber} of`))).toBeVisible();
  }
  await expect(page.getByTestId('step-caption')).toContainText(/9 > 7.*True/);
  await expect(page.getByTestId('active-algorithm-line')).toContainText('IF items[i] >');
  await expect(page.getByTestId('active-python-line')).toContainText('if items[i] >');

  await app.pressTab('Output');
  await app.pressButton('Play');
  await expect(page.getByTestId('state-panel')).toHaveText('[7, 9]');
});

test('a lesson completed offline is complete after a restart', async ({ app }) => {
  await app.setOffline(true);
  await browseToBubbleSort(app);
  await app.completeQuiz(bubbleSort.questions);
  await expect(app.getText('Lesson complete')).toBeVisible();

  await app.launch();

  await app.pressButton(/^Sorting and searching, \d+ lessons, 1 complete$/);
  await app.pressButton('Bubble sort, Easy, complete');
  await expect(app.getText('Lesson complete')).toBeVisible();
});
