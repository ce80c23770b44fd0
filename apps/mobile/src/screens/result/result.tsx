import { router } from 'expo-router';
import SearchCheck from 'lucide-react-native/icons/search-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoverPage } from '@/components/cover-page';
import { layout } from '@/components/layout';
import { Page } from '@/components/page';
import { IconTile } from '@/components/ui/icon';
import { RowCard } from '@/components/ui/row-card';
import { useTranslation } from '@/i18n/use-translation';
import { isPass } from '@/rules/session';
import { TrialBar } from '@/runner/trial-bar';
import { useAppSelector } from '@/state/hooks';
import type { LastResult } from '@/state/last-result';
import { useWindowClass } from '@/theme/window-class';

import { PracticeLink, SessionTip } from './failure-help';
import { MetricsCard } from './metrics-card';
import { Milestones } from './milestones';
import { NoResult } from './no-result';
import { RankCard } from './rank-card';
import { ResultButtons } from './result-buttons';
import { FreeGameSuggestion, NewAchievements, NextLevelPreview } from './rewards';
import { ScoreHeader } from './score-header';
import { useResultSounds } from './use-result-sounds';

function ResultPage({ result }: { result: LastResult }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useWindowClass();
  const { session, gains, attempts } = result;
  const { categoryId, level } = session;
  const misses = attempts.filter(({ correct }) => !correct);
  useResultSounds(result);

  const header = <ScoreHeader result={result} />;
  const footer = <ResultButtons session={session} misses={misses} />;
  const metrics = <MetricsCard result={result} />;
  // A small window shows it first, to keep it above the fold.
  const reviewLink = misses.length > 0 && (
    <RowCard
      testID="review"
      picture={<IconTile icon={SearchCheck} color={categoryId} />}
      title={t('result.review', { count: misses.length })}
      onPress={() => router.navigate('/review')}
    />
  );

  if (isPass(session.accuracy)) {
    return (
      <CoverPage categoryId={categoryId} header={header} footer={footer}>
        {isCompact && reviewLink}
        <Milestones result={result} />
        <FreeGameSuggestion result={result} />
        {metrics}
        {!gains.newRank && <RankCard totalPoints={gains.totalPoints} earnedPoints={session.points} />}
        <NextLevelPreview result={result} />
        {!isCompact && reviewLink}
        <NewAchievements ids={gains.achievements} />
      </CoverPage>
    );
  }
  return (
    <Page footer={footer}>
      {header}
      <View style={layout.row}>
        <TrialBar results={attempts.map(({ correct }) => correct)} total={session.total} hue={categoryId} />
      </View>
      {isCompact ? reviewLink : metrics}
      <SessionTip categoryId={categoryId} misses={misses} />
      {isCompact ? metrics : reviewLink}
      <PracticeLink categoryId={categoryId} level={level} />
      <Milestones result={result} />
      <NewAchievements ids={gains.achievements} />
    </Page>
  );
}

export function Result(): ReactNode {
  const result = useAppSelector((state) => state.lastResult);
  return result ? <ResultPage key={result.session.id} result={result} /> : <NoResult />;
}
