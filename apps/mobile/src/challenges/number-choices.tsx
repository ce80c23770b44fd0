import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AnswerKey } from '@/components/answer-key';
import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { Txt } from '@/components/txt';
import type { ColorName } from '@/theme/tokens';

import type { StageProps } from './challenge';
import { markFor } from './marks';
import { useDigitKeys } from './use-stage-keys';

interface NumberChoicesProps extends Pick<StageProps<unknown, number>, 'moment' | 'onAnswer'> {
  options: number[];
  right: number;
  hue: ColorName;
}

/** Four numbers to choose from, two by two. The answer is the chosen number. */
export function NumberChoices({ options, right, hue, moment, onAnswer }: NumberChoicesProps): ReactNode {
  useDigitKeys(options.length, (place) => onAnswer(options[place]));
  const height = Math.min(useWindowDimensions().height / 8, 104);
  return (
    <Flow direction="ltr" style={layout.wrap}>
      {options.map((option, place) => (
        <AnswerKey
          key={option}
          testID={`option-${place}`}
          hue={hue}
          mark={markFor(moment, option, right)}
          disabled={moment.phase !== 'answer'}
          onPress={() => onAnswer(option)}
          style={[styles.option, { height }]}
        >
          <Txt variant="title">{option}</Txt>
        </AnswerKey>
      ))}
    </Flow>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexBasis: '40%' },
});
