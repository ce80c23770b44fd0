import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LEVEL_NUMBERS, type LevelRef } from '@/rules/categories';
import { usePalette } from '@/theme/scheme';
import { radius } from '@/theme/tokens';

/** Ten dashes, filled up to the level. */
export function LevelPips({ categoryId, level }: LevelRef): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.pips}>
      {LEVEL_NUMBERS.map((pip) => (
        <View
          key={pip}
          style={[styles.pip, { backgroundColor: palette[pip <= level ? categoryId : 'line'] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pips: { flexDirection: 'row', gap: 3 },
  pip: { flex: 1, height: 5, borderRadius: radius.pill },
});
