import type { Mark } from '@/components/answer-key';

import type { StageMoment } from './challenge';

/** How one choice looks once the trial is judged: the right one, the player's wrong one, or neither. */
export function markFor<Choice>(
  moment: StageMoment<Choice>,
  choice: Choice,
  right: Choice,
): Mark | undefined {
  if (moment.phase !== 'verdict') return undefined;
  if (choice === right) return 'right';
  return choice === moment.answer ? 'wrong' : undefined;
}
