import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { VerdictMark } from '@/components/ui/verdict-mark';
import { range } from '@/rules/arithmetic';
import { withOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/scheme';
import type { ColorName } from '@/theme/tokens';

/** With more trials than this, a segment is too narrow for a tick or a cross on a small phone. */
const MAX_MARKED_TRIALS = 15;
const BAR_HEIGHT = 16;
/** Narrow segments differ in height instead. */
const NARROW_HEIGHTS = { right: BAR_HEIGHT, wrong: 4, current: 10, pending: 10 };

interface SegmentProps {
  status: keyof typeof NARROW_HEIGHTS;
  hue: ColorName;
  isNarrow: boolean;
}

const Segment = memo(function Segment({ status, hue, isNarrow }: SegmentProps): ReactNode {
  const palette = usePalette();
  const emptyColor = withOpacity(palette.muted, 0.22);
  const colors = {
    right: { backgroundColor: palette[hue] },
    wrong: { backgroundColor: palette.bad },
    current: { backgroundColor: emptyColor, borderColor: palette[hue], borderWidth: isNarrow ? 1 : 2 },
    pending: { backgroundColor: emptyColor },
  }[status];
  const hasMark = !isNarrow && (status === 'right' || status === 'wrong');
  return (
    <View style={[layout.centered, styles.segment, colors, isNarrow && { height: NARROW_HEIGHTS[status] }]}>
      {hasMark && <VerdictMark correct={status === 'right'} color={palette.onBrand} size={8} />}
    </View>
  );
});

interface TrialBarProps {
  /** Whether each answered trial was correct. */
  results: readonly boolean[];
  total: number;
  /** The index of the trial on screen. */
  currentIndex?: number;
  hue: ColorName;
}

/** One segment for each trial. Screen readers skip it, so adjacent text must give the count. */
export function TrialBar({ results, total, currentIndex, hue }: TrialBarProps): ReactNode {
  const isNarrow = total > MAX_MARKED_TRIALS;

  function getStatus(index: number): SegmentProps['status'] {
    if (index < results.length) return results[index] ? 'right' : 'wrong';
    return index === currentIndex ? 'current' : 'pending';
  }

  return (
    <View aria-hidden style={[styles.bar, { gap: isNarrow ? 1.5 : 2.5 }]}>
      {range(total).map((index) => (
        <Segment key={index} status={getStatus(index)} hue={hue} isNarrow={isNarrow} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', height: BAR_HEIGHT, maxHeight: BAR_HEIGHT },
  segment: { flex: 1, height: BAR_HEIGHT, borderRadius: 5 },
});
