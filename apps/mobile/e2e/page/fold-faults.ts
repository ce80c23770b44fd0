import { isScrollable, listAncestors, TOLERANCE_PX } from './layout-faults';

function isInView(element: Element): boolean {
  const { top, bottom } = element.getBoundingClientRect();
  return [document.body, ...listAncestors(element.parentElement).filter(isScrollable)].every((container) => {
    const box = container.getBoundingClientRect();
    return container.scrollTop === 0 && Math.max(box.top - top, bottom - box.bottom) <= TOLERANCE_PX;
  });
}

/** Lists each of `testIds` that is missing, or of which a part needs scrolling to be seen. */
export function findFoldFaults(testIds: string[]): string[] {
  return testIds.flatMap((testId) => {
    const element = [...document.querySelectorAll(`[data-testid="${testId}"]`)].find((match) =>
      match.checkVisibility(),
    );
    if (!element) return `missing: ${testId}`;
    const hasOverflow = [element, ...element.querySelectorAll('div')].some(
      (part) => part.scrollHeight - part.clientHeight > TOLERANCE_PX && isScrollable(part),
    );
    const fitsWindow = [element, ...element.querySelectorAll('[role="button"]')].every(isInView);
    return fitsWindow && !hasOverflow ? [] : `needs scrolling: ${testId}`;
  });
}
