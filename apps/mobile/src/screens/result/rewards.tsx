import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Appear } from '@/components/appear';
import { IconRow, RowGroup } from '@/components/icon-row';
import type { Gains } from '@/rules/gains';

import { ACHIEVEMENT_ICONS } from '../achievements/icons';
import { RING_FILL_MS } from './score-ring';

const STAGGER_MS = 140;

/** A new rank and new achievements, each arriving a moment after the last. */
export function Rewards({ gains: { newRank, achievements } }: { gains: Gains }): ReactNode {
  const { t } = useTranslation();
  const rewards = [
    ...(newRank ? [{ icon: Medal, title: t(`ranks.${newRank}`), detail: t('result.newRank') }] : []),
    ...achievements.map((id) => ({
      icon: ACHIEVEMENT_ICONS[id],
      title: t(`achievements.${id}.name`),
      detail: t('result.achievement'),
    })),
  ];
  return rewards.map((reward, index) => (
    <Appear key={reward.title} delayMs={RING_FILL_MS + index * STAGGER_MS}>
      <RowGroup>
        <IconRow color="warn" {...reward} />
      </RowGroup>
    </Appear>
  ));
}
