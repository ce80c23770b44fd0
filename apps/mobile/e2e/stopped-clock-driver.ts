import type { CDPSession } from '@playwright/test';

import { bundleScript } from '../scripts/bundle-script';
import { BrowserDriver } from './browser-driver';
import type { PageCommands } from './page/commands';

const COMMANDS_SCRIPT = bundleScript('e2e/page/commands.ts');
const STANDARD_FONT_SIZE = 16;
const SHEET_ANIMATION_MS = 1000;

/** Drives the preview with a stopped clock, so that the machine's speed changes no result. */
export class StoppedClockDriver extends BrowserDriver {
  private devtools?: CDPSession;

  /** Call it before the first page load. */
  async install(initialTime: string) {
    await this.page.exposeFunction('clickMouse', ({ x, y }: { x: number; y: number }) =>
      this.page.mouse.click(x, y),
    );
    await this.page.addInitScript(`${COMMANDS_SCRIPT}; pageCommands.stopClock('${initialTime}');`);
  }

  /** Runs one of `page/commands.ts` in the page. */
  run<Name extends keyof PageCommands>(name: Name, ...args: Parameters<PageCommands[Name]>) {
    return this.page.evaluate<Awaited<ReturnType<PageCommands[Name]>>>(
      `pageCommands.${name}(...${JSON.stringify(args)})`,
    );
  }

  advanceTime(durationMs: number) {
    return this.run('advanceTime', durationMs);
  }

  /** Also runs the idle tasks, which mount the rest of the first screen. */
  async loadUrl(url: string) {
    await super.loadUrl(url);
    await this.advanceTime(0);
  }

  pressControl(testId: string) {
    return this.run('pressControl', testId);
  }

  /** Pauses a run, and waits until the sheet is fully open. */
  async pauseRun() {
    await this.pressControl('pause');
    const resumeButton = this.getByTestId('resume');
    await this.waitUntil(() =>
      resumeButton.evaluate((button) => button.getBoundingClientRect().top < innerHeight),
    );
    await this.advanceTime(SHEET_ANIMATION_MS);
  }

  /** Taps Import progress in Settings, and selects the file at `path`. */
  async selectImportFile(path: string) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.pressControl('import')]);
    await chooser.setFiles(path);
  }

  /** Scales the browser's default font size, on this page and later ones. */
  async setFontScale(fontScale: number) {
    this.devtools ??= await this.page.context().newCDPSession(this.page);
    await this.devtools.send('Page.setFontSizes', {
      fontSizes: { standard: STANDARD_FONT_SIZE * fontScale },
    });
    // The app reads the font size when the window changes.
    await this.page.evaluate(() => visualViewport!.dispatchEvent(new Event('resize')));
  }

  async resize(width: number, height: number) {
    await this.page.setViewportSize({ width, height });
    await this.run('waitForLayout');
  }
}
