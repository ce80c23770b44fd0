import { use, type ReactNode, type Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { LANGUAGES } from '@/i18n/languages';
import { LanguageContext } from '@/i18n/use-locale';
import { TYPEFACES } from '@/theme/fonts';
import { usePalette } from '@/theme/scheme';
import { useTextScale } from '@/theme/text-scale';
import { TYPE_SCALE, type ColorName, type TypeVariant } from '@/theme/tokens';

import { useTextFlow, type Alignment } from './flow';

export interface TxtProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TypeVariant;
  color?: ColorName;
  bold?: boolean;
  align?: Alignment;
  /** A lower cap on the player's text size, for text on a board that can't grow. */
  maxScale?: number;
}

export function Txt({
  variant = 'body',
  color = 'ink',
  bold,
  align = 'start',
  maxScale,
  style,
  ...props
}: TxtProps): ReactNode {
  const type = TYPE_SCALE[variant];
  const palette = usePalette();
  const flow = useTextFlow(align);
  const scale = Math.min(useTextScale(), maxScale ?? type.maxScale);
  const face = TYPEFACES[LANGUAGES[use(LanguageContext)].typeface];
  return (
    <Text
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
