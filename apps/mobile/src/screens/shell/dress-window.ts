import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import { LANGUAGES, type LanguageCode } from '@/i18n/languages';
import { PALETTES, type Scheme } from '@/theme/tokens';

interface WindowLook {
  scheme: Scheme;
  followsDevice: boolean;
  language: LanguageCode;
}

/** Matches what the system draws around the app: the window behind it, its sheets, the browser's glyph forms. */
export function dressWindow({ scheme, followsDevice, language }: WindowLook): void {
  void setBackgroundColorAsync(PALETTES[scheme].page);
  if (Platform.OS === 'web') {
    document.documentElement.lang = LANGUAGES[language].locale;
    document.documentElement.style.colorScheme = scheme;
  } else {
    Appearance.setColorScheme(followsDevice ? 'unspecified' : scheme);
  }
}
