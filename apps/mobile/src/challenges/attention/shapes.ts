type Vertex = readonly [x: number, y: number];

/** Completes the right half of a symmetric shape, listed from top to bottom, with its mirror image. */
function mirrorHalf(...half: Vertex[]): Vertex[] {
  const otherHalf = half.filter(([x]) => x !== 0).map(([x, y]): Vertex => [-x, y]);
  return [...half, ...otherHalf.reverse()];
}

/** Long straight edges show a small turn. No shape has rotational symmetry or reaches over 16 from the centre. */
// prettier-ignore
export const OUTLINES = {
  arrow: mirrorHalf([0, -16], [11, -2], [4, -2], [4, 15]),
  dart: mirrorHalf([0, -16], [9, 13], [0, 7]),
  tee: mirrorHalf([10, -12], [10, -7], [2.5, -7], [2.5, 15]),
  fork: mirrorHalf([0, -4], [6.5, -14.5], [10.5, -12], [2.5, 1], [2.5, 15]),
  chevron: mirrorHalf([0, -11], [14, 5], [10, 9], [0, -2]),
  fir: mirrorHalf([0, -16], [7, -5], [3, -5], [10, 7], [2, 7], [2, 15]),
  ell: [[-7, -14], [-2, -14], [-2, 7], [10, 7], [10, 12], [-7, 12]],
  flag: [[-7, -14], [-4, -14], [14, -6], [-4, 2], [-4, 14], [-7, 14]],
} satisfies Record<string, Vertex[]>;

export type OutlineName = keyof typeof OUTLINES;

/** Rotates `vertices` clockwise about the origin. */
export function rotateVertices(vertices: readonly Vertex[], degrees: number): Vertex[] {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return vertices.map(([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
}

/** Returns SVG path data. */
export function getOutlinePath(shape: OutlineName, degrees: number): string {
  const points = rotateVertices(OUTLINES[shape], degrees).map(([x, y]) => `${x.toFixed(2)},${y.toFixed(2)}`);
  return `M${points.join('L')}Z`;
}
