import type { Challenge } from '../challenge';
import type { FlexibilityParams } from './levels';
import { FlexibilityPicture } from './picture';
import { flexibilityRules, type FlexibilityTrial } from './rules';
import { FlexibilityStage } from './stage';
import {
  describeFlexibilityLevelChange,
  explainFlexibilityTrial,
  getFlexibilityMistakeKey,
  getFlexibilityTip,
  summarizeFlexibilityLevel,
} from './wording';

export const flexibility: Challenge<FlexibilityParams, FlexibilityTrial, number> = {
  ...flexibilityRules,
  Stage: FlexibilityStage,
  Picture: FlexibilityPicture,
  summarize: summarizeFlexibilityLevel,
  describeLevelChange: describeFlexibilityLevelChange,
  explain: explainFlexibilityTrial,
  getTip: getFlexibilityTip,
  getMistakeKey: getFlexibilityMistakeKey,
};
