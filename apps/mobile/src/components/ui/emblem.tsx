import type { ReactNode } from 'react';
import { Image } from 'react-native';

import type { AchievementId } from '@/rules/achievements';
import type { RankId } from '@/rules/ranks';

// Each image is a module, so it is required on first use and not at launch.
type ImageLoader = () => number;

const RANK_IMAGES: Record<RankId, ImageLoader> = {
  novice: () => require('../../../assets/images/ranks/novice.png'),
  apprentice: () => require('../../../assets/images/ranks/apprentice.png'),
  adept: () => require('../../../assets/images/ranks/adept.png'),
  expert: () => require('../../../assets/images/ranks/expert.png'),
  master: () => require('../../../assets/images/ranks/master.png'),
  grandmaster: () => require('../../../assets/images/ranks/grandmaster.png'),
};

const BADGE_IMAGES: Record<AchievementId, Record<'earned' | 'locked', ImageLoader>> = {
  firstSession: {
    earned: () => require('../../../assets/images/badges/firstSession.png'),
    locked: () => require('../../../assets/images/badges/firstSession-locked.png'),
  },
  firstPerfect: {
    earned: () => require('../../../assets/images/badges/firstPerfect.png'),
    locked: () => require('../../../assets/images/badges/firstPerfect-locked.png'),
  },
  levelFive: {
    earned: () => require('../../../assets/images/badges/levelFive.png'),
    locked: () => require('../../../assets/images/badges/levelFive-locked.png'),
  },
  levelTen: {
    earned: () => require('../../../assets/images/badges/levelTen.png'),
    locked: () => require('../../../assets/images/badges/levelTen-locked.png'),
  },
  allCategories: {
    earned: () => require('../../../assets/images/badges/allCategories.png'),
    locked: () => require('../../../assets/images/badges/allCategories-locked.png'),
  },
  streak3: {
    earned: () => require('../../../assets/images/badges/streak3.png'),
    locked: () => require('../../../assets/images/badges/streak3-locked.png'),
  },
  streak7: {
    earned: () => require('../../../assets/images/badges/streak7.png'),
    locked: () => require('../../../assets/images/badges/streak7-locked.png'),
  },
  points1k: {
    earned: () => require('../../../assets/images/badges/points1k.png'),
    locked: () => require('../../../assets/images/badges/points1k-locked.png'),
  },
  points10k: {
    earned: () => require('../../../assets/images/badges/points10k.png'),
    locked: () => require('../../../assets/images/badges/points10k-locked.png'),
  },
  sessions50: {
    earned: () => require('../../../assets/images/badges/sessions50.png'),
    locked: () => require('../../../assets/images/badges/sessions50-locked.png'),
  },
  allLevels: {
    earned: () => require('../../../assets/images/badges/allLevels.png'),
    locked: () => require('../../../assets/images/badges/allLevels-locked.png'),
  },
};

function EmblemImage({ source, size }: { source: number; size: number }): ReactNode {
  return <Image aria-hidden source={source} fadeDuration={0} style={{ width: size, height: size }} />;
}

export function RankEmblem({ rankId, size }: { rankId: RankId; size: number }): ReactNode {
  return <EmblemImage source={RANK_IMAGES[rankId]()} size={size} />;
}

interface AchievementEmblemProps {
  achievementId: AchievementId;
  isEarned: boolean;
  size: number;
}

export function AchievementEmblem({ achievementId, isEarned, size }: AchievementEmblemProps): ReactNode {
  return <EmblemImage source={BADGE_IMAGES[achievementId][isEarned ? 'earned' : 'locked']()} size={size} />;
}
