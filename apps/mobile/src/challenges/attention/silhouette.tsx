import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export const LARGEST_SILHOUETTE = 88;

interface SilhouetteProps {
  path: string;
  color: string;
  /** More drawing, over the shape. */
  children?: ReactNode;
}

/** A shape that fills its parent. The stroke rounds its corners. */
export function Silhouette({ path, color, children }: SilhouetteProps): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="-20 -20 40 40" style={styles.drawing}>
      <Path d={path} fill={color} stroke={color} strokeWidth={2} strokeLinejoin="round" />
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: {
    position: 'absolute',
    maxWidth: LARGEST_SILHOUETTE,
    maxHeight: LARGEST_SILHOUETTE,
    pointerEvents: 'none',
  },
});
