const STANDARD_FONT_PX = 16;

/** React Native for Web reports a scale of 1 whatever the browser's font size is. */
export function getFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / STANDARD_FONT_PX;
}
