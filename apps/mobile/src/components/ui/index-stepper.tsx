import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../layout';
import { IconButton } from './icon-button';

interface IndexStepperProps {
  /** The prefix of the buttons' test ids. */
  testID: string;
  index: number;
  count: number;
  previousLabel: string;
  nextLabel: string;
  onChange(index: number): void;
  /** Describes the selected item. */
  children: ReactNode;
}

/** Two buttons that move a selection through `count` items. */
export function IndexStepper({
  testID,
  index,
  count,
  previousLabel,
  nextLabel,
  onChange,
  children,
}: IndexStepperProps): ReactNode {
  return (
    <View style={layout.row}>
      <IconButton
        testID={`${testID}-previous`}
        icon="chevron-left"
        directional
        repeatable
        isOnCard
        label={previousLabel}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View testID={testID} accessible aria-live="polite" style={layout.fill}>
        {children}
      </View>
      <IconButton
        testID={`${testID}-next`}
        icon="chevron-right"
        directional
        repeatable
        isOnCard
        label={nextLabel}
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}
