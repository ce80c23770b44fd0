import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import { CardSymbols } from './card-symbols';
import { cardInWords } from './cards';
import { KeyRow } from './key-row';
import { RuleSign } from './rule-sign';
import { flexibilityRules, type FlexibilityTrial } from './rules';

export function FlexibilityPicture({ trial, answer }: PictureProps<FlexibilityTrial, number>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const correct = flexibilityRules.judge(trial, answer);
  return (
    <View style={styles.picture}>
      <RuleSign rule={trial.rule} variant="label" />
      <View
        accessible
        role="img"
        aria-label={cardInWords(trial.card, t)}
        style={[styles.card, { backgroundColor: palette.card, borderColor: palette.flexibility }]}
      >
        <CardSymbols card={trial.card} margin={space.xs} />
      </View>
      <KeyRow trial={trial} moment={{ phase: 'verdict', answer, reactionMs: null, correct }} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', maxWidth: 280, alignSelf: 'center', gap: space.md },
  card: { width: 92, height: 116, alignSelf: 'center', borderRadius: radius.sm, borderWidth: 2 },
});
