import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/announced';
import { layout } from '@/components/layout';
import { ChoiceButton, type Mark } from '@/components/ui/choice-button';
import { CoverIllustration, getCoverBackground } from '@/components/ui/cover';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { StageProps } from '../challenge';
import { HintText } from '../hint-text';
import { getChoiceMark } from '../marks';
import type { LanguageTrial } from './generator';

const BUTTON_HEIGHT = 62;
const BANNER_MAX_HEIGHT = 250;

function Banner({ text }: { text: string }): ReactNode {
  const { isCompact, sizeScale } = useWindowClass();
  return (
    <View
      style={[styles.banner, getCoverBackground('language'), { maxHeight: BANNER_MAX_HEIGHT * sizeScale }]}
    >
      {!isCompact && (
        <View style={layout.fill}>
          <CoverIllustration categoryId="language" style={styles.illustration} />
        </View>
      )}
      <View style={[styles.caption, !isCompact && { minHeight: 68 * sizeScale }]}>
        <Text variant={isCompact ? 'label' : 'heading'} color="onCover" align="center" maxScale={1.15}>
          {text}
        </Text>
      </View>
    </View>
  );
}

interface WordButtonProps extends Pick<StageProps<LanguageTrial, string>, 'onAnswer'> {
  word: string;
  index: number;
  mark: Mark | undefined;
}

function WordButton({ word, index, mark, onAnswer }: WordButtonProps): ReactNode {
  const { isShort, isWide, sizeScale } = useWindowClass();
  const isNarrow = isShort && !isWide;
  return (
    <ChoiceButton
      testID={`option-${index}`}
      hue="language"
      mark={mark}
      onTap={(touchTimeMs) => onAnswer(word, touchTimeMs)}
      style={[{ height: BUTTON_HEIGHT * sizeScale }, isShort ? styles.halfWidth : styles.shrink]}
    >
      <Text
        variant={isNarrow ? 'label' : 'heading'}
        align="center"
        maxScale={isNarrow ? 1.1 : 1.3}
        style={styles.word}
      >
        {word}
      </Text>
    </ChoiceButton>
  );
}

export function LanguageStage({
  trial,
  moment,
  hintCount,
  onAnswer,
}: StageProps<LanguageTrial, string>): ReactNode {
  const { t } = useTranslation();
  const { isShort, isCompact } = useWindowClass();
  const { words, outsider, sharedSentence } = trial;
  const isSolved = moment.phase === 'verdict' && moment.correct;
  const hasHint = hintCount > 0;
  return (
    <View style={styles.stage}>
      <View style={styles.header}>
        {!(hasHint && isCompact) && <Banner text={isSolved ? sharedSentence : t('language.question')} />}
        {hasHint && <HintText text={t('language.hint', { sentence: sharedSentence })} />}
      </View>
      <Announced
        message={words.join(', ')}
        style={[styles.words, isShort ? styles.twoColumns : styles.shrink]}
      >
        {words.map((word, index) => (
          <WordButton
            key={word}
            word={word}
            index={index}
            mark={getChoiceMark(moment, word, outsider)}
            onAnswer={onAnswer}
          />
        ))}
      </Announced>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: space.md },
  // Its height doesn't depend on its content, so the words stay still for a hint or a verdict.
  header: { flex: 1, minHeight: 64, justifyContent: 'center', gap: space.sm },
  banner: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  illustration: { position: 'absolute', width: '100%', height: '100%' },
  caption: { justifyContent: 'center' },
  words: { gap: space.sm },
  shrink: { flexShrink: 1 },
  twoColumns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  halfWidth: { width: '48.5%' },
  word: { alignSelf: 'stretch' },
});
