import type { Page } from '@playwright/test';

import { ScreenDriver, type ElementQuery, type ScreenElement } from '../test/driver/screen-driver';

const SHEET_ANIMATION_MS = 500;

/** Runs in the page, where one call costs much less than resolving a locator. */
function describeElements(query: ElementQuery): ScreenElement[] {
  const isRoleQuery = typeof query !== 'string' && 'role' in query;
  return [...document.querySelectorAll<HTMLElement>(isRoleQuery ? `[role="${query.role}"]` : '[data-testid]')]
    .filter(({ dataset: { testid = '' } }) => (query instanceof RegExp ? query.test(testid) : isRoleQuery || testid === query))
    .filter((element) => element.checkVisibility())
    .map((element) => ({
      testId: element.dataset.testid ?? '',
      text: element.textContent,
      label: element.ariaLabel ?? element.textContent,
      isDisabled: element.ariaDisabled === 'true',
      colors: [element, ...element.querySelectorAll('div')].map((view) => getComputedStyle(view).backgroundColor),
      paths: [...element.querySelectorAll('path')].map((path) => path.getAttribute('d') ?? ''),
    }));
}

/** Runs in the page. Returns the centre of the element. */
function scrollToElement(testId: string): { x: number; y: number } {
  const element = [...document.querySelectorAll(`[data-testid="${testId}"]`)].find((match) => match.checkVisibility());
  if (!element) throw new Error(`No visible element has test id "${testId}"`);
  element.scrollIntoView({ block: 'nearest' });
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drives the preview in a page with a stopped clock, so that the machine's speed changes no result. */
export class BrowserDriver extends ScreenDriver {
  constructor(readonly page: Page) {
    super();
  }

  async stopClock(time: string) {
    await this.page.clock.install({ time: Date.parse(time) - 3_600_000 });
    await this.page.clock.pauseAt(time);
  }

  advanceTime(durationMs: number) {
    return this.page.clock.runFor(durationMs);
  }

  readElements(query: ElementQuery) {
    return this.page.evaluate(describeElements, query);
  }

  getCenter(testId: string) {
    return this.page.evaluate(scrollToElement, testId);
  }

  /** Much faster than a locator's `click`, which waits for frames. */
  async tap(testId: string) {
    const { x, y } = await this.getCenter(testId);
    await this.page.mouse.click(x, y);
  }

  async loadUrl(url: string) {
    await this.page.goto(url);
    await this.waitUntil(() => this.page.locator('button, [role="tab"]').count());
  }

  getByTestId(testId: string | RegExp) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  /** Selects by index, so that it works in any language. */
  async selectTab(index: number) {
    await this.page.getByRole('tab').nth(index).dispatchEvent('click');
  }

  /** Pauses a run, and waits until the sheet is fully open. */
  async pauseRun() {
    await this.pressControl('pause');
    const resumeButton = this.getByTestId('resume');
    await this.waitUntil(() => resumeButton.evaluate((button) => button.getBoundingClientRect().top < innerHeight));
    await this.advanceTime(SHEET_ANIMATION_MS);
  }

  /** Taps Import progress in Settings, and selects the file at `path`. */
  async selectImportFile(path: string) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.pressControl('import')]);
    await chooser.setFiles(path);
  }

  async resize(width: number, height: number) {
    await this.page.setViewportSize({ width, height });
    await this.waitForLayout();
  }

  async setDeviceLanguage(languageCode: string) {
    await this.page.evaluate(async (code) => {
      Object.defineProperty(navigator, 'languages', { value: [code], configurable: true });
      dispatchEvent(new Event('languagechange'));
      const root = document.documentElement;
      if (root.lang.startsWith(code)) return;
      await new Promise((resolve) => new MutationObserver(resolve).observe(root, { attributeFilter: ['lang'] }));
    }, languageCode);
    await this.waitForLayout();
  }

  private async waitForLayout() {
    // The stopped clock replaces requestAnimationFrame, but a new ResizeObserver still fires in a real frame.
    await this.page.evaluate(async () => {
      await new Promise((resolve) => new ResizeObserver(resolve).observe(document.body));
    });
    // React Native for Web calls onLayout from a timer.
    await this.advanceTime(1);
  }
}
