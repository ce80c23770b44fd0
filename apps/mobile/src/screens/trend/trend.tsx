import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryHeading } from '@/components/category-heading';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Button } from '@/components/ui/button';
import { TopBar } from '@/components/top-bar';

import { categoryRoute, type InCategory } from '../category-route';
import { useLatestSessions } from '../use-latest-sessions';
import { Comparison } from './comparison';
import { OverTime } from './over-time';
import { RecentList } from './recent-list';

function Findings({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  const { sessions, failed, retry } = useLatestSessions(categoryId);
  if (failed) {
    return (
      <Notice icon={TriangleAlert} title={t('trends.failed')}>
        <Button label={t('common.tryAgain')} onPress={retry} />
      </Notice>
    );
  }
  if (!sessions) return null;
  if (sessions.length === 0)
    return <Notice icon={ChartLine} title={t('progress.notPlayed')} body={t('trends.emptyBody')} />;
  return (
    <>
      <Comparison sessions={sessions} />
      <OverTime sessions={sessions} />
      <RecentList sessions={sessions} />
    </>
  );
}

function CategoryTrend({ categoryId }: InCategory): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <TopBar>
        <Button
          compact
          tone="soft"
          label={t('trends.levels')}
          onPress={() => router.navigate(`/category/${categoryId}`)}
        />
      </TopBar>
      <CategoryHeading categoryId={categoryId} />
      <Findings categoryId={categoryId} />
    </Page>
  );
}

export const Trend = categoryRoute(CategoryTrend);
