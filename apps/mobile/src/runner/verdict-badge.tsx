import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { VerdictMark } from '@/components/ui/verdict-mark';
import { useTranslation } from '@/i18n/use-translation';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import type { Run } from './run';
import type { RunState } from './run-state';

/** The height that a parent reserves for the badge, before `sizeScale`. */
export const VERDICT_HEIGHT = 24;

type Outcome = 'right' | 'wrong' | 'late';

function getOutcome({ scene, verdict }: RunState): Outcome | null {
  if (scene !== 'trial' || !verdict) return null;
  if (verdict.correct) return 'right';
  return verdict.answer === null ? 'late' : 'wrong';
}

/**
 * Shows the verdict of the current trial, and `children` at all other times. It is all that an answer renders
 * at once. It avoids `useRunState` and `Announced`, whose effects would add two tree traversals to that commit.
 */
export function VerdictBadge({ run, children }: { run: Run; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [outcome, setOutcome] = useState(() => getOutcome(run.getState()));
  const labels = useMemo(
    () => ({ right: t('play.right'), wrong: t('play.wrong'), late: t('play.late') }),
    [t],
  );

  useEffect(
    () =>
      run.subscribe(() => {
        const state = run.getState();
        const nextOutcome = getOutcome(state);
        setOutcome(nextOutcome);
        if (nextOutcome && state.status === 'running')
          AccessibilityInfo.announceForAccessibility(labels[nextOutcome]);
      }),
    [run, labels],
  );
  if (!outcome) return children;

  const isCorrect = outcome === 'right';
  const colors = {
    backgroundColor: isCorrect ? palette.good : palette.bad,
    // Separates the badge from the time limit bar behind it.
    boxShadow: [{ offsetX: 0, offsetY: 0, spreadDistance: 3, color: palette.page }],
  };
  return (
    <View role="alert" style={[layout.tightRow, styles.badge, colors]}>
      <VerdictMark correct={isCorrect} color={palette.onBrand} size={12} />
      <Text testID="verdict" variant="caption" bold color="onBrand" maxScale={1.25}>
        {labels[outcome]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { height: '100%', gap: space.sm, paddingHorizontal: space.md, borderRadius: radius.pill },
});
