import { useEffect, useState, useSyncExternalStore } from 'react';

import type { Challenge } from '@/challenges/challenge';
import { useLocale } from '@/i18n/use-locale';
import { seededRandom } from '@/rules/random';
import { cuePlayer, type Senses } from '@/services/cue-player';

import { deviceClock } from './clock';
import { Run, type RunState } from './run';
import type { Dealer, Script } from './scripts';

export interface RunPreferences extends Senses {
  relaxed: boolean;
  nextSeed(): number;
}

/** One run for the life of the component. The caller starts it; it stops on unmount. */
export function useRun(
  rules: Challenge,
  preferences: RunPreferences,
  scriptFor: (dealer: Dealer) => Script,
): [Run, RunState] {
  const { language } = useLocale();
  const [run] = useState(() => {
    const dealer = {
      rules,
      language,
      relaxed: preferences.relaxed,
      random: seededRandom(preferences.nextSeed()),
    };
    return new Run({ rules, script: scriptFor(dealer), clock: deviceClock, onCue: cuePlayer(preferences) });
  });
  useEffect(() => run.stop, [run]);
  return [run, useSyncExternalStore(run.subscribe, run.snapshot)];
}
