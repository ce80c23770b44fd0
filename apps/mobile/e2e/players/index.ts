import { attention, attentionBlunder } from './attention';
import { flexibility, flexibilityBlunder } from './flexibility';
import { language, languageBlunder } from './language';
import { logic, logicBlunder } from './logic';
import { memory, memoryBlunder } from './memory';
import { numeric } from './numeric';
import { patterns, patternsBlunder } from './patterns';
import { speed, speedBlunder } from './speed';

export const PLAYERS = { memory, logic, attention, speed, numeric, language, patterns, flexibility };

/** Each gives some answer, usually wrong, in any language. */
export const BLUNDERS = {
  memory: memoryBlunder,
  logic: logicBlunder,
  attention: attentionBlunder,
  speed: speedBlunder,
  numeric: patternsBlunder,
  language: languageBlunder,
  patterns: patternsBlunder,
  flexibility: flexibilityBlunder,
};
