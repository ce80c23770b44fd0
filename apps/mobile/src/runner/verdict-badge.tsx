import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Announced } from '@/components/announced';
import { layout } from '@/components/layout';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n/use-translation';
import { usePalette } from '@/theme/scheme';
import { radius, space } from '@/theme/tokens';

import type { Run } from './run';
import { useRunState } from './use-run';
import { VerdictMark } from '@/components/ui/verdict-mark';

/** The height that a parent reserves for the badge, before `sizeScale`. */
export const VERDICT_HEIGHT = 24;

/** Shows the verdict of the current trial, and `children` at all other times. */
export function VerdictBadge({ run, children }: { run: Run; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const verdict = useRunState(run, ({ scene, moment }) =>
    scene === 'trial' && moment.phase === 'verdict' ? moment : null,
  );
  if (!verdict) return children;

  const { correct, answer } = verdict;
  const text = t(correct ? 'play.right' : answer === null ? 'play.late' : 'play.wrong');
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

const styles = StyleSheet.create({
  badge: { height: '100%', gap: space.sm, paddingHorizontal: space.md, borderRadius: radius.pill },
});
