import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceButton } from '@/components/ui/choice-button';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { range } from '@/rules/arithmetic';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import type { PictureProps } from '../challenge';
import { CellRing, OverCell, SquareGrid } from '../square-grid';
import { lightsFollowed, type MemoryTrial } from './rules';
import { Trail } from './trail';

/** A light's number: filled if the player got that far. */
function Stop({ step, reached }: { step: number; reached: boolean }): ReactNode {
  const { memory, card } = usePalette();
  return (
    <View
      style={[
        layout.centered,
        styles.stop,
        { borderColor: memory, backgroundColor: reached ? memory : card },
      ]}
    >
      <Text variant="micro" bold color={reached ? 'card' : 'memory'} maxScale={1}>
        {step + 1}
      </Text>
    </View>
  );
}

export function MemoryPicture({ trial, answer }: PictureProps<MemoryTrial, number[]>): ReactNode {
  const { side } = trial;
  const lights = trial.strokes.flat();
  const taps = answer ?? [];
  const followed = lightsFollowed(trial, taps);
  const tiles = range(side * side).map((tile) => (
    <ChoiceButton key={tile} hue="memory" style={styles.tile} />
  ));
  return (
    <View aria-hidden style={styles.board}>
      <SquareGrid side={side} gap={space.xs} cells={tiles}>
        <Trail trial={trial} taps={taps} />
        {followed < taps.length && (
          <>
            <CellRing cell={taps[followed]} side={side} mark="wrong" />
            <CellRing cell={lights[followed]} side={side} mark="right" />
          </>
        )}
        {[...new Set(lights)].map((tile) => (
          <OverCell key={tile} cell={tile} side={side}>
            <View style={styles.stops}>
              {lights.map(
                (light, step) => light === tile && <Stop key={step} step={step} reached={step < followed} />,
              )}
            </View>
          </OverCell>
        ))}
      </SquareGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { width: '100%', maxWidth: 280, alignSelf: 'center' },
  tile: { flex: 1, borderRadius: radius.sm },
  stops: { flexDirection: 'row', justifyContent: 'center' },
  stop: { width: 24, height: 24, borderRadius: radius.pill, borderWidth: 2 },
});
