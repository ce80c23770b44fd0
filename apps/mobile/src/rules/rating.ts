import type { CategoryId } from './categories';
import { getDayNumber, type DayKey } from './dates';
import { isPass, PASS_MARK, type Session } from './session';

const LOG_ODDS_PER_LEVEL = 0.7;
// The step grows with the square root of the trial count, which makes every game's rating about equally noisy.
const STEP_PER_ROOT_TRIAL = 0.38;
// Placement starts with this larger step and divides it by the evidence so far, as a running mean does.
const PLACEMENT_STEP = 5.5;
const MIN_SESSION_EVIDENCE = 0.25;
/** How many sessions placement continues after the step has shrunk to its usual size. */
export const SETTLING_SESSION_COUNT = 4;
// A pass says nothing about levels that are more than this far above it.
const MAX_EXTRAPOLATION = 2;
// During placement, a pass lifts the rating to within this distance of its level.
const MAX_PLACEMENT_LAG = 1;
const RELAXED_LEVEL_DISCOUNT = 1;
const POINTS_PER_DOUBLING = 16;

/** The rating after one session. A tuple, because launch parses about a thousand. */
type RatingPoint = [sessionIndex: number, dayNumber: number, rating: number];

/** A game's rating over time. The rating is the level at which the player would score the pass mark. */
export interface RatingHistory {
  /** In order of play. Older points are sparser: see `downsamplePoints`. */
  points: RatingPoint[];
  /** A session at the pass mark adds 1. One near 0% or 100% adds less, because it only bounds the rating. */
  evidence: number;
  /**
   * The session that ends placement, or null while that is unknown. Until then the rating is still converging
   * on the player's level, so its change is not a change of skill.
   */
  placementIndex: number | null;
}

export type Ratings = Partial<Record<CategoryId, RatingHistory>>;

/** Returns a percentage. */
export function getExpectedAccuracy(rating: number, level: number): number {
  const odds = (PASS_MARK / (100 - PASS_MARK)) * Math.exp(LOG_ODDS_PER_LEVEL * (rating - level));
  return (100 * odds) / (1 + odds);
}

function getNextRating(rating: number, session: Session, step: number, isPlacement: boolean): number {
  const { accuracy, level } = session;
  // Logic's levels have no clock, so Relaxed pace makes them no easier.
  const isEased = session.relaxed && session.categoryId !== 'logic';
  const ceiling = isEased ? level : level + MAX_EXTRAPOLATION;
  if (isPass(accuracy) && rating > ceiling) return rating;

  const ratedLevel = isEased ? level - RELAXED_LEVEL_DISCOUNT : level;
  const floor = isPlacement && isPass(accuracy) ? ratedLevel - MAX_PLACEMENT_LAG : 1;
  const updated = rating + (step * (accuracy - getExpectedAccuracy(rating, ratedLevel))) / 100;
  const bounded = Math.max(1, floor, Math.min(updated, Math.max(rating, ceiling)));
  return Math.round(100 * bounded) / 100;
}

function getSessionEvidence({ accuracy }: Session): number {
  return Math.max(MIN_SESSION_EVIDENCE, (accuracy * (100 - accuracy)) / (PASS_MARK * (100 - PASS_MARK)));
}

function appendSession(history: RatingHistory, session: Session): void {
  const [previousIndex, , previousRating] = history.points.at(-1) ?? [-1, 0, session.level];
  const index = previousIndex + 1;
  const usualStep = STEP_PER_ROOT_TRIAL * Math.sqrt(session.total);
  history.evidence += getSessionEvidence(session);
  const placementStep = PLACEMENT_STEP / (1 + history.evidence);
  if (placementStep <= usualStep) history.placementIndex ??= index + SETTLING_SESSION_COUNT;

  const isPlacement = index < (history.placementIndex ?? Infinity);
  const rating = getNextRating(previousRating, session, Math.max(usualStep, placementStep), isPlacement);
  history.points.push([index, getDayNumber(session.date), rating]);
}

/** Keeps the latest 32 points, every second of the 32 before, every fourth of the 64 before, and so on. */
function downsamplePoints({ points, placementIndex }: RatingHistory): RatingPoint[] {
  const [latestIndex] = points[points.length - 1];
  return points.filter(([index]) => {
    const stride = 2 ** Math.floor(Math.log2(Math.max(1, (latestIndex - index) / POINTS_PER_DOUBLING)));
    return index % stride === 0 || index === placementIndex;
  });
}

/** Applies `sessions` in order of play. The result is the same however they are split into calls. */
export function updateRatings(ratings: Ratings, sessions: readonly Session[]): Ratings {
  const changed: Ratings = {};
  for (const session of sessions) {
    const previous = ratings[session.categoryId] ?? { points: [], evidence: 0, placementIndex: null };
    const history = (changed[session.categoryId] ??= { ...previous, points: [...previous.points] });
    appendSession(history, session);
  }
  for (const history of Object.values(changed)) history.points = downsamplePoints(history);
  return { ...ratings, ...changed };
}

/** Returns the rating after the latest session that is not dated after `today`, or null if there is none. */
export function getCurrentRating(history: RatingHistory | undefined, today: DayKey): number | null {
  const todayNumber = getDayNumber(today);
  const [, , rating = null] = history?.points.findLast(([, dayNumber]) => dayNumber <= todayNumber) ?? [];
  return rating;
}
