/** Two items to a colour. A puzzle takes one of each pair at most, so its items all differ in colour too. */
export const ITEM_PAIRS = [
  ['sun', 'star'],
  ['leaf', 'tree'],
  ['fish', 'cloud'],
  ['boat', 'book'],
  ['heart', 'apple'],
  ['cat', 'house'],
  ['moon', 'crown'],
  ['bird', 'flag'],
] as const;

export type ItemId = (typeof ITEM_PAIRS)[number][number];
