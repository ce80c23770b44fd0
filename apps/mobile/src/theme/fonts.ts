import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import type { TextStyle } from 'react-native';

import type { FontWeight } from './tokens';

export const BUNDLED_FONTS = { Nunito_500Medium, Nunito_800ExtraBold };

export const NUNITO: Record<FontWeight, TextStyle> = {
  regular: { fontFamily: 'Nunito_500Medium' },
  bold: { fontFamily: 'Nunito_800ExtraBold' },
};

/** For the scripts that Nunito lacks. */
export const SYSTEM_FACE: Record<FontWeight, TextStyle> = {
  regular: { fontWeight: '400' },
  bold: { fontWeight: '700' },
};
