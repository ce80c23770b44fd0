import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { ChoiceButton, type Mark } from '@/components/ui/choice-button';
import { Text } from '@/components/ui/text';
import type { CategoryId } from '@/rules/categories';
import { radius, space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { StageProps } from './challenge';
import { HintText } from './hint-text';
import { getChoiceMark } from './marks';

const MIN_OPTION_HEIGHT = 56;
const MAX_BOARD_HEIGHT = 300;

interface OptionProps {
  index: number;
  value: number;
  categoryId: CategoryId;
  mark: Mark | undefined;
  onAnswer(answer: number, touchTimeMs: number): void;
}

// The compiler memoizes the list as a whole; `memo` keeps unmarked options from rendering on a verdict.
const Option = memo(function Option({ index, value, categoryId, mark, onAnswer }: OptionProps): ReactNode {
  const height = Math.max(useWindowDimensions().height / 9.5, MIN_OPTION_HEIGHT);
  const { isShort } = useWindowClass();
  return (
    <ChoiceButton
      testID={`option-${index}`}
      hue={categoryId}
      mark={mark}
      onTap={(touchTimeMs) => onAnswer(value, touchTimeMs)}
      style={[layout.grow, { height, flexBasis: isShort ? 0 : '40%' }]}
    >
      <Text variant="title" maxScale={isShort ? 1 : 1.15}>
        {value}
      </Text>
    </ChoiceButton>
  );
});

interface NumberStageProps extends Pick<
  StageProps<{ options: number[]; answer: number }, number>,
  'trial' | 'moment' | 'onAnswer'
> {
  categoryId: CategoryId;
  heading: string;
  hint: string | null;
  /** The board's background, and the puzzle that is centred on it. */
  children: ReactNode;
}

/** A board above four numbers to choose from: two by two, or in one row in a short window. */
export function NumberStage({
  categoryId,
  heading,
  hint,
  trial,
  moment,
  onAnswer,
  children,
}: NumberStageProps): ReactNode {
  const { isCompact, sizeScale } = useWindowClass();
  return (
    <View style={[layout.fill, styles.stage]}>
      <View style={[layout.fill, styles.puzzle]}>
        {!isCompact && (
          <Text variant="heading" color={categoryId} align="center" maxScale={1.3}>
            {heading}
          </Text>
        )}
        <Flow
          direction="ltr"
          style={[
            layout.fill,
            layout.centered,
            styles.board,
            { maxHeight: MAX_BOARD_HEIGHT * sizeScale ** 2 },
          ]}
        >
          {children}
        </Flow>
        {hint !== null && <HintText text={hint} />}
      </View>
      <Flow direction="ltr" style={layout.wrap}>
        {trial.options.map((value, index) => (
          <Option
            key={index}
            index={index}
            value={value}
            categoryId={categoryId}
            mark={getChoiceMark(moment, value, trial.answer)}
            onAnswer={onAnswer}
          />
        ))}
      </Flow>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.md },
  puzzle: { justifyContent: 'center', gap: space.md },
  board: { borderRadius: radius.lg, overflow: 'hidden' },
});
