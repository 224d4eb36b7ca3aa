import { expect, type Locator, type Page } from '@playwright/test';
import { createCategory, createLesson } from '@test/factories';
import { test } from '../support/fixtures';

const LONG_TEXT = 'wide '.repeat(40);

function getCodeScrollView(page: Page, view: 'algorithm' | 'python'): Locator {
  return page
    .getByTestId(`${view}-view`)
    .locator('[data-testid="line-numbers"] + * > :first-child');
}

/** Resolves after the scroll event, from which the app reads the offset. */
async function scrollToOffset(scrollView: Locator, offset: ScrollToOptions): Promise<void> {
  await scrollView.evaluate(
    (element, options) =>
      new Promise(resolve => {
        element.addEventListener('scroll', resolve, { once: true });
        // react-native-web replaces `scrollTo` on the element with React Native's signature.
        element.scroll(options);
      }),
    offset
  );
}

test.beforeEach(async ({ app, database }) => {
  await database.insertCategories([createCategory()]);
  await database.insertLessons([
    createLesson({
      algorithm: `OUTPUT "${LONG_TEXT}"\n`.repeat(80),
      python: `print("${LONG_TEXT}")\n`.repeat(40),
    }),
  ]);
  await app.launch('/lesson/bubble-sort');
  await app.getControl('tab', 'Python').tap({ trial: true });
});

test('each view keeps its vertical offset', async ({ page }) => {
  const scrollView = page.getByTestId('lesson-scroll-view');
  const pinnedSwitch = page.getByTestId('pinned-view-switch');
  await scrollToOffset(scrollView, { top: 1400 });
  await pinnedSwitch.getByText('Python').tap();
  await expect(scrollView).not.toHaveJSProperty('scrollTop', 1400);
  await scrollToOffset(scrollView, { top: 400 });

  await pinnedSwitch.getByText('Algorithm').tap();
  await expect(scrollView).toHaveJSProperty('scrollTop', 1400);

  await pinnedSwitch.getByText('Python').tap();
  await expect(scrollView).toHaveJSProperty('scrollTop', 400);
});

test('each view keeps its horizontal offset', async ({ app, page }) => {
  await scrollToOffset(getCodeScrollView(page, 'algorithm'), { left: 300 });
  await app.pressTab('Python');
  await expect(getCodeScrollView(page, 'python')).toHaveJSProperty('scrollLeft', 0);
  await scrollToOffset(getCodeScrollView(page, 'python'), { left: 120 });

  await app.pressTab('Algorithm');
  await expect(getCodeScrollView(page, 'algorithm')).toHaveJSProperty('scrollLeft', 300);

  await app.pressTab('Python');
  await expect(getCodeScrollView(page, 'python')).toHaveJSProperty('scrollLeft', 120);
});
