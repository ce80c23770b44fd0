import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CHALLENGES } from '@/challenges/catalog';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { createTutorialMode } from '@/modes/tutorial';
import { ExplanationScene } from '@/runner/explanation-scene';
import { LiveStage } from '@/runner/live-stage';
import { useRunState } from '@/runner/use-run';
import { VERDICT_HEIGHT, VerdictBadge } from '@/runner/verdict-badge';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

import type { InCategory } from '../category-route';
import { useGameRun } from '../use-game-run';

/** Every stage fits this height, so the rule scrolls before the stage gets less. */
const MIN_STAGE_HEIGHT = 330;

export function Example({ categoryId, showsRule }: InCategory & { showsRule: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isCompact, sizeScale } = useWindowClass();
  const challenge = CHALLENGES[categoryId];
  const run = useGameRun({ categoryId, createMode: createTutorialMode });
  const isExplaining = useRunState(run, ({ scene }) => scene === 'explanation');

  return (
    <>
      <View testID="example" style={[layout.fill, isExplaining && layout.hidden]}>
        {showsRule && (
          <ScrollView tabIndex={0} style={styles.rule}>
            <Text variant={isCompact ? 'caption' : 'body'}>{t(`categories.${categoryId}.rule`)}</Text>
          </ScrollView>
        )}
        <View
          style={[layout.centered, { height: VERDICT_HEIGHT * sizeScale }, !isCompact && styles.spacedStatus]}
        >
          <VerdictBadge run={run}>
            <Text variant={isCompact ? 'micro' : 'caption'} color="muted" align="center" maxScale={1}>
              {t('howTo.example')}
            </Text>
          </VerdictBadge>
        </View>
        <View style={showsRule ? styles.stageBelowRule : layout.fill}>
          <View style={StyleSheet.absoluteFill}>
            <LiveStage challenge={challenge} run={run} />
          </View>
        </View>
      </View>
      {isExplaining && <ExplanationScene challenge={challenge} run={run} isSecondary />}
    </>
  );
}

const styles = StyleSheet.create({
  rule: { flexGrow: 0 },
  spacedStatus: { marginVertical: space.sm },
  stageBelowRule: { flexGrow: 1, height: MIN_STAGE_HEIGHT },
});
