import { use, type ReactNode, type Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { LANGUAGES } from '@/i18n/languages';
import { LanguageContext } from '@/i18n/use-locale';
import { TYPEFACES } from '@/theme/fonts';
import { usePalette } from '@/theme/scheme';
import { useTextScale } from '@/theme/text-scale';
import { TYPE_SCALE, type ColorName, type TypeVariant } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { useTextFlow, type Alignment } from '../flow';

export interface AppTextProps extends TextProps {
  ref?: Ref<NativeText>;
  variant?: TypeVariant;
  color?: ColorName;
  bold?: boolean;
  align?: Alignment;
  /** A lower cap on the player's text size, for text on a board that can't grow. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'ink',
  bold,
  align = 'start',
  maxScale,
  style,
  ...props
}: AppTextProps): ReactNode {
  const type = TYPE_SCALE[variant];
  const palette = usePalette();
  const flow = useTextFlow(align);
  const scale = Math.min(useTextScale(), maxScale ?? type.maxScale) * useWindowClass().sizeScale;
  const face = TYPEFACES[LANGUAGES[use(LanguageContext)].typeface];
  return (
    <NativeText
      // The player's text size is applied below, the same way on phones and in browsers.
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        face[bold ? 'bold' : type.weight],
        flow,
        { color: palette[color], fontSize: type.size * scale, lineHeight: type.line * scale },
        style,
      ]}
    />
  );
}
