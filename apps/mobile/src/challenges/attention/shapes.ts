export type Corner = readonly [x: number, y: number];

/** Half of a shape that is the same on both sides, from top to bottom, completed with its mirror image. */
function mirrored(...half: Corner[]): Corner[] {
  const otherHalf = half.filter(([x]) => x !== 0).map(([x, y]): Corner => [-x, y]);
  return [...half, ...otherHalf.reverse()];
}

/** Long straight edges show a small turn. No shape has rotational symmetry or reaches over 16 from the centre. */
// prettier-ignore
export const OUTLINES = {
  arrow: mirrored([0, -16], [9, -4], [2, -4], [2, 15]),
  dart: mirrored([0, -16], [9, 13], [0, 7]),
  tee: mirrored([10, -12], [10, -8], [2, -8], [2, 15]),
  fork: mirrored([0, -3], [7, -14], [10, -12], [1.75, 1], [1.75, 15]),
  chevron: mirrored([0, -11], [14, 5], [11, 8], [0, -4]),
  fir: mirrored([0, -16], [7, -5], [3, -5], [10, 7], [1.5, 7], [1.5, 15]),
  ell: [[-7, -14], [-3, -14], [-3, 8], [10, 8], [10, 12], [-7, 12]],
  flag: [[-6, -14], [-4, -14], [14, -6], [-4, 2], [-4, 14], [-6, 14]],
} satisfies Record<string, Corner[]>;

export type OutlineName = keyof typeof OUTLINES;

/** The corners after a clockwise turn about the centre. */
export function turnOutline(corners: readonly Corner[], degrees: number): Corner[] {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return corners.map(([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
}

/** As SVG path data. */
export function outlinePath(shape: OutlineName, degrees: number): string {
  const corners = turnOutline(OUTLINES[shape], degrees).map(([x, y]) => `${x.toFixed(2)},${y.toFixed(2)}`);
  return `M${corners.join('L')}Z`;
}
