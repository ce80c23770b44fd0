import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { CoverPage } from '@/components/cover-page';
import { Deferred } from '@/components/deferred';
import { Button } from '@/components/ui/button';
import { useTranslation } from '@/i18n/use-translation';
import { LEVEL_NUMBERS } from '@/rules/categories';
import { accessTo, highestPlayable, playedIn, progressAt } from '@/rules/levels';
import { selectIsPremium } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { selectLevels } from '@/state/records';

import { categoryRoute, type InCategory } from '../category-route';
import { RestoreButton } from '../paywall/restore-button';
import { CategoryHeader } from './category-header';
import { LevelRow } from './level-row';
import { ModeLinks } from './mode-links';

function LockedGameActions({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  // Sessions of a locked game were imported, most likely by an owner on a new device.
  const hasSessions = playedIn(useAppSelector(selectLevels), categoryId).length > 0;
  return (
    <>
      <Button
        testID="try-free"
        icon={Play}
        label={t('category.tryFree')}
        onPress={() => router.navigate(`/how-to-play/${categoryId}`)}
      />
      <Button compact tone="soft" label={t('howTo.unlock')} onPress={() => router.navigate('/paywall')} />
      {hasSessions && <RestoreButton />}
    </>
  );
}

function getMinRowOffset(rowIndex: number): number {
  return 250 + 73 * rowIndex;
}

function LevelList({ categoryId }: InCategory): ReactNode {
  const levels = useAppSelector(selectLevels);
  const isPremium = useAppSelector(selectIsPremium);
  const isRelaxed = useAppSelector((state) => state.settings.relaxed);
  const highestLevel = highestPlayable(levels, isPremium, categoryId);
  return (
    <CoverPage categoryId={categoryId} header={<CategoryHeader categoryId={categoryId} />}>
      {highestLevel > 0 ? (
        <ModeLinks categoryId={categoryId} />
      ) : (
        <LockedGameActions categoryId={categoryId} />
      )}
      {LEVEL_NUMBERS.map((level) => (
        <Deferred key={level} minOffset={getMinRowOffset(level - 1)}>
          <LevelRow
            categoryId={categoryId}
            level={level}
            access={accessTo(levels, isPremium, { categoryId, level })}
            bestAccuracy={progressAt(levels, { categoryId, level })?.bestAccuracy}
            isRelaxed={isRelaxed}
            isHighestPlayable={level === highestLevel}
          />
        </Deferred>
      ))}
    </CoverPage>
  );
}

export const Category = categoryRoute(LevelList);
