import { range } from '@/rules/arithmetic';

import { attentionRules } from '../rules';
import { OUTLINES, rotateVertices } from '../shapes';

// prettier-ignore
const SQUARE = [[-11, -11], [11, -11], [11, 11], [-11, 11]];

function getDistanceToEdge([x, y], [fromX, fromY], [toX, toY]) {
  const [dx, dy] = [toX - fromX, toY - fromY];
  const fraction = Math.min(1, Math.max(0, ((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy)));
  return Math.hypot(x - fromX - fraction * dx, y - fromY - fraction * dy);
}

function getDistanceToOutline(point, outline) {
  return Math.min(...outline.map((vertex, index) => getDistanceToEdge(point, outline.at(index - 1), vertex)));
}

/** Returns the largest distance from a vertex of the rotated or the original outline to the other outline. */
function getDisplacement(outline, degrees) {
  const rotated = rotateVertices(outline, degrees);
  return Math.max(
    ...rotated.map((vertex) => getDistanceToOutline(vertex, outline)),
    ...outline.map((vertex) => getDistanceToOutline(vertex, rotated)),
  );
}

/** Returns points, for the level's smallest shape in a 44 pt cell. */
function getMinDisplacement(outline, { params: { degrees, minSizePercent } }) {
  return (getDisplacement(outline, degrees) * minSizePercent) / 100;
}

describe.each(Object.entries(OUTLINES))('the %s', (_, outline) => {
  test("moves at least 3 pt at every level's turn", () => {
    const displacements = attentionRules.levels.map((level) => getMinDisplacement(outline, level));
    expect(Math.min(...displacements)).toBeGreaterThanOrEqual(3);
  });

  test("moves at least 2 pt at Endless's smallest turn", () => {
    expect(getMinDisplacement(outline, attentionRules.getEndlessLevel(100))).toBeGreaterThanOrEqual(2);
  });

  test('has no rotational symmetry', () => {
    const displacements = range(11).map((index) => getDisplacement(outline, 360 / (index + 2)));
    expect(Math.min(...displacements)).toBeGreaterThanOrEqual(3);
  });

  test('stays inside its cell at any angle', () => {
    expect(Math.max(...outline.map(([x, y]) => Math.hypot(x, y)))).toBeLessThanOrEqual(16);
  });
});

test("getDisplacement detects a square's rotational symmetry", () => {
  expect(getDisplacement(SQUARE, 90)).toBeCloseTo(0);
  expect(getDisplacement(SQUARE, 45)).toBeGreaterThan(3);
});

test('rotateVertices turns clockwise on screen, as the explanations say', () => {
  expect(rotateVertices([[0, -10]], 90)).toEqual([[expect.closeTo(10), expect.closeTo(0)]]);
});
