import { useEffect, useEffectEvent } from 'react';

import { range } from '@/rules/arithmetic';
import type { Cue } from '@/rules/cues';
import { isPass } from '@/rules/session';
import { countStars } from '@/rules/stars';
import { useCuePlayer } from '@/services/cue-player';
import { useAppSelector } from '@/state/hooks';
import type { LastResult } from '@/state/last-result';
import { selectSettings } from '@/state/settings';

import { STAR_INTERVAL_MS } from './score-header';

const RESULT_CUES: Cue[] = ['star', 'reward'];

/** Plays a cue as each star lands, and then one for a new best, rank or achievement. */
export function useResultSounds({ session: { accuracy }, gains }: LastResult): void {
  const playCue = useEffectEvent(useCuePlayer(RESULT_CUES, useAppSelector(selectSettings)));
  const hasReward =
    gains.newRank !== null || gains.achievements.length > 0 || (gains.isNewBest && isPass(accuracy));
  useEffect(() => {
    const cues = range(countStars(accuracy)).map((): Cue => 'star');
    if (hasReward) cues.push('reward');
    const timers = cues.map((cue, index) =>
      setTimeout(() => playCue(cue, { vibrates: false }), (index + 1) * STAR_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [accuracy, hasReward]);
}
