import type { Challenge } from '../challenge';
import { getCellPosition } from '../square-grid';
import { MemoryPicture } from './picture';
import { lightsFollowed, memoryRules, type MemoryParams, type MemoryTrial } from './rules';
import { MemoryStage } from './stage';

export const memory: Challenge<MemoryParams, MemoryTrial, number[]> = {
  ...memoryRules,
  Stage: MemoryStage,
  Picture: MemoryPicture,
  summarize: ({ params: { length, side } }, t) => t('memory.summary', { count: length, side }),
  explain(trial, taps, t) {
    const lights = trial.strokes.flat();
    const followed = lightsFollowed(trial, taps);
    const tip = t(trial.strokes.length < lights.length ? 'memory.strokesTip' : 'memory.pathTip');
    if (followed === lights.length) {
      const whole = t('memory.wholePath', { count: followed });
      return { given: whole, right: whole, why: [tip] };
    }
    const step = followed + 1;
    const name = (tile: number): string => t('common.place', getCellPosition(tile, trial.side));
    const slip = taps?.at(followed);
    return {
      given: slip === undefined ? null : name(slip),
      right: name(lights[followed]),
      why: [step === 1 ? t('memory.wrongStart') : t('memory.leftPath', { step, total: lights.length }), tip],
    };
  },
};
