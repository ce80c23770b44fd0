import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/layout';
import { space } from '@/theme/tokens';

/** The largest square that fits the room left. Nothing is measured, so it shows in a trial's first frame. */
export function SquareFit({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.room}>
      <View style={styles.square}>{children}</View>
    </View>
  );
}

/** A heading over a square board, which lifts a little off the bottom edge where there is height to spare. */
export function SquareStage({ heading, children }: { heading: ReactNode; children: ReactNode }): ReactNode {
  return (
    <View style={layout.fill}>
      <View style={[layout.centered, styles.heading]}>{heading}</View>
      {children}
      <View style={layout.grow} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Its height doesn't follow its words, so the board stays still when they change.
  heading: { height: 132, flexGrow: 2, gap: space.sm, paddingBottom: space.sm },
  room: { width: '100%', aspectRatio: 1, flexShrink: 1, alignSelf: 'center', alignItems: 'center' },
  square: { height: '100%', aspectRatio: 1 },
});
