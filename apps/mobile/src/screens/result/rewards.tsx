import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { Appear } from '@/components/appear';
import { CategoryCover } from '@/components/ui/cover';
import { AchievementEmblem } from '@/components/ui/emblem';
import { RowCard } from '@/components/ui/row-card';
import { useTranslation } from '@/i18n/use-translation';
import type { AchievementId } from '@/rules/achievements';
import { freeMaxLevel, TOP_LEVEL } from '@/rules/categories';
import { highestPassed } from '@/rules/levels';
import { selectIsPremium } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import type { LastResult } from '@/state/last-result';
import { selectLevels } from '@/state/records';
import { radius } from '@/theme/tokens';

const FIRST_EMBLEM_DELAY_MS = 600;
const EMBLEM_INTERVAL_MS = 120;

export function NewAchievements({ ids }: { ids: AchievementId[] }): ReactNode {
  const { t } = useTranslation();
  return ids.map((id, index) => (
    <RowCard
      key={id}
      title={t(`achievements.${id}.name`)}
      detail={t('result.achievement')}
      picture={
        <Appear fromScale={0.2} delayMs={FIRST_EMBLEM_DELAY_MS + index * EMBLEM_INTERVAL_MS}>
          <AchievementEmblem achievementId={id} isEarned size={48} />
        </Appear>
      }
    />
  ));
}

/** Previews the level that a pass unlocked, or Endless. A first pass of the last level is a milestone instead. */
export function NextLevelPreview({ result: { session, gains } }: { result: LastResult }): ReactNode {
  const { t } = useTranslation();
  const { categoryId, level } = session;
  const cover = <CategoryCover categoryId={categoryId} style={styles.cover} />;
  if (level === TOP_LEVEL) {
    return (
      !gains.completed && (
        <RowCard picture={cover} title={t('result.categoryComplete')} detail={t('result.tryEndless')} />
      )
    );
  }
  return (
    <RowCard
      picture={cover}
      title={t('result.unlocked', { level: level + 1 })}
      detail={CHALLENGES[categoryId].describeLevelChange(level + 1, t)}
    />
  );
}

/** Points a free player who has passed Memory's free levels to Logic's. */
export function FreeGameSuggestion({ result: { session } }: { result: LastResult }): ReactNode {
  const { t } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const hasFreeLogicLevel = useAppSelector(
    (state) => highestPassed(selectLevels(state), 'logic') < freeMaxLevel('logic'),
  );
  const isLastFreeMemoryLevel = session.categoryId === 'memory' && session.level === freeMaxLevel('memory');
  if (isPremium || !hasFreeLogicLevel || !isLastFreeMemoryLevel) return null;
  return (
    <RowCard
      picture={<CategoryCover categoryId="logic" style={styles.cover} />}
      title={t('result.logicIsFree')}
      detail={t('categories.logic.tagline')}
      onPress={() => router.replace('/category/logic')}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: 72, height: 48, borderRadius: radius.sm },
});
