import { range } from '@/rules/arithmetic';

import { attentionRules } from '../rules';
import { OUTLINES, turnOutline } from '../shapes';

// In the smallest cell, 44 pt, one unit of an outline is one point.
const PLAINLY_VISIBLE = 3;

// prettier-ignore
const SQUARE = [[-11, -11], [11, -11], [11, 11], [-11, 11]];

function distanceToEdge([x, y], [fromX, fromY], [toX, toY]) {
  const [dx, dy] = [toX - fromX, toY - fromY];
  const along = Math.min(1, Math.max(0, ((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy)));
  return Math.hypot(x - fromX - along * dx, y - fromY - along * dy);
}

const distanceToOutline = (point, outline) =>
  Math.min(...outline.map((corner, at) => distanceToEdge(point, outline.at(at - 1), corner)));

/** How far some corner of the shape, turned or not, stands from the other's outline. */
function shift(outline, degrees) {
  const turned = turnOutline(outline, degrees);
  return Math.max(
    ...turned.map((corner) => distanceToOutline(corner, outline)),
    ...outline.map((corner) => distanceToOutline(corner, turned)),
  );
}

const hiddenTurns = (outline, turns) =>
  turns.filter((degrees) => !(shift(outline, degrees) >= PLAINLY_VISIBLE));
const dealtTurns = attentionRules.levels.flatMap(({ params }) => [params.degrees, -params.degrees]);

describe.each(Object.entries(OUTLINES))('the %s', (_, outline) => {
  it("case 2: differs from itself by 3 pt or more at every level's angle", () => {
    expect(hiddenTurns(outline, dealtTurns)).toEqual([]);
  });

  it('has no rotational symmetry', () => {
    expect(
      hiddenTurns(
        outline,
        range(11).map((order) => 360 / (order + 2)),
      ),
    ).toEqual([]);
  });

  it('stays inside its cell at any angle', () => {
    expect(Math.max(...outline.map(([x, y]) => Math.hypot(x, y)))).toBeLessThanOrEqual(16);
  });
});

it('case 2: a square would fail that test at 90°', () => {
  expect(hiddenTurns(SQUARE, dealtTurns)).toEqual(expect.arrayContaining([90, -90]));
  expect(hiddenTurns(SQUARE, [45])).toEqual([]);
});

it('turns clockwise on screen, as the explanations say', () => {
  expect(turnOutline([[0, -10]], 90)).toEqual([[expect.closeTo(10), expect.closeTo(0)]]);
});
