import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/layout';
import { LevelPips } from '@/components/level-pips';
import { leaveScreen } from '@/components/top-bar';
import { Text } from '@/components/ui/text';
import { Arena } from '@/runner/arena';
import { practiceScript } from '@/runner/scripts';
import { tally } from '@/runner/tally';
import { useRun } from '@/runner/use-run';
import { space } from '@/theme/tokens';

import type { InCategory } from '../category-route';
import { useRunPreferences } from '../use-run-preferences';
import type { PracticeOutcome } from './practice-summary';

interface PracticeRunProps extends InCategory {
  ceiling: number;
  onFinish(outcome: PracticeOutcome): void;
}

export function PracticeRun({ categoryId, ceiling, onFinish }: PracticeRunProps): ReactNode {
  const { t } = useTranslation();
  const challenge = CHALLENGES[categoryId];
  const [run, state] = useRun(challenge, useRunPreferences(), (dealer) => practiceScript(dealer, ceiling));
  const { level } = state.round;

  const finish = (): void => {
    if (state.attempts.length === 0) leaveScreen();
    else onFinish({ categoryId, level, ...tally(challenge, state.attempts) });
  };

  return (
    <Arena
      challenge={challenge}
      run={run}
      state={state}
      hue={categoryId}
      caption={t('practice.unscored')}
      wayOut={{ label: t('practice.finish'), note: t('practice.unscored'), onPress: finish }}
    >
      <View style={[layout.fill, styles.level]}>
        <Text testID="practice-level" variant="caption" bold maxScale={1.3}>
          {t('common.level', { level })}
        </Text>
        <LevelPips categoryId={categoryId} level={level} />
      </View>
      <IconButton testID="finish" icon={Flag} label={t('practice.finish')} onPress={finish} />
    </Arena>
  );
}

const styles = StyleSheet.create({
  level: { gap: space.xs },
});
