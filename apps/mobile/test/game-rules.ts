import { attentionRules } from '@/challenges/attention/rules';
import { flexibilityRules } from '@/challenges/flexibility/rules';
import { languageRules } from '@/challenges/language/rules';
import { logicRules } from '@/challenges/logic/rules';
import { memoryRules } from '@/challenges/memory/rules';
import { numericRules } from '@/challenges/numeric/rules';
import { patternsRules } from '@/challenges/patterns/rules';
import { speedRules } from '@/challenges/speed/rules';
import type { ChallengeRules } from '@/challenges/challenge';
import type { CategoryId } from '@/rules/categories';

/** Every game without its stage, for scripts that run in plain Node. */
export const GAME_RULES: Record<CategoryId, ChallengeRules> = {
  memory: memoryRules,
  logic: logicRules,
  attention: attentionRules,
  speed: speedRules,
  numeric: numericRules,
  language: languageRules,
  patterns: patternsRules,
  flexibility: flexibilityRules,
};
