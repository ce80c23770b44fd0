import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Flow } from '@/components/flow';
import { Txt } from '@/components/txt';
import { space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import type { NumericTrial } from './rules';
import { workOut, writeSum } from './sums';
import { easierSteps } from './working';

export function NumericPicture({ trial }: PictureProps<NumericTrial, number>): ReactNode {
  const steps = workOut(trial);
  return (
    <Flow direction="ltr" style={styles.lines}>
      <Txt variant="heading" align="center">
        {writeSum(trial)} = {trial.answer}
      </Txt>
      {(steps.length > 1 ? steps : easierSteps(steps[0])).map((step, index) => (
        <Txt key={index} variant="label" color="numeric" align="center">
          {writeSum(step)} = {step.result}
        </Txt>
      ))}
    </Flow>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
});
