import type { TFunction } from 'i18next';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { layout } from '@/components/layout';
import { leaveScreen } from '@/components/top-bar';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { createPracticeMode } from '@/modes/practice';
import { TOP_LEVEL, type LevelRef } from '@/rules/categories';
import type { CountdownFact } from '@/runner/countdown';
import { SessionLayout } from '@/runner/session-layout';
import { useRunState } from '@/runner/use-run';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { InCategory } from '../category-route';
import { useGameRun } from '../use-game-run';
import { PracticeActions } from './practice-actions';
import type { PracticeOutcome } from './practice-summary';

function listPracticeFacts(hasHints: boolean, freeLimit: number | null, t: TFunction): CountdownFact[] {
  return [
    { icon: Dumbbell, text: t('practice.pitch') },
    ...(hasHints ? [{ icon: Lightbulb, text: t('practice.hintRule') }] : []),
    ...(freeLimit ? [{ icon: Lock, text: t('practice.freeLimit', { level: freeLimit }) }] : []),
  ];
}

function LevelMeter({ categoryId, level }: LevelRef): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  return (
    <View style={isShort ? layout.row : styles.meter}>
      <Text testID="practice-level" variant="caption" bold maxScale={1.1}>
        {t('common.level', { level })}
      </Text>
      <View style={isShort && layout.fill}>
        <ProgressBar fraction={level / TOP_LEVEL} color={categoryId} />
      </View>
    </View>
  );
}

interface PracticeRunProps extends InCategory {
  title: string;
  startLevel: number;
  /** The highest level of a free player's Practice. Null with premium. */
  freeLimit: number | null;
  onFinish(outcome: PracticeOutcome): void;
}

export function PracticeRun({
  categoryId,
  title,
  startLevel,
  freeLimit,
  onFinish,
}: PracticeRunProps): ReactNode {
  const { t } = useTranslation();
  const run = useGameRun({
    categoryId,
    createMode: (context) => createPracticeMode(context, { startLevel, maxLevel: freeLimit ?? TOP_LEVEL }),
    onFinish({ attempts, round: { level } }) {
      if (attempts.length === 0) leaveScreen();
      else onFinish({ categoryId, level, attempts });
    },
  });
  const level = useRunState(run, ({ round }) => round.level);
  const hasHints = CHALLENGES[categoryId].countHints !== undefined;

  return (
    <SessionLayout
      categoryId={categoryId}
      run={run}
      title={title}
      facts={listPracticeFacts(hasHints, freeLimit, t)}
      progress={<LevelMeter categoryId={categoryId} level={level} />}
      actions={<PracticeActions run={run} hasHints={hasHints} />}
      note={level === freeLimit ? t('practice.freeLimitShort', { level }) : undefined}
      pauseOptions={{ note: t('practice.unscored'), quitLabel: t('practice.finish'), onQuit: run.finish }}
    />
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.xs },
});
