import type { Challenge } from '../challenge';
import { SpeedPicture } from './picture';
import { speedRules, type SpeedTrial } from './rules';
import { SpeedStage } from './stage';

export const speed: Challenge<null, SpeedTrial, 'tap'> = {
  ...speedRules,
  blackout: true,
  Stage: SpeedStage,
  Picture: SpeedPicture,
  summarize: ({ timeLimitMs }, t) => t('speed.summary', { ms: timeLimitMs }),
  explain: (trial, answer, t) => ({
    given: answer && t('speed.cyan.action'),
    right: t(`speed.${trial.signal}.action`),
    why: [t(`speed.${trial.signal}.${speedRules.judge(trial, answer) ? 'right' : 'wrong'}`)],
  }),
};
