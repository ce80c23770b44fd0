import type { CategoryId } from './categories';
import { driftOf } from './drift';
import type { Session } from './session';

export const SESSIONS_FOR_A_TREND = 8;
const MOST_COMPARED = 30;

const YARDSTICKS = {
  accuracy: { better: 1, read: ({ accuracy }) => accuracy },
  longestSequence: { better: 1, read: ({ measure }) => measure },
  reactionTime: { better: -1, read: ({ avgReactionMs }) => avgReactionMs },
  falseTaps: { better: -1, read: ({ measure }) => measure },
  switchCost: { better: -1, read: ({ measure }) => measure },
  puzzleTime: { better: -1, read: ({ avgReactionMs }) => avgReactionMs },
} satisfies Record<string, { better: 1 | -1; read(session: Session): number | null }>;

export type Yardstick = keyof typeof YARDSTICKS;

const OWN_YARDSTICKS: Partial<Record<CategoryId, Yardstick[]>> = {
  memory: ['longestSequence'],
  speed: ['reactionTime', 'falseTaps'],
  flexibility: ['switchCost', 'reactionTime'],
};

export interface Reading {
  yardstick: Yardstick;
  /** Oldest first. */
  values: number[];
  verdict: 'improving' | 'slipping' | 'steady' | 'tooFew';
}

export interface LikeForLike {
  level: number;
  relaxed: boolean;
  sessionCount: number;
  readings: Reading[];
}

function readingOf(sessions: Session[], yardstick: Yardstick): Reading {
  const { better, read } = YARDSTICKS[yardstick];
  const values = sessions.flatMap((session) => read(session) ?? []);
  if (values.length < SESSIONS_FOR_A_TREND) return { yardstick, values, verdict: 'tooFew' };
  const drift = driftOf(values);
  return { yardstick, values, verdict: drift === 0 ? 'steady' : drift === better ? 'improving' : 'slipping' };
}

/**
 * Compares one category's sessions (oldest first, at least one) at a single level and pace: the latest that has
 * enough sessions for a trend or, failing that, the latest played.
 */
export function compareAlike(sessions: Session[]): LikeForLike {
  const alike = ({ level, relaxed }: Session): Session[] =>
    sessions.filter((other) => other.level === level && other.relaxed === relaxed).slice(-MOST_COMPARED);
  const latest =
    sessions.findLast((session) => alike(session).length >= SESSIONS_FOR_A_TREND) ??
    sessions[sessions.length - 1];
  const compared = alike(latest);
  const yardsticks: Yardstick[] = [
    'accuracy',
    ...(OWN_YARDSTICKS[latest.categoryId] ?? ['puzzleTime' as const]),
  ];
  return {
    level: latest.level,
    relaxed: latest.relaxed,
    sessionCount: compared.length,
    // A level that switches on every card has no switch cost to show.
    readings: yardsticks
      .map((yardstick) => readingOf(compared, yardstick))
      .filter(({ values }) => values.length > 0),
  };
}
