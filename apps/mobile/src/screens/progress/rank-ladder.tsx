import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { RankEmblem } from '@/components/ui/emblem';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import { getRank, RANKS, type RankId } from '@/rules/ranks';
import { useAppSelector } from '@/state/hooks';
import { selectTotalPoints } from '@/state/records';
import { space } from '@/theme/tokens';

import { formatRankGoal } from '../rank-goal';

interface RankRowProps {
  rankId: RankId;
  minPoints: number;
  totalPoints: number;
}

function RankRow({ rankId, minPoints, totalPoints }: RankRowProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const currentRank = getRank(totalPoints);
  const isCurrent = rankId === currentRank.id;
  const isReached = totalPoints >= minPoints;
  return (
    <View testID={`rank-${rankId}`} accessible style={!isNarrow && layout.row}>
      <View style={!isReached && styles.unreached}>
        <RankEmblem rankId={rankId} size={48} />
      </View>
      <View style={[!isNarrow && layout.fill, styles.details]}>
        <View style={layout.spread}>
          <View style={layout.shrink}>
            <Text variant="label">{t(`ranks.${rankId}`)}</Text>
            <Text variant="caption" color="muted">
              {t('common.points', { count: minPoints })}
            </Text>
          </View>
          {isCurrent && <Tag label={t('progress.yourRank')} color="onBrand" fill="brand" />}
          {isReached && !isCurrent && <Tag label={t('progress.reached')} color="good" />}
        </View>
        {isCurrent && currentRank.next && (
          <>
            <ProgressBar fraction={currentRank.fraction} />
            <Text variant="micro" color="muted">
              {formatRankGoal(t, currentRank)}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

export function RankLadder(): ReactNode {
  const { t } = useTranslation();
  const totalPoints = useAppSelector(selectTotalPoints);
  return (
    <>
      <Text role="heading" variant="heading" style={styles.heading}>
        {t('progress.ranks')}
      </Text>
      <Card>
        {RANKS.map(({ id, from }) => (
          <RankRow key={id} rankId={id} minPoints={from} totalPoints={totalPoints} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  details: { gap: space.xs },
  unreached: { opacity: 0.35 },
});
