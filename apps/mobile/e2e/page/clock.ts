// Playwright's clock advances only from Node, where each call costs several milliseconds of CPU time.

const TIME_STORAGE_KEY = 'clock-time';
/** An animation ends in the same state at any frame rate, so frames are few. */
const FRAME_INTERVAL_MS = 100;

interface Timer {
  callback(): void;
  dueMs: number;
  intervalMs?: number;
}

const timers = new Map<number, Timer>();
let lastTimerId = 0;
let elapsedMs = 0;

function addTimer(callback: () => void, delayMs = 0, intervalMs?: number): number {
  timers.set(++lastTimerId, { callback, dueMs: elapsedMs + Math.max(0, delayMs), intervalMs });
  return lastTimerId;
}

function removeTimer(timerId: number): void {
  timers.delete(timerId);
}

const channel = new MessageChannel();

/** Resolves after the tasks that are already queued, such as React's pending render. */
function waitForQueuedTasks(): Promise<unknown> {
  return new Promise((resolve) => {
    channel.port1.onmessage = resolve;
    channel.port2.postMessage(null);
  });
}

/** Stops time at `initialTime`, or at the time that the previous page of this tab reached. */
export function stopClock(initialTime: string): void {
  const originMs = Number(sessionStorage.getItem(TIME_STORAGE_KEY) ?? Date.parse(initialTime));
  Date.now = () => originMs + Math.floor(elapsedMs);
  performance.now = () => elapsedMs;
  Object.defineProperty(Event.prototype, 'timeStamp', { get: () => elapsedMs });
  Object.assign(window, {
    Date: new Proxy(Date, {
      construct: (NativeDate, args) => Reflect.construct(NativeDate, args.length > 0 ? args : [Date.now()]),
    }),
    setTimeout: (callback: () => void, delayMs?: number) => addTimer(callback, delayMs),
    setInterval: (callback: () => void, intervalMs: number) => addTimer(callback, intervalMs, intervalMs),
    requestAnimationFrame: (callback: FrameRequestCallback) =>
      addTimer(() => callback(elapsedMs), FRAME_INTERVAL_MS - (elapsedMs % FRAME_INTERVAL_MS)),
    requestIdleCallback: (callback: () => void) => addTimer(callback),
    clearTimeout: removeTimer,
    clearInterval: removeTimer,
    cancelAnimationFrame: removeTimer,
    cancelIdleCallback: removeTimer,
  });
}

/** Runs the timers that are due within `durationMs`, in order, and lets React render after each. */
export async function advanceTime(durationMs: number): Promise<void> {
  const endMs = elapsedMs + durationMs;
  while (true) {
    await waitForQueuedTasks();
    const [timerId, timer] = [...timers].sort(([, a], [, b]) => a.dueMs - b.dueMs)[0] ?? [];
    if (!timer || timer.dueMs > endMs) break;
    elapsedMs = timer.dueMs;
    if (timer.intervalMs) timer.dueMs += timer.intervalMs;
    else removeTimer(timerId);
    timer.callback();
  }
  elapsedMs = endMs;
  sessionStorage.setItem(TIME_STORAGE_KEY, String(Date.now()));
}
