import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/announced';
import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import type { StageProps } from '../challenge';
import { NumberChoices } from '../number-choices';
import type { NumericTrial } from './rules';
import { SquaredPaper } from './squared-paper';
import { writeSum } from './sums';

export function NumericStage({ trial, moment, onAnswer }: StageProps<NumericTrial, number>): ReactNode {
  const palette = usePalette();
  const sum = writeSum(trial);
  return (
    <View style={[layout.fill, styles.stage]}>
      <Flow
        direction="ltr"
        style={[layout.fill, layout.centered, styles.display, { backgroundColor: palette.card }]}
      >
        <SquaredPaper />
        <Announced message={sum}>
          <Text testID="prompt" variant={trial.operators.length === 1 ? 'hero' : 'title'} align="center">
            {sum}
          </Text>
        </Announced>
        <Text aria-hidden variant="hero" color="numeric">
          = {moment.phase === 'verdict' ? trial.answer : '?'}
        </Text>
      </Flow>
      <NumberChoices
        options={trial.options}
        right={trial.answer}
        hue="numeric"
        moment={moment}
        onAnswer={onAnswer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.lg },
  display: { borderRadius: radius.lg, gap: space.sm, overflow: 'hidden' },
});
