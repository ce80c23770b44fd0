import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverPage } from '@/components/cover-page';
import { Deferred } from '@/components/deferred';
import { Notice } from '@/components/notice';
import { TopBar } from '@/components/top-bar';
import { Button } from '@/components/ui/button';
import { CoverIllustration } from '@/components/ui/cover';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useTranslation } from '@/i18n/use-translation';
import { listTrendPoints } from '@/rules/rating-trend';
import { PASS_MARK } from '@/rules/session';
import { useAppSelector } from '@/state/hooks';
import { selectRatings } from '@/state/records';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import { categoryRoute, type InCategory } from '../category-route';
import { useRatingFormat } from '../use-rating-format';
import { useToday } from '../use-today';
import { RecentPlay } from './recent-play';
import { SpanCard } from './span-card';

function TrendHeader({ categoryId, rating }: InCategory & { rating?: number }): ReactNode {
  const { t } = useTranslation();
  const formatRating = useRatingFormat();
  const isNarrow = useIsNarrow();
  const { isCompact } = useWindowClass();
  return (
    <View style={styles.header}>
      <TopBar isOnCover>
        <Button
          compact
          tone="onCover"
          label={t('trends.levels')}
          onPress={() => router.dismissTo(`/category/${categoryId}`)}
        />
      </TopBar>
      <View>
        <Text role="heading" variant={rating === undefined ? 'title' : 'label'} color="onCover">
          {t(`categories.${categoryId}.name`)}
        </Text>
        {rating !== undefined && (
          <Text testID="rating" variant="title" color="onCover">
            {t('trends.rating', { rating: formatRating(rating) })}
          </Text>
        )}
        <View style={styles.columns}>
          <Text variant="caption" color="onCover" style={styles.caption}>
            {rating === undefined
              ? t(`categories.${categoryId}.tagline`)
              : t('trends.ratingMeaning', { mark: PASS_MARK })}
          </Text>
          {!isNarrow && !isCompact && (
            <CoverIllustration categoryId={categoryId} style={styles.illustration} />
          )}
        </View>
      </View>
    </View>
  );
}

function TrendScreen({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const points = listTrendPoints(useAppSelector(selectRatings)[categoryId], today);
  return (
    <CoverPage
      categoryId={categoryId}
      header={<TrendHeader categoryId={categoryId} rating={points.at(-1)?.rating} />}
    >
      {points.length === 0 ? (
        <Notice icon={ChartLine} title={t('progress.notPlayed')} body={t('trends.emptyBody')} />
      ) : (
        <>
          <SpanCard categoryId={categoryId} points={points} today={today} />
          <Deferred minOffset={300}>
            <RecentPlay categoryId={categoryId} points={points} today={today} />
          </Deferred>
        </>
      )}
    </CoverPage>
  );
}

export const Trend = categoryRoute(TrendScreen);

const styles = StyleSheet.create({
  header: { paddingTop: space.md, gap: space.sm },
  columns: { flexDirection: 'row' },
  caption: { flex: 1, paddingTop: space.xs, paddingBottom: space.lg },
  illustration: { width: 112, height: 70, alignSelf: 'flex-end' },
});
