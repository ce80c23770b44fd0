import type { Challenge } from '../challenge';
import type { SpeedParams } from './levels';
import { SpeedPicture } from './picture';
import { speedRules, type SpeedTrial } from './rules';
import { SpeedStage } from './stage';
import { describeSpeedLevelChange, explainSpeedTrial, getSpeedTip, summarizeSpeedLevel } from './wording';

export const speed: Challenge<SpeedParams, SpeedTrial, 'tap'> = {
  ...speedRules,
  blackout: true,
  Stage: SpeedStage,
  Picture: SpeedPicture,
  summarize: summarizeSpeedLevel,
  describeLevelChange: describeSpeedLevelChange,
  explain: explainSpeedTrial,
  getTip: getSpeedTip,
  getMistakeKey: ({ signal }) => signal,
};
