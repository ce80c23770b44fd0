import type { ReactNode } from 'react';

import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { countPlays } from '@/rules/levels';
import { useAppSelector } from '@/state/hooks';
import { selectAchievements, selectLevels, selectTotalPoints } from '@/state/records';

import { Fact, FactList } from './fact-list';

/** The progress that an export saves, or that a reset erases. */
export function PlayerFacts(): ReactNode {
  const { t } = useTranslation();
  const { number } = useLocale();
  const sessionCount = countPlays(useAppSelector(selectLevels));
  const totalPoints = useAppSelector(selectTotalPoints);
  const achievementCount = Object.keys(useAppSelector(selectAchievements)).length;
  return (
    <FactList>
      <Fact label={t('storage.facts.sessions')} value={number(sessionCount)} />
      <Fact label={t('storage.facts.points')} value={number(totalPoints)} />
      <Fact label={t('storage.facts.achievements')} value={number(achievementCount)} />
    </FactList>
  );
}
