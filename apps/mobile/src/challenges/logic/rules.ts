import type { Random } from '@/rules/random';

import type { ChallengeRules, LevelConfig } from '../challenge';
import { drawDistinct } from '../dealing';
import type { ClueKind, OrderClue } from './clues';
import { ITEM_PAIRS, type ItemId } from './items';
import { drawOutline, shortcutsThrough, type Outline } from './outline';

/** The most of a session that any one shortcut may solve. */
const SHORTCUT_SHARE = 0.4;
/** Three items make so few puzzles that the shortcuts can rule out all that are left. The deal then starts again. */
const DRAWS_PER_ATTEMPT = 200;

export interface LogicParams {
  itemCount: number;
  kinds: ClueKind[];
  /** One more kind, which the level is about: half of its puzzles or more hold one. */
  featured: 'at' | 'notAt' | 'nextTo' | 'between' | 'notNextTo';
}

export interface LogicTrial {
  clues: OrderClue[];
  /** The items as they are offered. */
  tray: ItemId[];
  order: ItemId[];
}

const SOMEWHERE: ClueKind[] = ['before', 'after'];
const RELATIVE: ClueKind[] = [...SOMEWHERE, 'directlyBefore', 'directlyAfter'];

const LEVEL_PARAMS: LogicParams[] = [
  { itemCount: 3, kinds: SOMEWHERE, featured: 'at' },
  { itemCount: 3, kinds: [...SOMEWHERE, 'at'], featured: 'notAt' },
  { itemCount: 4, kinds: RELATIVE, featured: 'at' },
  { itemCount: 4, kinds: RELATIVE, featured: 'notAt' },
  { itemCount: 4, kinds: [...RELATIVE, 'notAt'], featured: 'nextTo' },
  { itemCount: 5, kinds: RELATIVE, featured: 'notAt' },
  { itemCount: 5, kinds: [...RELATIVE, 'notAt'], featured: 'nextTo' },
  { itemCount: 5, kinds: [...RELATIVE, 'notAt', 'nextTo'], featured: 'between' },
  { itemCount: 6, kinds: [...RELATIVE, 'notAt', 'nextTo'], featured: 'between' },
  { itemCount: 6, kinds: [...RELATIVE, 'notAt', 'nextTo', 'between'], featured: 'notNextTo' },
];

function drawOutlines(level: LevelConfig<LogicParams>, random: Random): Outline[] {
  const { trials, params } = level;
  const { itemCount, featured } = params;
  const kinds = [...params.kinds, featured];
  const shortcutsSoFar: string[] = [];
  const isUsedUp = (shortcut: string): boolean =>
    shortcutsSoFar.filter((used) => used === shortcut).length >= Math.floor(trials * SHORTCUT_SHARE);

  const draw = (opening: ClueKind): Outline | null => {
    const outline = drawOutline(itemCount, kinds, opening, random);
    return outline.length <= itemCount + 1 && outline.some((clue) => clue.kind === opening) ? outline : null;
  };

  const outlines = new Map<string, Outline>();
  for (let draws = 0; outlines.size < trials; draws += 1) {
    if (draws === DRAWS_PER_ATTEMPT) return drawOutlines(level, random);
    // The puzzles that must hold the featured kind come first, while every shortcut still has room.
    const outline = draw(outlines.size < trials / 2 ? featured : random.pick(params.kinds));
    if (!outline || outlines.has(JSON.stringify(outline))) continue;
    const shortcuts = shortcutsThrough(outline, itemCount);
    if (shortcuts.some(isUsedUp)) continue;
    shortcutsSoFar.push(...shortcuts);
    outlines.set(JSON.stringify(outline), outline);
  }
  return random.shuffle([...outlines.values()]);
}

export const logicRules: ChallengeRules<LogicParams, LogicTrial, ItemId[]> = {
  levels: LEVEL_PARAMS.map((params, index) => ({ trials: index < 2 ? 10 : 7, timeLimitMs: null, params })),

  generateTrials(level, { random }) {
    const orders = drawDistinct(
      level.trials,
      () => random.sample(ITEM_PAIRS, level.params.itemCount).map((pair) => random.pick<ItemId>(pair)),
      (order) => [...order].sort().join(),
    );
    return drawOutlines(level, random).map((outline, index) => {
      const order = orders[index];
      const clues = outline.map((clue) => ({ ...clue, items: clue.items.map((place) => order[place]) }));
      return { clues, tray: random.shuffle(order), order };
    });
  },

  judge: (trial, answer) => answer?.join() === trial.order.join(),
};
