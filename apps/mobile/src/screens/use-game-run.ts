import { CHALLENGES } from '@/challenges/catalog';
import { useLocale } from '@/i18n/use-locale';
import type { GameMode, ModeContext } from '@/modes/game-mode';
import type { CategoryId } from '@/rules/categories';
import { seededRandom } from '@/rules/random';
import type { Run } from '@/runner/run';
import type { RunState } from '@/runner/run-state';
import { useRun } from '@/runner/use-run';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectRecentWords, wordsShown } from '@/state/recent-words';
import { selectSettings } from '@/state/settings';

interface GameRunOptions {
  categoryId: CategoryId;
  /** Defaults to the setting. */
  relaxed?: boolean;
  createMode(context: ModeContext): GameMode;
  onFinish?(state: RunState): void;
}

/** Connects a run to the store: its settings, language, seed and recent words. */
export function useGameRun({ categoryId, relaxed, createMode, onFinish }: GameRunOptions): Run {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { language } = useLocale();
  const rules = CHALLENGES[categoryId];

  function createContext(): ModeContext {
    return dispatch((_, getState, { nextSeed }) => ({
      rules,
      language,
      relaxed: relaxed ?? settings.relaxed,
      random: seededRandom(nextSeed()),
      recentWords: selectRecentWords(getState()),
    }));
  }

  function recordWords(trial: unknown): void {
    if (rules.listWords) dispatch(wordsShown(rules.listWords(trial)));
  }

  return useRun({
    rules,
    cueSettings: settings,
    createMode: () => createMode(createContext()),
    onTrialShown: recordWords,
    onFinish,
  });
}
