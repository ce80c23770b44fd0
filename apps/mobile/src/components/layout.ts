import { StyleSheet } from 'react-native';

import { COLUMN_WIDTH, space } from '@/theme/tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  hidden: { display: 'none' },
  /** For content that unmounts during a run: Android drops all touches while a finger rests on an unmounted view. */
  transient: { pointerEvents: 'none' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  /** An icon and its word. */
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  /** Two ends of a row, which stack when long or large text leaves no room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  /** Cards or buttons side by side, which stack likewise. */
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.lg },
});
