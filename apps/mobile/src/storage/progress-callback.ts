/** Called with the completed fraction, from 0 to 1. The task awaits it, which lets the screen draw. */
export type ProgressCallback = (fraction: number) => Promise<void> | void;

/** Returns a callback for each half of a task. */
export function splitProgress(onProgress?: ProgressCallback): [ProgressCallback, ProgressCallback] {
  return [(fraction) => onProgress?.(fraction / 2), (fraction) => onProgress?.((1 + fraction) / 2)];
}
