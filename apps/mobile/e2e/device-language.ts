import type { Phone } from './phone';

/** Changes the device's language while the app runs, and waits until the app has laid it out. */
export async function setDeviceLanguage(phone: Phone, languageCode: string) {
  await phone.page.evaluate(async (code) => {
    // The test clock replaces requestAnimationFrame, but a new ResizeObserver still fires in a real frame.
    const waitForRealFrame = () =>
      new Promise((resolve) => new ResizeObserver(resolve).observe(document.body));
    Object.defineProperty(navigator, 'languages', { value: [code], configurable: true });
    dispatchEvent(new Event('languagechange'));
    while (!document.documentElement.lang.startsWith(code)) await waitForRealFrame();
  }, languageCode);
  // React Native for Web calls onLayout from a timer.
  await phone.wait(1);
}
