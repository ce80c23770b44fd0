import type { TFunction } from 'i18next';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { layout } from '@/components/layout';
import { leaveScreen } from '@/components/top-bar';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { createPracticeMode, type PracticeRange } from '@/modes/practice';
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

function listPracticeFacts(hasHints: boolean, maxLevel: number, t: TFunction): CountdownFact[] {
  return [
    { icon: Dumbbell, text: t('practice.pitch') },
    ...(hasHints ? [{ icon: Lightbulb, text: t('practice.hintRule') }] : []),
    ...(maxLevel < TOP_LEVEL ? [{ icon: Lock, text: t('practice.freeLimit', { level: maxLevel }) }] : []),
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

interface PracticeRunProps extends InCategory, PracticeRange {
  onFinish(outcome: PracticeOutcome): void;
}

export function PracticeRun({ categoryId, startLevel, maxLevel, onFinish }: PracticeRunProps): ReactNode {
  const { t } = useTranslation();
  const isFreeLimit = (level: number): boolean => level === maxLevel && maxLevel < TOP_LEVEL;
  const run = useGameRun({
    categoryId,
    createMode: (context) => createPracticeMode(context, { startLevel, maxLevel }),
    onFinish({ attempts, round: { level } }) {
      if (attempts.length === 0) leaveScreen();
      else onFinish({ categoryId, level, attempts, isAtFreeLimit: isFreeLimit(level) });
    },
  });
  const level = useRunState(run, ({ round }) => round.level);
  const hasHints = CHALLENGES[categoryId].countHints !== undefined;

  return (
    <SessionLayout
      categoryId={categoryId}
      run={run}
      title={t('practice.gameTitle', { category: t(`categories.${categoryId}.name`) })}
      facts={listPracticeFacts(hasHints, maxLevel, t)}
      progress={<LevelMeter categoryId={categoryId} level={level} />}
      actions={<PracticeActions run={run} hasHints={hasHints} />}
      note={isFreeLimit(level) ? t('practice.freeLimitShort', { level }) : undefined}
      pauseOptions={{ note: t('practice.unscored'), quitLabel: t('practice.finish'), onQuit: run.finish }}
    />
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.xs },
});
