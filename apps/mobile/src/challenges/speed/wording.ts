import type { TFunction } from 'i18next';

import type { Attempt, Explanation, LevelConfig, Tip } from '../challenge';
import { SPEED_LEVELS, type SpeedParams } from './levels';
import { speedRules, type SpeedTrial } from './rules';

/** A faster tap began before the player could have identified the signal. */
const MIN_DECISION_MS = 200;
const MIN_EDGE_DISTANCE = 0.5;

export function summarizeSpeedLevel({ timeLimitMs, params }: LevelConfig<SpeedParams>, t: TFunction): string {
  if (params.minScale < 1) return t('speed.summaryResizing', { ms: timeLimitMs });
  return t(params.maxOffset > 0 ? 'speed.summaryMoving' : 'speed.summary', { ms: timeLimitMs });
}

export function describeSpeedLevelChange(level: number, t: TFunction): string {
  const [previous, current] = SPEED_LEVELS.slice(level - 2).map(({ params }) => params);
  if (current.minScale < previous.minScale)
    return t(`speed.changes.${previous.minScale === 1 ? 'sizeVaries' : 'smaller'}`);
  if (current.maxOffset > previous.maxOffset)
    return t(`speed.changes.${previous.maxOffset === 0 ? 'moves' : 'movesFurther'}`);
  return t('speed.changes.lessTime');
}

export function explainSpeedTrial(trial: SpeedTrial, answer: 'tap' | null, t: TFunction): Explanation {
  return {
    given: answer && t('speed.cyan.action'),
    right: t(`speed.${trial.signal}.action`),
    why: [t(`speed.${trial.signal}.${speedRules.judge(trial, answer) ? 'right' : 'wrong'}`)],
  };
}

// A tap has no reaction time if it took under 100 ms or, rarely, followed a pause.
function isAnticipated({ reactionMs }: Attempt): boolean {
  return reactionMs === null || reactionMs < MIN_DECISION_MS;
}

function isNearEdge({ trial: { offset } }: Attempt<SpeedTrial>): boolean {
  return Math.hypot(offset.x, offset.y) >= MIN_EDGE_DISTANCE;
}

/** Reports the commoner of the two kinds of miss. The advice depends on what most of that kind share. */
export function getSpeedTip(misses: Attempt<SpeedTrial, 'tap'>[], t: TFunction): Tip {
  const total = misses.length;
  const falseTaps = misses.filter(({ answer }) => answer === 'tap');
  const timeouts = misses.filter(({ answer }) => answer === null);

  if (falseTaps.length >= timeouts.length) {
    const isGuessing = falseTaps.filter(isAnticipated).length > falseTaps.length / 2;
    return {
      finding: t('speed.findings.falseTaps', { count: falseTaps.length, total }),
      advice: t(`speed.advice.${isGuessing ? 'avoidRhythm' : 'checkShape'}`),
    };
  }
  const isReaching = timeouts.filter(isNearEdge).length > timeouts.length / 2;
  return {
    finding: t('speed.findings.timeouts', { count: timeouts.length, total }),
    advice: t(`speed.advice.${isReaching ? 'tapAnywhere' : 'hover'}`),
  };
}
