import { expect, type Locator } from '@playwright/test';
import { test as baseTest } from '../support/fixtures';

export interface ScreenshotOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface ScreenshotFixtures {
  /** Saves a screenshot once `expectedElement`, or an element with that text, is in view. */
  captureScreen(name: string, expectedElement: Locator | string | RegExp): Promise<void>;
}

export async function scrollToElement(
  element: Locator,
  block: ScrollLogicalPosition = 'center'
): Promise<void> {
  // Unlike `evaluate`, this call first waits for a stable layout.
  await element.scrollIntoViewIfNeeded();
  await element.evaluate((node, options) => node.scrollIntoView(options), { block });
}

export const test = baseTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  page: async ({ context, page, safeAreaInsets }, provide) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provide(page);
  },

  captureScreen: ({ app, page }, provide) =>
    provide(async (name, expectedElement) => {
      const isText = typeof expectedElement === 'string' || expectedElement instanceof RegExp;
      const element = isText ? app.getText(expectedElement) : expectedElement;
      await expect(element.first()).toBeInViewport();
      await expect(page).toHaveScreenshot(`${name}.png`, { scale: 'device', threshold: 0 });
    }),
});
