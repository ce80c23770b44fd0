import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Challenge } from '@/challenges/challenge';
import { MARK_LOOKS, type Mark } from '@/components/ui/choice-button';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

function AnswerLine({ mark, label, text }: { mark: Mark; label: string; text: string }): ReactNode {
  const { icon, color } = MARK_LOOKS[mark];
  return (
    <View accessible style={[layout.row, styles.answer]}>
      <Icon icon={icon} color={color} />
      <View style={layout.shrink}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="label" color={color} maxScale={1.5}>
          {text}
        </Text>
      </View>
    </View>
  );
}

interface SolutionProps {
  challenge: Challenge;
  title: string;
  trial: unknown;
  answer: unknown;
}

/** One trial explained: the puzzle, the player's answer, the right one and why. */
export function Solution({ challenge, title, trial, answer }: SolutionProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  // With large text in a narrow window, a long word in the body size would wrap mid-word.
  const sentenceVariant = useIsNarrow() ? 'caption' : 'body';
  const { Picture } = challenge;
  const correct = challenge.judge(trial, answer);
  const { given, right, why } = challenge.explain(trial, answer, t);
  return (
    <Card testID="solution">
      <Text role="heading" variant="label">
        {title}
      </Text>
      <View style={[styles.picture, { backgroundColor: palette.page }]}>
        <Picture trial={trial} answer={answer} />
      </View>
      <View style={layout.wrap}>
        {!correct && (
          <AnswerLine mark="wrong" label={t('review.yourAnswer')} text={given ?? t('review.noAnswer')} />
        )}
        <AnswerLine mark="right" label={t('review.rightAnswer')} text={right} />
      </View>
      {why.map((sentence) => (
        <Text key={sentence} variant={sentenceVariant}>
          {sentence}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { padding: space.md, borderRadius: radius.sm },
  answer: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
});
