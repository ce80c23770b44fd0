import type { ElementQuery, ScreenElement } from '../../test/driver/screen-driver';

export function describeElements(query: ElementQuery): ScreenElement[] {
  const isRoleQuery = typeof query !== 'string' && 'role' in query;
  return [...document.querySelectorAll<HTMLElement>(isRoleQuery ? `[role="${query.role}"]` : '[data-testid]')]
    .filter(({ dataset: { testid = '' } }) =>
      query instanceof RegExp ? query.test(testid) : isRoleQuery || testid === query,
    )
    .filter((element) => element.checkVisibility())
    .map((element) => ({
      testId: element.dataset.testid ?? '',
      text: element.textContent,
      label: element.ariaLabel ?? element.textContent,
      isDisabled: element.ariaDisabled === 'true',
      colors: [element, ...element.querySelectorAll('div')].map(
        (view) => getComputedStyle(view).backgroundColor,
      ),
      paths: [...element.querySelectorAll('path')].map((path) => path.getAttribute('d') ?? ''),
    }));
}

/** Returns the centre of the element. */
export function scrollToElement(testId: string): { x: number; y: number } {
  const element = [...document.querySelectorAll(`[data-testid="${testId}"]`)].find((match) =>
    match.checkVisibility(),
  );
  if (!element) throw new Error(`No visible element has test id "${testId}"`);
  element.scrollIntoView({ block: 'nearest' });
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function waitForFirstControl(): Promise<void> {
  while (!document.querySelector('button, [role="tab"]')) {
    await new Promise((resolve) => {
      const observer = new MutationObserver(() => resolve(observer.disconnect()));
      observer.observe(document.body, { childList: true, subtree: true });
    });
  }
}
