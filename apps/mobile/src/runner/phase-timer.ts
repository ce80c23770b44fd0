/** A pausable timer for one phase of a run. Times are on the clock of `performance.now()`. */
export class PhaseTimer {
  private deadline: { durationMs: number; onElapsed(): void } | null = null;
  private elapsedBeforeStartMs = 0;
  private startedAtMs: number | null = null;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  get isRunning(): boolean {
    return this.startedAtMs !== null;
  }

  /** Prepares a new phase, which `start` begins. With a null `durationMs` the phase is only measured. */
  reset(durationMs: number | null, onElapsed: () => void): void {
    this.stop();
    this.deadline = durationMs === null ? null : { durationMs, onElapsed };
    this.elapsedBeforeStartMs = 0;
  }

  start(): void {
    this.startedAtMs = performance.now();
    if (!this.deadline) return;
    this.timeout = setTimeout(this.deadline.onElapsed, this.deadline.durationMs - this.elapsedBeforeStartMs);
  }

  stop(): void {
    clearTimeout(this.timeout);
    this.elapsedBeforeStartMs = this.getElapsedMs();
    this.startedAtMs = null;
  }

  getElapsedMs(timeMs = performance.now()): number {
    return this.elapsedBeforeStartMs + (this.startedAtMs === null ? 0 : timeMs - this.startedAtMs);
  }

  isExpired(timeMs = performance.now()): boolean {
    return this.deadline !== null && this.getElapsedMs(timeMs) > this.deadline.durationMs;
  }
}
