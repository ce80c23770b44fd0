import type { ModeContext, RestartPolicy, Round } from './game-mode';
import { getLevelConfig } from './level-config';

/** Generates trials a session at a time and returns them in order, without repeating a puzzle or a word. */
export class RoundQueue {
  private level: number | null = null;
  private trials: unknown[] = [];
  private readonly shownKeys = new Set<string>();
  private readonly shownWords: string[] = [];

  constructor(private readonly context: ModeContext) {}

  takeRound(level: number): Round {
    if (level !== this.level || this.trials.length === 0) {
      this.level = level;
      this.trials = this.generateTrials(level, this.shownKeys);
    }
    const { rules, relaxed } = this.context;
    const trial = this.trials.shift();
    this.shownKeys.add(this.getKey(trial));
    this.shownWords.push(...(rules.listWords?.(trial) ?? []));
    return {
      trial,
      level,
      steps: rules.getSteps?.(trial, relaxed) ?? [],
      timeLimitMs: getLevelConfig(rules, level, relaxed).timeLimitMs,
    };
  }

  restartRound = ({ trial, level, timeLimitMs }: Round, policy: RestartPolicy): Round => {
    if (policy === 'reshuffle') {
      this.trials = this.context.random.shuffle([trial, ...this.trials]);
    } else {
      const usedKeys = new Set([...this.shownKeys, ...this.trials.map((queued) => this.getKey(queued))]);
      this.trials.unshift(this.generateTrials(level, usedKeys)[0]);
    }
    return { ...this.takeRound(level), timeLimitMs };
  };

  private getKey(trial: unknown): string {
    return this.context.rules.getPuzzleKey?.(trial) ?? JSON.stringify(trial);
  }

  private generateTrials(level: number, excludedKeys: ReadonlySet<string>): unknown[] {
    const { rules, random, language, recentWords } = this.context;
    const trials = rules.generateTrials(getLevelConfig(rules, level, false), {
      random,
      language,
      recentWords: [...recentWords, ...this.shownWords],
    });
    // Quick-fire trials repeat by design, and each can depend on the one before it.
    if (rules.quickFire) return trials;
    const newTrials = trials.filter((trial) => !excludedKeys.has(this.getKey(trial)));
    // A very long run can use up a level's puzzles.
    return newTrials.length > 0 ? newTrials : trials;
  }
}
