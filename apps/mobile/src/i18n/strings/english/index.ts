import common from './common.json';
import tabs from './tabs.json';
import ranks from './ranks.json';
import home from './home.json';
import category from './category.json';
import howTo from './howTo.json';
import play from './play.json';
import result from './result.json';
import review from './review.json';
import progress from './progress.json';
import achievements from './achievements.json';
import settings from './settings.json';
import problem from './problem.json';
import memory from './memory.json';
import logic from './logic.json';
import attention from './attention.json';
import speed from './speed.json';
import numeric from './numeric.json';
import language from './language.json';
import patterns from './patterns.json';
import flexibility from './flexibility.json';
import practice from './practice.json';
import circuit from './circuit.json';
import trends from './trends.json';
import paywall from './paywall.json';
import storage from './storage.json';
import about from './about.json';
import stars from './stars.json';
import endless from './endless.json';
import privacy from './privacy.json';
import memoryCategory from './categories-memory.json';
import logicCategory from './categories-logic.json';
import attentionCategory from './categories-attention.json';
import speedCategory from './categories-speed.json';
import numericCategory from './categories-numeric.json';
import languageCategory from './categories-language.json';
import patternsCategory from './categories-patterns.json';
import flexibilityCategory from './categories-flexibility.json';

const categories = {
  memory: memoryCategory,
  logic: logicCategory,
  attention: attentionCategory,
  speed: speedCategory,
  numeric: numericCategory,
  language: languageCategory,
  patterns: patternsCategory,
  flexibility: flexibilityCategory,
};

export const english = {
  common,
  tabs,
  categories,
  ranks,
  home,
  category,
  howTo,
  play,
  result,
  review,
  progress,
  achievements,
  settings,
  problem,
  memory,
  logic,
  attention,
  speed,
  numeric,
  language,
  patterns,
  flexibility,
  practice,
  circuit,
  trends,
  paywall,
  storage,
  about,
  stars,
  endless,
  privacy,
};
