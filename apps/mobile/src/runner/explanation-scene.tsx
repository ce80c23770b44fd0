import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Challenge } from '@/challenges/challenge';
import { layout } from '@/components/layout';
import { Button } from '@/components/ui/button';
import { useTranslation } from '@/i18n/use-translation';
import { space } from '@/theme/tokens';

import type { Run } from './run';
import { Solution } from './solution';
import { useRunState } from './use-run';

interface ExplanationSceneProps {
  challenge: Challenge;
  run: Run;
  /** Whether another button on the screen is the main action. */
  isSecondary?: boolean;
}

/** The solution of the last trial, which stays until the player presses Next. */
export function ExplanationScene({ challenge, run, isSecondary }: ExplanationSceneProps): ReactNode {
  const { t } = useTranslation();
  const { trial, answer, correct } = useRunState(run, ({ attempts }) => attempts[attempts.length - 1]);
  const title = t(correct ? 'howTo.gotIt' : answer === null ? 'play.late' : 'howTo.notQuite');
  return (
    <View style={[layout.fill, styles.scene]}>
      <ScrollView tabIndex={0}>
        <Solution challenge={challenge} title={title} trial={trial} answer={answer} />
      </ScrollView>
      <Button
        testID="next"
        multiTouch
        tone={isSecondary ? 'soft' : 'primary'}
        compact={isSecondary}
        label={t('common.next')}
        onPress={run.closeExplanation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { gap: space.sm },
});
