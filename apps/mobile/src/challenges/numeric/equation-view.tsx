import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { sum } from '@/rules/arithmetic';
import { GAME_COLORS, GOLD } from '@/theme/tokens';

import { countMaxDigits, DIGIT_WIDTH_EM, getNumberTextStyle } from '../number-metrics';
import { localizeSigns } from '../signs';
import { UNKNOWN_SIGN } from './expressions';

const SPACE_WIDTH_EM = 0.28;
const UNKNOWN_PADDING_EM = 0.4;

interface EquationViewProps extends ViewProps {
  /** One of them contains `UNKNOWN_SIGN`, which is drawn as a tile. */
  lines: string[];
  unknownText: string;
  /** The tile fits any of them, so that its width does not reveal the answer. */
  options: number[];
  width: number;
  maxFontSize: number;
}

/** An equation at the largest font size that fits `width`. */
export function EquationView({
  lines,
  unknownText,
  options,
  width,
  maxFontSize,
  ...viewProps
}: EquationViewProps): ReactNode {
  const { language } = useLocale();
  const unknownWidthEm = Math.max(2, countMaxDigits(options)) * DIGIT_WIDTH_EM + UNKNOWN_PADDING_EM;
  const widthsEm: Record<string, number> = { ' ': SPACE_WIDTH_EM, [UNKNOWN_SIGN]: unknownWidthEm };
  const lineWidthsEm = lines.map((line) =>
    sum([...line].map((character) => widthsEm[character] ?? DIGIT_WIDTH_EM)),
  );
  const maxLineWidthEm = Math.max(...lineWidthsEm);
  const fontSize = Math.floor(Math.min(maxFontSize, width / maxLineWidthEm));
  const textStyle = getNumberTextStyle(fontSize);

  const unknownTile = (
    <View style={[styles.unknown, { width: unknownWidthEm * fontSize, borderRadius: fontSize / 3.5 }]}>
      <Text bold align="center" style={[textStyle, styles.unknownText]}>
        {unknownText}
      </Text>
    </View>
  );
  return (
    <View {...viewProps} style={{ gap: fontSize / 8 }}>
      {lines.map((line) => (
        <View key={line} style={[styles.line, { gap: SPACE_WIDTH_EM * fontSize }]}>
          {line.split(UNKNOWN_SIGN).map((text, index) => (
            <Fragment key={index}>
              {index > 0 && unknownTile}
              {text !== '' && (
                <Text bold color="onCover" style={textStyle}>
                  {localizeSigns(text.trim(), language)}
                </Text>
              )}
            </Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center' },
  unknown: { backgroundColor: GOLD },
  unknownText: { color: GAME_COLORS.numeric.lip },
});
