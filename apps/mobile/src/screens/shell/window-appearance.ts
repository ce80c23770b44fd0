import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { LanguageCode } from '@/i18n/languages';
import { PALETTES, type Scheme } from '@/theme/tokens';

export interface WindowAppearance {
  scheme: Scheme;
  followsDevice: boolean;
  language: LanguageCode;
}

/** Applies `scheme` to what the system renders: the root background, sheets and pickers. */
export function applyWindowAppearance({ scheme, followsDevice }: WindowAppearance): void {
  void setBackgroundColorAsync(PALETTES[scheme].page);
  Appearance.setColorScheme(followsDevice ? 'unspecified' : scheme);
}
