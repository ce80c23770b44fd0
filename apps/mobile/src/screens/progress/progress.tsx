import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Deferred } from '@/components/deferred';
import { layout } from '@/components/layout';
import { Metric, MetricRow } from '@/components/metric';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import { StarCount } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { useTranslation } from '@/i18n/use-translation';
import { sum } from '@/rules/arithmetic';
import { CATEGORY_IDS } from '@/rules/categories';
import { countPlays } from '@/rules/levels';
import { countCategoryStars, STARS_PER_CATEGORY } from '@/rules/stars';
import { useAppSelector } from '@/state/hooks';
import { selectLevels, selectLongestStreak, selectStreak, selectTotalPoints } from '@/state/records';

import { useToday } from '../use-today';
import { DailyChart } from './daily-chart';
import { GameList } from './game-list';
import { RankLadder } from './rank-ladder';
import { SkillWheel } from './skill-wheel';

function Overview(): ReactNode {
  const { t } = useTranslation();
  const { number } = useLocale();
  const today = useToday();
  const totalPoints = useAppSelector(selectTotalPoints);
  const streakLength = useAppSelector((state) => selectStreak(state, today));
  const longestStreak = useAppSelector(selectLongestStreak);
  return (
    <>
      <MetricRow>
        <Metric testID="points-total" label={t('progress.totalPoints')} value={number(totalPoints)} />
        <Metric
          testID="streak"
          label={t('common.streak')}
          value={t('common.days', { count: streakLength })}
          note={t('progress.longestStreak', { count: longestStreak })}
        />
      </MetricRow>
      <DailyChart today={today} />
      <Deferred minOffset={340}>
        <SkillWheel today={today} />
      </Deferred>
      <Deferred minOffset={700}>
        <GameList today={today} />
      </Deferred>
      <Deferred minOffset={1400}>
        <RankLadder />
      </Deferred>
    </>
  );
}

export function Progress(): ReactNode {
  const { t } = useTranslation();
  const levels = useAppSelector(selectLevels);
  const hasPlayed = countPlays(levels) > 0;
  const starCount = sum(CATEGORY_IDS.map((categoryId) => countCategoryStars(levels, categoryId)));
  return (
    <Page inTabs>
      <View style={layout.spread}>
        <Text role="heading" variant="title">
          {t('tabs.progress')}
        </Text>
        {hasPlayed && (
          <StarCount
            earned={starCount}
            total={STARS_PER_CATEGORY * CATEGORY_IDS.length}
            showsTotal
            color="ink"
          />
        )}
      </View>
      {hasPlayed ? (
        <Overview />
      ) : (
        <Notice icon={ChartColumn} title={t('progress.empty')} body={t('progress.emptyBody')}>
          <Button label={t('home.startWithMemory')} onPress={() => router.navigate('/play/memory/1')} />
        </Notice>
      )}
    </Page>
  );
}
