import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import { LANGUAGES, type LanguageCode } from '@/i18n/languages';
import { PALETTES, type Scheme } from '@/theme/tokens';

interface WindowAppearance {
  scheme: Scheme;
  followsDevice: boolean;
  language: LanguageCode;
}

/** Applies `scheme` and `language` to what the platform renders: the root background, system sheets, glyph forms. */
export function applyWindowAppearance({ scheme, followsDevice, language }: WindowAppearance): void {
  void setBackgroundColorAsync(PALETTES[scheme].page);
  if (Platform.OS === 'web') {
    document.documentElement.lang = LANGUAGES[language].locale;
    document.documentElement.dir = LANGUAGES[language].rightToLeft ? 'rtl' : 'ltr';
    document.documentElement.style.colorScheme = scheme;
    document.documentElement.style.wordBreak = language === 'ko' ? 'keep-all' : 'normal';
  } else {
    Appearance.setColorScheme(followsDevice ? 'unspecified' : scheme);
  }
}
