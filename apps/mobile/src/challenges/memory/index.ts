import type { Challenge } from '../challenge';
import { MemoryPicture } from './picture';
import { memoryRules, type MemoryParams, type MemoryTrial } from './rules';
import { MemoryStage } from './stage';
import { memoryWording } from './wording';

export const memory: Challenge<MemoryParams, MemoryTrial, number[]> = {
  ...memoryRules,
  ...memoryWording,
  Stage: MemoryStage,
  Picture: MemoryPicture,
};
