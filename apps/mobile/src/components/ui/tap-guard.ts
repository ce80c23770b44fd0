import { getDistance, type TouchPoint } from './touch-point';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 40;
const IDLE_MS = 600;

/** `board` targets, such as answers, take quick consecutive taps. A `control` changes what is on screen. */
export type TargetKind = 'board' | 'control';

/** Rejects taps that were aimed at content that is no longer on screen. */
export class TapGuard {
  private lastTap: { touchDown: TouchPoint; kind: TargetKind; handledAtMs: number } | null = null;
  private blockedUntilMs = -Infinity;

  isBlocked(touchDown: TouchPoint, kind: TargetKind): boolean {
    if (touchDown.timeMs < this.blockedUntilMs) return true;
    if (!this.lastTap || (kind === 'board' && this.lastTap.kind === 'board')) return false;
    return (
      touchDown.timeMs - this.lastTap.handledAtMs < DOUBLE_TAP_MS &&
      getDistance(this.lastTap.touchDown, touchDown) <= DOUBLE_TAP_DISTANCE
    );
  }

  recordTap(touchDown: TouchPoint, kind: TargetKind): void {
    this.lastTap = { touchDown, kind, handledAtMs: performance.now() };
  }

  /** Rejects every tap, at any position, until the screen has had no touch-down for `IDLE_MS`. */
  blockUntilIdle(): void {
    this.blockedUntilMs = performance.now() + IDLE_MS;
  }

  recordTouchDown({ timeMs }: TouchPoint): void {
    if (timeMs < this.blockedUntilMs) this.blockedUntilMs = Math.max(this.blockedUntilMs, timeMs + IDLE_MS);
  }
}
