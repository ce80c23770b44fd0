import type { Mark } from '@/components/ui/choice-button';

import type { TrialPhase } from './challenge';

/** How one choice looks once the trial is judged: the right one, the player's wrong one, or neither. */
export function getChoiceMark<Choice>(
  moment: TrialPhase<Choice>,
  choice: Choice,
  right: Choice,
): Mark | undefined {
  if (moment.phase !== 'verdict') return undefined;
  if (choice === right) return 'right';
  return choice === moment.answer ? 'wrong' : undefined;
}
