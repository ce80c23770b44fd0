import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mark } from '@/components/ui/choice-button';
import { range } from '@/rules/arithmetic';
import { space } from '@/theme/tokens';

import type { StageProps } from '../challenge';
import { SquareStage } from '../square-fit';
import { getCellPosition, SquareGrid } from '../square-grid';
import { TurnHeading } from './heading';
import { lightsAt, lightsFollowed, type MemoryTrial } from './rules';
import { LightTile } from './tile';

/** The last tap decides a trial: this marks the tile that was due, and the tapped one if that was another. */
function lastTapMark({ strokes }: MemoryTrial, taps: number[], tile: number): Mark | undefined {
  if (tile === strokes.flat()[taps.length - 1]) return 'right';
  return tile === taps.at(-1) ? 'wrong' : undefined;
}

export function MemoryStage({
  trial,
  moment,
  onAnswer,
  onCue,
}: StageProps<MemoryTrial, number[]>): ReactNode {
  const { t } = useTranslation();
  const [tapsSoFar, setTapsSoFar] = useState<number[]>([]);
  const taps = moment.phase === 'verdict' ? (moment.answer ?? []) : tapsSoFar;
  const { side } = trial;
  const lights = trial.strokes.flat();
  const { shown, lit } =
    moment.phase === 'step'
      ? lightsAt(trial, moment.stepIndex)
      : { shown: lightsFollowed(trial, taps), lit: taps.at(-1) };

  // No tile lights twice in a row, so a second tap on one can only be a bounce.
  const isBounce = (tile: number): boolean => tile === taps.at(-1);
  const sound = (tile: number): void => {
    if (!isBounce(tile)) onCue(tile);
  };
  // A tile counts on release, so a finger that slides off, or scrolls the page, costs nothing.
  const enter = (tile: number, touchTimeMs: number): void => {
    if (isBounce(tile)) return;
    const entered = [...taps, tile];
    setTapsSoFar(entered);
    if (tile !== lights[taps.length] || entered.length === lights.length) onAnswer(entered, touchTimeMs);
  };

  return (
    <SquareStage heading={<TurnHeading phase={moment.phase} done={shown} total={lights.length} />}>
      <SquareGrid
        side={side}
        gap={space.md}
        cells={range(side * side).map((tile) => (
          <LightTile
            key={tile}
            tile={tile}
            label={t('common.place', getCellPosition(tile, side))}
            lit={tile === lit}
            open={moment.phase === 'answer'}
            mark={moment.phase === 'verdict' ? lastTapMark(trial, taps, tile) : undefined}
            onTouch={sound}
            onTap={enter}
          />
        ))}
      />
    </SquareStage>
  );
}
