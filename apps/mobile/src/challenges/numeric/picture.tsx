import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Flow } from '@/components/flow';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import type { NumericTrial } from './rules';
import { workOut, writeSum } from './sums';
import { easierSteps } from './working';

export function NumericPicture({ trial }: PictureProps<NumericTrial, number>): ReactNode {
  const steps = workOut(trial);
  return (
    <Flow direction="ltr" style={styles.lines}>
      <Text variant="heading" align="center">
        {writeSum(trial)} = {trial.answer}
      </Text>
      {(steps.length > 1 ? steps : easierSteps(steps[0])).map((step, index) => (
        <Text key={index} variant="label" color="numeric" align="center">
          {writeSum(step)} = {step.result}
        </Text>
      ))}
    </Flow>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
});
