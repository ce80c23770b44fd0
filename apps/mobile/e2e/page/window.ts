import { advanceTime } from './clock';

export async function waitForLayout(): Promise<void> {
  // The stopped clock replaces requestAnimationFrame, but a new ResizeObserver still fires in a real frame.
  await new Promise((resolve) => {
    new ResizeObserver((_entries, observer) => resolve(observer.disconnect())).observe(document.body);
  });
  // React Native for Web calls onLayout from a timer.
  await advanceTime(0);
}

/** The app sets its language and colour scheme on the root element once it has rendered them. */
export async function waitForRoot(isReady: (root: HTMLElement) => boolean): Promise<void> {
  const root = document.documentElement;
  while (!isReady(root)) {
    await new Promise((resolve) => {
      new MutationObserver((_records, observer) => resolve(observer.disconnect())).observe(root, {
        attributes: true,
      });
    });
  }
}

export async function setDeviceLanguage(languageCode: string): Promise<void> {
  Object.defineProperty(navigator, 'languages', { value: [languageCode], configurable: true });
  // Chromium lays a transparent page out, but does not paint it.
  document.documentElement.style.opacity = '0';
  dispatchEvent(new Event('languagechange'));
  await waitForRoot(({ lang }) => lang.startsWith(languageCode));
  await waitForLayout();
  await document.fonts.ready;
  document.documentElement.style.opacity = '';
}

/** Replaces the navigation stack, as a page load would, but at a fraction of its cost. */
export async function openRoute(path: string): Promise<void> {
  history.replaceState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
  await advanceTime(0);
}
