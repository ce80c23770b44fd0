import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Challenge } from '@/challenges/challenge';
import { MARK_LOOKS, type Mark } from '@/components/answer-key';
import { Glyph } from '@/components/glyph';
import { layout } from '@/components/layout';
import { Panel } from '@/components/panel';
import { Txt } from '@/components/txt';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

function AnswerLine({ mark, label, text }: { mark: Mark; label: string; text: string }): ReactNode {
  const { icon, color } = MARK_LOOKS[mark];
  return (
    <View accessible style={[layout.row, styles.answer]}>
      <Glyph icon={icon} color={color} />
      <View style={layout.shrink}>
        <Txt variant="caption" color="muted">
          {label}
        </Txt>
        <Txt variant="label" color={color} maxScale={1.5}>
          {text}
        </Txt>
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
  const { Picture } = challenge;
  const correct = challenge.judge(trial, answer);
  const { given, right, why } = challenge.explain(trial, answer, t);
  return (
    <Panel testID="solution">
      <Txt role="heading" variant="label">
        {title}
      </Txt>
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
        <Txt key={sentence}>{sentence}</Txt>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  picture: { padding: space.md, borderRadius: radius.sm },
  answer: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
});
