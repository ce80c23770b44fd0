import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Appear } from '@/components/appear';
import { Card } from '@/components/ui/card';
import { CategoryCover } from '@/components/ui/cover';
import { RankEmblem } from '@/components/ui/emblem';
import { getGradientStyle } from '@/components/ui/gradient';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { CATEGORY_IDS } from '@/rules/categories';
import { getRank } from '@/rules/ranks';
import type { LastResult } from '@/state/last-result';
import { withOpacity } from '@/theme/colors';
import { GOLD, radius, space } from '@/theme/tokens';

import { formatRankGoal } from '../rank-goal';

const GLOW = getGradientStyle(
  `radial-gradient(circle at 50% 28%, ${withOpacity(GOLD, 0.5)}, ${withOpacity(GOLD, 0)} 45%)`,
);

interface MilestoneCardProps {
  caption: string;
  title: string;
  detail: string;
  children: ReactNode;
}

function MilestoneCard({ caption, title, detail, children }: MilestoneCardProps): ReactNode {
  return (
    <Card testID="milestone" accessible fill="warnTint" style={[styles.card, GLOW]}>
      <Appear fromScale={0.2} delayMs={600} durationMs={400}>
        <View style={styles.artwork}>{children}</View>
      </Appear>
      <Text variant="caption" bold color="warn" align="center">
        {caption}
      </Text>
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {detail}
      </Text>
    </Card>
  );
}

/** A card for each of the rare outcomes: the 80th level, a finished game and a new rank. */
export function Milestones({ result: { session, gains } }: { result: LastResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {gains.completed === 'allCategories' && (
        <MilestoneCard
          caption={t('result.categoryComplete')}
          title={t('result.allComplete')}
          detail={t('result.allCompleteDetail')}
        >
          {CATEGORY_IDS.map((categoryId) => (
            <CategoryCover key={categoryId} categoryId={categoryId} style={styles.smallCover} />
          ))}
        </MilestoneCard>
      )}
      {gains.completed === 'category' && (
        <MilestoneCard
          caption={t('result.categoryComplete')}
          title={t(`categories.${session.categoryId}.name`)}
          detail={t('result.categoryCompleteDetail')}
        >
          <CategoryCover categoryId={session.categoryId} style={styles.largeCover} />
        </MilestoneCard>
      )}
      {gains.newRank && (
        <MilestoneCard
          caption={t('result.newRank')}
          title={t(`ranks.${gains.newRank}`)}
          detail={formatRankGoal(t, getRank(gains.totalPoints))}
        >
          <RankEmblem rankId={gains.newRank} size={80} />
        </MilestoneCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.md, borderWidth: 2, borderColor: GOLD },
  artwork: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.xs,
    marginBottom: space.sm,
  },
  smallCover: { width: '22%', aspectRatio: 1.6, borderRadius: space.sm },
  largeCover: { width: 128, height: 80, borderRadius: radius.sm },
});
