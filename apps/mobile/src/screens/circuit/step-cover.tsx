import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { layout } from '@/components/layout';
import { CategoryCover } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { isStepPlayed, type CircuitStep } from '@/rules/circuit';
import { radius } from '@/theme/tokens';

/** The cover of a step's game, with a check mark once the step is played. */
export function StepCover({
  step,
  size,
}: {
  step: CircuitStep;
  size: Pick<ViewStyle, 'width' | 'height'>;
}): ReactNode {
  return (
    <CategoryCover categoryId={step.categoryId} style={[styles.cover, size]}>
      {isStepPlayed(step) && (
        <View style={[layout.fill, layout.centered, styles.scrim]}>
          <Icon icon="check" color="onCover" size={30} />
        </View>
      )}
    </CategoryCover>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radius.sm },
  scrim: { backgroundColor: '#00000099' },
});
