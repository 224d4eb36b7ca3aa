import assert from 'node:assert';
import { expect, type Locator, type Page } from '@playwright/test';
import type { QuestionRecord } from '@/lib/api/contentApi';
import { getPlainText, parseInline } from '@/lib/markdown/parseInline';

/** Longer than every animation, and shorter than a toast. */
const ANIMATION_DURATION_MS = 1500;
const SWIPE_MOVE_COUNT = 10;
/** Moves are backdated, so a swipe ends at zero velocity. Chromium drops a tap during a fling. */
const TOUCH_HOLD_MS = 200;
/** The clock can pause only at a future time, so it skips ahead by more than any call latency. */
const CLOCK_PAUSE_OFFSET_MS = 10_000;

type Role = Parameters<Page['getByRole']>[0];

/** Operates the app as a learner does: by touch, through the controls' roles and labels. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly appUrl: string
  ) {}

  /** Starts or restarts the app at `routePath`. Stored data is kept. */
  async launch(routePath = '/'): Promise<void> {
    await this.page.goto(`${this.appUrl}${routePath}`);
  }

  /** Launches the app and waits until the first sync has opened Home. */
  async downloadCatalog(): Promise<void> {
    await this.launch();
    await expect(this.getText(/^Last synced/)).toBeVisible();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    // An installed app loads its bundle without a network, so Node fetches it for the browser.
    await this.page.route(`${this.appUrl}/**`, async route =>
      route.fulfill({ response: await route.fetch() })
    );
    await this.page.context().setOffline(isOffline);
  }

  /** Holds a timed state, such as a toast. Requires `page.clock.install()` before `launch`. */
  async pauseClock(): Promise<void> {
    const currentTime = await this.page.evaluate(() => Date.now());
    await this.page.clock.pauseAt(currentTime + CLOCK_PAUSE_OFFSET_MS);
  }

  /** Advances the paused clock, which also drives animations. */
  finishAnimations(): Promise<void> {
    return this.page.clock.runFor(ANIMATION_DURATION_MS);
  }

  /** With the clock paused, a toast stays hidden until its entry animation has run. */
  async expectToast(message: string): Promise<void> {
    await expect(this.page.getByText(message, { exact: true })).toBeAttached();
    await this.finishAnimations();
    await expect(this.getText(message)).toBeVisible();
  }

  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Excludes inactive screens and the inactive code view, which stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  getLessonRows(): Locator {
    return this.getControl('button', /, (Easy|Medium|Hard)(, complete)?$/);
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getControl('button', name).tap();
  }

  pressTab(name: string | RegExp): Promise<void> {
    return this.getControl('tab', name).tap();
  }

  typeText(fieldLabel: string, text: string): Promise<void> {
    return this.getControl('textbox', fieldLabel).fill(text);
  }

  async submitSearch(query: string): Promise<void> {
    await this.typeText('Search lessons', query);
    await this.page.keyboard.press('Enter');
  }

  /** `answer` is Markdown, as in a lesson's `questions`. */
  chooseAnswer(answer: string): Promise<void> {
    return this.getControl('radio', getPlainText(parseInline(answer))).tap();
  }

  async completeQuiz(questions: QuestionRecord[]): Promise<void> {
    for (const { correctAnswer } of questions) {
      await this.chooseAnswer(correctAnswer);
      await this.pressButton(/^(Next question|Finish)$/);
    }
  }

  /** Syncs from any tab and waits for the sync to end. Pull to refresh does nothing in a browser. */
  async syncFromSettings(): Promise<void> {
    await this.pressTab('Settings');
    const syncButton = this.getControl('button', /^Sync now/);
    await expect(syncButton).toBeEnabled();
    await Promise.all([this.page.waitForResponse(/\/v1\/lessons/), syncButton.tap()]);
    await expect(syncButton).toBeEnabled();
  }

  /** Drags `target` left by `distance` pixels, and returns the function that ends the touch. */
  async startSwipeLeft(target: Locator, distance: number): Promise<() => Promise<unknown>> {
    await target.tap({ trial: true });
    const box = await target.boundingBox();
    assert(box, 'target must be visible');
    const session = await this.page.context().newCDPSession(this.page);
    const dispatchTouch = (type: 'touchStart' | 'touchMove', offset: number) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: box.x + box.width * 0.9 - offset, y: box.y + box.height / 2 }],
        timestamp: (Date.now() - TOUCH_HOLD_MS) / 1000,
      });

    await dispatchTouch('touchStart', 0);
    for (let moveNumber = 1; moveNumber <= SWIPE_MOVE_COUNT; moveNumber += 1) {
      await dispatchTouch('touchMove', (distance * moveNumber) / SWIPE_MOVE_COUNT);
    }
    return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** AsyncStorage uses localStorage in a browser. */
  async getStorageKeys(prefix = ''): Promise<string[]> {
    const keys = await this.page.evaluate(() => Object.keys(localStorage));
    return keys.filter(key => key.startsWith(prefix)).sort();
  }
}
