import type { StoppedClockDriver } from './stopped-clock-driver';

const TAB_NAMES = ['home', 'progress', 'achievements', 'settings'];

/** Navigates by test id, so it works in any language, and calls `onScreen` for each screen. */
export class ScreenWalker {
  constructor(
    readonly driver: StoppedClockDriver,
    private readonly onScreen: (screenName: string, inView: string[]) => Promise<void>,
  ) {}

  /** `inView` has the test ids that must need no scrolling at the standard text size. */
  async inspectScreen(screenName: string, { animationMs = 300, inView = [] } = {}) {
    await this.driver.advanceTime(animationMs);
    await this.onScreen(screenName, inView);
  }

  async inspectRoute(path: string) {
    await this.driver.run('openRoute', path);
    await this.inspectScreen(path);
  }

  async pressAndInspect(testId: string, screenName: string) {
    await this.driver.pressControl(testId);
    await this.inspectScreen(screenName);
  }

  async inspectLinkedScreen(testId: string) {
    await this.pressAndInspect(testId, testId);
    await this.driver.pressControl('back');
  }

  async inspectTabs() {
    for (const [index, tabName] of TAB_NAMES.entries()) {
      await this.driver.selectTab(index);
      await this.inspectScreen(tabName);
    }
  }
}
