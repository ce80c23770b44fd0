/** Removes elements, from the last to the first, as long as `isSufficient` holds for the rest. */
export function minimizeList<T>(list: T[], isSufficient: (subset: T[]) => boolean): T[] {
  let minimal = list;
  for (let index = list.length - 1; index >= 0; index -= 1) {
    const subset = minimal.slice();
    subset.splice(index, 1);
    if (isSufficient(subset)) minimal = subset;
  }
  return minimal;
}
