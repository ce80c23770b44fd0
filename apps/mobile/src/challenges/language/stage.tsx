import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Announced } from '@/components/announced';
import { layout } from '@/components/layout';
import { ChoiceButton, type Mark } from '@/components/ui/choice-button';
import { CoverIllustration, getCoverBackground } from '@/components/ui/cover';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { radius, space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { StageProps } from '../challenge';
import { HintText } from '../hint-text';
import { getChoiceMark } from '../marks';
import type { LanguageTrial } from './generator';

const BUTTON_HEIGHT = 58;
const CAPTION_HEIGHT = 76;
const COVER_MAX_HEIGHT = 260;
/** The cover shows if the window has this much height apart from the words. */
const COVER_MIN_SPARE_HEIGHT = 430;

/** The question or, after a right answer, the `solution`. */
function Heading({ solution, hasCover }: { solution: string | null; hasCover: boolean }): ReactNode {
  const { t } = useTranslation();
  const { sizeScale } = useWindowClass();
  const text = solution ?? t('language.question');
  if (!hasCover) {
    return (
      <Text
        variant={solution ? 'label' : 'heading'}
        color={solution ? 'language' : 'ink'}
        align="center"
        maxScale={1.15}
      >
        {text}
      </Text>
    );
  }
  return (
    <View style={[styles.cover, getCoverBackground('language'), { maxHeight: COVER_MAX_HEIGHT * sizeScale }]}>
      <View style={layout.fill}>
        <CoverIllustration categoryId="language" style={styles.illustration} />
      </View>
      <View style={[styles.caption, { minHeight: CAPTION_HEIGHT * sizeScale }]}>
        <Text variant="heading" color="onCover" align="center" maxScale={1.15}>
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

const WordButton = memo(function WordButton({ word, index, mark, onAnswer }: WordButtonProps): ReactNode {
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
});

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
  const spareHeight = useWindowDimensions().height - words.length * BUTTON_HEIGHT;
  const hasCover = !isCompact && !hasHint && spareHeight >= COVER_MIN_SPARE_HEIGHT;
  return (
    <View style={styles.stage}>
      <View style={styles.header}>
        {!(hasHint && isCompact) && (
          <Heading solution={isSolved ? sharedSentence : null} hasCover={hasCover} />
        )}
        {hasHint && <HintText text={t('language.hint', { sentence: sharedSentence })} />}
      </View>
      <Announced
        message={words.join(', ')}
        style={[styles.words, isShort ? styles.twoColumns : styles.shrink]}
      >
        {words.map((word, index) => (
          <WordButton
            key={index}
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
  // As tall as the longest solution, so that the words stay still during a verdict.
  header: { flexGrow: 1, minHeight: CAPTION_HEIGHT, justifyContent: 'center', gap: space.sm },
  cover: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  illustration: { position: 'absolute', width: '100%', height: '100%' },
  caption: { justifyContent: 'center' },
  words: { gap: space.sm },
  shrink: { flexShrink: 1 },
  twoColumns: { flexDirection: 'row', flexWrap: 'wrap' },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  word: { alignSelf: 'stretch' },
});
