/** The items of a pair share a colour. A puzzle uses at most one of each pair, so its colours are distinct. */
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
