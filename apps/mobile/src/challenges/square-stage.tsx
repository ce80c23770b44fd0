import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { space } from '@/theme/tokens';
import { useWindowClass } from '@/theme/window-class';

/**
 * A heading and the largest square board that fits. In landscape the heading is beside the board.
 * Nothing is measured, so the board shows in a trial's first frame and keeps its state on a resize.
 */
export function SquareStage({ heading, children }: { heading: ReactNode; children: ReactNode }): ReactNode {
  const { isShort, isWide, sizeScale } = useWindowClass();
  const isLandscape = isShort && isWide;
  return (
    <View style={[styles.stage, isLandscape && styles.landscapeStage]}>
      <View
        style={[
          styles.heading,
          isLandscape && layout.fill,
          // A fixed height keeps the board still when the heading's text changes.
          !isShort && { height: 76 * sizeScale, flexGrow: 2, justifyContent: 'flex-end' },
        ]}
      >
        {heading}
        {!isShort && <View style={styles.headingGap} />}
      </View>
      <View style={isLandscape ? styles.square : styles.boardArea}>
        <View style={styles.square}>{children}</View>
      </View>
      {!isShort && <View style={layout.grow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  landscapeStage: { flexDirection: 'row', gap: space.xl },
  heading: { justifyContent: 'center' },
  headingGap: { flexGrow: 1, maxHeight: space.xl },
  boardArea: { width: '100%', aspectRatio: 1, flexShrink: 1, alignSelf: 'center', alignItems: 'center' },
  square: { height: '100%', aspectRatio: 1 },
});
