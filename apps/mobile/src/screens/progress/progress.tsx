import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Deferred } from '@/components/deferred';
import { Figure } from '@/components/figure';
import { layout } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/use-locale';
import { countPlays } from '@/rules/levels';
import { useAppSelector } from '@/state/hooks';
import { selectTotalPoints } from '@/state/records';

import { useToday } from '../use-today';
import { Bests } from './bests';
import { DailyChart } from './daily-chart';
import { RankLadder } from './rank-ladder';
import { SkillWheel } from './skill-wheel';
import { StreakFigure } from './streak-figure';

function Overview(): ReactNode {
  const { t } = useTranslation();
  const { number } = useLocale();
  const today = useToday();
  const totalPoints = useAppSelector(selectTotalPoints);
  return (
    <>
      <View style={layout.wrap}>
        <Figure testID="points-total" label={t('progress.totalPoints')} value={number(totalPoints)} />
        <StreakFigure today={today} />
      </View>
      <DailyChart today={today} />
      <SkillWheel />
      <Deferred>
        <Bests />
        <RankLadder />
      </Deferred>
    </>
  );
}

export function Progress(): ReactNode {
  const { t } = useTranslation();
  const hasPlayed = useAppSelector((state) => countPlays(state.records.levels) > 0);
  return (
    <Page inTabs>
      <Text role="heading" variant="title">
        {t('tabs.progress')}
      </Text>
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
