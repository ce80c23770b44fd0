/** Runs `task` when no touch, timer or render is waiting. Returns a function that cancels it. */
export function runWhenIdle(task: () => void): () => void {
  const handle = requestIdleCallback(task);
  return () => cancelIdleCallback(handle);
}
