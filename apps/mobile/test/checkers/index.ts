import { attentionChecker } from './attention';
import { flexibilityChecker } from './flexibility';
import { languageChecker } from './language';
import { logicChecker } from './logic';
import { memoryChecker } from './memory';
import { numericChecker } from './numeric';
import { patternsChecker } from './patterns';
import { speedChecker } from './speed';

export const CHECKERS = {
  memory: memoryChecker,
  logic: logicChecker,
  attention: attentionChecker,
  speed: speedChecker,
  numeric: numericChecker,
  language: languageChecker,
  patterns: patternsChecker,
  flexibility: flexibilityChecker,
};
