import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Placement } from './rules';

/** A cell's width in outline units, so that a unit is 1 pt in the smallest cell. */
const CELL_UNITS = 44;
const CENTERED: Placement = { x: 0, y: 0, sizePercent: 100 };

interface SilhouetteProps {
  path: string;
  color: string;
  placement?: Placement;
  /** Drawn over the shape. */
  children?: ReactNode;
}

/** Draws a shape in its square parent. The stroke rounds its corners. */
export function Silhouette({ path, color, placement = CENTERED, children }: SilhouetteProps): ReactNode {
  const { x, y, sizePercent } = placement;
  const viewBox = [-CELL_UNITS / 2 - x, -CELL_UNITS / 2 - y, CELL_UNITS, CELL_UNITS]
    .map((units) => (100 * units) / sizePercent)
    .join(' ');
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} style={styles.drawing}>
      <Path d={path} fill={color} stroke={color} strokeWidth={2} strokeLinejoin="round" />
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
