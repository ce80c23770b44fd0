const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 60_000;
/** Two taps that are this far apart are not a double tap. */
const DOUBLE_TAP_WINDOW_MS = 350;

/** A test id, a pattern of test ids, or an accessibility role. */
export type ElementQuery = string | RegExp | { role: string };

/** What a player can see or hear of one element. */
export interface ScreenElement {
  testId: string;
  /** All the text in the element. */
  text: string;
  /** The accessibility label, or `text` if there is none. */
  label: string;
  isDisabled: boolean;
  /** The background colours of the element and its descendants. Their format depends on the driver. */
  colors: string[];
  /** The `d` attributes of the SVG paths in the element. */
  paths: string[];
}

/** What the native driver and the browser driver share. Time passes only in `advanceTime`. */
export abstract class ScreenDriver {
  /** Returns the visible elements that match `query`, in tree order. */
  abstract readElements(query: ElementQuery): Promise<ScreenElement[]>;

  /** Taps at once, and takes no time. */
  abstract tap(testId: string): Promise<void>;

  abstract advanceTime(durationMs: number): Promise<void>;

  async isVisible(query: ElementQuery): Promise<boolean> {
    return (await this.readElements(query)).length > 0;
  }

  /** Advances time until `getValue` returns a truthy value, and returns that value. */
  async waitUntil<Value>(
    getValue: () => Value | Promise<Value>,
    intervalMs = POLL_INTERVAL_MS,
    description = String(getValue),
  ): Promise<NonNullable<Value>> {
    for (let elapsedMs = 0; elapsedMs <= TIMEOUT_MS; elapsedMs += intervalMs) {
      const value = await getValue();
      if (value) return value;
      await this.advanceTime(intervalMs);
    }
    throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
  }

  /** Advances time until at least one element matches `testId`, and returns all that match. */
  waitForElements(testId: string | RegExp, intervalMs = POLL_INTERVAL_MS): Promise<ScreenElement[]> {
    const readMatches = async () => {
      const elements = await this.readElements(testId);
      return elements.length > 0 ? elements : null;
    };
    return this.waitUntil(readMatches, intervalMs, `test id ${testId}`);
  }

  /** Waits for a control and taps it, with pauses that keep the double-tap guard from rejecting a tap. */
  async pressControl(testId: string): Promise<void> {
    await this.waitForElements(testId);
    await this.advanceTime(2 * DOUBLE_TAP_WINDOW_MS);
    await this.tap(testId);
    await this.advanceTime(DOUBLE_TAP_WINDOW_MS);
  }
}
