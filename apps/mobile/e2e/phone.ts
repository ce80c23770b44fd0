import type { Locator, Page } from '@playwright/test';

const STEP_MS = 100;
const PATIENCE_MS = 60_000;

/** The app in a page whose clock moves only when the player waits, so that a busy machine changes nothing. */
export class Phone {
  constructor(readonly page: Page) {}

  async stopClockAt(time: string) {
    await this.page.clock.install({ time: Date.parse(time) - 3_600_000 });
    await this.page.clock.pauseAt(time);
  }

  async wait(ms: number) {
    await this.page.clock.runFor(ms);
  }

  /** Lets time pass until `look` finds something, and returns it. */
  async until<T>(look: () => Promise<T>, stepMs = STEP_MS): Promise<NonNullable<T>> {
    for (let waited = 0; waited <= PATIENCE_MS; waited += stepMs) {
      const seen = await look();
      if (seen) return seen;
      await this.wait(stepMs);
    }
    throw new Error(`Still waiting for ${look}`);
  }

  async open(address: string) {
    await this.page.goto(address);
    await this.until(() => this.page.locator('button, [role="tab"]').count());
  }

  id(testId: string | RegExp) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async sees(target: Locator) {
    await this.until(() => target.count());
  }

  /** A touch on the middle of the target: far quicker than `click`, which waits for frames. */
  async tap(target: Locator) {
    const { x, y } = await target.evaluate((element) => {
      element.scrollIntoView({ block: 'nearest' });
      const box = element.getBoundingClientRect();
      return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    });
    await this.page.mouse.click(x, y);
  }

  /** Pauses play, and lets the sheet slide all the way in. */
  async pause(how = () => this.id('pause').click()) {
    await how();
    const quit = this.page.getByRole('button').last();
    await this.until(() => quit.evaluate((button) => button.getBoundingClientRect().bottom < innerHeight));
    await this.wait(500);
  }

  async tab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }
}
