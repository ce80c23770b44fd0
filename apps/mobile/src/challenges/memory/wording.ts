import { getCellPosition } from '../cell-position';
import type { Challenge } from '../challenge';
import { countCorrectTaps, memoryRules, type MemoryParams, type MemoryTrial } from './rules';
import { getMemoryTip } from './tip';

export const memoryWording: Pick<
  Challenge<MemoryParams, MemoryTrial, number[]>,
  'summarize' | 'describeLevelChange' | 'explain' | 'getTip'
> = {
  getTip: getMemoryTip,
  summarize: ({ params: { length, side } }, t) => t('memory.summary', { count: length, side }),

  describeLevelChange(level, t) {
    const previous = memoryRules.levels[level - 2].params;
    const { side, strokeLengths, length } = memoryRules.levels[level - 1].params;
    if (side > previous.side) return t('memory.changes.board', { side });
    if (strokeLengths.length > previous.strokeLengths.length)
      return t('memory.changes.stroke', { total: strokeLengths.length });
    return t('memory.changes.light', { total: length });
  },

  explain(trial, taps, t) {
    const lights = trial.strokes.flat();
    const correctCount = countCorrectTaps(trial, taps);
    const advice = t('memory.strokesTip');
    if (correctCount === lights.length) {
      const wholePath = t('memory.wholePath', { count: correctCount });
      return { given: wholePath, right: wholePath, why: [advice] };
    }
    const formatTile = (tile: number): string => t('common.place', getCellPosition(tile, trial.side));
    const wrongTile = taps?.at(correctCount);
    const mistake =
      correctCount === 0
        ? t('memory.wrongStart')
        : t('memory.leftPath', { step: correctCount + 1, total: lights.length });
    return {
      given: wrongTile === undefined ? null : formatTile(wrongTile),
      right: formatTile(lights[correctCount]),
      why: [mistake, advice],
    };
  },
};
