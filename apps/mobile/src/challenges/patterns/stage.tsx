import { use, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Announced } from '@/components/announced';
import { layout } from '@/components/layout';
import { SchemeContext } from '@/theme/scheme';
import { withOpacity } from '@/theme/colors';
import { PALETTES, radius, space } from '@/theme/tokens';

import type { StageProps } from '../challenge';
import { NumberChoices } from '../number-choices';
import type { PatternsTrial } from './rules';
import { SteppingStones } from './stones';

const LARGEST_STONE = 72;

export function PatternsStage({ trial, moment, onAnswer }: StageProps<PatternsTrial, number>): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const stoneSize = Math.round(Math.min(width / 5.8, Math.max(height / 12, 54), LARGEST_STONE));
  const backgroundOpacity = use(SchemeContext) === 'dark' ? 0.07 : 0.18;
  // Uses the dark palette's yellow in both themes: the light palette's brown looks grey at low opacity.
  const backgroundColor = withOpacity(PALETTES.dark.patterns, backgroundOpacity);
  // Deferred, so that rendering the solution does not delay the verdict.
  const showsSolution = useDeferredValue(moment.phase === 'verdict');
  return (
    <View style={[layout.fill, styles.stage]}>
      <Announced
        message={t('patterns.spoken', { series: trial.terms.join(', ') })}
        style={[layout.fill, layout.centered, styles.seriesPanel, { backgroundColor }]}
      >
        <SteppingStones
          testID="prompt"
          trial={trial}
          solved={showsSolution}
          stoneSize={stoneSize}
          style={[layout.fill, { maxHeight: stoneSize * 4 }]}
        />
      </Announced>
      <NumberChoices
        options={trial.options}
        right={trial.answer}
        hue="patterns"
        moment={moment}
        onAnswer={onAnswer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.lg },
  seriesPanel: {
    borderRadius: radius.lg,
    paddingVertical: space.sm,
  },
});
