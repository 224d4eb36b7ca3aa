import { expect } from '@playwright/test';
import { test } from './fixtures';

/** Together these use every kind of diagram. */
const DIAGRAM_LESSON_IDS = [
  'bubble-sort',
  'binary-search',
  'merge-sort',
  'factorial',
  'palindrome-check',
  'reverse-linked-list',
  'binary-search-tree',
  'breadth-first-search',
  'dijkstra',
  'longest-common-subsequence',
  'read-text-file',
];

/** The stepper clamps `step` to the last step. */
const LAST_STEP_NUMBER = Number.MAX_SAFE_INTEGER;

const PANELS = [
  { name: '1-trace-table', tabName: /^Trace/, routePath: '/stepper/bubble-sort?step=25' },
  { name: '2-calls', tabName: 'Calls', routePath: '/stepper/merge-sort?step=90' },
  {
    name: '3-output',
    tabName: 'Output',
    routePath: `/stepper/read-text-file?step=${LAST_STEP_NUMBER}`,
  },
  { name: '4-output-empty', tabName: 'Output', routePath: '/stepper/bubble-sort' },
];

for (const { name, tabName, routePath } of PANELS) {
  test(`stepper: ${name}`, async ({ app, captureScreen, page }) => {
    await app.launch(routePath);
    await app.pressTab(tabName);
    await captureScreen(
      `11-stepper-${name}`,
      page.getByRole('tab', { name: tabName, selected: true })
    );
  });
}

test('stepper: input editor', async ({ app, captureScreen, page }) => {
  await app.launch('/stepper/bubble-sort');
  await app.pressButton('Edit input');
  await captureScreen('11-stepper-5-input-editor', 'Try your own input');
  await app.typeText('numbers', '[5, 1, 4');
  await captureScreen(
    '11-stepper-6-input-error',
    page.getByRole('button', { name: 'Run', disabled: true })
  );
});

test('stepper: INPUT prompt and run-time error', async ({ app, captureScreen }) => {
  await app.launch(`/stepper/input-and-output?step=${LAST_STEP_NUMBER}`);
  await app.pressButton('Play');
  await app.typeText('Value', 'Ada');
  await captureScreen('11-stepper-7-input-prompt', 'Enter');
  await app.pressButton('Enter');
  await expect(app.getControl('heading', /age_text/)).toBeVisible();
  await app.typeText('Value', 'sixteen');
  await app.pressButton('Enter');
  await captureScreen('11-stepper-8-run-time-error', /^Line \d+:/);
});

for (const lessonId of DIAGRAM_LESSON_IDS) {
  test(`diagram: ${lessonId}`, async ({ app, captureScreen }) => {
    await app.launch(`/stepper/${lessonId}`);
    const counterText = await app.getText(/^Step 1 of/).innerText();
    await captureScreen(`12-diagram-${lessonId}-1-first`, counterText);

    const stepCount = Number(counterText.split(' ').at(-1));
    const stepNumbers = { '2-middle': Math.ceil(stepCount / 2), '3-last': stepCount };
    for (const [name, stepNumber] of Object.entries(stepNumbers)) {
      await app.launch(`/stepper/${lessonId}?step=${stepNumber}`);
      await captureScreen(`12-diagram-${lessonId}-${name}`, `Step ${stepNumber} of ${stepCount}`);
    }
  });
}
