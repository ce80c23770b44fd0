import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Card } from '@/components/ui/card';
import { CategoryCover } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import { CATEGORY_IDS } from '@/rules/categories';
import type { DayKey } from '@/rules/dates';
import { bestIn } from '@/rules/levels';
import { useAppSelector } from '@/state/hooks';
import { selectRating } from '@/state/records';
import { radius, space } from '@/theme/tokens';

import type { InCategory } from '../category-route';
import { useRatingFormat } from '../use-rating-format';

function GameRow({ categoryId, today }: InCategory & { today: DayKey }): ReactNode {
  const { t } = useTranslation();
  const formatRating = useRatingFormat();
  const isNarrow = useIsNarrow();
  const best = useAppSelector((state) => bestIn(state.records.levels, categoryId));
  const rating = useAppSelector((state) => selectRating(state, categoryId, today));
  return (
    <Card
      testID={`best-${categoryId}`}
      style={[layout.row, styles.row]}
      onPress={() => router.navigate(`/trend/${categoryId}`)}
    >
      {!isNarrow && <CategoryCover categoryId={categoryId} style={styles.cover} />}
      <View style={layout.fill}>
        <Text variant="label">{t(`categories.${categoryId}.name`)}</Text>
        {rating !== null && (
          <Text variant="caption" bold color={categoryId}>
            {t('trends.rating', { rating: formatRating(rating) })}
          </Text>
        )}
        <Text variant="micro" color="muted">
          {best
            ? t('progress.best', {
                points: t('common.points', { count: best.bestPoints }),
                level: best.level,
                accuracy: best.bestAccuracy,
              })
            : t('progress.notPlayed')}
        </Text>
      </View>
      {!isNarrow && <Icon icon="chevron-right" color="muted" size={18} directional />}
    </Card>
  );
}

/** Each game's rating and personal best, as a link to its trend page. */
export function GameList({ today }: { today: DayKey }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="heading" style={styles.heading}>
        {t('progress.bests')}
      </Text>
      {CATEGORY_IDS.map((categoryId) => (
        <GameRow key={categoryId} categoryId={categoryId} today={today} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  row: { padding: space.md },
  cover: { width: 72, height: 52, borderRadius: radius.sm },
});
