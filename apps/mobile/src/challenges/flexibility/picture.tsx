import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import { CardFront } from './card-sides';
import { PileRow } from './pile-row';
import { RuleSign } from './rule-sign';
import { flexibilityRules, type FlexibilityTrial } from './rules';

export function FlexibilityPicture({ trial, answer }: PictureProps<FlexibilityTrial, number>): ReactNode {
  const correct = flexibilityRules.judge(trial, answer);
  return (
    <View style={styles.picture}>
      <RuleSign rule={trial.rule} variant="label" />
      <View style={styles.cardRow}>
        <CardFront card={trial.card} />
      </View>
      <PileRow
        trial={trial}
        moment={{ phase: 'verdict', answer, correct, reactionMs: null }}
        style={styles.pileRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', maxWidth: 280, alignSelf: 'center', gap: space.sm },
  cardRow: { height: 96 },
  pileRow: { height: 72 },
});
