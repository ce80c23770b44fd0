import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Announced } from '@/components/announced';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { VerdictMark } from '@/components/ui/verdict-mark';
import { useTranslation } from '@/i18n/use-translation';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import type { Run } from './run';
import { useRunState } from './use-run';

/** The height that a parent reserves for the badge, before `sizeScale`. */
export const VERDICT_HEIGHT = 24;

interface VerdictBadgeProps {
  run: Run;
  children?: ReactNode;
}

interface ConnectedBadgeProps extends VerdictBadgeProps {
  labels: Record<'right' | 'wrong' | 'late', string>;
}

function ConnectedBadge({ run, labels, children }: ConnectedBadgeProps): ReactNode {
  const palette = usePalette();
  const verdict = useRunState(run, (state) => (state.scene === 'trial' ? state.verdict : null));
  if (!verdict) return children;

  const { correct, answer } = verdict;
  const text = labels[correct ? 'right' : answer === null ? 'late' : 'wrong'];
  const colors = {
    backgroundColor: correct ? palette.good : palette.bad,
    // Separates the badge from the time limit bar behind it.
    boxShadow: [{ offsetX: 0, offsetY: 0, spreadDistance: 3, color: palette.page }],
  };
  return (
    <Announced role="alert" message={text} style={[layout.tightRow, styles.badge, colors]}>
      <VerdictMark correct={correct} color={palette.onBrand} size={12} />
      <Text testID="verdict" variant="caption" bold color="onBrand" maxScale={1.25}>
        {text}
      </Text>
    </Announced>
  );
}

/**
 * Shows the verdict of the current trial, and `children` at all other times. It is all that an answer
 * renders synchronously, so its labels are translated in advance.
 */
export function VerdictBadge(props: VerdictBadgeProps): ReactNode {
  const { t } = useTranslation();
  const labels = { right: t('play.right'), wrong: t('play.wrong'), late: t('play.late') };
  return <ConnectedBadge {...props} labels={labels} />;
}

const styles = StyleSheet.create({
  badge: { height: '100%', gap: space.sm, paddingHorizontal: space.md, borderRadius: radius.pill },
});
