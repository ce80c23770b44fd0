import type { Cancel, RunClock } from './clock';

// A change shows on the frame after it is made, so making it half a frame early lands it on the nearest one.
const HALF_FRAME_MS = 8;

/** Times one step of a run, counting only while the step is on screen. */
export class StepTimer {
  private limit: { ms: number; then: () => void } | null = null;
  private spentBeforePause = 0;
  private shownAt: number | null = null;
  private cancel: Cancel | null = null;

  constructor(private readonly clock: RunClock) {}

  /** With `ms` null the step has no limit, and is only measured. */
  begin(ms: number | null, then: () => void): void {
    this.hold();
    this.limit = ms === null ? null : { ms, then };
    this.spentBeforePause = 0;
    this.release();
  }

  hold(): void {
    this.cancel?.();
    this.spentBeforePause = this.spentAt(this.clock.now());
    this.shownAt = null;
  }

  release(): void {
    this.cancel = this.clock.nextFrame((frameTime) => {
      this.shownAt = frameTime;
      if (!this.limit) return;
      const left = this.limit.ms - this.spentAt(this.clock.now());
      this.cancel = this.clock.after(Math.max(0, left - HALF_FRAME_MS), this.limit.then);
    });
  }

  spentAt(time: number): number {
    return this.spentBeforePause + (this.shownAt === null ? 0 : Math.max(0, time - this.shownAt));
  }
}
