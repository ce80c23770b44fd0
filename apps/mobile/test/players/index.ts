import type { CategoryId } from '@/rules/categories';

import { attentionPlayer } from './attention';
import { flexibilityPlayer } from './flexibility';
import { languagePlayer } from './language';
import { logicPlayer } from './logic';
import { memoryPlayer } from './memory';
import { numericPlayer } from './numeric';
import { patternsPlayer } from './patterns';
import type { SimulatedPlayer } from './player';
import { speedPlayer } from './speed';

export const PLAYERS: Record<CategoryId, SimulatedPlayer> = {
  memory: memoryPlayer,
  logic: logicPlayer,
  attention: attentionPlayer,
  speed: speedPlayer,
  numeric: numericPlayer,
  language: languagePlayer,
  patterns: patternsPlayer,
  flexibility: flexibilityPlayer,
};
