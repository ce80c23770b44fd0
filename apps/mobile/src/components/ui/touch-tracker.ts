import { TapGuard, type TargetKind } from './tap-guard';
import { getDistance, type TouchPoint } from './touch-point';

/** A finger that moves further than this is sliding off or scrolling. */
const MAX_TAP_DISTANCE = 20;
/** A finger that stays down longer than this no longer delays later taps or a timeout. */
const HOLD_MS = 400;

export interface TouchHandler {
  kind: TargetKind;
  /** Whether a tap completes on touch-down and not on release. */
  tapsOnTouchDown: boolean;
  containsPoint(point: TouchPoint): boolean;
  setPressed(isPressed: boolean): void;
  onTap(touchTimeMs: number): void;
}

interface TrackedTouch {
  touchDown: TouchPoint;
  handler: TouchHandler;
  status: 'down' | 'held' | 'released';
  holdTimer: ReturnType<typeof setTimeout>;
}

/** Turns overlapping touches into taps, and delivers them in touch-down order. */
export class TouchTracker {
  readonly guard = new TapGuard();
  private readonly handlers = new Set<TouchHandler>();
  private readonly idleCallbacks = new Set<() => void>();
  private touches: TrackedTouch[] = [];
  private boardResetAtMs = -Infinity;

  /** Makes `handler` available to `findHandler`. Returns a function that removes it. */
  addHandler(handler: TouchHandler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  /** Where a control and a board overlap, the control is on top. */
  findHandler(point: TouchPoint): TouchHandler | undefined {
    const matches = [...this.handlers].filter((handler) => handler.containsPoint(point));
    return matches.find(({ kind }) => kind === 'control') ?? matches.at(-1);
  }

  startTouch(touchDown: TouchPoint, handler: TouchHandler): void {
    // A touch whose view was unmounted gets no end event, and the system reuses its id.
    this.cancelTouch(touchDown);
    if (this.guard.isBlocked(touchDown, handler.kind)) return;
    if (handler.kind === 'board' && touchDown.timeMs < this.boardResetAtMs) return;
    // A control changes what is on screen, so only the latest finger on one counts.
    if (handler.kind === 'control') this.cancelTouches('control');
    if (handler.tapsOnTouchDown) return this.deliverTap(touchDown, handler);

    const holdTimer = setTimeout(() => this.settleTouch(touch, 'held'), HOLD_MS);
    const touch: TrackedTouch = { touchDown, handler, status: 'down', holdTimer };
    this.touches.push(touch);
    handler.setPressed(true);
  }

  moveTouch(point: TouchPoint): void {
    const touch = this.findActiveTouch(point);
    if (touch && getDistance(touch.touchDown, point) > MAX_TAP_DISTANCE) this.cancelTouch(point);
  }

  endTouch(point: TouchPoint): void {
    this.moveTouch(point);
    const touch = this.findActiveTouch(point);
    if (!touch) return;
    touch.handler.setPressed(false);
    this.settleTouch(touch, 'released');
  }

  cancelTouch(point: TouchPoint): void {
    const touch = this.findActiveTouch(point);
    if (touch) this.removeTouches([touch]);
  }

  /** Cancels the taps in progress on targets of `kind`, or on all targets. */
  cancelTouches(kind?: TargetKind): void {
    this.removeTouches(this.touches.filter(({ handler }) => !kind || handler.kind === kind));
  }

  /** Discards every tap on a board that began before now, even one whose events are still queued. */
  resetBoard(): void {
    this.boardResetAtMs = performance.now();
    this.cancelTouches('board');
  }

  /**
   * Calls `callback` once every tap in progress has been delivered, which is synchronously if there is none.
   * Returns a function that cancels the call.
   */
  waitForTaps(callback: () => void): () => void {
    this.idleCallbacks.add(callback);
    this.flushTaps();
    return () => this.idleCallbacks.delete(callback);
  }

  private findActiveTouch({ id }: TouchPoint): TrackedTouch | undefined {
    return this.touches.find(({ touchDown, status }) => touchDown.id === id && status !== 'released');
  }

  private removeTouches(touches: TrackedTouch[]): void {
    for (const { holdTimer, handler } of touches) {
      clearTimeout(holdTimer);
      handler.setPressed(false);
    }
    this.touches = this.touches.filter((touch) => !touches.includes(touch));
    this.flushTaps();
  }

  private settleTouch(touch: TrackedTouch, status: 'held' | 'released'): void {
    clearTimeout(touch.holdTimer);
    touch.status = status;
    this.flushTaps();
  }

  private flushTaps(): void {
    const firstDownIndex = this.touches.findIndex(({ status }) => status === 'down');
    const settledTouches = firstDownIndex === -1 ? this.touches : this.touches.slice(0, firstDownIndex);
    const taps = settledTouches.filter(({ status }) => status === 'released');
    this.touches = this.touches.filter((touch) => !taps.includes(touch));
    for (const { touchDown, handler } of taps) this.deliverTap(touchDown, handler);

    if (firstDownIndex !== -1) return;
    for (const callback of this.idleCallbacks) {
      this.idleCallbacks.delete(callback);
      callback();
    }
  }

  private deliverTap(touchDown: TouchPoint, handler: TouchHandler): void {
    this.guard.recordTap(touchDown, handler.kind);
    handler.onTap(touchDown.timeMs);
  }
}
