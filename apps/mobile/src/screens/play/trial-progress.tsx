import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Flow } from '@/components/flow';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import type { Run } from '@/runner/run';
import { TrialBar } from '@/runner/trial-bar';
import { useDeferredRunState, useRunState } from '@/runner/use-run';
import { space, type ColorName } from '@/theme/tokens';

interface TrialProgressProps {
  run: Run;
  total: number;
  hue: ColorName;
}

function LiveTrialBar({ run, ...barProps }: TrialProgressProps & { currentIndex: number }): ReactNode {
  const attempts = useDeferredRunState(run, (state) => state.attempts);
  return <TrialBar {...barProps} results={attempts.map(({ correct }) => correct)} />;
}

export function TrialProgress({ run, total, hue }: TrialProgressProps): ReactNode {
  const { t } = useTranslation();
  const current = useRunState(run, ({ attempts, verdict }) => attempts.length + (verdict ? 0 : 1));
  return (
    <View style={[layout.row, styles.row]}>
      <LiveTrialBar run={run} total={total} hue={hue} currentIndex={current - 1} />
      <Flow direction="ltr" accessible role="group" aria-label={t('play.trialOf', { current, total })}>
        <Text testID="trial-count" variant="label" align="center" maxScale={1.1} style={styles.count}>
          {current}/{total}
        </Text>
      </Flow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  count: { minWidth: 44 },
});
