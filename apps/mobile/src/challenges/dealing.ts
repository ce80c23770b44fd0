/** Calls `draw` until it has returned `count` items with different keys. A null result is retried. */
export function drawDistinct<T>(
  count: number,
  draw: (index: number) => T | null,
  getKey: (item: T) => string,
): T[] {
  const drawn = new Map<string, T>();
  while (drawn.size < count) {
    const item = draw(drawn.size);
    if (item !== null && !drawn.has(getKey(item))) drawn.set(getKey(item), item);
  }
  return [...drawn.values()];
}
