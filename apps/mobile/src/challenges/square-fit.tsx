import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Flow } from '@/components/flow';

/** The largest square that fits the room left on a stage, at the bottom of it, within the thumb's reach. */
export function SquareFit({ children }: { children(side: number): ReactNode }): ReactNode {
  const room = useRef<View>(null);
  const [side, setSide] = useState(0);
  const fit = ({ width, height }: { width: number; height: number }): void => {
    // A paused stage is hidden and measures nothing; it keeps its size for Resume.
    if (width > 0) setSide(Math.floor(Math.min(width, height)));
  };

  // Measured before the first paint, so the board shows in the frame that starts the trial's clock.
  useLayoutEffect(() => {
    if (room.current) fit(room.current.getBoundingClientRect());
  }, []);

  return (
    <View ref={room} onLayout={(event) => fit(event.nativeEvent.layout)} style={styles.room}>
      {side > 0 && (
        <Flow direction="ltr" style={[styles.square, { width: side, height: side }]}>
          {children(side)}
        </Flow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { width: '100%', aspectRatio: 1, flexShrink: 1, alignItems: 'center' },
  square: { position: 'absolute', bottom: 0 },
});
