import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceButton } from '@/components/ui/choice-button';
import { Flow } from '@/components/flow';
import { radius, space } from '@/theme/tokens';

import type { TrialPhase } from '../challenge';
import { getChoiceMark } from '../marks';
import { CardSymbols } from './card-symbols';
import { cardInWords, KEY_CARDS, matchingPlace } from './cards';
import type { FlexibilityTrial } from './rules';

interface KeyRowProps {
  trial: FlexibilityTrial;
  moment: TrialPhase<number>;
  /** Left out in an explanation. */
  onAnswer?(place: number, touchTimeMs: number): void;
}

export function KeyRow({ trial, moment, onAnswer }: KeyRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Flow direction="ltr" style={styles.row}>
      {KEY_CARDS.map((key, place) => (
        <ChoiceButton
          key={key.shape}
          testID={`option-${place}`}
          aria-label={cardInWords(key, t)}
          hue="flexibility"
          mark={getChoiceMark(moment, place, matchingPlace(trial.card, trial.rule))}
          disabled={moment.phase !== 'answer'}
          onTap={onAnswer && ((touchTimeMs) => onAnswer(place, touchTimeMs))}
          style={styles.key}
        >
          <CardSymbols card={key} />
        </ChoiceButton>
      ))}
    </Flow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  key: { flex: 1, aspectRatio: 0.7, borderRadius: radius.sm },
});
