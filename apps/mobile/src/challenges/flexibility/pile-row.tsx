import { memo, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Flow } from '@/components/flow';
import { ChoiceButton, type Mark } from '@/components/ui/choice-button';
import { useTranslation } from '@/i18n/use-translation';
import { radius, space } from '@/theme/tokens';

import type { StageProps } from '../challenge';
import { getChoiceMark } from '../marks';
import { CardSymbols } from './card-symbols';
import { describeCard, findPileIndex, KEY_CARDS } from './cards';
import type { FlexibilityTrial } from './rules';

interface PileRowProps extends Pick<StageProps<FlexibilityTrial, number>, 'trial' | 'moment'> {
  /** Omitted in an explanation. */
  onAnswer?(pileIndex: number, touchTimeMs: number): void;
  /** Sets the height. */
  style: StyleProp<ViewStyle>;
}

interface PileProps extends Pick<PileRowProps, 'onAnswer'> {
  index: number;
  mark?: Mark;
}

// Memoized, so that a verdict renders only the piles that it marks.
const Pile = memo(function Pile({ index, mark, onAnswer }: PileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceButton
      testID={`option-${index}`}
      aria-label={describeCard(KEY_CARDS[index], t)}
      hue="flexibility"
      mark={mark}
      onTap={onAnswer && ((touchTimeMs) => onAnswer(index, touchTimeMs))}
      style={styles.pile}
    >
      <CardSymbols card={KEY_CARDS[index]} />
    </ChoiceButton>
  );
});

export function PileRow({ trial, moment, onAnswer, style }: PileRowProps): ReactNode {
  const correctIndex = findPileIndex(trial.card, trial.rule);
  return (
    <Flow direction="ltr" style={[styles.row, style]}>
      {KEY_CARDS.map(({ shape }, index) => (
        <Pile
          key={shape}
          index={index}
          mark={getChoiceMark(moment, index, correctIndex)}
          onAnswer={onAnswer}
        />
      ))}
    </Flow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  pile: { flex: 1, borderRadius: radius.sm },
});
