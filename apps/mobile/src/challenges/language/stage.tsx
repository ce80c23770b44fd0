import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Announced } from '@/components/announced';
import { ChoiceButton } from '@/components/ui/choice-button';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { radius, space, TOUCH_SIZE } from '@/theme/tokens';

import type { StageProps } from '../challenge';
import { getChoiceMark } from '../marks';
import type { LanguageTrial } from './items';
import { Bookshelf } from './shelf';

/** With less window height than this for each word, the question stands alone. */
const ROOMY_HEIGHT_PER_WORD = 110;

export function LanguageStage({ trial, moment, onAnswer }: StageProps<LanguageTrial, string>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const { words, outsider, sharedGroup } = trial;
  const judged = moment.phase === 'verdict';
  const roomy = height / words.length >= ROOMY_HEIGHT_PER_WORD;
  const keyHeight = Math.max(TOUCH_SIZE, Math.min(height / 13, 68));
  return (
    <View style={[layout.fill, styles.stage]}>
      <View
        style={[
          layout.fill,
          layout.centered,
          styles.sign,
          { backgroundColor: withOpacity(palette.language, 0.1) },
        ]}
      >
        {roomy && <Bookshelf />}
        <View style={[layout.centered, styles.caption]}>
          {judged && (
            <Text variant="caption" align="center" maxScale={1}>
              {t('language.others')}
            </Text>
          )}
          <Text
            variant="heading"
            color={judged ? 'language' : 'ink'}
            align="center"
            maxScale={roomy ? 1.2 : 1}
          >
            {judged ? sharedGroup : t('language.question')}
          </Text>
        </View>
      </View>
      <Announced message={words.join(', ')} style={styles.words}>
        {words.map((word, place) => (
          <ChoiceButton
            key={word}
            testID={`option-${place}`}
            hue="language"
            mark={getChoiceMark(moment, word, outsider)}
            disabled={moment.phase !== 'answer'}
            onTap={(touchTimeMs) => onAnswer(word, touchTimeMs)}
            style={[{ height: keyHeight }, judged && word === outsider && styles.askew]}
          >
            <Text variant="heading" align="center" maxScale={1.3}>
              {word}
            </Text>
          </ChoiceButton>
        ))}
      </Announced>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.md },
  sign: {
    borderRadius: radius.lg,
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  // As tall as a verdict of three lines, so that the shelf stays still.
  caption: { minHeight: 76, alignSelf: 'stretch' },
  words: { gap: space.sm },
  askew: { transform: [{ rotate: '-1.5deg' }] },
});
