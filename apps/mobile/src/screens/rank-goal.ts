import type { TFunction } from 'i18next';

import type { RankStanding } from '@/rules/ranks';

/** Returns "350 to Expert", or "Top rank". */
export function formatRankGoal(t: TFunction, { next }: RankStanding): string {
  return next
    ? t('home.toNextRank', { points: next.pointsToGo, rank: t(`ranks.${next.id}`) })
    : t('home.topRank');
}
