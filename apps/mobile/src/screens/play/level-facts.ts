import type { TFunction } from 'i18next';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';

import { CHALLENGES } from '@/challenges/catalog';
import { getLevelConfig } from '@/modes/level-config';
import type { LevelRef } from '@/rules/categories';
import type { CountdownFact } from '@/runner/countdown';

function describeTimeLimit(timeLimitMs: number | null, relaxed: boolean, t: TFunction): string {
  if (timeLimitMs === null) return t('play.noTimeLimit') + (relaxed ? ` · ${t('settings.relaxed')}` : '');
  return t(relaxed ? 'play.relaxedTimeLimit' : 'play.timeLimit', { seconds: timeLimitMs / 1000 });
}

/** Lists a level's time limit at the given pace, and what is new in it. */
export function listLevelFacts(
  { categoryId, level }: LevelRef,
  relaxed: boolean,
  t: TFunction,
): CountdownFact[] {
  const challenge = CHALLENGES[categoryId];
  const { timeLimitMs } = getLevelConfig(challenge, level, relaxed);
  const change = level > 1 && challenge.describeLevelChange(level, t);
  return [
    {
      icon: Sparkles,
      text: change ? t('play.levelChange', { change }) : t(`categories.${categoryId}.tagline`),
    },
    { icon: Timer, text: describeTimeLimit(timeLimitMs, relaxed, t) },
  ];
}
