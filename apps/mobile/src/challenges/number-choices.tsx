import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ChoiceButton } from '@/components/ui/choice-button';
import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/theme/tokens';

import type { StageProps } from './challenge';
import { getChoiceMark } from './marks';

interface NumberChoicesProps extends Pick<StageProps<unknown, number>, 'moment' | 'onAnswer'> {
  options: number[];
  right: number;
  hue: ColorName;
}

/** Four numbers to choose from, two by two. The answer is the chosen number. */
export function NumberChoices({ options, right, hue, moment, onAnswer }: NumberChoicesProps): ReactNode {
  const height = Math.min(useWindowDimensions().height / 8, 104);
  return (
    <Flow direction="ltr" style={layout.wrap}>
      {options.map((option, place) => (
        <ChoiceButton
          key={option}
          testID={`option-${place}`}
          hue={hue}
          mark={getChoiceMark(moment, option, right)}
          disabled={moment.phase !== 'answer'}
          onTap={(touchTimeMs) => onAnswer(option, touchTimeMs)}
          style={[styles.option, { height }]}
        >
          <Text variant="title">{option}</Text>
        </ChoiceButton>
      ))}
    </Flow>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexBasis: '40%' },
});
