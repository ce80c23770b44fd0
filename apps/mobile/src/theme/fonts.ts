import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import type { TextStyle } from 'react-native';

import type { FontWeight } from './tokens';

type Typeface = Record<FontWeight, TextStyle> & { files: Record<string, number> };

function createTypeface(name: string, regular: number, bold: number): Typeface {
  return {
    regular: { fontFamily: `${name}-Regular` },
    bold: { fontFamily: `${name}-Bold` },
    files: { [`${name}-Regular`]: regular, [`${name}-Bold`]: bold },
  };
}

export const TYPEFACES = {
  nunito: createTypeface('Nunito', Nunito_500Medium, Nunito_800ExtraBold),
  // React Native cannot set a text locale, so a non-Japanese Android device would render Chinese glyph forms.
  japanese: createTypeface(
    'Japanese',
    require('../../assets/fonts/japanese-regular.ttf'),
    require('../../assets/fonts/japanese-bold.ttf'),
  ),
  system: { regular: { fontWeight: '400' }, bold: { fontWeight: '700' }, files: {} },
} satisfies Record<string, Typeface>;
