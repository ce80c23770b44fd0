import type { Attempt, Challenge } from '@/challenges/challenge';

export interface MistakeGroup extends Pick<Attempt, 'trial' | 'answer'> {
  /** The one-based numbers of the trials in which the player made this mistake. */
  trialNumbers: number[];
}

const serializeMistake = (trial: unknown, answer: unknown): string => JSON.stringify([trial, answer]);

/** Groups the misses among `attempts` by key, in order of first occurrence. */
export function groupMistakes(
  attempts: readonly Attempt[],
  getKey: Challenge['getMistakeKey'] = serializeMistake,
): MistakeGroup[] {
  const groups = new Map<string, MistakeGroup>();
  attempts.forEach(({ trial, answer, correct }, index) => {
    if (correct) return;
    const key = getKey(trial, answer);
    const group = groups.get(key) ?? { trial, answer, trialNumbers: [] };
    group.trialNumbers.push(index + 1);
    groups.set(key, group);
  });
  return [...groups.values()];
}
