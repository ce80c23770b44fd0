import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow, RowGroup } from '@/components/icon-row';
import { RANKS } from '@/rules/ranks';
import { useAppSelector } from '@/state/hooks';
import { selectRank } from '@/state/records';

const RUNGS = {
  behind: { icon: Check, color: 'good', note: 'progress.reached' },
  current: { icon: Medal, color: 'brand', note: 'progress.yourRank' },
  ahead: { icon: Lock, color: 'muted', note: null },
} as const;

export function RankLadder(): ReactNode {
  const { t } = useTranslation();
  const standing = useAppSelector(selectRank);
  const reached = RANKS.findIndex(({ id }) => id === standing.id);
  return (
    <RowGroup title={t('progress.ranks')}>
      {RANKS.map(({ id, from }, index) => {
        const { icon, color, note } =
          RUNGS[index < reached ? 'behind' : index === reached ? 'current' : 'ahead'];
        const points = t('common.points', { count: from });
        return (
          <IconRow
            key={id}
            icon={icon}
            color={color}
            title={t(`ranks.${id}`)}
            detail={note ? `${points} · ${t(note)}` : points}
          />
        );
      })}
    </RowGroup>
  );
}
