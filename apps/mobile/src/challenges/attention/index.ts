import type { Challenge } from '../challenge';
import { AttentionPicture } from './picture';
import { attentionRules, type AttentionParams, type AttentionTrial } from './rules';
import { AttentionStage } from './stage';
import { attentionWording } from './wording';

export const attention: Challenge<AttentionParams, AttentionTrial, number> = {
  ...attentionRules,
  ...attentionWording,
  Stage: AttentionStage,
  Picture: AttentionPicture,
};
