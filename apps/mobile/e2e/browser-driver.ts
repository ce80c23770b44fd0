import type { Locator, Page } from '@playwright/test';

import { ScreenDriver, type ElementQuery, type ScreenElement } from '../test/driver/screen-driver';
import { describeElements, scrollToElement, waitForFirstControl } from './page/elements';

/** Drives the preview in a page. A subclass decides how time passes. */
export abstract class BrowserDriver extends ScreenDriver {
  constructor(readonly page: Page) {
    super();
  }

  readElements(query: ElementQuery): Promise<ScreenElement[]> {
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
    await this.page.evaluate(waitForFirstControl);
  }

  getByTestId(testId: string | RegExp): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  /** Selects by index, so that it works in any language. */
  async selectTab(index: number) {
    await this.page.getByRole('tab').nth(index).dispatchEvent('click');
  }
}
