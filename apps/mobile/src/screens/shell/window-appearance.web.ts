import { setBackgroundColorAsync } from 'expo-system-ui';

import { LANGUAGES } from '@/i18n/languages';
import { PALETTES } from '@/theme/tokens';

import type { WindowAppearance } from './window-appearance';

/** A browser takes its glyph forms, line breaking and scrollbar colours from the root element. */
export function applyWindowAppearance({ scheme, language }: WindowAppearance): void {
  void setBackgroundColorAsync(PALETTES[scheme].page);
  const root = document.documentElement;
  root.lang = LANGUAGES[language].locale;
  root.dir = LANGUAGES[language].rightToLeft ? 'rtl' : 'ltr';
  root.style.colorScheme = scheme;
  root.style.wordBreak = language === 'ko' ? 'keep-all' : 'normal';
}
